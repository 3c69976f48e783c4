import { uniq } from "es-toolkit";

import { type BackupSettings, backupSettingsSchema } from "@/domain/backup/archiveFormat";
import { type BackupPart, splitIntoParts } from "@/domain/backup/splitIntoParts";
import { getMediaFile } from "@/domain/records/mediaFiles";
import type { TypedRecord } from "@/domain/records/records";

import { hasMediaFile } from "./localMedia";
import { readAllRecords } from "./localRecords";
import { confirmOwner } from "../appLock/confirmOwner";
import { listUnassignedNotes } from "../notes/unassignedNotes";
import type { ServiceContext } from "../serviceContext";
import { getSettings } from "../settings/settings";

export interface BackupOptions {
  includeRecordings: boolean;
}

/** The records at one instant. All parts are written from it, so they agree with each other. */
export interface BackupSnapshot {
  backupId: string;
  createdAt: Date;
  settings: BackupSettings;
  deletedPersonIds: string[];
  parts: BackupPart[];
}

/** Photos come first, so that the first part lacks only recordings. */
async function findMediaOwners(
  context: ServiceContext,
  records: readonly TypedRecord[],
  { includeRecordings }: BackupOptions,
): Promise<TypedRecord[]> {
  const photos = records.filter(({ type }) => type === "photo");
  const notes = includeRecordings ? records.filter(({ type }) => type === "note") : [];
  const mediaOwners: TypedRecord[] = [];
  for (const typedRecord of [...photos, ...notes]) {
    const mediaFile = getMediaFile(typedRecord);
    if (mediaFile && (await hasMediaFile(context, mediaFile))) mediaOwners.push(typedRecord);
  }
  return mediaOwners;
}

/** Returns null when the app lock is on and the user does not authenticate. */
export async function prepareBackup(
  context: ServiceContext,
  options: BackupOptions,
): Promise<BackupSnapshot | null> {
  if (!(await confirmOwner(context, "Save a backup of your notes"))) return null;
  const records = await context.database.read(readAllRecords);
  return {
    backupId: context.idGenerator.generateId(),
    createdAt: context.clock.now(),
    settings: backupSettingsSchema.parse(await getSettings(context)),
    deletedPersonIds: uniq((await listUnassignedNotes(context)).map(({ personId }) => personId)),
    parts: splitIntoParts(records, await findMediaOwners(context, records, options)),
  };
}
