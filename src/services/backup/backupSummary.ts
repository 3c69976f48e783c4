import { isNotNull } from "drizzle-orm";
import { partition, sumBy } from "es-toolkit";

import type { BackupContents } from "@/domain/backup/backupContents";
import { getAudioFileName, getPhotoFileName } from "@/domain/records/mediaFiles";

import { notes, people, photos, reminders } from "../database/schema/recordTables";
import { listDrafts } from "../notes/drafts";
import type { ServiceContext } from "../serviceContext";

export interface BackupSummary extends BackupContents {
  recordingBytes: number;
  /** Recordings and photos that have a record, but no file on this device. */
  missingRecordingCount: number;
  missingPhotoCount: number;
  draftCount: number;
}

/** Counts what a backup would hold, and what it would leave out. */
export async function getBackupSummary(context: ServiceContext): Promise<BackupSummary> {
  const fileNames = new Set(await context.fileStore.listNames());
  const drafts = await listDrafts(context);
  return context.database.read(async (db) => {
    const [recordings, missingRecordings] = partition(
      await db
        .select({ id: notes.id, sizeBytes: notes.audioSizeBytes })
        .from(notes)
        .where(isNotNull(notes.audioSizeBytes)),
      ({ id }) => fileNames.has(getAudioFileName(id)),
    );
    const [localPhotos, missingPhotos] = partition(
      await db.select({ id: photos.id }).from(photos),
      ({ id }) => fileNames.has(getPhotoFileName(id)),
    );
    return {
      personCount: await db.$count(people),
      noteCount: await db.$count(notes),
      reminderCount: await db.$count(reminders),
      recordingCount: recordings.length,
      photoCount: localPhotos.length,
      recordingBytes: sumBy(recordings, ({ sizeBytes }) => sizeBytes ?? 0),
      missingRecordingCount: missingRecordings.length,
      missingPhotoCount: missingPhotos.length,
      draftCount: drafts.length,
    };
  });
}
