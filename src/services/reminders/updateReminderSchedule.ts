import { and, lte } from "drizzle-orm";
import { groupBy, keyBy } from "es-toolkit";

import { selectActiveReminders } from "@/domain/reminders/activeReminders";
import { computeReminderTiming } from "@/domain/reminders/reminderTiming";

import { isOneOf, upsertRows } from "../database/bulkQueries";
import type { QueryRunner } from "../database/database";
import { personIndex } from "../database/schema/personIndexTables";
import { followUps, reminders } from "../database/schema/recordTables";
import { notificationLog, reminderSchedule } from "../database/schema/reminderTables";
import { findRecords } from "../records/readRecords";
import { readSettings } from "../settings/settings";

/** Rebuilds the `reminder_schedule` rows of `personIds`. It reads `person_index`, which must be up to date. */
export async function updateReminderSchedule(
  db: QueryRunner,
  personIds: readonly string[],
  now: Date,
): Promise<void> {
  await db.delete(reminderSchedule).where(isOneOf(reminderSchedule.personId, personIds));
  const reminderRows = await db.select().from(reminders).where(isOneOf(reminders.personId, personIds));
  if (reminderRows.length === 0) return;

  const reminderIds = reminderRows.map(({ id }) => id);
  const settings = await readSettings(db);
  const people = await findRecords(db, "person", personIds);
  const indexRows = await db.select().from(personIndex).where(isOneOf(personIndex.personId, personIds));
  const followUpRows = await db.select().from(followUps).where(isOneOf(followUps.personId, personIds));
  const firedRows = await db
    .select()
    .from(notificationLog)
    .where(and(isOneOf(notificationLog.reminderId, reminderIds), lte(notificationLog.fireAt, now.getTime())));

  const remindersByPersonId = groupBy(reminderRows, ({ personId }) => personId);
  const followUpsByPersonId = groupBy(followUpRows, ({ personId }) => personId);
  const indexByPersonId = keyBy(indexRows, ({ personId }) => personId);
  const firedByReminderId = groupBy(firedRows, ({ reminderId }) => reminderId);

  const rows: (typeof reminderSchedule.$inferSelect)[] = [];
  for (const person of people) {
    const lastNoteDate = indexByPersonId[person.id]?.lastNoteDate ?? null;
    const personReminders = remindersByPersonId[person.id] ?? [];
    for (const reminder of selectActiveReminders(
      person,
      personReminders,
      followUpsByPersonId[person.id] ?? [],
    )) {
      const { id: reminderId, personId, title } = reminder;
      const rule = { ...reminder, birthday: person.birthday, lastNoteDate };
      const timing = computeReminderTiming(rule, firedByReminderId[reminderId] ?? [], settings, now);
      if (timing) rows.push({ reminderId, personId, title, computedAt: now.getTime(), ...timing });
    }
  }
  await upsertRows(db, reminderSchedule, rows);
}
