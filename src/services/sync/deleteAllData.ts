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

const INCOMPLETE_CLEANUP_MESSAGE =
  "Your people and notes are deleted, but some files or notifications remain. Please try again.";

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

  // A device that never had a location has no cloud copy, and must not empty a drive that it connects later.
  const { location } = await readSyncState(db);
  if (location) await updateSyncState(db, { deleteAllRequestedAt: now.getTime(), isUpToDate: false });
}

async function removeFilesAndNotifications({
  database,
  fileStore,
  scheduler,
}: ServiceContext): Promise<void> {
  try {
    await database.truncateJournal();
    for (const name of await fileStore.listNames()) await fileStore.remove(name);
    for (const id of await scheduler.listScheduledIds()) await scheduler.cancel(id);
    await scheduler.dismissDelivered();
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
  });
  return true;
}
