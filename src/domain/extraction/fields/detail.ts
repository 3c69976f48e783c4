import type { DateMention } from "../dates/dateMention";
import type { Clause } from "../text/splitClauses";
import type { Token } from "../text/token";

/** An extracted value with its origin. */
export interface Detail<Value> {
  value: Value;
  /** The tokens to highlight in the transcript. */
  source: readonly Token[];
  /** The clauses that the value accounts for, so that they are not repeated as facts. */
  clauses: readonly Clause[];
  /** The date that the value uses, so that no event uses it too. */
  dateToken?: Token;
}

export interface LocatedDate {
  date: DateMention;
  /** The index in `Note.tokens`. */
  tokenIndex: number;
  clause: Clause;
}

export function listDates(clauses: readonly Clause[]): LocatedDate[] {
  const dates: LocatedDate[] = [];
  for (const clause of clauses) {
    clause.tokens.forEach(({ date }, offset) => {
      if (date) dates.push({ date, tokenIndex: clause.start + offset, clause });
    });
  }
  return dates;
}
