import { gt, lte, or } from "drizzle-orm";
import { isEqual, uniq } from "es-toolkit";
import { z } from "zod";

import { calendarDateSchema, toCalendarDate } from "@/domain/dates/calendarDate";

import { updateReminderSchedule } from "./updateReminderSchedule";
import type { QueryRunner } from "../database/database";
import { readDeviceState, writeDeviceState } from "../database/deviceState";
import { reminders } from "../database/schema/recordTables";
import { reminderSchedule } from "../database/schema/reminderTables";
import type { ServiceContext } from "../serviceContext";
import { readSettings } from "../settings/settings";

const SCHEDULE_STATE_KEY = "reminderSchedule";

const scheduleStateSchema = z.object({ timingKey: z.string(), date: calendarDateSchema }).optional();

/** Stores the inputs that all rows share, and returns whether their change makes every row stale. */
async function updateScheduleState(db: QueryRunner, timeZone: string, now: Date): Promise<boolean> {
  const { birthdayLeadDays, reminderTime } = await readSettings(db);
  // The offset is included because the JavaScript engine can adopt a new `timeZone` later than the system.
  const timingKey = [timeZone, now.getTimezoneOffset(), birthdayLeadDays, reminderTime].join(" ");
  const state = { timingKey, date: toCalendarDate(now) };
  const previousState = await readDeviceState(db, SCHEDULE_STATE_KEY, scheduleStateSchema);
  if (!isEqual(state, previousState)) await writeDeviceState(db, SCHEDULE_STATE_KEY, state);
  // An event that seemed over on a later date has no row left that could be found stale.
  return timingKey !== previousState?.timingKey || state.date < previousState.date;
}

async function findStalePersonIds(db: QueryRunner, now: Date): Promise<string[]> {
  const isExpired = lte(reminderSchedule.expiresAt, now.getTime());
  const wasClockSetBack = gt(reminderSchedule.computedAt, now.getTime());
  const rows = await db
    .select({ personId: reminderSchedule.personId })
    .from(reminderSchedule)
    .where(or(isExpired, wasClockSetBack));
  return uniq(rows.map(({ personId }) => personId));
}

async function findPersonIdsWithReminders(db: QueryRunner): Promise<string[]> {
  const rows = await db.selectDistinct({ personId: reminders.personId }).from(reminders);
  return rows.map(({ personId }) => personId);
}

/** Recomputes the `reminder_schedule` rows that the clock, the time zone or a setting has made stale. */
export async function refreshReminderSchedule(context: ServiceContext): Promise<void> {
  const { timeZone } = context.localization.getLocaleInfo();
  const hasChanged = await context.database.transaction(async (db) => {
    const now = context.clock.now();
    const personIds = (await updateScheduleState(db, timeZone, now))
      ? await findPersonIdsWithReminders(db)
      : await findStalePersonIds(db, now);
    if (personIds.length === 0) return false;
    await updateReminderSchedule(db, personIds, now);
    return true;
  });
  if (hasChanged) context.changes.emit("deviceState");
}
