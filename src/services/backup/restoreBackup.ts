import { chunk } from "es-toolkit";

import { describeRecords } from "@/domain/backup/backupContents";
import { planRestore, type RestorePlan } from "@/domain/backup/planRestore";

import { readLocalState } from "./localRecords";
import { createProgressReporter, type ProgressReporter, scaleProgress, type TaskOptions } from "./progress";
import { markPartsRestored } from "./restoredParts";
import { restoreMedia } from "./restoreMedia";
import { restoreSettings } from "./restoreSettings";
import type { VerifiedBackup } from "./verifyBackup";
import { writeRecords } from "../records/writeRecords";
import type { ServiceContext } from "../serviceContext";

export interface RestoreChoices {
  /** Brings back, under new ids, the records that were deleted after the backup. */
  includeDeleted: boolean;
  includeSettings: boolean;
}

export interface RestoreResult {
  /** Describes the records that were added or updated, or is null when none were. */
  storedRecordsText: string | null;
  writtenFileCount: number;
  remainingPartNumbers: number[];
}

const STORE_BATCH_SIZE = 2_000;
const RECORDS_PROGRESS_SHARE = 0.6;

/** One transaction, so a failure stores no record. */
function restoreRecords(
  context: ServiceContext,
  { records, deletedPersonIds }: VerifiedBackup,
  { includeDeleted }: RestoreChoices,
  reportProgress: ProgressReporter,
): Promise<RestorePlan> {
  return writeRecords(context, async (transaction) => {
    const local = await readLocalState(transaction.db);
    // This only adds tombstones: a restore never removes a person whom this device holds.
    await transaction.remove(
      deletedPersonIds.filter((id) => !local.recordsById.has(id) && !local.deletedIds.has(id)),
    );

    const plan = planRestore(records, local, {
      includeDeleted,
      generateId: () => context.idGenerator.generateId(),
      timestamp: transaction.now.getTime(),
    });
    const batches = chunk(plan.recordsToStore, STORE_BATCH_SIZE);
    for (const [index, batch] of batches.entries()) {
      await transaction.store(batch);
      await reportProgress((index + 1) / batches.length);
    }
    return plan;
  });
}

/**
 * Merges `backup` into this device. Records are stored before their media, so an interruption leaves no file
 * without a record, and a second restore writes only the files that are still missing.
 */
export async function restoreBackup(
  context: ServiceContext,
  backup: VerifiedBackup,
  choices: RestoreChoices,
  options: TaskOptions = {},
): Promise<RestoreResult> {
  const reportProgress = createProgressReporter(options);
  const reportRecords = scaleProgress(reportProgress, 0, RECORDS_PROGRESS_SHARE);
  const reportMedia = scaleProgress(reportProgress, RECORDS_PROGRESS_SHARE, 1);

  const plan = await restoreRecords(context, backup, choices, reportRecords);
  if (choices.includeSettings) await restoreSettings(context, backup.settings);
  const writtenFileCount = await restoreMedia(context, backup.archives, plan, reportMedia);
  const remainingPartNumbers = await markPartsRestored(context, backup);
  return { storedRecordsText: describeRecords(plan.recordsToStore), writtenFileCount, remainingPartNumbers };
}
