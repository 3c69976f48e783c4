import type { ReactElement } from "react";

import { getKeepInTouchInterval, getPhotoId, type PersonDetail } from "@/domain/people/personDetail";
import { KEEP_IN_TOUCH_LABELS } from "@/domain/reminders/reminderText";

import { DETAIL_KINDS } from "../ui/detailKinds";
import { type MenuItem, MenuSheet } from "../ui/sheets/MenuSheet";

export type PersonMenuOption = "keepInTouch" | "photo" | "pause" | "merge" | "delete";

interface PersonMenuSheetProps {
  detail: PersonDetail;
  /** Called after `onClose`. */
  onSelect(option: PersonMenuOption): void;
  onClose(): void;
}

export function PersonMenuSheet({ detail, onSelect, onClose }: PersonMenuSheetProps): ReactElement {
  const { name, remindersPaused } = detail.person;
  const interval = getKeepInTouchInterval(detail);
  const items: MenuItem[] = [
    {
      icon: DETAIL_KINDS.keepInTouch.icon,
      title: "Keep in touch",
      caption: interval ? KEEP_IN_TOUCH_LABELS[interval] : "Off",
      onPress: () => onSelect("keepInTouch"),
    },
    {
      icon: "camera-outline",
      title: getPhotoId(detail) ? "Change photo" : "Add a photo",
      onPress: () => onSelect("photo"),
    },
    {
      icon: remindersPaused ? "notifications-outline" : "notifications-off-outline",
      title: remindersPaused ? "Resume reminders" : "Pause reminders",
      onPress: () => onSelect("pause"),
    },
    { icon: "git-merge-outline", title: "Merge with a duplicate", onPress: () => onSelect("merge") },
    { icon: "trash-outline", title: "Delete person", isDestructive: true, onPress: () => onSelect("delete") },
  ];
  return <MenuSheet title={name} items={items} onClose={onClose} />;
}
