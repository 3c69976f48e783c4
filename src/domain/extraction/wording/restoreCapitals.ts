import { upperFirst } from "es-toolkit";

import { isDictionaryWord } from "../text/tagPartsOfSpeech";
import { getToken, isCapitalized, NAME_WORD, type Token } from "../text/token";
import { getWordKind, isInNameCluster } from "../text/wordKind";
import { MONTHS, WEEKDAYS } from "../vocabulary/dateWords";
import { COMMON_PLACES } from "../vocabulary/nameWords";

const PLACE_PREPOSITIONS = ["in", "to", "from", "near"];

function needsCapital(tokens: readonly Token[], index: number): boolean {
  const token = getToken(tokens, index);
  if (!token.isContent) return token.word === "i" || token.word === NAME_WORD;
  if (COMMON_PLACES.has(token.word)) return true;
  if (isInNameCluster(token))
    return getToken(tokens, index + 1).word === "'s" || !isDictionaryWord(token.word);
  return (
    PLACE_PREPOSITIONS.includes(getToken(tokens, index - 1).word) &&
    !token.word.endsWith("ise") &&
    getWordKind(token) === "proper"
  );
}

function capitalizeDate(text: string): string {
  return text
    .split(" ")
    .map((word) => (MONTHS.has(word) || WEEKDAYS.has(word) ? upperFirst(word) : word))
    .join(" ");
}

/** Capitalizes "i", dates, and well-known names of people and places in a chip that has no capital letter. */
export function restoreCapitals(tokens: readonly Token[]): readonly Token[] {
  if (tokens.some(isCapitalized)) return tokens;
  return tokens.map((token, index) => {
    if (token.date) return { ...token, text: capitalizeDate(token.text) };
    return needsCapital(tokens, index) ? { ...token, text: upperFirst(token.text) } : token;
  });
}
