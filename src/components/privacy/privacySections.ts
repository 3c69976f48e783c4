import { Platform } from "react-native";

import type { Tint } from "@/theme/colors";

import type { IconName } from "../ui/Icon";

export interface PrivacySectionContent {
  title: string;
  tint: Tint;
  statements: { icon: IconName; title: string; text: string }[];
}

const IS_ANDROID = Platform.OS === "android";

export const PRIVACY_SECTIONS: PrivacySectionContent[] = [
  {
    title: "On this phone",
    tint: "followUp",
    statements: [
      {
        icon: "phone-portrait-outline",
        title: "Everything you save",
        text: "People, notes, recordings, photos, reminders and settings are kept in Afterword’s private storage.",
      },
      {
        icon: "mic-outline",
        title: "Your voice",
        text: "Notes are transcribed and understood here. If your phone can’t do that offline, Afterword asks you to type instead.",
      },
      {
        icon: "people-outline",
        title: "Your contacts",
        text: "Only names, nicknames, birthdays and photos are read, and only those you choose are kept. Your contacts are never changed.",
      },
      {
        icon: "lock-closed-outline",
        title: "The app lock",
        text: "It hides Afterword’s screens and keeps names out of notifications. It doesn’t encrypt anything.",
      },
    ],
  },
  {
    title: "Copies that you own",
    tint: "trip",
    statements: [
      {
        icon: "cloud-outline",
        title: IS_ANDROID ? "Your sync folder" : "Your iCloud Drive",
        text: "While sync is on, your saved people, notes, recordings, photos and reminders are copied there. Afterword doesn’t encrypt those files, so anyone who can open that storage can read them.",
      },
      {
        icon: "archive-outline",
        title: "Backup files",
        text: "A backup goes only where you send it. It isn’t encrypted, so keep it somewhere private.",
      },
      {
        icon: "copy-outline",
        title: "Your phone’s own backup",
        text: IS_ANDROID
          ? "Afterword is left out of Android’s cloud backup. To keep a copy, turn on sync or make a backup file."
          : "A backup of your iPhone, in iCloud or on a computer, includes what Afterword stores, even while sync is off.",
      },
    ],
  },
  {
    title: "Sent to us",
    tint: "interest",
    statements: [
      {
        icon: "eye-off-outline",
        title: "Nothing",
        text: "There are no ads and no tracking. No diagnostics are sent either, whichever way that switch is set.",
      },
    ],
  },
];
