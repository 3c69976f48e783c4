import { eq, sql } from "drizzle-orm";
import { keyBy } from "es-toolkit";

import type { CalendarDate } from "@/domain/dates/calendarDate";
import { selectGroups, type VisibleGroup } from "@/domain/groups/mergeSameNamedGroups";
import type { PersonSummary } from "@/domain/people/personSummary";
import type { Reminder } from "@/domain/records/records";

import { findPersonSummaries } from "./personSummaries";
import { isOneOf } from "../database/bulkQueries";
import type { QueryRunner } from "../database/database";
import { reminders } from "../database/schema/recordTables";
import { reminderSchedule } from "../database/schema/reminderTables";
import { isMemberOf, readGroups } from "../groups/groupReads";
import type { ServiceContext } from "../serviceContext";

interface NextReminder {
  kind: Reminder["kind"];
  reminderDate: CalendarDate;
}

export interface PersonListItem {
  person: PersonSummary;
  groups: VisibleGroup[];
  nextReminder: NextReminder | null;
}

export interface PeopleRequest {
  group?: VisibleGroup;
  limit: number;
}

async function readNextReminders(
  db: QueryRunner,
  personIds: string[],
): Promise<Record<string, NextReminder>> {
  const rows = await db
    .select({
      personId: reminderSchedule.personId,
      // SQLite takes `kind` from the row that has the min().
      kind: reminders.kind,
      reminderDate: sql<CalendarDate>`min(${reminderSchedule.reminderDate})`,
    })
    .from(reminderSchedule)
    .innerJoin(reminders, eq(reminders.id, reminderSchedule.reminderId))
    .where(isOneOf(reminderSchedule.personId, personIds))
    .groupBy(reminderSchedule.personId);
  return keyBy(rows, ({ personId }) => personId);
}

export function listPeople(
  { database }: ServiceContext,
  { group, limit }: PeopleRequest,
): Promise<PersonListItem[]> {
  return database.read(async (db) => {
    const people = await findPersonSummaries(db, { where: group && isMemberOf(group), limit });
    const groups = await readGroups(db);
    const nextReminders = await readNextReminders(
      db,
      people.map(({ id }) => id),
    );
    return people.map((person) => ({
      person,
      groups: selectGroups(groups, person.groupIds),
      nextReminder: nextReminders[person.id] ?? null,
    }));
  });
}
