import { memoize } from "es-toolkit";

import { matchesTerm, type SearchTerm } from "./searchTerms";
import { hasUnspacedScript, splitWords, toSearchText } from "./searchText";

export interface TextRange {
  start: number;
  end: number;
}

/** Returns the ranges of `text` that match the query. */
export type MatchFinder = (text: string) => TextRange[];

const LEADING_CONTEXT_LENGTH = 24;
const EXCERPT_LENGTH = 64;

function findRangeInWord(word: string, terms: readonly SearchTerm[]): TextRange | null {
  const searchText = toSearchText(word);
  const term = terms.find((candidate) => matchesTerm(searchText, candidate));
  if (!term) return null;

  // In a script without spaces a "word" is a whole clause, so only the typed characters are marked.
  const typedText = term.prefix.replaceAll(" ", "");
  const start = hasUnspacedScript(word) ? word.indexOf(typedText) : -1;
  return start === -1 ? { start: 0, end: word.length } : { start, end: start + typedText.length };
}

export function createMatchFinder(terms: readonly SearchTerm[]): MatchFinder {
  const findRange = memoize((word: string) => findRangeInWord(word, terms));
  return (text) =>
    splitWords(text).flatMap((word) => {
      const range = findRange(word.text);
      return range ? [{ start: word.start + range.start, end: word.start + range.end }] : [];
    });
}

/** Shortens `text` to the words around its first match. */
export function createExcerpt(text: string, findMatches: MatchFinder): string {
  if (text.length <= EXCERPT_LENGTH) return text;
  const [match = { start: 0, end: 0 }] = findMatches(text);
  const start = Math.max(0, match.start - LEADING_CONTEXT_LENGTH);
  const end = Math.max(match.end, start + EXCERPT_LENGTH);

  const textBefore = text.slice(start, match.start);
  const textAfter = text.slice(match.end, end);
  return [
    start > 0 ? `…${textBefore.replace(/^\S*\s/, "")}` : textBefore,
    text.slice(match.start, match.end),
    end < text.length ? `${textAfter.replace(/[.,]?\s\S*$/, "")}…` : textAfter,
  ].join("");
}
