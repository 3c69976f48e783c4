import { desc, eq, or, type SQL, sql } from "drizzle-orm";

import type { PersonSummary } from "@/domain/people/personSummary";
import { normalizeText } from "@/domain/text/normalizeText";

import type { QueryRunner } from "../database/database";
import { personIndex } from "../database/schema/personIndexTables";
import { people } from "../database/schema/recordTables";
import type { ServiceContext } from "../serviceContext";

interface PersonSummaryQuery {
  /** A condition on `people` or `person_index`. */
  where?: SQL;
  limit?: number;
}

/** Sorts by last interaction, newest first. People without notes follow, by name. */
export function findPersonSummaries(
  db: QueryRunner,
  { where, limit = Number.MAX_SAFE_INTEGER }: PersonSummaryQuery,
): Promise<PersonSummary[]> {
  return db
    .select({
      id: people.id,
      name: people.name,
      nickname: people.nickname,
      birthday: people.birthday,
      howWeMet: people.howWeMet,
      groupIds: people.groupIds,
      remindersPaused: people.remindersPaused,
      photoId: personIndex.photoId,
      lastNoteDate: personIndex.lastNoteDate,
    })
    .from(personIndex)
    .innerJoin(people, eq(people.id, personIndex.personId))
    .where(where)
    .orderBy(desc(personIndex.lastInteractionAt), personIndex.sortName, personIndex.personId)
    .limit(limit);
}

export async function getPersonSummary(
  { database }: ServiceContext,
  personId: string,
): Promise<PersonSummary | null> {
  const [person] = await database.read((db) => findPersonSummaries(db, { where: eq(people.id, personId) }));
  return person ?? null;
}

/** Returns the people whose name or nickname contains `nameQuery`. An empty query matches everyone. */
export function listPeopleByName(
  { database }: ServiceContext,
  nameQuery: string,
  limit: number,
): Promise<PersonSummary[]> {
  const normalizedQuery = normalizeText(nameQuery);
  const where = or(
    sql`instr(${personIndex.normalizedName}, ${normalizedQuery})`,
    sql`instr(${personIndex.normalizedNickname}, ${normalizedQuery})`,
  );
  return database.read((db) => findPersonSummaries(db, { where, limit }));
}
