import { findNearestIndex } from "./birthdayCues";
import type { LocatedDate } from "./detail";
import { readAge } from "./readAge";
import { type CalendarDate, getDateParts } from "../../dates/calendarDate";
import { readCardinal, readYear } from "../dates/readNumbers";
import type { Note } from "../text/splitClauses";
import { getToken } from "../text/token";
import { AGE_VERBS } from "../vocabulary/birthdayWords";

/** "She's 34" states the age at the birthday only in the clause of the date. */
function findAgeAtBirthday({ tokens, subjects }: Note, { tokenIndex, clause }: LocatedDate): number | null {
  const ageIndex = findNearestIndex(tokenIndex, (index) => {
    const sharesClause = index >= clause.start && index < clause.end;
    const isOwnNewAge =
      (AGE_VERBS.has(getToken(tokens, index - 1).word) ||
        (index < tokenIndex && getToken(tokens, index + 1).word === "birthday")) &&
      subjects[index] !== "thirdParty" &&
      subjects[index] !== "speaker";
    return (sharesClause || isOwnNewAge) && readAge(tokens, index) !== null;
  });
  return readAge(tokens, ageIndex);
}

/** Reads a year that was spoken apart from the day: "born in 1991", or "May 3rd, seventy-nine". */
function findSeparateYear({ tokens }: Note, { tokenIndex }: LocatedDate): number | undefined {
  const shortYear = readCardinal(
    tokens,
    tokenIndex + (getToken(tokens, tokenIndex + 1).word === "," ? 2 : 1),
  );
  const saysBorn =
    findNearestIndex(tokenIndex, (index) => ["born", "birth"].includes(getToken(tokens, index).word)) !== -1;
  if (!saysBorn) return undefined;
  if (
    shortYear &&
    shortYear.value > 31 &&
    shortYear.value < 100 &&
    !getToken(tokens, shortYear.end).isContent
  )
    return 1900 + shortYear.value;
  const yearIndex = findNearestIndex(tokenIndex, (index) => {
    const followsCue =
      getToken(tokens, index - 1).word === "," ||
      [1, 2].some((offset) => getToken(tokens, index - offset).word === "born");
    return followsCue && readYear(tokens, index) !== null;
  });
  return readYear(tokens, yearIndex)?.value;
}

/** Reads a year that is the whole of the next clause: "New Year's Day birthday, nineteen ninety". */
function findYearClause({ clauses }: Note, { clause }: LocatedDate): number | undefined {
  const tokens = clauses[clause.index + 1]?.tokens ?? [];
  const year = readYear(tokens, 0);
  return year?.end === tokens.length ? year.value : undefined;
}

/** `occurrence` is the birthday that `candidate` names. */
export function findBirthYear(
  note: Note,
  candidate: LocatedDate,
  occurrence: CalendarDate,
): number | undefined {
  const { year } = getDateParts(occurrence);
  if (candidate.date.hasYear) return year;
  const age = findAgeAtBirthday(note, candidate);
  return (
    findSeparateYear(note, candidate) ??
    findYearClause(note, candidate) ??
    (age === null ? undefined : year - age)
  );
}
