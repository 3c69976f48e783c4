import { setDayOfMonth } from "./dateArithmetic";
import { DATE_FORMS, type DateMention } from "./dateMention";
import { countDaysBetween, getDateParts } from "../../dates/calendarDate";
import { DATE_WORD, getToken, mergeTokens, type Token } from "../text/token";
import { MONTHS, RANGE_LINKS, RESCHEDULING_VERBS } from "../vocabulary/dateWords";
import { CORRECTION_FILLERS, CORRECTION_MARKERS } from "../vocabulary/grammarWords";
import { createWordSet } from "../vocabulary/wordSet";

const MAX_GAP_LENGTH = 10;
const APOLOGIES = ["sorry", "wait", "pardon", "wrong"];
const REJECTIONS = ["not", "not on", "not in", "instead of", "and not", "rather than"];
const APPOSITION_WORDS = createWordSet(
  `, on so that 's is which well say like maybe probably yes yeah i think`,
);
const REPLACEMENT_WORDS = createWordSet(`, . any more anymore now after all but it 's is actually on in`);
const LEAD_LENGTH = 4;
const MAX_DAYS_APART = { month: 31, other: 7 };

/** A bare day or month keeps the rest of the date that it corrects: "May 15th, no, the 16th". */
function applyCorrection(mistake: DateMention, correction: DateMention): DateMention {
  if (mistake.form === "calendar" && correction.form === "month")
    return applyCorrection(correction, { ...mistake, form: "dayOfMonth" });
  if (correction.form !== "dayOfMonth" || (mistake.form !== "calendar" && mistake.form !== "month"))
    return correction;
  const { day } = getDateParts(correction.futureDate);
  return {
    ...mistake,
    form: "calendar",
    futureDate: setDayOfMonth(mistake.futureDate, day),
    pastDate: setDayOfMonth(mistake.pastDate, day),
  };
}

/** After an apology such as "no, sorry", an explanation may come before the right date. */
function isCorrection(gapWords: string[]): boolean {
  const openingWords = gapWords.filter((word) => word !== "," && word !== "or" && word !== "no");
  if (APOLOGIES.includes(openingWords[0] ?? "") && !gapWords.includes(".")) return true;
  return (
    gapWords.some((word) => CORRECTION_MARKERS.has(word)) &&
    gapWords.every((word) => CORRECTION_MARKERS.has(word) || CORRECTION_FILLERS.has(word) || MONTHS.has(word))
  );
}

/** Returns the more specific of two phrases for one date ("Friday, March 5th"), or null when they disagree. */
function combineAppositives(first: DateMention, second: DateMention): DateMention | null {
  if (first.form === "month" && second.form === "dayOfMonth") return applyCorrection(first, second);
  if (second.form === "calendar" && (first.form === "weekday" || second.hasYear)) return second;
  if (first.form === second.form) return first.futureDate === second.futureDate ? first : null;
  const daysApart = Math.abs(countDaysBetween(first.futureDate, second.futureDate));
  const isRefinement = first.form === "month" || first.form === "period" || first.form === "offset";
  if (daysApart > (isRefinement ? MAX_DAYS_APART[first.form === "month" ? "month" : "other"] : 0))
    return null;
  return DATE_FORMS.indexOf(second.form) > DATE_FORMS.indexOf(first.form) ? second : first;
}

/** True for "the nineteenth. September nineteenth". */
function addsMonth(first: DateMention, second: DateMention): boolean {
  return (
    first.form === "dayOfMonth" &&
    second.form === "calendar" &&
    getDateParts(first.futureDate).day === getDateParts(second.futureDate).day
  );
}

/** `lead` is the tokens before `first`, and `gapWords` the words between the two dates. */
function combineDates(
  lead: readonly Token[],
  first: DateMention,
  gapWords: string[],
  second: DateMention,
): DateMention | null {
  if (gapWords.length === 1 && RANGE_LINKS.has(gapWords[0] ?? ""))
    return lead.some(({ word }) => RESCHEDULING_VERBS.has(word)) ? applyCorrection(first, second) : first;
  if (REJECTIONS.includes(gapWords.filter((word) => word !== ",").join(" "))) return first;
  if (isCorrection(gapWords)) return gapWords.at(-1) === "not" ? first : applyCorrection(first, second);
  if (gapWords.every((word) => word === "." || word === ",") && addsMonth(first, second)) return second;
  return gapWords.every((word) => APPOSITION_WORDS.has(word)) ? combineAppositives(first, second) : null;
}

/** Returns the index of "not" in "it's not on May 20th, it's June 10th", or -1. */
function findDenial(tokens: readonly Token[], dateIndex: number, gapWords: string[]): number {
  const index = dateIndex - (["on", "in"].includes(getToken(tokens, dateIndex - 1).word) ? 2 : 1);
  return getToken(tokens, index).word === "not" && gapWords.every((word) => REPLACEMENT_WORDS.has(word))
    ? index
    : -1;
}

/** `tokens` ends in a date. Merges it in place with the date at `firstIndex` when both state one date. */
function mergeLastDate(tokens: Token[], firstIndex: number, second: DateMention): void {
  const first = getToken(tokens, firstIndex).date;
  if (!first || tokens.length - firstIndex > MAX_GAP_LENGTH + 2) return;
  const lead = tokens.slice(Math.max(firstIndex - LEAD_LENGTH, 0), firstIndex);
  const gapWords = tokens.slice(firstIndex + 1, -1).map(({ word }) => word);
  const denialIndex = findDenial(tokens, firstIndex, gapWords);
  const date =
    denialIndex === -1 ? combineDates(lead, first, gapWords, second) : applyCorrection(first, second);
  if (!date) return;
  tokens.push({ ...mergeTokens(tokens.splice(firstIndex), DATE_WORD), date });
  if (denialIndex !== -1) tokens.splice(denialIndex, 1);
}

/** Merges a date with the correction, restatement or end of range that follows it. */
export function mergeRestatedDates(tokens: readonly Token[]): Token[] {
  const mergedTokens: Token[] = [];
  let previousIndex = -1;
  for (const token of tokens) {
    mergedTokens.push(token);
    if (!token.date) continue;
    mergeLastDate(mergedTokens, previousIndex, token.date);
    previousIndex = mergedTokens.length - 1;
  }
  return mergedTokens;
}
