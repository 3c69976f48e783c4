import { sumBy } from "es-toolkit";

import { getMediaPath } from "@/domain/backup/archiveFormat";
import type { RestorePlan } from "@/domain/backup/planRestore";
import { getMediaFile, type MediaFile } from "@/domain/records/mediaFiles";

import { assertFreeSpace, hasMediaFile } from "./localMedia";
import { createByteCounter, type ProgressReporter, scaleProgress } from "./progress";
import type { VerifiedArchive } from "./verifyArchive";
import type { ZipEntry } from "./zipEntries";
import { readEntry } from "./zipReader";
import { removeMediaFilesOfDeletedIds } from "../records/mediaCleanup";
import { logFailure, type ServiceContext } from "../serviceContext";

interface MediaCopy {
  entry: ZipEntry;
  target: MediaFile;
}

async function findMissingMedia(
  context: ServiceContext,
  { records, mediaEntries }: VerifiedArchive,
  { resultsByBackupId }: RestorePlan,
): Promise<MediaCopy[]> {
  const copies: MediaCopy[] = [];
  for (const typedRecord of records) {
    const source = getMediaFile(typedRecord);
    const entry = source && mediaEntries.get(getMediaPath(source));
    const result = resultsByBackupId.get(typedRecord.record.id);
    // `target` is missing when the record stays deleted, or when a newer version has no audio.
    const target = result && getMediaFile(result);
    if (entry && target && !(await hasMediaFile(context, target))) copies.push({ entry, target });
  }
  return copies;
}

async function copyMedia(
  context: ServiceContext,
  { file }: VerifiedArchive,
  copies: readonly MediaCopy[],
  reportProgress: ProgressReporter,
): Promise<void> {
  const totalBytes = sumBy(copies, ({ target }) => target.sizeBytes);
  await assertFreeSpace(context, totalBytes);
  const countBytes = createByteCounter(totalBytes, reportProgress);
  try {
    for (const { entry, target } of copies) {
      await context.fileStore.writeBytes(target.name, await readEntry(file, entry));
      await countBytes(target.sizeBytes);
    }
  } finally {
    // A sync can delete a record while its file is being written.
    await logFailure(context, "removeMediaFilesOfDeletedIds", removeMediaFilesOfDeletedIds(context));
    // Unlike `deviceState`, this kind also starts the upload of the new files.
    context.changes.emit("localRecords");
  }
}

/** Writes the audio and photo files that this device lacks, and returns their number. */
export async function restoreMedia(
  context: ServiceContext,
  archives: readonly VerifiedArchive[],
  plan: RestorePlan,
  reportProgress: ProgressReporter,
): Promise<number> {
  let writtenFileCount = 0;
  for (const [index, archive] of archives.entries()) {
    const copies = await findMissingMedia(context, archive, plan);
    if (copies.length === 0) continue;
    const reportArchive = scaleProgress(
      reportProgress,
      index / archives.length,
      (index + 1) / archives.length,
    );
    await copyMedia(context, archive, copies, reportArchive);
    writtenFileCount += copies.length;
  }
  return writtenFileCount;
}
