import { millisecondsInWeek } from "date-fns/constants";

import { type CloudFile, createCloudListing } from "@/domain/sync/cloudFiles";

import { createCloudSession } from "./cloudSession";
import { deleteUnknownIds } from "./deleteUnknownIds";
import { createPassResult, isPassComplete, type PassResult, recordFailure } from "./passResult";
import { checkSyncLocation } from "./syncLocation";
import { removeCloudFilesOfDeletedIds, syncMediaFiles } from "./syncMediaFiles";
import type { PassOptions, SyncPass } from "./syncPass";
import { syncRecordFiles } from "./syncRecordFiles";
import { readSyncState, updateSyncState } from "./syncState";
import { clearVerifiedFiles, findUnverifiedRecordIds, invalidateChangedFiles } from "./verifiedFiles";
import { verifiedFiles, verifiedMediaFiles } from "../database/schema/syncTables";
import type { ServiceContext } from "../serviceContext";

/** Modification times can be too coarse to reveal a change, so every file is compared again at this interval. */
const FULL_COMPARISON_INTERVAL_MS = millisecondsInWeek;

function findWaitingRecordIds({ context, listing }: SyncPass): Promise<string[]> {
  const now = context.clock.now().getTime();
  return context.database.transaction(async (db) => {
    const { verifiedFilesClearedAt } = await readSyncState(db);
    if (Math.abs(now - verifiedFilesClearedAt) >= FULL_COMPARISON_INTERVAL_MS) {
      await clearVerifiedFiles(db);
      await updateSyncState(db, { verifiedFilesClearedAt: now });
    }
    await invalidateChangedFiles(db, verifiedFiles, listing.recordFilesById);
    await invalidateChangedFiles(db, verifiedMediaFiles, listing.mediaFilesById);
    const ids = await findUnverifiedRecordIds(db, [...listing.recordFilesById.keys()]);
    // Stored now, so that the status is still right when the app is killed during the pass.
    if (ids.length > 0) await updateSyncState(db, { isUpToDate: false });
    return ids;
  });
}

function recordUploadStates(result: PassResult, files: readonly CloudFile[]): void {
  for (const { uploadState } of files) {
    if (uploadState !== "uploaded") result.waitingFileCount++;
    if (uploadState === "quotaExceeded") result.problem = "cloudFull";
  }
}

function storePassResult({ context, result, signal }: SyncPass): Promise<void> {
  const isUpToDate = isPassComplete(result) && !signal.aborted;
  const changes = isUpToDate
    ? { isUpToDate, lastSyncedAt: context.clock.now().getTime(), deleteAllRequestedAt: null }
    : { isUpToDate };
  return context.database.transaction((db) => updateSyncState(db, changes));
}

/** Runs one pass. It never rejects, and returns null when the device is offline or has no accepted location. */
export async function runSyncPass(context: ServiceContext, options: PassOptions): Promise<PassResult | null> {
  const result = createPassResult();
  try {
    if ((await checkSyncLocation(context)) !== "accepted" || !(await context.network.isOnline())) return null;

    const cloud = createCloudSession(context.cloudStore, options.signal);
    const files = await cloud.list();
    const { deleteAllRequestedAt } = await context.database.read(readSyncState);
    const listing = createCloudListing(files);
    const pass = { ...options, context, cloud, listing, deleteAllRequestedAt, result };

    recordUploadStates(result, files);
    await deleteUnknownIds(pass, files);
    await syncRecordFiles(pass, await findWaitingRecordIds(pass));
    await removeCloudFilesOfDeletedIds(pass);
    await syncMediaFiles(pass);
    await storePassResult(pass);
  } catch (error) {
    recordFailure(result, error);
  }
  return result;
}
