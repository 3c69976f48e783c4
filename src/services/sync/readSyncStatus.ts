import type { SyncProblem, SyncProgress, SyncStatus } from "@/domain/sync/syncStatus";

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
  { clock, cloudStore, database, network }: ServiceContext,
  { problem, progress, isRetrying }: SyncActivity,
): Promise<SyncStatus> {
  const currentLocation = (await cloudStore.available()) ? await cloudStore.getLocation() : null;
  // One read, because during a long pass each further one would wait for another batch.
  const stored = await database.read(async (db) => {
    const state = await readSyncState(db);
    return { ...state, isUpToDate: state.isUpToDate && !(await hasUnverifiedRecords(db)) };
  });
  const details = {
    location: stored.location ?? currentLocation,
    lastSyncedAt: stored.lastSyncedAt,
    checkedAt: clock.now().getTime(),
    isOnline: await network.isOnline(),
    canChooseDirectory: cloudStore.directoryChooser !== null,
    isDeleteAllPending: stored.deleteAllRequestedAt !== null,
    progress,
  };

  if (!currentLocation) return { ...details, state: "off" };
  if (currentLocation.id !== details.location?.id) {
    return { ...details, state: "error", problem: "locationChanged" };
  }
  if (problem) return { ...details, state: "error", problem };
  const isWaiting = !stored.isUpToDate || isRetrying || progress !== null;
  return { ...details, state: isWaiting ? "syncing" : "synced" };
}
