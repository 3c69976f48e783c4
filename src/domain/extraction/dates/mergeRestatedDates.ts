import { setDayOfMonth } from "./dateArithmetic";
import { DATE_FORMS, type DateMention } from "./dateMention";
import { countDaysBetween, getDateParts } from "../../dates/calendarDate";
import { DATE_WORD, mergeTokens, type Token } from "../text/token";
import { MONTHS } from "../vocabulary/dateWords";
import { CORRECTION_FILLERS, CORRECTION_MARKERS } from "../vocabulary/grammarWords";
import { createWordSet } from "../vocabulary/wordSet";

const MAX_GAP_LENGTH = 10;
const APOLOGIES = ["sorry", "wait", "pardon", "wrong"];
const REJECTIONS = ["not", "not on", "not in", "instead of", "and not", "rather than"];
const APPOSITION_WORDS = createWordSet(
  `, on so that 's is which well say like maybe probably yes yeah i think`,
);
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

function combineDates(first: DateMention, gap: readonly Token[], second: DateMention): DateMention | null {
  const gapWords = gap.map(({ word }) => word);
  if (REJECTIONS.includes(gapWords.filter((word) => word !== ",").join(" "))) return first;
  if (isCorrection(gapWords)) return gapWords.at(-1) === "not" ? first : applyCorrection(first, second);
  return gapWords.every((word) => APPOSITION_WORDS.has(word)) ? combineAppositives(first, second) : null;
}

/** Merges a date with the correction or restatement that follows it. */
export function mergeRestatedDates(tokens: readonly Token[]): Token[] {
  const mergedTokens: Token[] = [];
  let previousIndex = -1;
  for (const token of tokens) {
    mergedTokens.push(token);
    if (!token.date) continue;
    const previousDate =
      mergedTokens.length - previousIndex <= MAX_GAP_LENGTH + 2 ? mergedTokens[previousIndex]?.date : null;
    const date =
      previousDate && combineDates(previousDate, mergedTokens.slice(previousIndex + 1, -1), token.date);
    if (date) mergedTokens.push({ ...mergeTokens(mergedTokens.splice(previousIndex), DATE_WORD), date });
    previousIndex = mergedTokens.length - 1;
  }
  return mergedTokens;
}
