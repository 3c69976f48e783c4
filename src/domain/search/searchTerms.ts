import { uniq } from "es-toolkit";
import { stemmer } from "stemmer";

import { splitWords, toSearchText } from "./searchText";
import { STOP_WORDS } from "./stopWords";

/** One word of a query, as substrings to look for in the output of `toSearchText`. */
export interface SearchTerm {
  wholeWord: string;
  prefix: string;
  /** Other forms of the word: " baking " for "bakes". */
  inflections: string[];
  /** The letters that all of the above start with. Text without them cannot match. */
  root: string;
}

/** Each term costs one scan of the search table. */
export const MAX_TERM_COUNT = 12;
const MIN_ROOT_LENGTH = 3;
const INFLECTION_SUFFIXES = [
  "",
  "e",
  "s",
  "es",
  "ed",
  "ing",
  "y",
  "ies",
  "ied",
  "ic",
  "ics",
  "al",
  "ion",
  "ions",
];

/** Returns the start of `word` that its inflections share: "bak" for "bakes", "pupp" for "puppy". */
function getRoot(word: string): string {
  let root = stemmer(word).replace(/[ei]$/, "");
  while (!word.startsWith(root)) root = root.slice(0, -1);
  return root.length >= MIN_ROOT_LENGTH ? root : word;
}

function createSearchTerm(word: string): SearchTerm {
  const root = getRoot(word);
  const stem = stemmer(word);
  const inflections = [root, root + root.at(-1)]
    .flatMap((base) => INFLECTION_SUFFIXES.map((suffix) => base + suffix))
    .filter((candidate) => !candidate.startsWith(word) && stemmer(candidate) === stem)
    .map((inflection) => ` ${inflection} `);
  return { wholeWord: ` ${word} `, prefix: ` ${word}`, inflections, root };
}

/** Stop words are ignored unless the query has nothing else, since "the" may be the start of "Theo". */
export function parseSearchQuery(query: string): SearchTerm[] {
  const words = uniq(splitWords(query).map(({ text }) => toSearchText(text).trim())).filter(
    (word) => word !== "",
  );
  const significantWords = words.filter((word) => !STOP_WORDS.has(word));
  return (significantWords.length > 0 ? significantWords : words).map(createSearchTerm);
}

export function matchesTerm(searchText: string, { prefix, inflections }: SearchTerm): boolean {
  return searchText.includes(prefix) || inflections.some((inflection) => searchText.includes(inflection));
}
