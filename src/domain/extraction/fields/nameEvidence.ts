import { getFrequencyBand, getWordCluster, UNKNOWN_CLUSTER } from "../model/lexicon";
import { isDictionaryWord } from "../text/tagPartsOfSpeech";
import { getToken, isCapitalized, type Token } from "../text/token";
import { NEGATIONS } from "../vocabulary/grammarWords";
import { FUNCTION_WORD_NAMES, NAME_PARTICLES, TYPICAL_NAMES } from "../vocabulary/nameWords";

const COMMON_WORD_BAND = 11;
const NAME_CLUSTERS = new Set([...TYPICAL_NAMES].map(getWordCluster));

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

/** "Seatmate" and "barback" are in no dictionary, but are made of common words. */
function isCompound(word: string): boolean {
  const isPart = (part: string): boolean =>
    part.length >= 3 &&
    getFrequencyBand(part) !== -1 &&
    getFrequencyBand(part) <= COMMON_WORD_BAND + 1 &&
    !NAME_CLUSTERS.has(getWordCluster(part));
  return (
    word.length >= 7 &&
    [3, 4, 5, 6].some((length) => isPart(word.slice(0, length)) && isPart(word.slice(length)))
  );
}

/** How much a word resembles a name, judged without its case. */
export function getWordKind({ word, isContent, wordClass, cluster }: Token): string {
  if (NAME_PARTICLES.has(word)) return "particle";
  if (!isContent) return "function";
  if (wordClass) return wordClass;
  if (cluster === UNKNOWN_CLUSTER) return isDictionaryWord(word) || isCompound(word) ? "rare" : "unknown";
  if (NAME_CLUSTERS.has(cluster)) return "name";
  if (!isDictionaryWord(word)) return "proper";
  return getFrequencyBand(word) <= COMMON_WORD_BAND ? "common" : "rare";
}

export interface NameEvidence {
  casing: string;
  shapes: string[];
  kinds: string[];
  /** The note says something like "didn't catch her name". */
  isNameForgotten: boolean;
  /** The index of the first word such as "guy" or "woman", or -1. */
  descriptionIndex: number;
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
  };
}
