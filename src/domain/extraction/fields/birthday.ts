import { isBirthdayCue, isSomeoneElses, readAge } from "./birthdayCues";
import { type Detail, listDates, type LocatedDate } from "./detail";
import { type CalendarDate, getDateParts } from "../../dates/calendarDate";
import type { Birthday } from "../../people/birthday";
import { validateBirthday } from "../../people/validateBirthday";
import { readCardinal, readYear } from "../dates/readNumbers";
import { describeClasses } from "../model/clauseFeatures";
import { describeContext, describeTagPairs, getSizeBand } from "../model/contextFeatures";
import { type Candidate, type Features, type LinearModel, selectBestCandidate } from "../model/linearModel";
import type { Note } from "../text/splitClauses";
import { getToken } from "../text/token";
import {
  AGE_VERBS,
  CONTRAST_WORDS,
  DOUBT_WORDS,
  NEWBORN_WORDS,
  PAST_TENSE_WORDS,
} from "../vocabulary/birthdayWords";

interface BirthdayCandidate extends Candidate, LocatedDate {
  /** The reading of `date` that fits the clause's tense. */
  occurrence: CalendarDate;
  cueIndex: number;
}

const ADULT_AGE = 18;
const LOOKBACK_LENGTH = 24;
const LOOKAHEAD_LENGTH = 9;
/** A wrong birthday is worse than none. */
const MIN_SCORE = 0.3;

/** Returns the nearest index around `center` that satisfies `isMatch`, or -1. */
function findNearestIndex(center: number, isMatch: (index: number) => boolean): number {
  for (let distance = 1; distance <= LOOKBACK_LENGTH; distance++) {
    if (isMatch(center - distance)) return center - distance;
    if (distance <= LOOKAHEAD_LENGTH && isMatch(center + distance)) return center + distance;
  }
  return -1;
}

function describeBirthday(note: Note, { date, tokenIndex, clause }: LocatedDate, cueIndex: number): Features {
  const { tokens, subjects } = note;
  const cue = getToken(tokens, cueIndex).wordClass ? getToken(tokens, cueIndex).word : "age";
  const gap = tokens.slice(Math.min(cueIndex, tokenIndex) + 1, Math.max(cueIndex, tokenIndex));
  const side = cueIndex < tokenIndex ? "before" : "after";
  const sharesClause = cueIndex >= clause.start && cueIndex < clause.end;
  return {
    indicators: [
      "bias",
      `form=${date.form} ${sharesClause}`,
      `subject=${subjects[tokenIndex]}`,
      `cueSubject=${subjects[cueIndex]}`,
      `previousSubject=${note.clauses[clause.index - 1]?.subject} ${getToken(clause.tokens, 0).tag}`,
      `cue=${cue} ${side} ${sharesClause}`,
      `sharesClause=${sharesClause}`,
      `nearBaby=${cue} ${tokens.slice(Math.max(cueIndex - LOOKAHEAD_LENGTH, 0), cueIndex + 4).some(({ word }) => NEWBORN_WORDS.has(word))}`,
      `cueLeft=${cue} ${getToken(tokens, cueIndex - 1).term}`,
      `cueLeft=${getToken(tokens, cueIndex - 2).tag} ${getToken(tokens, cueIndex - 1).tag}`,
      `cueRight=${cue} ${getToken(tokens, cueIndex + 1).tag}`,
      `distance=${side} ${getSizeBand(gap.length)}`,
      `gapContent=${Math.min(gap.filter(({ isContent }) => isContent).length, 3)}`,
      `clauseContent=${sharesClause} ${Math.min(clause.tokens.filter(({ isContent }) => isContent).length, 3)}`,
      ...new Set(gap.map(({ tag }) => `gap=${tag}`)),
      ...describeClasses("clause", clause.tokens),
      ...describeTagPairs("clause", clause.tokens),
      ...describeContext(tokens, { start: tokenIndex, end: tokenIndex + 1 }),
    ],
  };
}

function isRuledOut(
  { tokens, subjects, clauses }: Note,
  { tokenIndex, clause }: LocatedDate,
  cueIndex: number,
): boolean {
  if (clause.tokens.some(({ word }) => DOUBT_WORDS.has(word))) return true;
  if (subjects[tokenIndex] === "thirdParty" && subjects[cueIndex] === "thirdParty") return true;
  const isChildsAge = (readAge(tokens, cueIndex) ?? ADULT_AGE) < ADULT_AGE;
  if (isChildsAge && clauses[clause.index - 1]?.subject === "thirdParty") return true;
  return cueIndex >= clause.start && cueIndex < clause.end && isSomeoneElses(tokens, cueIndex);
}

/** Lists the dates that name one day and are near a word such as "birthday" or an age. */
export function listBirthdayCandidates(note: Note): BirthdayCandidate[] {
  return listDates(note.clauses).flatMap((locatedDate) => {
    const { date, tokenIndex } = locatedDate;
    if (date.form === "month" || date.form === "period" || date.isAmbiguous) return [];
    const cueIndex = findNearestIndex(tokenIndex, (index) => isBirthdayCue(note.tokens, index));
    if (cueIndex === -1 || isRuledOut(note, locatedDate, cueIndex)) return [];
    const statement = note.tokens.slice(
      Math.max(Math.min(cueIndex - 3, tokenIndex), 0),
      Math.max(cueIndex, tokenIndex),
    );
    const isPast =
      statement.some(({ word }) => PAST_TENSE_WORDS.has(word)) &&
      !statement.some(({ word }) => word === "is");
    const occurrence = isPast ? date.pastDate : date.futureDate;
    return [
      { ...locatedDate, occurrence, cueIndex, features: describeBirthday(note, locatedDate, cueIndex) },
    ];
  });
}

/** True for "hers is April 9th" and "the real day is Tuesday". */
function isContrasted({ clause }: BirthdayCandidate): boolean {
  return (
    clause.tokens.some(({ word }) => CONTRAST_WORDS.has(word)) &&
    clause.tokens.every(
      ({ isContent, word }) =>
        !isContent || CONTRAST_WORDS.has(word) || ["birthday", "day", "date", "one"].includes(word),
    )
  );
}

/** "She's 34" states the age at the birthday only in the clause of the date. */
function findAgeAtBirthday(
  { tokens, subjects }: Note,
  { tokenIndex, clause }: BirthdayCandidate,
): number | null {
  const ageIndex = findNearestIndex(tokenIndex, (index) => {
    const sharesClause = index >= clause.start && index < clause.end;
    const isOwnNewAge =
      AGE_VERBS.has(getToken(tokens, index - 1).word) &&
      subjects[index] !== "thirdParty" &&
      subjects[index] !== "speaker";
    return (sharesClause || isOwnNewAge) && readAge(tokens, index) !== null;
  });
  return readAge(tokens, ageIndex);
}

/** Reads a year that was spoken apart from the day: "born in 1991", or "May 3rd, seventy-nine". */
function findSeparateYear({ tokens }: Note, { tokenIndex }: BirthdayCandidate): number | undefined {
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

function findBirthYear(note: Note, candidate: BirthdayCandidate): number | undefined {
  const { year } = getDateParts(candidate.occurrence);
  if (candidate.date.hasYear) return year;
  const age = findAgeAtBirthday(note, candidate);
  return findSeparateYear(note, candidate) ?? (age === null ? undefined : year - age);
}

export function extractBirthday(
  note: Note,
  model: LinearModel,
  recordedOn: CalendarDate,
): Detail<Birthday> | null {
  const candidates = listBirthdayCandidates(note);
  const candidate =
    candidates.slice(1).find(isContrasted) ?? selectBestCandidate(model, candidates, MIN_SCORE);
  if (!candidate) return null;
  const { day, month } = getDateParts(candidate.occurrence);
  const year = findBirthYear(note, candidate);
  const hasValidYear = year !== undefined && validateBirthday({ day, month, year }, recordedOn) === null;
  const cueClauses = note.clauses.filter(
    ({ start, end }) => candidate.cueIndex >= start && candidate.cueIndex < end,
  );
  return {
    value: hasValidYear ? { day, month, year } : { day, month },
    source: [getToken(note.tokens, candidate.tokenIndex)],
    clauses: [candidate.clause, ...cueClauses],
    dateToken: note.tokens[candidate.tokenIndex],
  };
}
