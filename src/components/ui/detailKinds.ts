import type { IconTileProps } from "./IconTile";

/** The icon and tint that mark each kind of detail or reminder: `<IconTile {...DETAIL_KINDS.trip} />`. */
export const DETAIL_KINDS = {
  birthday: { icon: "gift-outline", tint: "birthday" },
  interest: { icon: "heart-outline", tint: "interest" },
  trip: { icon: "airplane-outline", tint: "trip" },
  milestone: { icon: "flag-outline", tint: "interest" },
  followup: { icon: "checkmark-circle-outline", tint: "followUp" },
  custom: { icon: "alarm-outline", tint: "trip" },
  keepInTouch: { icon: "chatbubbles-outline", tint: "name" },
  fact: { icon: "chatbubble-outline" },
  nickname: { icon: "happy-outline", tint: "name" },
  howWeMet: { icon: "location-outline" },
  group: { icon: "albums-outline" },
} satisfies Record<string, IconTileProps>;
