import { getToken, isCapitalized, type Token } from "../text/token";
import { getWordKind } from "../text/wordKind";
import { NEGATIONS } from "../vocabulary/grammarWords";
import { FUNCTION_WORD_NAMES, NAME_PARTICLES } from "../vocabulary/nameWords";
import { ROLE_CLASSES } from "../vocabulary/wordClasses";

/** Whether capital letters mark proper nouns. Some recognizers and typists capitalize only a sentence's start. */
function getCasing(tokens: readonly Token[]): string {
  if (tokens.slice(1).some((token) => isCapitalized(token) && token.word !== "i")) return "proper";
  return isCapitalized(getToken(tokens, 0)) ? "sentence" : "lower";
}

function getShape(tokens: readonly Token[], index: number): string {
  const token = getToken(tokens, index);
  if (NAME_PARTICLES.has(token.word) && !isCapitalized(token)) return "particle";
  if (token.word === "i" || (!token.isContent && !FUNCTION_WORD_NAMES.has(token.word))) return "none";
  if (!isCapitalized(token)) return token.isContent ? "lower" : "none";
  return getToken(tokens, index - 1).word === "." ? "initial" : "upper";
}

export interface NameEvidence {
  casing: string;
  shapes: string[];
  kinds: string[];
  /** The note says something like "didn't catch her name". */
  isNameForgotten: boolean;
  /** The index of the first word such as "guy" or "woman", or -1. */
  descriptionIndex: number;
  /** The index of the first word such as "nurse", "woman" or "someone", or -1. */
  roleIndex: number;
}

export function collectEvidence(tokens: readonly Token[]): NameEvidence {
  const isDenial = ({ word, lemma }: Token): boolean =>
    NEGATIONS.has(word) || ["forget", "ask", "what"].includes(lemma);
  return {
    casing: getCasing(tokens),
    shapes: tokens.map((_, index) => getShape(tokens, index)),
    kinds: tokens.map(getWordKind),
    isNameForgotten: tokens.some(
      ({ word }, index) => word === "name" && tokens.slice(Math.max(index - 4, 0), index).some(isDenial),
    ),
    descriptionIndex: tokens.findIndex(({ wordClass }) => wordClass === "HUMAN"),
    roleIndex: tokens.findIndex(
      ({ word, wordClass }) => ROLE_CLASSES.includes(wordClass) || word === "someone" || word === "somebody",
    ),
  };
}
