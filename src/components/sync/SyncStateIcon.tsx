import type { ReactElement } from "react";

import type { SyncStatus } from "@/domain/sync/syncStatus";

import { IconTile, type IconTileProps } from "../ui/IconTile";

const STATE_ICONS: Record<SyncStatus["state"], IconTileProps> = {
  synced: { icon: "cloud-done-outline", tint: "followUp" },
  syncing: { icon: "sync-outline", tint: "trip" },
  off: { icon: "cloud-offline-outline" },
  error: { icon: "alert-circle-outline", tint: "name" },
};

export function SyncStateIcon({
  state,
  diameter,
}: {
  state: SyncStatus["state"];
  diameter: number;
}): ReactElement {
  return <IconTile {...STATE_ICONS[state]} diameter={diameter} />;
}
