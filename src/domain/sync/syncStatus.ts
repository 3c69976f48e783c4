import type { CloudLocation } from "./cloudFiles";

/** A cause that waiting alone does not resolve. */
export type SyncProblem =
  "cloudFull" | "deviceFull" | "accessLost" | "locationChanged" | "appOutdated" | "repeatedFailure";

export interface SyncProgress {
  completedCount: number;
  totalCount: number;
}

interface SyncDetails {
  /** The last location that this device synced with. It remains while sync is off. */
  location: CloudLocation | null;
  /** The end of the last pass that left nothing waiting. */
  lastSyncedAt: number | null;
  checkedAt: number;
  isOnline: boolean;
  canChooseDirectory: boolean;
  /** True from "Delete all data" until the cloud content is gone. */
  isDeleteAllPending: boolean;
  progress: SyncProgress | null;
}

export type SyncStatus = SyncDetails &
  ({ state: "synced" | "syncing" | "off" } | { state: "error"; problem: SyncProblem });

export function hasSyncProblem(status: SyncStatus, problem: SyncProblem): boolean {
  return status.state === "error" && status.problem === problem;
}
