import { readCardinal, readDuration, type Reading, readOrdinal, readYear } from "./readNumbers";
import { getToken, isPunctuation, type Token } from "../text/token";
import {
  AMBIGUOUS_WEEKDAYS,
  APPROXIMATE_COUNTS,
  DURATION_UNITS,
  MODIFIED_NOUNS,
  MONTHS,
  NUMBER_TERMS,
  WEEKDAYS,
} from "../vocabulary/dateWords";
import { createWordSet } from "../vocabulary/wordSet";

/** The values that a pattern read. A part that was not spoken is 0. */
export interface DateParts {
  day: number;
  month: number;
  year: number;
  /** 1 is Monday. */
  weekday: number;
  /** The 2 of "the second Friday"; -1 for "last". */
  position: number;
  dayCount: number;
  monthCount: number;
}

type ElementReader = (tokens: readonly Token[], index: number) => Reading<Partial<DateParts>> | null;
export type DatePattern = readonly { read: ElementReader; isOptional: boolean }[];

const NO_PARTS: Partial<DateParts> = {};
const ZERO_PARTS: DateParts = {
  day: 0,
  month: 0,
  year: 0,
  weekday: 0,
  position: 0,
  dayCount: 0,
  monthCount: 0,
};
const WEEKDAY_LEADS = createWordSet(`on by next this last until till before`);

function toPart(part: keyof DateParts, reading: Reading | null, maxValue: number): ReturnType<ElementReader> {
  return reading && reading.value >= 1 && reading.value <= maxValue
    ? { value: { [part]: reading.value }, end: reading.end }
    : null;
}

function readListedWord(
  tokens: readonly Token[],
  index: number,
  values: ReadonlyMap<string, number>,
): Reading | null {
  const value = values.get(getToken(tokens, index).word);
  return value === undefined ? null : { value, end: index + 1 };
}

/** A cardinal that counts a unit is no day: "in March two years ago". */
function readDay(tokens: readonly Token[], index: number): Reading | null {
  const { term, word } = getToken(tokens, index);
  const isDayRange = term === "0-0" || term === "0-0th";
  if (isDayRange) return { value: parseInt(word, 10), end: index + 1 };
  const ordinal = readOrdinal(tokens, index);
  if (ordinal) return ordinal;
  const cardinal = readCardinal(tokens, index);
  const nextWord = cardinal ? getToken(tokens, cardinal.end).word : "";
  return DURATION_UNITS.has(nextWord) && nextWord.endsWith("s") ? null : cardinal;
}

function readWeekday(tokens: readonly Token[], index: number): Reading | null {
  if (["every", "each", "a"].includes(getToken(tokens, index - 1).word)) return null;
  const isAmbiguous = AMBIGUOUS_WEEKDAYS.has(getToken(tokens, index).word);
  return isAmbiguous && !WEEKDAY_LEADS.has(getToken(tokens, index - 1).word)
    ? null
    : readListedWord(tokens, index, WEEKDAYS);
}

/** "first", "second" and "third" modify nouns far more often than they name a day. */
function isPhraseEnd(tokens: readonly Token[], index: number): boolean {
  const next = getToken(tokens, index);
  const isCommonOrdinal =
    ["first", "second", "third"].includes(getToken(tokens, index - 1).word) &&
    !readCardinal(tokens, index - 2);
  return (
    !MODIFIED_NOUNS.has(next.word) && !(isCommonOrdinal && next.isContent && next.partOfSpeech !== "VERB")
  );
}

const SLOT_READERS: Record<string, ElementReader> = {
  DAY: (tokens, index) => toPart("day", readDay(tokens, index), 31),
  ORDINAL_DAY: (tokens, index) => toPart("day", readOrdinal(tokens, index), 31),
  MONTH: (tokens, index) => toPart("month", readListedWord(tokens, index, MONTHS), 12),
  MONTH_NUMBER: (tokens, index) => toPart("month", readDay(tokens, index), 12),
  YEAR: (tokens, index) =>
    toPart(
      "year",
      readYear(tokens, [",", "of", "in"].includes(getToken(tokens, index).word) ? index + 1 : index),
      2100,
    ),
  WEEKDAY: (tokens, index) => toPart("weekday", readWeekday(tokens, index), 7),
  POSITION: (tokens, index) =>
    getToken(tokens, index).word === "last"
      ? { value: { position: -1 }, end: index + 1 }
      : toPart("position", readOrdinal(tokens, index), 5),
  DURATION: readDuration,
  WEEKS: (tokens, index) => {
    const duration = readDuration(tokens, index);
    return duration &&
      duration.value.dayCount > 0 &&
      duration.value.dayCount % 7 === 0 &&
      getToken(tokens, index - 1).word !== "for"
      ? duration
      : null;
  },
  CLAUSE_END: (tokens, index) =>
    isPunctuation(getToken(tokens, index)) && getToken(tokens, index - 1).word !== "one"
      ? { value: NO_PARTS, end: index }
      : null,
  PHRASE_END: (tokens, index) => (isPhraseEnd(tokens, index) ? { value: NO_PARTS, end: index } : null),
};

const COUNT_TERMS = [...NUMBER_TERMS, ...APPROXIMATE_COUNTS.keys(), "a"];
const FIRST_TERMS_BY_SLOT: Record<string, string[]> = {
  DAY: [...NUMBER_TERMS],
  ORDINAL_DAY: [...NUMBER_TERMS],
  YEAR: [...NUMBER_TERMS],
  POSITION: [...NUMBER_TERMS, "last"],
  MONTH: [...MONTHS.keys()],
  WEEKDAY: [...WEEKDAYS.keys()],
  DURATION: COUNT_TERMS,
  WEEKS: COUNT_TERMS,
};

function listElementOpenings([element, ...rest]: readonly string[]): string[] {
  if (element === undefined) return [];
  const name = element.replace("?", "");
  const openings = (FIRST_TERMS_BY_SLOT[name] ?? name.split("|")).flatMap((term) =>
    term === "the" ? listElementOpenings(rest).map((next) => `the ${next}`) : term,
  );
  return element.endsWith("?") ? [...openings, ...listElementOpenings(rest)] : openings;
}

/** Lists each `Token.term` at which a match of the pattern `source` can start. "the" is joined to the next term. */
export function listOpenings(source: string): string[] {
  return [...new Set(listElementOpenings(source.split(" ").filter((element) => !element.startsWith("<"))))];
}

function createElementReader(element: string): ElementReader {
  const words = element.replace("<", "").split("|");
  if (element.startsWith("<")) {
    return (tokens, index) =>
      words.includes(getToken(tokens, index - 1).word) ? { value: NO_PARTS, end: index } : null;
  }
  return (
    SLOT_READERS[element] ??
    ((tokens, index) =>
      words.includes(getToken(tokens, index).word) ? { value: NO_PARTS, end: index + 1 } : null)
  );
}

/**
 * `source` is a list of elements separated by spaces. An element is a key of `SLOT_READERS` or a choice of
 * words ("of|in"). The suffix "?" makes it optional. The prefix "<" tests the previous word and consumes nothing.
 */
export function compileDatePattern(source: string): DatePattern {
  return source.split(" ").map((element) => ({
    read: createElementReader(element.replace("?", "")),
    isOptional: element.endsWith("?"),
  }));
}

/** When a slot occurs twice, as in a range of days, its first value is kept. */
export function matchDatePattern(
  pattern: DatePattern,
  tokens: readonly Token[],
  start: number,
): Reading<DateParts> | null {
  let parts: Partial<DateParts> | undefined;
  let end = start;
  for (const { read, isOptional } of pattern) {
    const reading = read(tokens, end);
    if (reading) {
      if (reading.value !== NO_PARTS) parts = Object.assign(reading.value, parts);
      end = reading.end;
    } else if (!isOptional) {
      return null;
    }
  }
  return { value: { ...ZERO_PARTS, ...parts }, end };
}
