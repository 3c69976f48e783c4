import { formatLocation } from "./describeSyncStatus";
import { hasSyncProblem, type SyncStatus } from "./syncStatus";

/** Returns why the cloud copy cannot be removed now, or null when it can. */
function describeDelay(status: SyncStatus): string | null {
  if (
    status.state === "off" ||
    hasSyncProblem(status, "accessLost") ||
    hasSyncProblem(status, "locationChanged")
  ) {
    return "This phone isn’t connected to your cloud copy. It will go only if you connect to it again.";
  }
  return status.isOnline ? null : "You’re offline. Your cloud copy will go when this phone is back online.";
}

/** Describes what "Delete all data" would do to the cloud copy. Returns null when there is none. */
export function describePlannedCloudDeletion(status: SyncStatus): string | null {
  if (!status.location) return null;
  return (
    describeDelay(status) ??
    `Removed from ${formatLocation(status.location)}, and from your other phones when they next sync.`
  );
}

export function describeDeleteAllResult(status: SyncStatus): { title: string; message: string } {
  if (status.isDeleteAllPending) {
    return {
      title: "Deleted from this phone",
      message:
        describeDelay(status) ?? "Your cloud copy is being removed. Keep Afterword open to let it finish.",
    };
  }
  const cloudClause = status.location ? ` and from ${formatLocation(status.location)}` : "";
  return {
    title: "Everything is deleted",
    message: `Your people, notes and reminders are gone from Afterword${cloudClause}.`,
  };
}
