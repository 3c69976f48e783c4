import { computeMeanVector, decodeVector, type Vector } from "./vectors";
import table from "./wordVectors.json";

const WORD_INDEXES = new Map(table.words.split(" ").map((word, index) => [word, index]));
const CLUSTERS = table.clusters.split(" ");
const decodedVectors = new Array<Vector | undefined>(CLUSTERS.length);

export const UNKNOWN_CLUSTER = "unknown";

/** Words of similar meaning share a cluster, so a weight learned for one applies to the others. */
export function getWordCluster(word: string): string {
  return CLUSTERS[WORD_INDEXES.get(word) ?? CLUSTERS.length] ?? UNKNOWN_CLUSTER;
}

/** Returns the base 2 logarithm of the word's frequency rank, or -1 for an unknown word. */
export function getFrequencyBand(word: string): number {
  const index = WORD_INDEXES.get(word);
  return index === undefined ? -1 : Math.floor(Math.log2(index + 1));
}

export function getWordVector(word = ""): Vector {
  const index = WORD_INDEXES.get(word);
  return index === undefined ? [] : (decodedVectors[index] ??= decodeVector(table.vectors, index));
}

export function getPhraseVector(tokens: readonly { word: string }[]): Vector {
  if (tokens.length <= 1) return getWordVector(tokens[0]?.word);
  return computeMeanVector(tokens.map(({ word }) => getWordVector(word)));
}
