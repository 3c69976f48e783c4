import { chunk, sumBy } from "es-toolkit";

import { MAX_ARCHIVE_BYTES } from "@/domain/backup/archiveError";
import {
  ARCHIVE_HEADER,
  getMediaPath,
  getRecordBatchPath,
  type Manifest,
  MANIFEST_PATH,
  serializeRecordBatch,
  TEXT_COPY_PATH,
} from "@/domain/backup/archiveFormat";
import { formatTextCopy } from "@/domain/backup/formatTextCopy";
import { toCalendarDate } from "@/domain/dates/calendarDate";
import { createDateFormatter } from "@/domain/dates/dateFormatter";
import { UserFacingError } from "@/domain/errors";
import { getMediaFile } from "@/domain/records/mediaFiles";
import { recordSchemas, type TypedRecord } from "@/domain/records/records";

import { assertFreeSpace, hasMediaFile } from "./localMedia";
import type { BackupSnapshot } from "./prepareBackup";
import {
  createByteCounter,
  createProgressReporter,
  type ProgressReporter,
  scaleProgress,
  type TaskOptions,
} from "./progress";
import { writeZip } from "./zipWriter";
import { logFailure, type ServiceContext } from "../serviceContext";

/** The content of each entry, by path. */
type ArchiveFiles = Map<string, Uint8Array>;

interface ShareOptions extends TaskOptions {
  /** The share sheet opens when this resolves. */
  beforeShare?(): Promise<void>;
}

const RECORD_BATCH_SIZE = 1_000;
/** An upper bound of the two headers that a zip file has for each entry. */
const ENTRY_OVERHEAD_BYTES = 256;
const ENCODING_PROGRESS_SHARE = 0.3;

function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

function getArchiveName({ createdAt, parts }: BackupSnapshot, partNumber: number): string {
  const suffix = parts.length > 1 ? `-${partNumber}-of-${parts.length}` : "";
  return `Afterword-${toCalendarDate(createdAt)}${suffix}.zip`;
}

async function encodeRecords(
  records: TypedRecord[],
  reportProgress: ProgressReporter,
): Promise<ArchiveFiles> {
  const files: ArchiveFiles = new Map();
  const batches = chunk(records, RECORD_BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    // A restore refuses an archive with an invalid record, so the backup must fail instead.
    for (const { type, record } of batch) recordSchemas[type].parse(record);
    files.set(getRecordBatchPath(index), encodeText(serializeRecordBatch(batch)));
    await reportProgress((index + 1) / batches.length);
  }
  return files;
}

function encodeTextCopy(
  { localization }: ServiceContext,
  records: TypedRecord[],
  createdAt: Date,
): Uint8Array {
  const { locale, uses24HourClock } = localization.getLocaleInfo();
  const today = toCalendarDate(createdAt);
  return encodeText(formatTextCopy(records, today, createDateFormatter(locale, uses24HourClock, today)));
}

async function readMedia(context: ServiceContext, mediaOwners: TypedRecord[]): Promise<ArchiveFiles> {
  const files: ArchiveFiles = new Map();
  for (const mediaFile of mediaOwners.map(getMediaFile)) {
    // A sync can delete a record and its file after the snapshot.
    if (mediaFile && (await hasMediaFile(context, mediaFile))) {
      files.set(getMediaPath(mediaFile), await context.fileStore.readBytes(mediaFile.name));
    }
  }
  return files;
}

async function collectFiles(
  context: ServiceContext,
  { backupId, createdAt, settings, deletedPersonIds, parts }: BackupSnapshot,
  partNumber: number,
  reportProgress: ProgressReporter,
): Promise<ArchiveFiles> {
  const part = parts[partNumber - 1];
  if (!part) throw new RangeError(`Invalid part: partNumber=${partNumber}, partCount=${parts.length}`);
  const recordFiles = await encodeRecords(part.records, reportProgress);
  const mediaFiles = await readMedia(context, part.mediaOwners);
  const manifest: Manifest = {
    ...ARCHIVE_HEADER,
    backupId,
    createdAt: createdAt.toISOString(),
    appVersion: context.appVersion,
    partNumber,
    partCount: parts.length,
    settings,
    deletedPersonIds,
    recordPaths: [...recordFiles.keys()],
    mediaPaths: [...mediaFiles.keys()],
  };

  const files: ArchiveFiles = new Map([[MANIFEST_PATH, encodeText(JSON.stringify(manifest, null, 2))]]);
  if (partNumber === 1) files.set(TEXT_COPY_PATH, encodeTextCopy(context, part.records, createdAt));
  return new Map([...files, ...recordFiles, ...mediaFiles]);
}

/** Writes one archive of `snapshot` and opens the share sheet. `partNumber` starts at 1. */
export async function shareBackupPart(
  context: ServiceContext,
  snapshot: BackupSnapshot,
  partNumber: number,
  options: ShareOptions = {},
): Promise<void> {
  const reportProgress = createProgressReporter(options);
  const reportEncoding = scaleProgress(reportProgress, 0, ENCODING_PROGRESS_SHARE);
  const files = await collectFiles(context, snapshot, partNumber, reportEncoding);
  const archiveBytes = sumBy([...files.values()], (bytes) => bytes.byteLength + ENTRY_OVERHEAD_BYTES);
  if (archiveBytes > MAX_ARCHIVE_BYTES) {
    throw new UserFacingError("This backup would be too large to restore. Try again without recordings.");
  }
  await assertFreeSpace(context, archiveBytes);

  const countBytes = createByteCounter(
    archiveBytes,
    scaleProgress(reportProgress, ENCODING_PROGRESS_SHARE, 1),
  );
  const writer = await context.archiveStore.createArchive(getArchiveName(snapshot, partNumber));
  try {
    await writeZip(files, snapshot.createdAt, async (bytes) => {
      await writer.append(bytes);
      await countBytes(bytes.byteLength);
    });
    await options.beforeShare?.();
    await reportProgress(1);
    await writer.share();
  } finally {
    await logFailure(context, "disposeArchive", writer.dispose());
  }
}
