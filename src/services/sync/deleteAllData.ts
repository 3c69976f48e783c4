import { UserFacingError } from "@/domain/errors";
import { deleteAllInputSchema } from "@/domain/sync/deleteAllConfirmation";
import { parseInput } from "@/domain/validation";

import { readSyncState, updateSyncState } from "./syncState";
import { confirmOwner } from "../appLock/confirmOwner";
import { clearContactLinks } from "../contacts/contactLinks";
import { noteDrafts } from "../database/schema/deviceTables";
import { recordTables } from "../database/schema/recordTables";
import { notificationLog } from "../database/schema/reminderTables";
import type { RecordTransaction } from "../records/recordTransaction";
import { writeRecords } from "../records/writeRecords";
import type { ServiceContext } from "../serviceContext";
import type { SyncServices } from "./syncEngine";
import type { QueryRunner } from "../database/database";
import { deletedIds } from "../database/schema/syncTables";
import { removeAllNotifications } from "../reminders/removeAllNotifications";

const INCOMPLETE_CLEANUP_MESSAGE =
  "Your people and notes are deleted, but some files or notifications remain. Please try again.";

async function hasCloudCopy(db: QueryRunner): Promise<boolean> {
  return (await readSyncState(db)).location !== null;
}

async function eraseDatabaseContent(transaction: RecordTransaction): Promise<void> {
  const { db, now } = transaction;
  // A draft's id is included so that the launch cleanup removes its audio if the app is killed after the commit.
  for (const table of [...Object.values(recordTables), noteDrafts]) {
    const rows = await db.select({ id: table.id }).from(table);
    await transaction.remove(rows.map(({ id }) => id));
  }
  await db.delete(noteDrafts);
  await db.delete(notificationLog);
  await clearContactLinks(db);

  if (await hasCloudCopy(db)) {
    await updateSyncState(db, {
      deleteAllRequestedAt: now.getTime(),
      hasListedSinceDeleteAll: false,
      isUpToDate: false,
    });
  }
}

/** Restored records keep their ids, so their tombstones would delete them from a drive that is connected later. */
async function clearTombstonesIfNeverSynced(db: QueryRunner): Promise<void> {
  if (!(await hasCloudCopy(db))) await db.delete(deletedIds);
}

async function removeFilesAndNotifications({
  database,
  fileStore,
  scheduler,
}: ServiceContext): Promise<void> {
  try {
    await database.truncateJournal();
    for (const name of await fileStore.listNames()) await fileStore.remove(name);
    await removeAllNotifications(scheduler);
  } catch (cause) {
    throw new UserFacingError(INCOMPLETE_CLEANUP_MESSAGE, { cause });
  }
}

/**
 * Erases every record, draft, file and notification on this device, and keeps the settings. The cloud content
 * is removed by the passes that follow. Returns false, and deletes nothing, when the app lock is not passed.
 */
export async function deleteAllData(services: SyncServices, confirmation: string): Promise<boolean> {
  parseInput(deleteAllInputSchema, { confirmation });
  if (!(await confirmOwner(services, "Delete all Afterword data"))) return false;

  await services.sync.runExclusive(async () => {
    await writeRecords(services, eraseDatabaseContent);
    await removeFilesAndNotifications(services);
    // Last, because the launch cleanup finds leftover files by their tombstones.
    await services.database.transaction(clearTombstonesIfNeverSynced);
  });
  return true;
}
