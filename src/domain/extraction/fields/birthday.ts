import { findNearestIndex, isBirthdayCue } from "./birthdayCues";
import { isSomeoneElses } from "./birthdayOwner";
import { findBirthYear } from "./birthYear";
import { type Detail, listDates, type LocatedDate } from "./detail";
import { type CalendarDate, getDateParts } from "../../dates/calendarDate";
import type { Birthday } from "../../people/birthday";
import { validateBirthday } from "../../people/validateBirthday";
import { describeClasses } from "../model/clauseFeatures";
import { describeContext, describeTagPairs, getSizeBand, joinTags } from "../model/contextFeatures";
import { type Candidate, type Features, type LinearModel, selectBestCandidate } from "../model/linearModel";
import type { Note } from "../text/splitClauses";
import { getToken, isPunctuation, matchPhrase, type Token } from "../text/token";
import {
  CONTRAST_WORDS,
  CORRECTIVE_ADVERBS,
  DOUBT_WORDS,
  NEWBORN_WORDS,
  PAST_TENSE_WORDS,
  RETRACTIONS,
} from "../vocabulary/birthdayWords";
import { APPROXIMATE_COUNTS } from "../vocabulary/dateWords";
import { NEGATIONS } from "../vocabulary/grammarWords";

interface BirthdayCandidate extends Candidate, LocatedDate {
  /** The reading of `date` that fits the clause's tense. */
  occurrence: CalendarDate;
  cueIndex: number;
}

const NEWBORN_LOOKBACK_LENGTH = 9;
/** A wrong birthday is worse than none. */
const MIN_SCORE = 0.8;

function hasNegation(tokens: readonly Token[]): boolean {
  return tokens.some(({ word }) => NEGATIONS.has(word));
}

function describeBirthday(note: Note, { date, tokenIndex, clause }: LocatedDate, cueIndex: number): Features {
  const { tokens, subjects } = note;
  const cue = getToken(tokens, cueIndex).wordClass ? getToken(tokens, cueIndex).word : "age";
  const gap = tokens.slice(Math.min(cueIndex, tokenIndex) + 1, Math.max(cueIndex, tokenIndex));
  const side = cueIndex < tokenIndex ? "before" : "after";
  const sharesClause = cueIndex >= clause.start && cueIndex < clause.end;
  const following = note.clauses
    .slice(clause.index + 1, clause.index + 3)
    .filter(({ sentenceIndex }) => sentenceIndex === clause.sentenceIndex);
  return {
    indicators: [
      "bias",
      `isNegated=${hasNegation(clause.tokens)} ${hasNegation(gap)}`,
      `isNegatedLater=${following.some((other) => hasNegation(other.tokens))}`,
      `link=${side} ${gap.length <= 3 ? joinTags(gap) : "long"}`,
      `owner=${cue} ${getToken(tokens, cueIndex - 1).tag} ${sharesClause}`,
      `form=${date.form} ${sharesClause}`,
      `subject=${subjects[tokenIndex]}`,
      `cueSubject=${subjects[cueIndex]}`,
      `previousSubject=${note.clauses[clause.index - 1]?.subject} ${getToken(clause.tokens, 0).tag}`,
      `cue=${cue} ${side} ${sharesClause}`,
      `sharesClause=${sharesClause}`,
      `hasYear=${date.hasYear}`,
      `nearBaby=${cue} ${tokens.slice(Math.max(cueIndex - NEWBORN_LOOKBACK_LENGTH, 0), cueIndex + 4).some(({ word }) => NEWBORN_WORDS.has(word))}`,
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

/** False for "in June", "a few weeks ago" and "either the 4th or the 5th". */
function isExactDay({ tokens }: Note, { date, tokenIndex, clause }: LocatedDate): boolean {
  if (date.form === "month" || date.form === "period" || date.isAmbiguous) return false;
  const dateWords = getToken(tokens, tokenIndex).text.split(" ");
  return (
    !dateWords.some((word) => APPROXIMATE_COUNTS.has(word)) &&
    !clause.tokens.some(({ word }) => DOUBT_WORDS.has(word))
  );
}

/** True for "March 3rd, no, sorry" when no other date replaces it. */
function isRetracted({ tokens }: Note, { tokenIndex }: LocatedDate): boolean {
  const nextWords = tokens.slice(tokenIndex + 1, tokenIndex + 5).filter((token) => !isPunctuation(token));
  return matchPhrase(nextWords, 0, RETRACTIONS) > 0;
}

/** True for "born on Tuesday", which tells of a baby, and for "October 15th, not her birthday". */
function contradictsCue({ tokens }: Note, { date, tokenIndex }: LocatedDate, cueIndex: number): boolean {
  if (getToken(tokens, cueIndex).word === "born")
    return ["weekday", "today", "nearDay", "offset"].includes(date.form);
  return cueIndex > tokenIndex && getToken(tokens, cueIndex - 2).word === "not";
}

/** The last verb decides: "we celebrated her birthday but it's on Friday" is not past. */
function isPastStatement(tokens: readonly Token[]): boolean {
  const verbs = tokens.filter(
    ({ word }, index) =>
      PAST_TENSE_WORDS.has(word) ||
      word === "is" ||
      (word === "'s" && getToken(tokens, index - 1).word === "it"),
  );
  return PAST_TENSE_WORDS.has(verbs.at(-1)?.word ?? "");
}

/** Lists the dates that name one day and are near a word such as "birthday" or an age. */
export function listBirthdayCandidates(note: Note): BirthdayCandidate[] {
  return listDates(note.clauses).flatMap((locatedDate) => {
    const { date, tokenIndex } = locatedDate;
    if (!isExactDay(note, locatedDate) || isRetracted(note, locatedDate)) return [];
    const cueIndex = findNearestIndex(tokenIndex, (index) => isBirthdayCue(note.tokens, index));
    if (
      cueIndex === -1 ||
      contradictsCue(note, locatedDate, cueIndex) ||
      isSomeoneElses(note, locatedDate, cueIndex)
    )
      return [];
    const statement = note.tokens.slice(
      Math.max(Math.min(cueIndex - 3, tokenIndex), 0),
      Math.max(cueIndex, tokenIndex),
    );
    const occurrence = isPastStatement(statement) ? date.pastDate : date.futureDate;
    return [
      { ...locatedDate, occurrence, cueIndex, features: describeBirthday(note, locatedDate, cueIndex) },
    ];
  });
}

/** True for "hers is April 9th" and "the real day is Tuesday". */
function isContrasted({ clauses }: Note, { clause, cueIndex }: BirthdayCandidate): boolean {
  const followsCueClause = cueIndex >= (clauses[clause.index - 1]?.start ?? 0);
  return (
    clause.tokens.some(
      ({ word }) => CONTRAST_WORDS.has(word) || (followsCueClause && CORRECTIVE_ADVERBS.has(word)),
    ) &&
    clause.tokens.every(
      ({ isContent, word }) =>
        !isContent || CONTRAST_WORDS.has(word) || ["birthday", "day", "date", "one"].includes(word),
    )
  );
}

export function extractBirthday(
  note: Note,
  model: LinearModel,
  recordedOn: CalendarDate,
): Detail<Birthday> | null {
  const candidates = listBirthdayCandidates(note);
  const candidate =
    candidates.slice(1).find((other) => isContrasted(note, other)) ??
    selectBestCandidate(model, candidates, MIN_SCORE);
  if (!candidate) return null;
  const { day, month } = getDateParts(candidate.occurrence);
  const year = findBirthYear(note, candidate, candidate.occurrence);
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
