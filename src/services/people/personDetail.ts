import { desc, eq } from "drizzle-orm";

import { selectGroups } from "@/domain/groups/mergeSameNamedGroups";
import type { PersonDetail } from "@/domain/people/personDetail";
import type { DetailRecords, PersonRecords } from "@/domain/people/personRecords";
import type { Person } from "@/domain/records/records";

import type { QueryRunner } from "../database/database";
import { facts, followUps, notes, photos, reminders } from "../database/schema/recordTables";
import { reminderSchedule } from "../database/schema/reminderTables";
import { readGroups } from "../groups/groupReads";
import { findRecords } from "../records/readRecords";
import { findScheduledReminders } from "../reminders/findScheduledReminders";
import type { ServiceContext } from "../serviceContext";

/** Reads the details of one person, or those that came from one note. */
export async function readDetailRecords(
  db: QueryRunner,
  column: "personId" | "noteId",
  id: string,
): Promise<DetailRecords> {
  return {
    facts: await db.select().from(facts).where(eq(facts[column], id)).orderBy(facts.createdAt, facts.id),
    followUps: await db
      .select()
      .from(followUps)
      .where(eq(followUps[column], id))
      .orderBy(followUps.createdAt),
    reminders: await db
      .select()
      .from(reminders)
      .where(eq(reminders[column], id))
      .orderBy(reminders.createdAt),
  };
}

export async function readPersonRecords(db: QueryRunner, person: Person): Promise<PersonRecords> {
  return {
    person,
    notes: await db
      .select()
      .from(notes)
      .where(eq(notes.personId, person.id))
      .orderBy(desc(notes.recordedAt), desc(notes.createdAt), notes.id),
    photos: await db.select().from(photos).where(eq(photos.personId, person.id)),
    ...(await readDetailRecords(db, "personId", person.id)),
  };
}

/** Returns null when the person does not exist. */
export function getPersonDetail(
  { database }: ServiceContext,
  personId: string,
): Promise<PersonDetail | null> {
  return database.read(async (db) => {
    const [person] = await findRecords(db, "person", [personId]);
    if (!person) return null;
    return {
      ...(await readPersonRecords(db, person)),
      groups: selectGroups(await readGroups(db), person.groupIds),
      scheduledReminders: await findScheduledReminders(db, {
        where: eq(reminderSchedule.personId, personId),
        orderBy: [reminderSchedule.occurrenceDate],
      }),
    };
  });
}
