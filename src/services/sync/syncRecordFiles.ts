import { isStorageFullError } from "@/domain/errors";
import {
  getRecordFileName,
  parseRecordFile,
  type RecordFile,
  serializeRecordFile,
  serializeTombstoneFile,
} from "@/domain/sync/recordFile";

import { applyRemoteVersions, type CloudUpdate, type RemoteVersion } from "./applyRemoteVersions";
import { processBatches, processFiles, type SyncPass } from "./syncPass";
import { findDeletedIds } from "../records/readRecords";

function parseFileBytes(id: string, bytes: Uint8Array): RecordFile {
  const content = parseRecordFile(new TextDecoder().decode(bytes));
  if (content.kind === "record" && content.typedRecord.record.id !== id) return { kind: "invalid" };
  if (content.kind === "tombstone" && content.id !== id) return { kind: "invalid" };
  return content;
}

async function readRemoteVersion(pass: SyncPass, id: string, isDeleted: boolean): Promise<RemoteVersion> {
  const file = pass.listing.recordFilesById.get(id);
  if (!file) return { id, content: null };
  // Deleted content is overwritten without being downloaded first.
  if (isDeleted && file.sizeBytes > serializeTombstoneFile(id).length) return { id, content: null };

  const bytes = await pass.cloud.read(file.name);
  const content = parseFileBytes(id, bytes);
  if (content.kind === "invalid" && bytes.byteLength < file.sizeBytes) {
    throw new Error(`Incomplete read: expectedBytes=${file.sizeBytes}, actualBytes=${bytes.byteLength}`);
  }
  return { id, content };
}

/** When the batch fails as a whole, each version is applied alone, so that one cannot block the others. */
async function applyBatch(pass: SyncPass, remoteVersions: RemoteVersion[]): Promise<CloudUpdate[]> {
  try {
    return await applyRemoteVersions(pass, remoteVersions);
  } catch (error) {
    if (isStorageFullError(error)) throw error;
    const cloudUpdates: CloudUpdate[] = [];
    await processFiles(pass, remoteVersions, async (remoteVersion) => {
      cloudUpdates.push(...(await applyRemoteVersions(pass, [remoteVersion])));
    });
    return cloudUpdates;
  }
}

async function writeRecordFile(pass: SyncPass, { id, version }: CloudUpdate): Promise<void> {
  const text = version === "deleted" ? serializeTombstoneFile(id) : serializeRecordFile(version);
  await pass.cloud.write(getRecordFileName(id), new TextEncoder().encode(text));
  pass.result.changedFileCount++;
}

/** Reads the files of `ids`, merges them into the database, and writes back those that are out of date. */
export function syncRecordFiles(pass: SyncPass, ids: readonly string[]): Promise<void> {
  return processBatches(pass, ids, async (batchIds) => {
    const deletedIds = await pass.context.database.read((db) => findDeletedIds(db, batchIds));
    const remoteVersions: RemoteVersion[] = [];
    await processFiles(pass, batchIds, async (id) => {
      remoteVersions.push(await readRemoteVersion(pass, id, deletedIds.has(id)));
    });
    const cloudUpdates = await applyBatch(pass, remoteVersions);
    await processFiles(pass, cloudUpdates, (cloudUpdate) => writeRecordFile(pass, cloudUpdate));
  });
}
