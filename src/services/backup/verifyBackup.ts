import { difference, range, uniqBy } from "es-toolkit";

import { ArchiveError } from "@/domain/backup/archiveError";
import { type BackupSettings, getMediaPath } from "@/domain/backup/archiveFormat";
import { type BackupContents, countContents } from "@/domain/backup/backupContents";
import { UserFacingError } from "@/domain/errors";
import { getMediaFile } from "@/domain/records/mediaFiles";
import type { TypedRecord } from "@/domain/records/records";

import { createProgressReporter, scaleProgress, type TaskOptions } from "./progress";
import { type VerifiedArchive, verifyArchive } from "./verifyArchive";
import type { PickedArchive } from "../interfaces/archiveStore";

/** One or more parts of a backup. It holds the records, and no media. */
export interface VerifiedBackup {
  archives: VerifiedArchive[];
  backupId: string;
  createdAt: Date;
  settings: BackupSettings;
  deletedPersonIds: string[];
  records: TypedRecord[];
  contents: BackupContents;
  partCount: number;
  missingPartNumbers: number[];
}

function combineArchives(archives: VerifiedArchive[]): VerifiedBackup {
  const manifests = archives.map(({ manifest }) => manifest);
  const [manifest, ...otherBackups] = uniqBy(manifests, ({ backupId }) => backupId);
  if (!manifest) throw new RangeError("Invalid archives: length=0");
  if (otherBackups.length > 0) {
    throw new UserFacingError("These files belong to different backups. Restore one backup at a time.");
  }

  const records = uniqBy(
    archives.flatMap((archive) => archive.records),
    ({ record }) => record.id,
  );
  const mediaPaths = new Set(manifests.flatMap((part) => part.mediaPaths));
  const mediaOwners = records.filter((typedRecord) => {
    const mediaFile = getMediaFile(typedRecord);
    return mediaFile !== null && mediaPaths.has(getMediaPath(mediaFile));
  });
  const partNumbers = manifests.map(({ partNumber }) => partNumber);
  return {
    archives,
    backupId: manifest.backupId,
    createdAt: new Date(manifest.createdAt),
    settings: manifest.settings,
    deletedPersonIds: manifest.deletedPersonIds,
    records,
    contents: countContents(records, mediaOwners),
    partCount: manifest.partCount,
    missingPartNumbers: difference(range(1, manifest.partCount + 1), partNumbers),
  };
}

/** Reads `files`, one at a time, and changes nothing. A refusal names its file. */
export async function verifyBackup(
  files: readonly PickedArchive[],
  options: TaskOptions = {},
): Promise<VerifiedBackup> {
  const reportProgress = createProgressReporter(options);
  const archives: VerifiedArchive[] = [];
  for (const [index, file] of files.entries()) {
    const reportFileProgress = scaleProgress(
      reportProgress,
      index / files.length,
      (index + 1) / files.length,
    );
    await reportFileProgress(0);
    try {
      archives.push(await verifyArchive(file, reportFileProgress));
    } catch (error) {
      if (!(error instanceof ArchiveError)) throw error;
      throw new UserFacingError(`“${file.name}” can’t be restored. ${error.message}`, { cause: error });
    }
  }
  await reportProgress(1);
  return combineArchives(archives);
}
