import { getMediaFile, getRecordIdOfFile, type MediaFile } from "@/domain/records/mediaFiles";
import { type CloudFile, getCloudFileId } from "@/domain/sync/cloudFiles";

import { processBatches, processFiles, type SyncPass } from "./syncPass";
import { findUnverifiedMediaIds, markFilesVerified } from "./verifiedFiles";
import { verifiedMediaFiles } from "../database/schema/syncTables";
import { removeMediaFiles } from "../records/mediaCleanup";
import { findDeletedIds, findTypedRecords } from "../records/readRecords";

/** Small, because screens learn of downloaded files once per batch. */
const MEDIA_BATCH_SIZE = 40;

async function downloadMediaFile(
  { cloud, context }: SyncPass,
  { name, sizeBytes }: MediaFile,
): Promise<void> {
  const bytes = await cloud.read(name);
  if (bytes.byteLength !== sizeBytes) {
    throw new Error(`Incomplete download: expectedBytes=${sizeBytes}, actualBytes=${bytes.byteLength}`);
  }
  await context.fileStore.writeBytes(name, bytes);
}

async function uploadMediaFile({ cloud, context, result }: SyncPass, { name }: MediaFile): Promise<void> {
  await cloud.write(name, await context.fileStore.readBytes(name));
  result.changedFileCount++;
}

async function syncMediaBatch(pass: SyncPass, ids: string[]): Promise<void> {
  const { context, listing, result } = pass;
  const typedRecords = await context.database.read((db) => findTypedRecords(db, ids, ["note", "photo"]));
  const mediaFiles = typedRecords.flatMap((typedRecord) => getMediaFile(typedRecord) ?? []);
  const completeFiles: CloudFile[] = [];
  let hasDownloaded = false;

  await processFiles(pass, mediaFiles, async (mediaFile) => {
    const cloudFile = listing.mediaFilesById.get(getRecordIdOfFile(mediaFile.name));
    const isLocalComplete = (await context.fileStore.getSizeBytes(mediaFile.name)) === mediaFile.sizeBytes;
    if (cloudFile?.sizeBytes !== mediaFile.sizeBytes) {
      if (isLocalComplete) await uploadMediaFile(pass, mediaFile);
      return;
    }
    if (!isLocalComplete) {
      await downloadMediaFile(pass, mediaFile);
      hasDownloaded = true;
    }
    completeFiles.push(cloudFile);
  });

  await context.database.transaction((db) => markFilesVerified(db, verifiedMediaFiles, completeFiles));
  result.verifiedFileCount += completeFiles.length;
  if (!hasDownloaded) return;

  // The user may have deleted a record while its file was being downloaded.
  const deletedIds = await context.database.read((db) => findDeletedIds(db, ids));
  const deletedRecords = typedRecords.filter(({ record }) => deletedIds.has(record.id));
  await removeMediaFiles(context, deletedRecords);
  context.changes.emit("deviceState");
}

/** Copies each audio and photo file from the side where its size equals the size in its record. */
export async function syncMediaFiles(pass: SyncPass): Promise<void> {
  const { database, fileStore } = pass.context;
  const ids = await database.read(findUnverifiedMediaIds);
  if (ids.length === 0) return;

  // A file that exists on neither side waits for another device, not for this one.
  const localIds = new Set((await fileStore.listNames()).map(getRecordIdOfFile));
  const existingIds = ids.filter((id) => localIds.has(id) || pass.listing.mediaFilesById.has(id));
  await processBatches(pass, existingIds, (batchIds) => syncMediaBatch(pass, batchIds), MEDIA_BATCH_SIZE);
}

/** Removes the media and conflict copies of deleted ids. A file that is merely unreferenced stays. */
export async function removeCloudFilesOfDeletedIds(pass: SyncPass): Promise<void> {
  const files = [...pass.listing.mediaFilesById.values(), ...pass.listing.conflictCopies];
  const deletedIds = await pass.context.database.read((db) => findDeletedIds(db, files.map(getCloudFileId)));
  const deletedFiles = files.filter((file) => deletedIds.has(getCloudFileId(file)));
  await processBatches(pass, deletedFiles, (batchFiles) =>
    processFiles(pass, batchFiles, async ({ name }) => {
      await pass.cloud.remove(name);
      pass.result.changedFileCount++;
    }),
  );
}
