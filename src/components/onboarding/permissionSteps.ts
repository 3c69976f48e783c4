import type { PermissionKind } from "@/services/permissions/permissions";

import type { PermissionIllustrationProps } from "./illustrations/PermissionIllustration";
import { DETAIL_KINDS } from "../ui/detailKinds";

export interface PermissionStepContent {
  kind: PermissionKind;
  title: string;
  message: string;
  requestLabel: string;
  illustration: PermissionIllustrationProps;
}

export const PERMISSION_STEPS: PermissionStepContent[] = [
  {
    kind: "microphone",
    title: "Speak your notes",
    message:
      "Afterword needs the microphone to record your notes. It listens only after you\u00A0tap\u00A0the\u00A0mic.",
    requestLabel: "Allow microphone",
    illustration: {
      icon: "mic-outline",
      tint: "name",
      upperChip: { icon: "hand-left-outline", tint: "birthday", label: "Only when you tap" },
      lowerChip: { icon: "timer-outline", tint: "trip", label: "Up to 3 minutes" },
    },
  },
  {
    kind: "speech",
    title: "Turn talk into text",
    message: "Speech recognition writes your notes down. Afterword runs it on this phone, never on a server.",
    requestLabel: "Allow speech recognition",
    illustration: {
      icon: "chatbubble-ellipses-outline",
      tint: "interest",
      upperChip: { icon: "phone-portrait-outline", tint: "followUp", label: "On your phone" },
      lowerChip: { icon: "cloud-offline-outline", tint: "name", label: "Works offline" },
    },
  },
  {
    kind: "notifications",
    title: "Hear in good time",
    message:
      "Notifications bring your reminders, and nothing else. You can choose the time of day in Settings.",
    requestLabel: "Allow notifications",
    illustration: {
      icon: "notifications-outline",
      tint: "birthday",
      upperChip: { ...DETAIL_KINDS.milestone, label: "New job tomorrow" },
      lowerChip: { ...DETAIL_KINDS.trip, label: "Flying to Lisbon" },
    },
  },
];
