import { and, count, eq, gte, lt, lte, ne, or } from "drizzle-orm";
import { sumBy } from "es-toolkit";

import type { CalendarDate } from "@/domain/dates/calendarDate";
import { getLaterDate } from "@/domain/reminders/occurrences";
import { getWeekDates, type ReminderDay, type ReminderList } from "@/domain/reminders/reminderList";
import type { ScheduledReminder } from "@/domain/reminders/scheduledReminder";

import { findScheduledReminders } from "./findScheduledReminders";
import type { QueryRunner } from "../database/database";
import { reminders } from "../database/schema/recordTables";
import { reminderSchedule } from "../database/schema/reminderTables";
import { getToday, type ServiceContext } from "../serviceContext";

const { occurrenceDate, reminderDate } = reminderSchedule;

/** The two conditions are `isOverdue` and its negation. Two queries let each order come from an index. */
async function findFirstReminders(
  db: QueryRunner,
  today: CalendarDate,
  limit: number,
): Promise<ScheduledReminder[]> {
  const overdueReminders = await findScheduledReminders(db, {
    where: and(lt(occurrenceDate, today), lt(reminderDate, today), ne(reminders.kind, "keepInTouch")),
    orderBy: [occurrenceDate],
    limit,
  });
  const otherReminders = await findScheduledReminders(db, {
    where: or(gte(occurrenceDate, today), gte(reminderDate, today), eq(reminders.kind, "keepInTouch")),
    orderBy: [reminderDate, occurrenceDate],
    limit: limit - overdueReminders.length,
  });
  return [...overdueReminders, ...otherReminders];
}

async function countWeekReminders(db: QueryRunner, today: CalendarDate): Promise<ReminderDay[]> {
  const dates = getWeekDates(today);
  const rows = await db
    .select({ date: reminderDate, reminderCount: count() })
    .from(reminderSchedule)
    .where(lte(reminderDate, dates.reduce(getLaterDate)))
    .groupBy(reminderDate);
  return dates.map((date) => {
    const dayRows = rows.filter((row) => getLaterDate(today, row.date) === date);
    return { date, reminderCount: sumBy(dayRows, (row) => row.reminderCount) };
  });
}

export function listReminders(context: ServiceContext, limit: number): Promise<ReminderList> {
  const today = getToday(context);
  return context.database.read(async (db) => {
    const rows = await findFirstReminders(db, today, limit + 1);
    const week = await countWeekReminders(db, today);
    return { reminders: rows.slice(0, limit), hasMore: rows.length > limit, week };
  });
}
