import { readAge } from "./readAge";
import { getToken, type Token } from "../text/token";
import { CELEBRATION_NOUNS, ZODIAC_SIGNS } from "../vocabulary/birthdayWords";

const LOOKBACK_LENGTH = 24;
const LOOKAHEAD_LENGTH = 9;

/** Returns the nearest index around `center` that satisfies `isMatch`, or -1. */
export function findNearestIndex(center: number, isMatch: (index: number) => boolean): number {
  for (let distance = 1; distance <= LOOKBACK_LENGTH; distance++) {
    if (isMatch(center - distance)) return center - distance;
    if (distance <= LOOKAHEAD_LENGTH && isMatch(center + distance)) return center + distance;
  }
  return -1;
}

/** A party or a trip "for her birthday" need not fall on the day itself. */
function namesDayOfBirth(tokens: readonly Token[], index: number): boolean {
  const nextWord = getToken(tokens, index + 1).word;
  if (getToken(tokens, index).word === "birth")
    return getToken(tokens, index - 1).word === "of" || nextWord === "date";
  const isOccasion = getToken(tokens, index - 2).word === "for" && nextWord === ".";
  return !isOccasion && !CELEBRATION_NOUNS.has(nextWord);
}

export function isBirthdayCue(tokens: readonly Token[], index: number): boolean {
  const { word, wordClass, isContent } = getToken(tokens, index);
  if (!isContent) return false;
  if (wordClass === "BIRTHDAY") return namesDayOfBirth(tokens, index);
  if (word === "day") return getToken(tokens, index - 1).word === "b";
  if (word === "baby") return getToken(tokens, index - 1).date?.form === "holiday";
  return ZODIAC_SIGNS.has(word) || readAge(tokens, index) !== null;
}
