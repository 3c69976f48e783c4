import { readCardinal, type Reading, readOrdinal } from "../dates/readNumbers";
import { getToken, NAME_WORD, type Token } from "../text/token";
import { AGE_VERBS, CELEBRATION_NOUNS } from "../vocabulary/birthdayWords";
import { ADVERBS, AUXILIARIES, COPULAS } from "../vocabulary/grammarWords";

const MAX_AGE = 120;

/** Reads "5-0" or "five oh" after "the big". */
function readRoundAge(tokens: readonly Token[], index: number): Reading | null {
  const { word, term } = getToken(tokens, index);
  if (term === "0-0") return { value: Number(word.replace("-", "")), end: index + 1 };
  const reading = readCardinal(tokens, index);
  if (!reading || reading.value >= 10) return reading;
  const endsInZero = ["oh", "o", "0"].includes(getToken(tokens, reading.end).word);
  return endsInZero ? { value: reading.value * 10, end: reading.end + 1 } : null;
}

/** False in "the shop turns ten" and "it'll be ten". */
function hasHumanSubject(tokens: readonly Token[], verbIndex: number): boolean {
  let index = verbIndex - 1;
  const isVerbGroupWord = ({ word }: Token): boolean =>
    AUXILIARIES.has(word) || ADVERBS.has(word) || word === "going" || word === "to";
  while (isVerbGroupWord(getToken(tokens, index))) index--;
  const subject = getToken(tokens, index);
  return (
    subject.word !== "it" &&
    !(subject.isContent && ["the", "her", "their"].includes(getToken(tokens, index - 1).term))
  );
}

function readAgeNumber(tokens: readonly Token[], index: number): Reading | null {
  const { word, term } = getToken(tokens, index - 1);
  if (word === "big") return readRoundAge(tokens, index);
  const ordinal = term === "her" || word === "'s" ? readOrdinal(tokens, index) : null;
  const cardinal = AGE_VERBS.has(word) || COPULAS.has(word) ? readCardinal(tokens, index) : null;
  return ordinal ?? (cardinal && hasHumanSubject(tokens, index - 1) ? cardinal : null);
}

/** Reads the age in "turns 30", "she's 30 on Friday" or "her 30th is", but not in "will be two years sober". */
export function readAge(tokens: readonly Token[], index: number): number | null {
  const reading = readAgeNumber(tokens, index);
  if (!reading || reading.value > MAX_AGE) return null;
  const next = getToken(tokens, reading.end);
  if (next.word === "years") {
    const { word, date } = getToken(tokens, reading.end + 1);
    return date || ["old", "on", ",", "."].includes(word) ? reading.value : null;
  }
  return next.isContent && next.wordClass !== "BIRTHDAY" && next.word !== "come" ? null : reading.value;
}

/** A party or a trip "for her birthday" need not fall on the day itself. */
export function isBirthdayCue(tokens: readonly Token[], index: number): boolean {
  const { word, wordClass } = getToken(tokens, index);
  const previousWord = getToken(tokens, index - 1).word;
  const nextWord = getToken(tokens, index + 1).word;
  if (word === "birth") return previousWord === "of" || nextWord === "date";
  if (word === "day") return previousWord === "b";
  if (wordClass !== "BIRTHDAY") return readAge(tokens, index) !== null;
  const isOccasion = getToken(tokens, index - 2).word === "for" && nextWord === ".";
  return !isOccasion && !CELEBRATION_NOUNS.has(nextWord);
}

/** True for "my birthday", "her son's 5th birthday", "the birthday of Tom" and "her dad for his 80th". */
export function isSomeoneElses(tokens: readonly Token[], cueIndex: number): boolean {
  const isRelative = (index: number): boolean => ["RELATIVE", "PARENT"].includes(getToken(tokens, index).tag);
  if (getToken(tokens, cueIndex - 2).word === "for" && isRelative(cueIndex - 3)) return true;
  if (getToken(tokens, cueIndex).word !== "birthday" && !readOrdinal(tokens, cueIndex)) return false;
  const ownerIndex = cueIndex - (readOrdinal(tokens, cueIndex - 1) ? 2 : 1);
  const { word } = getToken(tokens, ownerIndex);
  const hasOwnerBefore = word === "my" || (word === "'s" && getToken(tokens, ownerIndex - 1).isContent);
  const ownerAfter = getToken(tokens, cueIndex + 2);
  return (
    hasOwnerBefore ||
    (getToken(tokens, cueIndex + 1).word === "of" && ownerAfter.word !== NAME_WORD && !ownerAfter.date)
  );
}
