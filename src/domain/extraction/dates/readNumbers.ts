import { getToken, type Token } from "../text/token";
import {
  APPROXIMATE_COUNTS,
  CARDINALS,
  type Duration,
  DURATION_UNITS,
  ORDINALS,
} from "../vocabulary/dateWords";

/** A value, and the index of the token after it. */
export interface Reading<Value = number> {
  value: Value;
  end: number;
}

/** Reads "nine" or "twenty nine", where the last word comes from `finalWords`. */
function readNumberWords(
  tokens: readonly Token[],
  index: number,
  finalWords: ReadonlyMap<string, number>,
): Reading | null {
  const { word } = getToken(tokens, index);
  const tens = CARDINALS.get(word) ?? 0;
  const units = tens >= 20 ? finalWords.get(getToken(tokens, index + 1).word) : undefined;
  if (units !== undefined && units < 10) return { value: tens + units, end: index + 2 };
  const value = finalWords.get(word);
  return value === undefined ? null : { value, end: index + 1 };
}

export function readCardinal(tokens: readonly Token[], index: number): Reading | null {
  const { word, term } = getToken(tokens, index);
  return term === "0" ? { value: Number(word), end: index + 1 } : readNumberWords(tokens, index, CARDINALS);
}

export function readOrdinal(tokens: readonly Token[], index: number): Reading | null {
  const { word, term } = getToken(tokens, index);
  if (["0st", "0nd", "0rd", "0th"].includes(term)) return { value: parseInt(word, 10), end: index + 1 };
  return readNumberWords(tokens, index, ORDINALS);
}

/** Reads the end of a year: "ninety one" or "oh five". */
function readYearOfCentury(tokens: readonly Token[], index: number): Reading | null {
  const hasLeadingZero = ["oh", "o"].includes(getToken(tokens, index).word);
  const reading = readNumberWords(tokens, hasLeadingZero ? index + 1 : index, CARDINALS);
  return reading && hasLeadingZero === reading.value < 10 ? reading : null;
}

/** Reads "1991", "nineteen ninety one" or "two thousand and three". */
export function readYear(tokens: readonly Token[], index: number): Reading | null {
  const first = readCardinal(tokens, index);
  if (!first) return null;
  if (first.value >= 1900 && first.value < 2100) return first;
  if (first.value === 2 && getToken(tokens, first.end).word === "thousand") {
    const restIndex = first.end + (getToken(tokens, first.end + 1).word === "and" ? 2 : 1);
    const rest = readNumberWords(tokens, restIndex, CARDINALS) ?? { value: 0, end: first.end + 1 };
    return { value: 2000 + rest.value, end: rest.end };
  }
  const rest = first.value === 19 || first.value === 20 ? readYearOfCentury(tokens, first.end) : null;
  return rest && { value: first.value * 100 + rest.value, end: rest.end };
}

/** "In twenty years" describes a span of life, not a date. */
const MAX_DURATION_DAYS = 3 * 365;
const DAYS_PER_MONTH = 30;

/** Reads "three", "a", "a couple of" or "a few". */
function readCount(tokens: readonly Token[], index: number): Reading | null {
  const hasArticle = getToken(tokens, index).word === "a";
  const countIndex = hasArticle ? index + 1 : index;
  const value = APPROXIMATE_COUNTS.get(getToken(tokens, countIndex).word);
  if (value) return { value, end: countIndex + (getToken(tokens, countIndex + 1).word === "of" ? 2 : 1) };
  return hasArticle ? { value: 1, end: countIndex } : readCardinal(tokens, index);
}

/** Reads "three days" or "a week and a half". */
export function readDuration(tokens: readonly Token[], index: number): Reading<Duration> | null {
  const count = readCount(tokens, index);
  const unit = count && DURATION_UNITS.get(getToken(tokens, count.end).word);
  if (!unit) return null;
  const hasHalf = ["and", "a", "half"].every(
    (word, offset) => getToken(tokens, count.end + 1 + offset).word === word,
  );
  const amount = count.value + (hasHalf ? 0.5 : 0);
  const monthCount = Math.floor(unit.monthCount * amount);
  const dayCount = Math.floor(
    unit.dayCount * amount + (unit.monthCount * amount - monthCount) * DAYS_PER_MONTH,
  );
  if (dayCount + monthCount * DAYS_PER_MONTH > MAX_DURATION_DAYS) return null;
  return { value: { dayCount, monthCount }, end: count.end + (hasHalf ? 4 : 1) };
}
