import { pick } from "es-toolkit";

import type { CalendarDate } from "@/domain/dates/calendarDate";
import type { Reminder } from "@/domain/records/records";
import { isSameSubject } from "@/domain/reminders/activeReminders";
import { INITIAL_REMINDER_STATE } from "@/domain/reminders/createReminderFields";
import type { ScheduledReminder } from "@/domain/reminders/scheduledReminder";

import { findRemindersOfKind } from "./findRemindersOfKind";
import { updateFollowUpFields } from "../followUps/followUpWrites";
import { getRecord } from "../records/readRecords";
import { writeRecords } from "../records/writeRecords";
import type { ServiceContext } from "../serviceContext";

export type ReminderOccurrence = Pick<ScheduledReminder, "id" | "occurrenceDate">;

export interface SnoozeInput extends ReminderOccurrence {
  snoozeDate: CalendarDate;
}

/** Returns the record as it was before, for `restoreReminder`. */
export function completeReminder(
  context: ServiceContext,
  { id, occurrenceDate }: ReminderOccurrence,
): Promise<Reminder> {
  return writeRecords(context, async (transaction) => {
    const reminder = await getRecord(transaction.db, "reminder", id);
    if (reminder.followUpId !== null) {
      await updateFollowUpFields(transaction, reminder.followUpId, { done: true });
    } else if (reminder.kind === "keepInTouch") {
      await transaction.update("reminder", id, { ...INITIAL_REMINDER_STATE, eventDate: transaction.today });
    } else {
      await transaction.update("reminder", id, { completedOccurrenceDate: occurrenceDate });
    }
    return reminder;
  });
}

/** Returns the record as it was before, for `restoreReminder`. */
export function snoozeReminder(
  context: ServiceContext,
  { id, occurrenceDate, snoozeDate }: SnoozeInput,
): Promise<Reminder> {
  return writeRecords(context, async (transaction) => {
    const reminder = await getRecord(transaction.db, "reminder", id);
    await transaction.update("reminder", id, {
      snoozedUntil: snoozeDate,
      snoozedOccurrenceDate: occurrenceDate,
    });
    return reminder;
  });
}

/** Undoes the `completeReminder` or `snoozeReminder` call that returned `previous`. */
export function restoreReminder(context: ServiceContext, previous: Reminder): Promise<void> {
  const state = pick(previous, [
    "eventDate",
    "snoozedUntil",
    "snoozedOccurrenceDate",
    "completedOccurrenceDate",
  ]);
  return writeRecords(context, async (transaction) => {
    await transaction.update("reminder", previous.id, state);
    if (previous.followUpId !== null) {
      await updateFollowUpFields(transaction, previous.followUpId, { done: false });
    }
  });
}

/** Keeps what the reminder is about: a follow-up only loses its due date, and a birthday stays on the person. */
export function deleteReminder(context: ServiceContext, reminderId: string): Promise<void> {
  return writeRecords(context, async (transaction) => {
    const reminder = await getRecord(transaction.db, "reminder", reminderId);
    if (reminder.followUpId !== null) {
      return updateFollowUpFields(transaction, reminder.followUpId, { dueDate: null });
    }
    // A duplicate from another device would otherwise become the active reminder.
    const sameKindReminders = await findRemindersOfKind(transaction.db, reminder.personId, reminder.kind);
    const duplicates = sameKindReminders.filter((other) => isSameSubject(reminder, other));
    await transaction.remove(duplicates.map(({ id }) => id));
  });
}
