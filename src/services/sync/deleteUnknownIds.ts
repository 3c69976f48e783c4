import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import { type CloudFile, getCloudFileId } from "@/domain/sync/cloudFiles";

import type { SyncPass } from "./syncPass";
import { readSyncState, updateSyncState } from "./syncState";
import { findUnknownIds } from "./verifiedFiles";
import { writeRecords } from "../records/writeRecords";

/** A first listing within this time of the request counts as the drive's content at the request. */
const MAX_LISTING_DELAY_MS = millisecondsInMinute;
/** A drive may round a modification time down by this much. */
const MODIFICATION_TIME_TOLERANCE_MS = millisecondsInHour;

function isModifiedBefore({ modifiedAt }: CloudFile, timestamp: number): boolean {
  return modifiedAt > 0 && modifiedAt + MODIFICATION_TIME_TOLERANCE_MS <= timestamp;
}

/**
 * Extends a pending "Delete all data" to the listed files that this device never downloaded. An immediate listing
 * is deleted whole, because another device's clock can be ahead. Any other one can hold newer records.
 */
export async function deleteUnknownIds(pass: SyncPass, files: readonly CloudFile[]): Promise<void> {
  const { context, deleteAllRequestedAt: requestedAt } = pass;
  if (requestedAt === null) return;

  await writeRecords(
    context,
    async (transaction) => {
      const { db, now } = transaction;
      const { hasListedSinceDeleteAll } = await readSyncState(db);
      const isImmediate =
        !hasListedSinceDeleteAll && Math.abs(now.getTime() - requestedAt) < MAX_LISTING_DELAY_MS;
      const ids = files
        .filter((file) => isImmediate || isModifiedBefore(file, requestedAt))
        .map(getCloudFileId);
      await transaction.remove(await findUnknownIds(db, ids));
      await updateSyncState(db, { hasListedSinceDeleteAll: true });
    },
    "syncedRecords",
  );
}
