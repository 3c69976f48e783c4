import { eq, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { ScheduledReminder } from "@/domain/reminders/scheduledReminder";

import type { QueryRunner } from "../database/database";
import { people, reminders } from "../database/schema/recordTables";
import { reminderSchedule } from "../database/schema/reminderTables";

interface ScheduledReminderQuery {
  where?: SQL;
  /** Columns of `reminder_schedule`. The reminder's id breaks ties. */
  orderBy: SQLiteColumn[];
  limit?: number;
}

export function findScheduledReminders(
  db: QueryRunner,
  { where, orderBy, limit = Number.MAX_SAFE_INTEGER }: ScheduledReminderQuery,
): Promise<ScheduledReminder[]> {
  return db
    .select({
      id: reminders.id,
      kind: reminders.kind,
      recurring: reminders.recurring,
      followUpId: reminders.followUpId,
      keepInTouchInterval: reminders.keepInTouchInterval,
      title: reminderSchedule.title,
      occurrenceDate: reminderSchedule.occurrenceDate,
      reminderDate: reminderSchedule.reminderDate,
      fireAt: reminderSchedule.fireAt,
      fireOccurrenceDate: reminderSchedule.fireOccurrenceDate,
      person: { id: people.id, name: people.name, birthday: people.birthday },
    })
    .from(reminderSchedule)
    .innerJoin(reminders, eq(reminders.id, reminderSchedule.reminderId))
    .innerJoin(people, eq(people.id, reminderSchedule.personId))
    .where(where)
    .orderBy(...orderBy, reminderSchedule.reminderId)
    .limit(limit);
}
