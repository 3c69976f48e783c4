import type { SyncProblem, SyncProgress, SyncStatus } from "@/domain/sync/syncStatus";

import { checkSyncLocation } from "./syncLocation";
import { readSyncState } from "./syncState";
import { hasUnverifiedRecords } from "./verifiedFiles";
import type { ServiceContext } from "../serviceContext";

/** What the engine knows beyond the stored state. */
export interface SyncActivity {
  problem: SyncProblem | null;
  progress: SyncProgress | null;
  isRetrying: boolean;
}

export async function readSyncStatus(
  context: ServiceContext,
  { problem, progress, isRetrying }: SyncActivity,
): Promise<SyncStatus> {
  const locationState = await checkSyncLocation(context);
  const syncState = await context.database.read(readSyncState);
  const details = {
    location: syncState.location,
    lastSyncedAt: syncState.lastSyncedAt,
    checkedAt: context.clock.now().getTime(),
    isOnline: await context.network.isOnline(),
    canChooseDirectory: context.cloudStore.directoryChooser !== null,
    isDeleteAllPending: syncState.deleteAllRequestedAt !== null,
    progress,
  };

  if (locationState === "unavailable") return { ...details, state: "off" };
  if (locationState === "changed") return { ...details, state: "error", problem: "locationChanged" };
  if (problem) return { ...details, state: "error", problem };

  const isWaiting =
    !syncState.isUpToDate ||
    isRetrying ||
    progress !== null ||
    (await context.database.read(hasUnverifiedRecords));
  return { ...details, state: isWaiting ? "syncing" : "synced" };
}
