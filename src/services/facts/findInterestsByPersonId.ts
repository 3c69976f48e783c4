import { and, eq } from "drizzle-orm";
import { groupBy, mapValues } from "es-toolkit";

import { isOneOf } from "../database/bulkQueries";
import type { QueryRunner } from "../database/database";
import { facts } from "../database/schema/recordTables";

/** Each list is oldest first. A person without interests has no entry. */
export async function findInterestsByPersonId(
  db: QueryRunner,
  personIds: readonly string[],
): Promise<Record<string, string[]>> {
  const rows = await db
    .select({ personId: facts.personId, text: facts.text })
    .from(facts)
    .where(and(isOneOf(facts.personId, personIds), eq(facts.kind, "interest")))
    .orderBy(facts.createdAt, facts.id);
  const rowsByPersonId = groupBy(rows, ({ personId }) => personId);
  return mapValues(rowsByPersonId, (personRows) => personRows.map(({ text }) => text));
}
