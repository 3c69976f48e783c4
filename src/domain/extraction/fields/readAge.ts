import { readCardinal, type Reading, readOrdinal } from "../dates/readNumbers";
import { getToken, isPunctuation, NAME_WORD, type Token } from "../text/token";
import { AGE_VERBS } from "../vocabulary/birthdayWords";
import { NUMBER_TERMS } from "../vocabulary/dateWords";
import { ADVERBS, AUXILIARIES, COPULAS, PREPOSITIONS } from "../vocabulary/grammarWords";

/** "One" is usually a pronoun. */
const MIN_AGE = 2;
/** "Her third" is usually a child or an attempt. */
const MIN_ORDINAL_AGE = 13;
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

/** False in "the shop turns ten", "her horse turns ten" and "it'll be ten". */
export function hasPersonSubject(tokens: readonly Token[], verbIndex: number): boolean {
  let index = verbIndex - 1;
  const isVerbGroupWord = ({ word }: Token): boolean =>
    AUXILIARIES.has(word) || ADVERBS.has(word) || word === "going" || word === "to";
  while (isVerbGroupWord(getToken(tokens, index))) index--;
  const subject = getToken(tokens, index);
  const isOwnedNoun =
    subject.isContent && ["the", "her", "their", "'s"].includes(getToken(tokens, index - 1).term);
  return subject.word !== "it" && (!isOwnedNoun || PREPOSITIONS.has(getToken(tokens, index - 2).word));
}

/** True for "Sixty-five on the 9th of January". */
function isBareAge(tokens: readonly Token[], index: number, { end }: Reading): boolean {
  const previous = getToken(tokens, index - 1);
  const startsPhrase = isPunctuation(previous) || previous.word === NAME_WORD;
  return startsPhrase && getToken(tokens, end).word === "on" && getToken(tokens, end + 1).date !== null;
}

function readAgeNumber(tokens: readonly Token[], index: number): Reading | null {
  const { word, term } = getToken(tokens, index - 1);
  if (word === "big") return readRoundAge(tokens, index);
  const ordinal = term === "her" || word === "'s" ? readOrdinal(tokens, index) : null;
  if (ordinal)
    return ordinal.value >= MIN_ORDINAL_AGE || getToken(tokens, ordinal.end).word === "birthday"
      ? ordinal
      : null;
  const cardinal = readCardinal(tokens, index);
  if (!cardinal) return null;
  const followsVerb = AGE_VERBS.has(word) || COPULAS.has(word);
  const isAge = followsVerb ? hasPersonSubject(tokens, index - 1) : isBareAge(tokens, index, cardinal);
  return isAge ? cardinal : null;
}

/** Reads the age in "turns 30", "she's 30 on Friday" or "her 30th is", but not in "will be two years sober". */
export function readAge(tokens: readonly Token[], index: number): number | null {
  if (!NUMBER_TERMS.has(getToken(tokens, index).term)) return null;
  const reading = readAgeNumber(tokens, index);
  if (!reading || reading.value < MIN_AGE || reading.value > MAX_AGE) return null;
  const next = getToken(tokens, reading.end);
  if (next.word === "years") {
    const { word, date } = getToken(tokens, reading.end + 1);
    return date || ["old", "on", ",", "."].includes(word) ? reading.value : null;
  }
  return next.isContent && next.wordClass !== "BIRTHDAY" && next.word !== "come" ? null : reading.value;
}
