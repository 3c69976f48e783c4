import { createChangeSet } from "./changeSet";
import { removeMediaFiles } from "./mediaCleanup";
import { createRecordTransaction, type RecordTransaction } from "./recordTransaction";
import { updatePersonIndex } from "../people/updatePersonIndex";
import { updateReminderSchedule } from "../reminders/updateReminderSchedule";
import { updateSearchIndex } from "../search/updateSearchIndex";
import { logFailure, type ServiceContext } from "../serviceContext";

/**
 * The only write path for records. In one transaction it runs `task` and updates the derived tables.
 * After the commit it erases what remains of deleted records, and announces the change.
 */
export async function writeRecords<Result>(
  context: ServiceContext,
  task: (transaction: RecordTransaction) => Promise<Result>,
  changeKind: "localRecords" | "syncedRecords" = "localRecords",
): Promise<Result> {
  const changeSet = createChangeSet();
  const result = await context.database.transaction(async (db) => {
    const transaction = createRecordTransaction(context, db, changeSet);
    const taskResult = await task(transaction);
    await updateSearchIndex(db, changeSet);
    const personIds = [...changeSet.personIds];
    if (personIds.length > 0) {
      await updatePersonIndex(db, personIds);
      await updateReminderSchedule(db, personIds, transaction.now);
    }
    return taskResult;
  });

  if (changeSet.deletedRecords.length > 0) {
    await logFailure(context, "removeMediaFiles", removeMediaFiles(context, changeSet.deletedRecords));
    await logFailure(context, "truncateJournal", context.database.truncateJournal());
  }
  if (changeSet.storedRecords.size > 0 || changeSet.deletedIds.size > 0) context.changes.emit(changeKind);
  return result;
}
