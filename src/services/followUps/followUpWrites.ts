import { eq } from "drizzle-orm";

import { reminderTitleSchema } from "@/domain/inputSchemas";
import type { FollowUp, Reminder } from "@/domain/records/records";
import { createReminderFields } from "@/domain/reminders/createReminderFields";
import { parseInput } from "@/domain/validation";

import { reminders } from "../database/schema/recordTables";
import type { RecordTransaction } from "../records/recordTransaction";

// A follow-up with a due date has a reminder. These functions change the two together.

export type FollowUpChanges = Partial<Pick<FollowUp, "text" | "dueDate" | "done" | "personId">>;

function findLinkedReminders({ db }: RecordTransaction, followUpId: string): Promise<Reminder[]> {
  return db.select().from(reminders).where(eq(reminders.followUpId, followUpId));
}

async function updateLinkedReminders(transaction: RecordTransaction, followUp: FollowUp): Promise<void> {
  const { id: followUpId, personId, noteId, text, dueDate, done } = followUp;
  const linkedReminders = await findLinkedReminders(transaction, followUpId);
  if (dueDate === null) return transaction.remove(linkedReminders.map(({ id }) => id));

  const fields = {
    personId,
    title: text,
    eventDate: dueDate,
    completedOccurrenceDate: done ? dueDate : null,
  };
  for (const reminder of linkedReminders) await transaction.update("reminder", reminder.id, fields);
  if (linkedReminders.length === 0) {
    await transaction.insert(
      "reminder",
      createReminderFields({ ...fields, kind: "followup", followUpId, noteId }),
    );
  }
}

export async function insertFollowUp(
  transaction: RecordTransaction,
  fields: Pick<FollowUp, "personId" | "noteId" | "text" | "dueDate">,
): Promise<FollowUp> {
  const text = parseInput(reminderTitleSchema, fields.text);
  const followUp = await transaction.insert("followUp", { ...fields, text, done: false });
  await updateLinkedReminders(transaction, followUp);
  return followUp;
}

export async function updateFollowUpFields(
  transaction: RecordTransaction,
  followUpId: string,
  changes: FollowUpChanges,
): Promise<void> {
  const text = changes.text === undefined ? undefined : parseInput(reminderTitleSchema, changes.text);
  const followUp = await transaction.update("followUp", followUpId, { ...changes, text });
  await updateLinkedReminders(transaction, followUp);
}

export async function removeFollowUp(transaction: RecordTransaction, followUpId: string): Promise<void> {
  const linkedReminders = await findLinkedReminders(transaction, followUpId);
  await transaction.remove([followUpId, ...linkedReminders.map(({ id }) => id)]);
}
