import { keyBy, orderBy } from "es-toolkit";

import type { VisibleGroup } from "@/domain/groups/mergeSameNamedGroups";
import { createMatchFinder } from "@/domain/search/excerpts";
import { createSearchResult, type MatchSource, type SearchResult } from "@/domain/search/searchResult";
import { MAX_TERM_COUNT, parseSearchQuery } from "@/domain/search/searchTerms";

import { rankPeople } from "./rankPeople";
import { isOneOf } from "../database/bulkQueries";
import type { QueryRunner } from "../database/database";
import { facts, notes, people } from "../database/schema/recordTables";
import { isMemberOf, readGroups } from "../groups/groupReads";
import { findPersonSummaries } from "../people/personSummaries";
import type { ServiceContext } from "../serviceContext";

export interface SearchRequest {
  query: string;
  group?: VisibleGroup;
  limit: number;
}

export interface SearchResponse {
  results: SearchResult[];
  /** True when the query has more than `MAX_TERM_COUNT` terms, and was not run. */
  isQueryTooLong: boolean;
}

type RecordText = Omit<MatchSource, "field">;

/** Returns the text of each fact, note and group record, by id. */
async function readRecordTexts(
  db: QueryRunner,
  recordIds: string[],
  groups: readonly VisibleGroup[],
): Promise<Record<string, RecordText>> {
  const factRows = await db
    .select({ id: facts.id, text: facts.text })
    .from(facts)
    .where(isOneOf(facts.id, recordIds));
  const noteRows = await db
    .select({ id: notes.id, text: notes.transcript, recordedOn: notes.recordedOn })
    .from(notes)
    .where(isOneOf(notes.id, recordIds));
  const groupRows = groups.flatMap((group) => group.recordIds.map((id) => ({ id, text: group.name })));
  return keyBy([...factRows, ...noteRows, ...groupRows], ({ id }) => id);
}

export async function searchPeople(
  { database }: ServiceContext,
  { query, group, limit }: SearchRequest,
): Promise<SearchResponse> {
  const terms = parseSearchQuery(query);
  const isQueryTooLong = terms.length > MAX_TERM_COUNT;
  if (terms.length === 0 || isQueryTooLong) return { results: [], isQueryTooLong };

  return database.read(async (db) => {
    const groups = await readGroups(db);
    const rankedPeople = await rankPeople(db, { terms, groups, where: group && isMemberOf(group), limit });
    const personIds = rankedPeople.map(({ personId }) => personId);
    const recordIds = rankedPeople.flatMap(({ matches }) => matches.map(({ recordId }) => recordId));
    const peopleById = keyBy(
      await findPersonSummaries(db, { where: isOneOf(people.id, personIds) }),
      ({ id }) => id,
    );
    const recordTexts = await readRecordTexts(db, recordIds, groups);
    const findMatches = createMatchFinder(terms);

    const results = rankedPeople.flatMap(({ personId, matches }) => {
      const person = peopleById[personId];
      if (!person) return [];
      const sources = orderBy(matches, ["score"], ["desc"]).map(({ field, recordId }): MatchSource => {
        const isPersonField = field === "name" || field === "nickname" || field === "howWeMet";
        return { field, text: (isPersonField && person[field]) || "", ...recordTexts[recordId] };
      });
      return createSearchResult(person, sources, findMatches);
    });
    return { results, isQueryTooLong };
  });
}
