import { isDictionaryWord } from "./tagPartsOfSpeech";
import type { Token } from "./token";
import { getFrequencyBand, getWordCluster, UNKNOWN_CLUSTER } from "../model/lexicon";
import { NAME_PARTICLES, TYPICAL_NAMES } from "../vocabulary/nameWords";

const COMMON_WORD_BAND = 11;
const NAME_CLUSTERS = new Set([...TYPICAL_NAMES].map(getWordCluster));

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

export function isInNameCluster({ cluster, wordClass }: Token): boolean {
  return wordClass === null && NAME_CLUSTERS.has(cluster);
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
