import { upperFirst } from "es-toolkit";

import { restoreCapitals } from "./restoreCapitals";
import { readCardinal } from "../dates/readNumbers";
import {
  getToken,
  isPunctuation,
  isVerb,
  joinTokens,
  matchPhraseBefore,
  NAME_WORD,
  skipPhrases,
  skipTokens,
  type Token,
} from "../text/token";
import {
  DATE_LEAD_PHRASES,
  DATE_LEADS,
  DATE_PREPOSITIONS,
  DATE_TAILS,
  EMPHASIS_ADVERBS,
} from "../vocabulary/chipWords";
import { DISCOURSE_CLOSERS, DISCOURSE_OPENERS, PREPOSITIONS } from "../vocabulary/grammarWords";
import { ROLE_CLASSES } from "../vocabulary/wordClasses";

const PERSON_TERMS = ["she", "they", "who", NAME_WORD];
const PRESENT_COPULAS = ["'s", "is", "are"];

function removeClosers(tokens: readonly Token[]): readonly Token[] {
  const last = tokens.at(-1);
  const length =
    last && isPunctuation(last) ? 1 : matchPhraseBefore(tokens, tokens.length, DISCOURSE_CLOSERS);
  return length > 0 ? removeClosers(tokens.slice(0, -length)) : tokens;
}

function isFillerLike(tokens: readonly Token[], index: number): boolean {
  if (getToken(tokens, index).word !== "like") return false;
  return (
    PREPOSITIONS.has(getToken(tokens, index - 1).word) ||
    ["NUM", "ADV"].includes(getToken(tokens, index + 1).partOfSpeech)
  );
}

export function removeDiscourseWords(tokens: readonly Token[]): readonly Token[] {
  const trimmed = removeClosers(tokens.slice(skipPhrases(tokens, 0, DISCOURSE_OPENERS)));
  return trimmed.filter(({ word }, index) => !EMPHASIS_ADVERBS.has(word) && !isFillerLike(trimmed, index));
}

function findDateStart(tokens: readonly Token[], index: number): number {
  const length =
    matchPhraseBefore(tokens, index, DATE_LEAD_PHRASES) ||
    Number(DATE_LEADS.has(getToken(tokens, index - 1).word));
  return length > 0 ? findDateStart(tokens, index - length) : index;
}

/** Removes `dateToken` with the words that belong to it, as in "is on Friday morning". */
export function removeDate(tokens: readonly Token[], dateToken: Token): readonly Token[] {
  const index = tokens.indexOf(dateToken);
  const modifiesNoun = getToken(tokens, index + 1).word === "'s" && getToken(tokens, index + 2).isContent;
  if (index === -1 || modifiesNoun) return tokens;
  const { word: previousWord } = getToken(tokens, index - 1);
  const hasPreposition =
    DATE_PREPOSITIONS.has(previousWord) &&
    !(
      ["nearDay", "today", "offset"].includes(dateToken.date?.form ?? "") &&
      ["in", "on"].includes(previousWord)
    );
  return [
    ...tokens.slice(0, findDateStart(tokens, hasPreposition ? index - 1 : index)),
    ...tokens.slice(skipPhrases(tokens, index + 1, DATE_TAILS)),
  ];
}

/** Removes "she said that" and "he told me". */
function removeAttribution(tokens: readonly Token[]): readonly Token[] {
  const verbIndex = skipTokens(tokens, 0, ({ term }) => PERSON_TERMS.includes(term) || term === "was");
  if (getToken(tokens, verbIndex).wordClass !== "SAY") return tokens;
  const start = skipTokens(tokens, verbIndex + 1, ({ word }) => word === "me" || word === "that");
  return ["she", "they", "her", "the"].includes(getToken(tokens, start).term) ? tokens.slice(start) : tokens;
}

/** `predicate` followed the subject, so its first token may be a clitic that cannot stand alone. */
function rewriteAuxiliary(predicate: readonly Token[]): readonly Token[] {
  const first = getToken(predicate, 0);
  const second = getToken(predicate, 1);
  if (["'s", "have", "has"].includes(first.word) && second.word === "got")
    return [{ ...second, text: "has", word: "has" }, ...predicate.slice(2)];
  if (first.word === "'s" && second.word === "been")
    return [{ ...second, text: "has been" }, ...predicate.slice(2)];
  if (PRESENT_COPULAS.includes(first.word) && second.word === "not")
    return [{ ...second, text: "not" }, ...predicate.slice(2)];
  if (first.text === "'d" && second.tag === "VERBed") return predicate.slice(1);
  const isAge = PRESENT_COPULAS.includes(first.word) && readCardinal(predicate, 1)?.end === predicate.length;
  if (isAge) return [{ ...second, text: "aged" }, ...predicate.slice(1)];
  if (PRESENT_COPULAS.includes(first.word))
    return predicate.slice(second.term === "a" && getToken(predicate, 2).isContent ? 2 : 1);
  return first.separator === "" ? [{ ...first, text: first.word }, ...predicate.slice(1)] : predicate;
}

/** Returns the index of the verb in "Lena from payroll is flying", or else `index`. */
function skipOrigin(tokens: readonly Token[], index: number): number {
  if (getToken(tokens, index).word !== "from") return index;
  const verbIndex = skipTokens(tokens, index + 2, (token) => !isVerb(token) || token.tag === "VERBing");
  return verbIndex < tokens.length ? verbIndex : index;
}

/** Turns "she's a night nurse" into "night nurse". A chip is always about the person. */
export function removePersonSubject(clauseTokens: readonly Token[]): readonly Token[] {
  const tokens = removeAttribution(clauseTokens);
  const nameIndex = tokens.findIndex(({ word }) => word === NAME_WORD);
  const hasRoleOnly =
    nameIndex > 0 &&
    tokens
      .slice(0, nameIndex)
      .every(({ word, wordClass }) => word === "my" || ROLE_CLASSES.includes(wordClass));
  const subjectIndex = hasRoleOnly ? nameIndex : 0;
  if (!PERSON_TERMS.includes(getToken(tokens, subjectIndex).term)) return tokens;
  const predicate = tokens.slice(
    skipTokens(
      tokens,
      skipOrigin(tokens, subjectIndex + 1),
      ({ term }) => term === "herself" || term === "she",
    ),
  );
  if (predicate.length === 0 || getToken(predicate, 0).word === "and") return tokens;
  return rewriteAuxiliary(predicate);
}

export function formatChip(tokens: readonly Token[], maxWordCount: number): string {
  let end = tokens.length;
  if (end > maxWordCount) {
    end = maxWordCount;
    while (
      end > maxWordCount / 2 &&
      (getToken(tokens, end).isContent || !getToken(tokens, end - 1).isContent)
    )
      end--;
  }
  return upperFirst(joinTokens(restoreCapitals(tokens.slice(0, end))));
}
