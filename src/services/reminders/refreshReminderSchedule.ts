import { gt, lte, or } from "drizzle-orm";
import { uniq } from "es-toolkit";
import { z } from "zod";

import { updateReminderSchedule } from "./updateReminderSchedule";
import type { QueryRunner } from "../database/database";
import { readDeviceState, writeDeviceState } from "../database/deviceState";
import { reminders } from "../database/schema/recordTables";
import { reminderSchedule } from "../database/schema/reminderTables";
import type { ServiceContext } from "../serviceContext";
import { readSettings } from "../settings/settings";

const SCHEDULE_INPUTS_KEY = "reminderScheduleInputs";

/** Stores the inputs that every row depends on, and returns whether they differ from the stored ones. */
async function updateScheduleInputs(db: QueryRunner, timeZone: string, now: Date): Promise<boolean> {
  const { birthdayLeadDays, reminderTime } = await readSettings(db);
  // The offset is included because the JavaScript engine can adopt a new `timeZone` later than the system.
  const inputs = [timeZone, now.getTimezoneOffset(), birthdayLeadDays, reminderTime].join(" ");
  if (inputs === (await readDeviceState(db, SCHEDULE_INPUTS_KEY, z.string().optional()))) return false;
  await writeDeviceState(db, SCHEDULE_INPUTS_KEY, inputs);
  return true;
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
    const personIds = (await updateScheduleInputs(db, timeZone, now))
      ? await findPersonIdsWithReminders(db)
      : await findStalePersonIds(db, now);
    if (personIds.length === 0) return false;
    await updateReminderSchedule(db, personIds, now);
    return true;
  });
  if (hasChanged) context.changes.emit("deviceState");
}
