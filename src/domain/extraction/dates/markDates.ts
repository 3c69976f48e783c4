import type { DateMention } from "./dateMention";
import { type DateParts, matchDatePattern } from "./datePattern";
import { CORRECTION_RULES, DATE_RULES, type DateRule } from "./dateRules";
import { parseWrittenDate } from "./parseWrittenDate";
import type { Reading } from "./readNumbers";
import type { CalendarDate } from "../../dates/calendarDate";
import type { ExtractionInput } from "../extraction";
import { DATE_WORD, getToken, mergeTokens, type Token } from "../text/token";
import {
  CARDINALS,
  DATE_KEYWORDS,
  DURATION_UNITS,
  MONTHS,
  ORDINALS,
  WEEKDAYS,
} from "../vocabulary/dateWords";
import { CORRECTION_FILLERS, CORRECTION_MARKERS } from "../vocabulary/grammarWords";

const KEYWORD_TERMS = new Set([
  ...DATE_KEYWORDS,
  ...MONTHS.keys(),
  ...WEEKDAYS.keys(),
  ...DURATION_UNITS.keys(),
  ...ORDINALS.keys(),
  ...CARDINALS.keys(),
  "0",
  "0st",
  "0nd",
  "0rd",
  "0th",
]);
const MAX_CORRECTION_LENGTH = 8;
const KEYWORD_WINDOW = 4;
const WRITTEN_DATE_TERMS = new Set(["0/0", "0/0/0", "0-0-0", "0.0.0"]);

const RULES_BY_OPENING = new Map<string, DateRule[]>();
for (const rule of DATE_RULES) {
  for (const opening of rule.openings)
    RULES_BY_OPENING.set(opening, [...(RULES_BY_OPENING.get(opening) ?? []), rule]);
}

function findRules(tokens: readonly Token[], index: number): DateRule[] | undefined {
  const { term } = getToken(tokens, index);
  return RULES_BY_OPENING.get(term === "the" ? `the ${getToken(tokens, index + 1).term}` : term);
}

/** The value is null for a phrase that names no real day, such as "31 February". */
type DateReading = Reading<DateMention | null>;

function readSpokenDate(
  tokens: readonly Token[],
  start: number,
  today: CalendarDate,
  rules = findRules(tokens, start) ?? [],
): DateReading | null {
  let longest: { match: Reading<DateParts>; rule: DateRule } | null = null;
  for (const rule of rules) {
    const match = matchDatePattern(rule.pattern, tokens, start);
    if (match && match.end > (longest?.match.end ?? start)) longest = { match, rule };
  }
  if (!longest) return null;
  const { rule } = longest;
  const { value: parts, end } = longest.match;
  const futureDate = rule.resolve({ today, direction: 1, ...parts });
  const pastDate = rule.resolve({ today, direction: -1, ...parts });
  if (!futureDate || !pastDate) return { value: null, end };
  return {
    value: { form: rule.form, futureDate, pastDate, hasYear: parts.year > 0, isAmbiguous: false },
    end,
  };
}

/** In "turns 30 March 4th", the month belongs to the number after it. */
function isNumberBeforeDate(
  tokens: readonly Token[],
  index: number,
  reading: DateReading,
  today: CalendarDate,
): boolean {
  if (
    !MONTHS.has(getToken(tokens, reading.end - 1).word) ||
    getToken(tokens, reading.end - 2).partOfSpeech !== "NUM"
  )
    return false;
  return (
    getToken(tokens, index - 1).lemma === "turn" && readSpokenDate(tokens, reading.end - 1, today) !== null
  );
}

/** True at the "in" of "first time in three years". */
function isElapsedTime(tokens: readonly Token[], index: number): boolean {
  return (
    getToken(tokens, index).word === "in" &&
    getToken(tokens, index - 2).word === "first" &&
    (getToken(tokens, index - 1).word === "time" || getToken(tokens, index + 2).word === "years") &&
    !MONTHS.has(getToken(tokens, index + 1).word)
  );
}

/** A cheap test that spares most tokens the rules. */
function precedesKeyword(tokens: readonly Token[], index: number): boolean {
  return tokens.slice(index, index + KEYWORD_WINDOW).some((token) => KEYWORD_TERMS.has(token.term));
}

function readDate(tokens: readonly Token[], index: number, input: ExtractionInput): DateReading | null {
  const token = getToken(tokens, index);
  if (WRITTEN_DATE_TERMS.has(token.term))
    return { value: parseWrittenDate(token.word, input), end: index + 1 };
  const rules = findRules(tokens, index);
  if (!rules || !precedesKeyword(tokens, index) || isElapsedTime(tokens, index)) return null;
  const reading = readSpokenDate(tokens, index, input.recordedOn, rules);
  return reading && !isNumberBeforeDate(tokens, index, reading, input.recordedOn) ? reading : null;
}

/** True after "May 14th, sorry,". */
function endsInDateCorrection(markedTokens: readonly Token[]): boolean {
  if (markedTokens.at(-1)?.word === "not") return false;
  let hasMarker = false;
  for (let index = markedTokens.length - 1; index >= markedTokens.length - MAX_CORRECTION_LENGTH; index--) {
    const { word, date } = getToken(markedTokens, index);
    if (date) return hasMarker;
    if (CORRECTION_MARKERS.has(word)) hasMarker = true;
    else if (!CORRECTION_FILLERS.has(word)) return false;
  }
  return false;
}

/** Replaces each date phrase with one token that holds its resolved date. */
export function markDates(tokens: readonly Token[], input: ExtractionInput): Token[] {
  const markedTokens: Token[] = [];
  let index = 0;
  let correctionLimit = -1;
  while (index < tokens.length) {
    const reading =
      readDate(tokens, index, input) ??
      (index <= correctionLimit && endsInDateCorrection(markedTokens)
        ? readSpokenDate(tokens, index, input.recordedOn, CORRECTION_RULES)
        : null);
    if (!reading) markedTokens.push(getToken(tokens, index));
    else if (!reading.value) markedTokens.push(...tokens.slice(index, reading.end));
    else
      markedTokens.push({ ...mergeTokens(tokens.slice(index, reading.end), DATE_WORD), date: reading.value });
    index = reading?.end ?? index + 1;
    if (reading) correctionLimit = index + MAX_CORRECTION_LENGTH;
  }
  return markedTokens;
}
