import { eq } from "drizzle-orm";

import { addCalendarDays, type CalendarDate } from "@/domain/dates/calendarDate";
import type { Reminder } from "@/domain/records/records";
import { getLaterDate } from "@/domain/reminders/occurrences";
import type { ScheduledReminder } from "@/domain/reminders/scheduledReminder";

import { findScheduledReminders } from "./findScheduledReminders";
import { refreshReminderSchedule } from "./refreshReminderSchedule";
import { completeReminder, snoozeReminder } from "./reminderActions";
import type { QueryRunner } from "../database/database";
import { reminderSchedule } from "../database/schema/reminderTables";
import type { NotificationPayload, NotificationResponse } from "../interfaces/scheduler";
import { findRecords } from "../records/readRecords";
import { getToday, type ServiceContext } from "../serviceContext";

export type NotificationResult =
  | { type: "opened"; personId: string }
  | { type: "completed"; reminder: ScheduledReminder; previous: Reminder }
  | { type: "snoozed"; snoozeDate: CalendarDate; previous: Reminder }
  | { type: "personDeleted" }
  | { type: "outdated" };

/** A merge moves the reminder to another person, so its current owner precedes the one in `payload`. */
async function findPersonId(db: QueryRunner, payload: NotificationPayload): Promise<string | undefined> {
  const [reminder] = await findRecords(db, "reminder", [payload.reminderId]);
  const [person] = await findRecords(db, "person", [reminder?.personId ?? payload.personId]);
  return person?.id;
}

/** Returns undefined when the occurrence in `payload` is done, over, re-dated or deleted. */
async function findCurrentReminder(
  db: QueryRunner,
  { reminderId, occurrenceDate }: NotificationPayload,
): Promise<ScheduledReminder | undefined> {
  const reminders = await findScheduledReminders(db, {
    where: eq(reminderSchedule.reminderId, reminderId),
    orderBy: [],
  });
  // Keep in touch lists its first open occurrence, while later ones go on firing.
  return reminders.find((reminder) =>
    reminder.kind === "keepInTouch"
      ? reminder.occurrenceDate <= occurrenceDate
      : reminder.occurrenceDate === occurrenceDate,
  );
}

export async function handleNotificationResponse(
  context: ServiceContext,
  { action, payload }: NotificationResponse,
): Promise<NotificationResult> {
  const personId = await context.database.read((db) => findPersonId(db, payload));
  if (personId === undefined) return { type: "personDeleted" };
  if (action === "open") return { type: "opened", personId };

  // The response can arrive before the launch or foreground reconciliation has run.
  await refreshReminderSchedule(context);
  const reminder = await context.database.read((db) => findCurrentReminder(db, payload));
  if (!reminder) return { type: "outdated" };
  if (action === "done") {
    return { type: "completed", reminder, previous: await completeReminder(context, reminder) };
  }

  // A longer snooze that was chosen in the app after the notification fired is kept.
  const snoozeDate = getLaterDate(addCalendarDays(getToday(context), 1), reminder.reminderDate);
  const previous = await snoozeReminder(context, { ...reminder, snoozeDate });
  return { type: "snoozed", snoozeDate, previous };
}
