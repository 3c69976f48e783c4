import { createReminderFields, INITIAL_REMINDER_STATE } from "@/domain/reminders/createReminderFields";
import {
  type BirthdayReminderInput,
  createReminderInputSchema,
  type DatedReminderInput,
  type ReminderInput,
} from "@/domain/reminders/reminderInput";
import type { ScheduledReminder } from "@/domain/reminders/scheduledReminder";
import { parseInput } from "@/domain/validation";

import { findRemindersOfKind } from "./findRemindersOfKind";
import { insertFollowUp, updateFollowUpFields } from "../followUps/followUpWrites";
import { resetBirthdayReminder, updatePersonFields } from "../people/personWrites";
import { getRecord } from "../records/readRecords";
import type { RecordTransaction } from "../records/recordTransaction";
import { writeRecords } from "../records/writeRecords";
import { getToday, type ServiceContext } from "../serviceContext";

export interface ReminderEdit {
  reminder: ScheduledReminder;
  /** Its `kind` and `personId` are those of `reminder`. */
  input: ReminderInput;
}

/** Also restores the birthday reminder when the user deleted it. */
async function setBirthday(
  transaction: RecordTransaction,
  { personId, birthday }: BirthdayReminderInput,
): Promise<void> {
  const person = await updatePersonFields(transaction, personId, { birthday });
  const birthdayReminders = await findRemindersOfKind(transaction.db, personId, "birthday");
  if (birthdayReminders.length === 0) await resetBirthdayReminder(transaction, person);
}

async function insertDatedReminder(
  transaction: RecordTransaction,
  { personId, kind, title, date, recurring }: DatedReminderInput,
): Promise<void> {
  // Throws when the person was deleted while the form was open.
  await getRecord(transaction.db, "person", personId);
  if (kind === "followup") {
    await insertFollowUp(transaction, { personId, noteId: null, text: title, dueDate: date });
  } else {
    const fields = createReminderFields({ personId, kind, title, eventDate: date, recurring });
    await transaction.insert("reminder", fields);
  }
}

async function updateDatedReminder(
  transaction: RecordTransaction,
  reminder: ScheduledReminder,
  { title, date, recurring }: DatedReminderInput,
): Promise<void> {
  const hasDateChanged = date !== reminder.occurrenceDate;
  if (hasDateChanged) await transaction.update("reminder", reminder.id, INITIAL_REMINDER_STATE);

  if (reminder.followUpId !== null) {
    await updateFollowUpFields(transaction, reminder.followUpId, { text: title, dueDate: date });
  } else {
    // An unchanged yearly reminder keeps its first date, which can be a 29 February that `date` shows as the 28th.
    const eventDate = recurring && !hasDateChanged ? undefined : date;
    await transaction.update("reminder", reminder.id, { title, recurring, eventDate });
  }
}

export async function addReminder(context: ServiceContext, input: ReminderInput): Promise<void> {
  const fields = parseInput(createReminderInputSchema(getToday(context)), input);
  await writeRecords(context, (transaction) =>
    fields.kind === "birthday" ? setBirthday(transaction, fields) : insertDatedReminder(transaction, fields),
  );
}

export async function editReminder(
  context: ServiceContext,
  { reminder, input }: ReminderEdit,
): Promise<void> {
  const fields = parseInput(createReminderInputSchema(getToday(context), reminder.occurrenceDate), input);
  await writeRecords(context, (transaction) =>
    fields.kind === "birthday"
      ? setBirthday(transaction, fields)
      : updateDatedReminder(transaction, reminder, fields),
  );
}
