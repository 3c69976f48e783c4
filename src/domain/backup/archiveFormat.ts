import { attempt } from "es-toolkit";
import { z } from "zod";

import { ArchiveError } from "./archiveError";
import type { MediaFile } from "../records/mediaFiles";
import type { TypedRecord } from "../records/records";
import { settingsSchema } from "../settings/settings";
import { parseRecordValue, serializeRecordFile } from "../sync/recordFile";

export const ARCHIVE_HEADER = { format: "afterword-backup", formatVersion: 1 } as const;
export const MANIFEST_PATH = "manifest.json";
export const TEXT_COPY_PATH = "People and notes.txt";

/** The app lock is left out: it belongs to one phone's passcode. */
export const backupSettingsSchema = settingsSchema.omit({ appLockEnabled: true });

const headerSchema = z.object({
  format: z.literal(ARCHIVE_HEADER.format),
  formatVersion: z.int().positive(),
});

const manifestSchema = headerSchema.extend({
  /** Equal in all parts of one backup. */
  backupId: z.guid(),
  createdAt: z.iso.datetime(),
  appVersion: z.string(),
  partNumber: z.int().positive(),
  partCount: z.int().positive().max(10_000),
  settings: backupSettingsSchema,
  /** The deleted people who still have notes. Without a tombstone, such a note is not offered for reassignment. */
  deletedPersonIds: z.array(z.guid()).default([]),
  recordPaths: z.array(z.string()),
  mediaPaths: z.array(z.string()),
});

export type BackupSettings = z.infer<typeof backupSettingsSchema>;
export type Manifest = z.infer<typeof manifestSchema>;

export function getRecordBatchPath(batchIndex: number): string {
  return `records/${String(batchIndex + 1).padStart(4, "0")}.json`;
}

export function getMediaPath({ name }: MediaFile): string {
  return `media/${name}`;
}

/** Returns null for invalid JSON. */
function parseJson(bytes: Uint8Array): unknown {
  const [, value] = attempt((): unknown => JSON.parse(new TextDecoder().decode(bytes)));
  return value;
}

export function parseManifest(bytes: Uint8Array): Manifest {
  const value = parseJson(bytes);
  const header = headerSchema.safeParse(value);
  if (!header.success) throw new ArchiveError("foreign");
  if (header.data.formatVersion > ARCHIVE_HEADER.formatVersion) throw new ArchiveError("newerVersion");
  const manifest = manifestSchema.safeParse(value);
  if (!manifest.success) throw new ArchiveError("corrupt");
  return manifest.data;
}

export function serializeRecordBatch(records: readonly TypedRecord[]): string {
  return `[\n${records.map(serializeRecordFile).join(",\n")}\n]\n`;
}

export function parseRecordBatch(bytes: Uint8Array): TypedRecord[] {
  const values = parseJson(bytes);
  if (!Array.isArray(values)) throw new ArchiveError("corrupt");
  return values.map((value) => {
    const recordFile = parseRecordValue(value);
    if (recordFile.kind === "record") return recordFile.typedRecord;
    throw new ArchiveError(recordFile.kind === "newerSchema" ? "newerVersion" : "corrupt");
  });
}
