import { or } from "drizzle-orm";
import { compact, uniq } from "es-toolkit";

import type { PersonSummary } from "@/domain/people/personSummary";
import { normalizeText } from "@/domain/text/normalizeText";

import { findPersonSummaries } from "./personSummaries";
import { isOneOf } from "../database/bulkQueries";
import type { QueryRunner } from "../database/database";
import { personIndex } from "../database/schema/personIndexTables";

/** Apple's recognizer accepts up to 100 contextual strings. */
const MAX_RECENT_NAME_COUNT = 100;
const WORD_PATTERN = /[\p{L}\p{M}]+/gu;
/** "anne-marie", "d'arcy". */
const COMPOUND_WORD_PATTERN = /[\p{L}\p{M}]+(?:['-][\p{L}\p{M}]{2,})*/gu;

function listNames(people: readonly PersonSummary[]): string[] {
  return uniq(compact(people.flatMap(({ name, nickname }) => [name, nickname])));
}

/** Returns the names and nicknames of the most recently seen people, newest first. */
export async function readRecentNames(db: QueryRunner): Promise<string[]> {
  const people = await findPersonSummaries(db, { limit: MAX_RECENT_NAME_COUNT });
  return listNames(people).slice(0, MAX_RECENT_NAME_COUNT);
}

/**
 * Returns the stored names that `transcript` can hold, without reading every person: those whose given name or
 * nickname is one of its words, and the recent ones, which cover scripts that have no spaces.
 */
export async function readKnownNames(db: QueryRunner, transcript: string): Promise<string[]> {
  const text = normalizeText(transcript);
  const words = uniq([WORD_PATTERN, COMPOUND_WORD_PATTERN].flatMap((pattern) => text.match(pattern) ?? []));
  const where = or(
    isOneOf(personIndex.normalizedGivenName, words),
    isOneOf(personIndex.normalizedNickname, words),
  );
  return uniq([...listNames(await findPersonSummaries(db, { where })), ...(await readRecentNames(db))]);
}
