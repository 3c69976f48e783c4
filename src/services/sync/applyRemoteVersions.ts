import type { TypedRecord } from "@/domain/records/records";
import type { CloudFile } from "@/domain/sync/cloudFiles";
import type { RecordFile } from "@/domain/sync/recordFile";
import {
  isCreatedBefore,
  type RecordVersion,
  type Resolution,
  resolveRecordFile,
} from "@/domain/sync/resolveRecordFile";

import type { SyncPass } from "./syncPass";
import { markFilesVerified } from "./verifiedFiles";
import type { QueryRunner } from "../database/database";
import { verifiedFiles } from "../database/schema/syncTables";
import { findDeletedIds, findTypedRecords } from "../records/readRecords";
import { writeRecords } from "../records/writeRecords";

export interface RemoteVersion {
  id: string;
  /** Null when the file is missing. */
  content: RecordFile | null;
}

export interface CloudUpdate {
  id: string;
  version: RecordVersion;
}

interface BatchPlan {
  recordsToStore: TypedRecord[];
  idsToRemove: string[];
  filesToVerify: CloudFile[];
  cloudUpdates: CloudUpdate[];
  hasNewerSchema: boolean;
}

async function findLocalVersions(db: QueryRunner, ids: string[]): Promise<Map<string, RecordVersion>> {
  const versions = new Map<string, RecordVersion>();
  for (const typedRecord of await findTypedRecords(db, ids)) versions.set(typedRecord.record.id, typedRecord);
  for (const id of await findDeletedIds(db, ids)) versions.set(id, "deleted");
  return versions;
}

function resolveVersions(
  { deleteAllRequestedAt }: SyncPass,
  local: RecordVersion | null,
  remote: RecordFile | null,
): Resolution {
  if (local === null && deleteAllRequestedAt !== null && isCreatedBefore(remote, deleteAllRequestedAt)) {
    return { localUpdate: "deleted", cloudUpdate: "deleted" };
  }
  return resolveRecordFile(local, remote);
}

function planBatch(
  pass: SyncPass,
  localVersions: Map<string, RecordVersion>,
  remoteVersions: readonly RemoteVersion[],
): BatchPlan {
  const plan: BatchPlan = {
    recordsToStore: [],
    idsToRemove: [],
    filesToVerify: [],
    cloudUpdates: [],
    hasNewerSchema: false,
  };
  for (const { id, content } of remoteVersions) {
    const { localUpdate, cloudUpdate } = resolveVersions(pass, localVersions.get(id) ?? null, content);
    if (localUpdate === "deleted") plan.idsToRemove.push(id);
    else if (localUpdate) plan.recordsToStore.push(localUpdate);

    const file = pass.listing.recordFilesById.get(id);
    if (cloudUpdate) plan.cloudUpdates.push({ id, version: cloudUpdate });
    else if (content?.kind === "newerSchema") plan.hasNewerSchema = true;
    else if (file) plan.filesToVerify.push(file);
  }
  return plan;
}

/**
 * Compares and stores in one transaction, so an edit made while the files were being read is not overwritten.
 * Returns the versions that the cloud lacks.
 */
export async function applyRemoteVersions(
  pass: SyncPass,
  remoteVersions: readonly RemoteVersion[],
): Promise<CloudUpdate[]> {
  const ids = remoteVersions.map(({ id }) => id);
  const { filesToVerify, hasNewerSchema, cloudUpdates } = await writeRecords(
    pass.context,
    async (transaction) => {
      const plan = planBatch(pass, await findLocalVersions(transaction.db, ids), remoteVersions);
      await transaction.store(plan.recordsToStore);
      await transaction.remove(plan.idsToRemove);
      await markFilesVerified(transaction.db, verifiedFiles, plan.filesToVerify);
      return plan;
    },
    "syncedRecords",
  );
  pass.result.verifiedFileCount += filesToVerify.length;
  if (hasNewerSchema) pass.result.problem ??= "appOutdated";
  return cloudUpdates;
}
