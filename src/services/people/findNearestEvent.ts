import { and, between, inArray } from "drizzle-orm";

import { addCalendarDays, type CalendarDate } from "@/domain/dates/calendarDate";
import type { ScheduledReminder } from "@/domain/reminders/scheduledReminder";

import { reminders } from "../database/schema/recordTables";
import { reminderSchedule } from "../database/schema/reminderTables";
import { findInterestsByPersonId } from "../facts/findInterestsByPersonId";
import { findScheduledReminders } from "../reminders/findScheduledReminders";
import type { ServiceContext } from "../serviceContext";

export interface NearestEvent {
  reminder: ScheduledReminder;
  interests: string[];
}

const MAX_DISTANCE_DAYS = 7;

/** Returns the first birthday, trip or milestone of the coming week. */
export function findNearestEvent(
  { database }: ServiceContext,
  today: CalendarDate,
): Promise<NearestEvent | null> {
  return database.read(async (db) => {
    const [reminder] = await findScheduledReminders(db, {
      where: and(
        between(reminderSchedule.occurrenceDate, today, addCalendarDays(today, MAX_DISTANCE_DAYS)),
        inArray(reminders.kind, ["birthday", "trip", "milestone"]),
      ),
      orderBy: [reminderSchedule.occurrenceDate],
      limit: 1,
    });
    if (!reminder) return null;

    const interestsByPersonId = await findInterestsByPersonId(db, [reminder.person.id]);
    return { reminder, interests: interestsByPersonId[reminder.person.id] ?? [] };
  });
}
