import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { and, between, eq, exists, gt, lt, lte, or } from "drizzle-orm";

import { toCalendarDate } from "@/domain/dates/calendarDate";

import { upsertRows } from "../database/bulkQueries";
import type { QueryRunner } from "../database/database";
import { notificationLog, reminderSchedule } from "../database/schema/reminderTables";
import type { ScheduledNotification } from "../interfaces/scheduler";

/** Android delivers an inexact alarm up to an hour after its time. */
const MAX_DELIVERY_DELAY_MS = millisecondsInHour;
/** Well over the longest lead time, after which a row's occurrence has passed. */
const RETENTION_MS = 30 * millisecondsInDay;

/** The id includes `fireAt`, so scheduling the next occurrence cannot replace one that awaits delivery. */
export function getNotificationId({ reminderId, fireAt }: { reminderId: string; fireAt: number }): string {
  return `${reminderId}_${fireAt}`;
}

/** Makes the log's future rows equal `notifications`, and prunes its old rows. */
export async function recordScheduledNotifications(
  db: QueryRunner,
  notifications: readonly ScheduledNotification[],
  now: Date,
): Promise<void> {
  const isFuture = gt(notificationLog.fireAt, now.getTime());
  const isOld = lt(notificationLog.fireAt, now.getTime() - RETENTION_MS);
  await db.delete(notificationLog).where(or(isFuture, isOld));

  const rows = notifications.map(({ fireAt, payload }) => ({
    reminderId: payload.reminderId,
    occurrenceDate: payload.occurrenceDate,
    fireAt,
    fireDate: toCalendarDate(new Date(fireAt)),
  }));
  await upsertRows(db, notificationLog, rows);
}

/** Deletes the rows that `reminder_schedule` has not yet counted as fired, so that it never does. */
export async function deleteUnconfirmedNotifications(db: QueryRunner): Promise<void> {
  const pendingReminder = db
    .select({ reminderId: reminderSchedule.reminderId })
    .from(reminderSchedule)
    .where(
      and(
        eq(reminderSchedule.reminderId, notificationLog.reminderId),
        eq(reminderSchedule.fireAt, notificationLog.fireAt),
      ),
    );
  await db.delete(notificationLog).where(exists(pendingReminder));
}

/** Returns the ids of notifications whose time has just passed, and whose reminder is still due. */
export async function findIdsAwaitingDelivery(db: QueryRunner, now: Date): Promise<string[]> {
  const rows = await db
    .select({ reminderId: notificationLog.reminderId, fireAt: notificationLog.fireAt })
    .from(notificationLog)
    .innerJoin(reminderSchedule, eq(reminderSchedule.reminderId, notificationLog.reminderId))
    .where(
      and(
        between(notificationLog.fireAt, now.getTime() - MAX_DELIVERY_DELAY_MS, now.getTime()),
        lte(reminderSchedule.reminderDate, notificationLog.fireDate),
      ),
    );
  return rows.map(getNotificationId);
}
