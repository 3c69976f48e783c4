import { type Detail, listDates, type LocatedDate } from "./detail";
import { type CalendarDate, getDateParts } from "../../dates/calendarDate";
import type { Birthday } from "../../people/birthday";
import { validateBirthday } from "../../people/validateBirthday";
import { readCardinal, readOrdinal, readYear } from "../dates/readNumbers";
import { describeClasses } from "../model/clauseFeatures";
import { describeContext, describeTagPairs, getSizeBand } from "../model/contextFeatures";
import { type Candidate, type Features, type LinearModel, selectBestCandidate } from "../model/linearModel";
import type { Note } from "../text/splitClauses";
import { getToken, NAME_WORD, type Token } from "../text/token";
import { DURATION_UNITS } from "../vocabulary/dateWords";
import { createWordSet } from "../vocabulary/wordSet";

interface BirthdayCandidate extends Candidate, LocatedDate {
  /** The reading of `date` that fits the clause's tense. */
  occurrence: CalendarDate;
  cueIndex: number;
}

const AGE_VERBS = createWordSet(`turn turns turning turned be hits hitting makes becomes completes`);
const PAST_TENSE_WORDS = createWordSet(`was turned had missed celebrated`);
const NEWBORN_WORDS = createWordSet(
  `baby grandbaby newborn pregnant expected expecting boy girl son daughter twins gave give gives giving`,
);
const LOOKBACK_LENGTH = 24;
const LOOKAHEAD_LENGTH = 9;
/** A wrong birthday is worse than none. */
const MIN_SCORE = 0.3;

/** Reads the age in "turns 30", "she's 30 on Friday" or "her 30th is". */
function readAge(tokens: readonly Token[], index: number): number | null {
  const previous = getToken(tokens, index - 1);
  const ordinal = previous.term === "her" || previous.word === "'s" ? readOrdinal(tokens, index) : null;
  const cardinal =
    AGE_VERBS.has(previous.word) || ["is", "'s", "was", "have"].includes(previous.word)
      ? readCardinal(tokens, index)
      : null;
  const reading = ordinal ?? cardinal;
  if (!reading || reading.value > 120) return null;
  const next = getToken(tokens, reading.end);
  const countsSomethingElse =
    next.isContent && next.wordClass !== "BIRTHDAY" && DURATION_UNITS.get(next.word)?.monthCount !== 12;
  return countsSomethingElse ? null : reading.value;
}

function isCue(tokens: readonly Token[], index: number): boolean {
  const token = getToken(tokens, index);
  if (token.word === "birth")
    return getToken(tokens, index - 1).word === "of" || getToken(tokens, index + 1).word === "date";
  return token.wordClass === "BIRTHDAY" || readAge(tokens, index) !== null;
}

/** True for "my birthday", "her son's birthday", "the birthday of Tom" and "her dad for his 80th". */
function isSomeoneElses(tokens: readonly Token[], index: number): boolean {
  const followsRelative =
    getToken(tokens, index - 2).word === "for" &&
    ["RELATIVE", "PARENT"].includes(getToken(tokens, index - 3).tag);
  if (followsRelative || getToken(tokens, index).wordClass !== "BIRTHDAY") return followsRelative;
  const previous = getToken(tokens, index - 1);
  const hasOwnerBefore =
    previous.word === "my" || (previous.word === "'s" && getToken(tokens, index - 2).isContent);
  const hasOwnerAfter =
    getToken(tokens, index + 1).word === "of" &&
    getToken(tokens, index + 2).word !== NAME_WORD &&
    !getToken(tokens, index + 2).date;
  return hasOwnerBefore || hasOwnerAfter;
}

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

/** Lists the dates that name one day and are near a word such as "birthday" or an age. */
export function listBirthdayCandidates(note: Note): BirthdayCandidate[] {
  return listDates(note.clauses).flatMap((locatedDate) => {
    const { date, tokenIndex, clause } = locatedDate;
    if (date.form === "month" || date.form === "period" || date.isAmbiguous) return [];
    const cueIndex = findNearestIndex(tokenIndex, (index) => isCue(note.tokens, index));
    if (cueIndex === -1) return [];
    if (cueIndex >= clause.start && cueIndex < clause.end && isSomeoneElses(note.tokens, cueIndex)) return [];
    if (note.subjects[tokenIndex] === "thirdParty" && note.subjects[cueIndex] === "thirdParty") return [];
    const occurrence = clause.tokens.some(({ word }) => PAST_TENSE_WORDS.has(word))
      ? date.pastDate
      : date.futureDate;
    return [
      { ...locatedDate, occurrence, cueIndex, features: describeBirthday(note, locatedDate, cueIndex) },
    ];
  });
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
  const candidate = selectBestCandidate(model, listBirthdayCandidates(note), MIN_SCORE);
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
