import { getMediaFile, getRecordIdOfFile } from "@/domain/records/mediaFiles";
import type { TypedRecord } from "@/domain/records/records";

import { findDeletedIds } from "./readRecords";
import type { ServiceContext } from "../serviceContext";

export async function removeMediaFiles(
  { fileStore }: ServiceContext,
  typedRecords: readonly TypedRecord[],
): Promise<void> {
  for (const mediaFile of typedRecords.map(getMediaFile)) {
    if (mediaFile) await fileStore.remove(mediaFile.name);
  }
}

/** Removes the local files that remain when the app stops between a deletion's commit and its cleanup. */
export async function removeMediaFilesOfDeletedIds({ database, fileStore }: ServiceContext): Promise<void> {
  const fileNames = await fileStore.listNames();
  const deletedIds = await database.read((db) => findDeletedIds(db, fileNames.map(getRecordIdOfFile)));
  for (const fileName of fileNames) {
    if (deletedIds.has(getRecordIdOfFile(fileName))) await fileStore.remove(fileName);
  }
}
