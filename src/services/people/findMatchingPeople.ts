import { eq, or } from "drizzle-orm";

import { matchPeople, type PersonMatches } from "@/domain/people/matchPeople";
import { getGivenName } from "@/domain/people/names";
import { getPhoneticCodes } from "@/domain/people/phoneticCodes";
import { normalizeText } from "@/domain/text/normalizeText";

import { findPersonSummaries } from "./personSummaries";
import { isOneOf } from "../database/bulkQueries";
import type { QueryRunner } from "../database/database";
import { personIndex } from "../database/schema/personIndexTables";

/** Every condition has an index, so the cost does not grow with the number of people. */
export async function findMatchingPeople(db: QueryRunner, name: string): Promise<PersonMatches> {
  const givenName = getGivenName(name);
  const phoneticCodes = getPhoneticCodes(givenName);
  const where = or(
    eq(personIndex.normalizedName, normalizeText(name)),
    eq(personIndex.normalizedNickname, normalizeText(name)),
    eq(personIndex.normalizedGivenName, normalizeText(givenName)),
    isOneOf(personIndex.primaryPhoneticCode, phoneticCodes),
    isOneOf(personIndex.alternatePhoneticCode, phoneticCodes),
  );
  return matchPeople(name, await findPersonSummaries(db, { where }));
}
