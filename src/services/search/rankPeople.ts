import { type SQL, sql } from "drizzle-orm";

import type { VisibleGroup } from "@/domain/groups/mergeSameNamedGroups";
import type { MatchSource } from "@/domain/search/searchResult";
import { matchesTerm, type SearchTerm } from "@/domain/search/searchTerms";
import { toSearchText } from "@/domain/search/searchText";

import { isOneOf } from "../database/bulkQueries";
import type { QueryRunner } from "../database/database";
import { groupMembers } from "../database/schema/personIndexTables";

export interface RankedPerson {
  personId: string;
  /** The best match of each term that matched. */
  matches: { recordId: string; field: MatchSource["field"]; score: number }[];
}

interface RankingQuery {
  terms: readonly SearchTerm[];
  groups: readonly VisibleGroup[];
  /** A condition on `person_index`. */
  where?: SQL;
  limit: number;
}

/** SQLite refuses very long patterns. */
const MAX_ROOT_PATTERN_LENGTH = 100;

// A match scores its field's weight, plus a bonus for how closely the word matches.
const NAME_WEIGHT = 100;
const GROUP_WEIGHT = 26;
const WHOLE_WORD_BONUS = 2;
const FIELD_WEIGHT = sql.raw(`CASE field
  WHEN 'transcript' THEN 20 WHEN 'fact' THEN 23 WHEN 'howWeMet' THEN 27 WHEN 'interest' THEN 30
  ELSE ${NAME_WEIGHT} END`);

/** GLOB rejects a row in under half the time of `instr`, so it filters first. A bracket makes a wildcard literal. */
function createRootPattern({ root }: SearchTerm): string {
  return `*${Array.from(root).slice(0, MAX_ROOT_PATTERN_LENGTH).join("").replace(/[*?[]/g, "[$&]")}*`;
}

/** Selects each person's best match for `term`. SQLite takes the other columns from the row that has the max(). */
function selectBestMatches(term: SearchTerm, groups: readonly VisibleGroup[]): SQL {
  const contains = (substring: string): SQL => sql`instr(normalized_text, ${substring})`;
  const matchesAnyForm = sql.join([term.prefix, ...term.inflections].map(contains), sql` OR `);
  const bonus = sql`CASE WHEN ${contains(term.wholeWord)} THEN ${WHOLE_WORD_BONUS} WHEN ${contains(term.prefix)} THEN 1 ELSE 0 END`;
  const groupIds = groups
    .filter(({ name }) => matchesTerm(toSearchText(name), term))
    .flatMap(({ recordIds }) => recordIds);

  return sql`
    SELECT person_id, record_id, field, max(score) AS score FROM (
      SELECT person_id, record_id, field, ${FIELD_WEIGHT} + ${bonus} AS score
      FROM search_entries WHERE normalized_text GLOB ${createRootPattern(term)} AND (${matchesAnyForm})
      UNION ALL
      SELECT person_id, group_id, 'group', ${GROUP_WEIGHT}
      FROM group_members WHERE ${isOneOf(groupMembers.groupId, groupIds)}
    ) GROUP BY person_id`;
}

/** Orders by a fully typed name, then by the number of matching terms, their scores, and recency. */
export async function rankPeople(
  db: QueryRunner,
  { terms, groups, where, limit }: RankingQuery,
): Promise<RankedPerson[]> {
  const bestMatches = sql.join(
    terms.map((term) => selectBestMatches(term, groups)),
    sql` UNION ALL `,
  );
  const rows = await db.values<[string, string]>(sql`
    SELECT person_id, json_group_array(json_object('recordId', record_id, 'field', field, 'score', score))
    FROM (${bestMatches}) JOIN person_index USING (person_id)
    WHERE ${where ?? sql`TRUE`}
    GROUP BY person_id
    ORDER BY max(score) = ${NAME_WEIGHT + WHOLE_WORD_BONUS} DESC, count(*) DESC, sum(score) DESC,
      last_interaction_at DESC, sort_name
    LIMIT ${limit}`);
  return rows.map(([personId, matchesJson]) => ({ personId, matches: JSON.parse(matchesJson) }));
}
