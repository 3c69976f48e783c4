import { lowerFirst } from "es-toolkit";

import type { Detail } from "./detail";
import { describeClasses } from "../model/clauseFeatures";
import { describeContext, describeWords, joinTags } from "../model/contextFeatures";
import { getPhraseVector, getWordVector } from "../model/lexicon";
import { type Candidate, computeScore, type Features, type LinearModel } from "../model/linearModel";
import type { Clause, Note } from "../text/splitClauses";
import {
  getToken,
  isCapitalized,
  isPunctuation,
  isVerb,
  joinTokens,
  matchPhrase,
  type Span,
  type Token,
} from "../text/token";
import { COMPOUND_INTERESTS, LIGHT_VERBS } from "../vocabulary/chipWords";
import { WEEKDAYS } from "../vocabulary/dateWords";
import { ADVERBS, COORDINATORS, DETERMINERS, NEGATIONS, POSSESSIVES } from "../vocabulary/grammarWords";
import type { WordClass } from "../vocabulary/wordClasses";
import { createWordSet } from "../vocabulary/wordSet";

/** A run of content words. */
interface Phrase extends Span {
  clause: Clause;
  tokens: readonly Token[];
  /** The words that govern the phrase, without determiners and adverbs. A list's items share them. */
  frame: readonly Token[];
  isListItem: boolean;
}

type InterestCandidate = Candidate & Phrase;

const MIN_SCORE = -0.5;
const MAX_WORD_COUNT = 6;
const CUE_CLASSES: readonly (WordClass | null)[] = [
  "LIKE",
  "KEEN",
  "FAN",
  "AVID",
  "PASTIME",
  "SAY",
  "MEET",
  "HUMAN",
  "DISLIKE",
  "CEASE",
];
const POSITIVE_CLASSES: readonly (WordClass | null)[] = ["LIKE", "KEEN", "FAN", "PASTIME", "PRACTISE"];
const QUANTIFIERS = createWordSet(`lot lots bit loads own all`);

/** True at "of" and "the" in "Lord of the Rings". */
function isInsideTitle(tokens: readonly Token[], index: number): boolean {
  const start = getToken(tokens, index).word === "the" ? index - 1 : index;
  if (getToken(tokens, start).word !== "of") return false;
  const end = getToken(tokens, start + 1).word === "the" ? start + 2 : start + 1;
  return start > 1 && isCapitalized(getToken(tokens, start - 1)) && isCapitalized(getToken(tokens, end));
}

/** Words that announce an interest are not part of it, unless nothing follows: "collects watches". */
function isPhraseWord(tokens: readonly Token[], index: number): boolean {
  const token = getToken(tokens, index);
  if (token.separator === "-" || getToken(tokens, index + 1).separator === "-") return true;
  if (isInsideTitle(tokens, index)) return true;
  if (token.word.endsWith("days") && WEEKDAYS.has(token.word.slice(0, -1))) return false;
  if (token.word === "and") return matchPhrase(tokens, index - 1, COMPOUND_INTERESTS) > 0;
  if (
    !token.isContent ||
    CUE_CLASSES.includes(token.wordClass) ||
    (token.tag === "ADV" && token.word.endsWith("ly"))
  )
    return false;
  const isGoverningVerb = token.wordClass === "PRACTISE" || LIGHT_VERBS.has(token.lemma);
  return !isGoverningVerb || token.word === "collecting" || (index > 0 && index === tokens.length - 1);
}

function isModifier({ word }: Token, index: number, tokens: readonly Token[]): boolean {
  if (word === "of") return QUANTIFIERS.has(getToken(tokens, index - 1).word);
  return ADVERBS.has(word) || DETERMINERS.has(word) || POSSESSIVES.has(word) || QUANTIFIERS.has(word);
}

function removeModifiers(tokens: readonly Token[]): Token[] {
  return tokens.filter((token, index) => !isModifier(token, index, tokens));
}

function isListSeparator({ word }: Token): boolean {
  return word === "," || COORDINATORS.has(word);
}

function createPhrase(
  note: Note,
  clause: Clause,
  { start, end }: Span,
  previous: Phrase | undefined,
): Phrase {
  const first = getToken(note.tokens, start);
  const gap = removeModifiers(note.tokens.slice(previous?.end ?? start, start));
  const isFiniteVerb = isVerb(first) && !first.word.endsWith("ing");
  const isListItem = gap.length > 0 && gap.every(isListSeparator) && !isFiniteVerb;
  const frame =
    previous && isListItem ? previous.frame : removeModifiers(note.tokens.slice(clause.start, start));
  return { start, end, clause, tokens: note.tokens.slice(start, end), frame, isListItem };
}

function listPhrases(note: Note): Phrase[] {
  const phrases: Phrase[] = [];
  for (const clause of note.clauses) {
    let offset = 0;
    while (offset < clause.tokens.length) {
      let endOffset = offset;
      while (isPhraseWord(clause.tokens, endOffset)) endOffset++;
      if (endOffset > offset)
        phrases.push(
          createPhrase(
            note,
            clause,
            { start: clause.start + offset, end: clause.start + endOffset },
            phrases.at(-1),
          ),
        );
      offset = endOffset + 1;
    }
  }
  return phrases;
}

function isDenial({ word, wordClass }: Token): boolean {
  return NEGATIONS.has(word) || wordClass === "DISLIKE" || wordClass === "CEASE";
}

function describePhrase(note: Note, phrase: Phrase): Features {
  const { tokens, frame, clause, isListItem } = phrase;
  const first = getToken(tokens, 0);
  const head = getToken(tokens, tokens.length - 1);
  const governor = getToken(frame, frame.length - 1);
  const beforeGovernor = getToken(frame, frame.length - 2);
  const rest = note.tokens.slice(phrase.end, clause.end);
  const subject = note.subjects[phrase.start];
  const isActivity = tokens.some(({ wordClass }) => wordClass === "ACTIVITY");
  const link = isListItem ? getToken(note.tokens, phrase.start - 1).tag : "none";
  return {
    indicators: [
      "bias",
      `subject=${subject}`,
      `subject=${subject} ${isActivity}`,
      `isNegated=${frame.some(({ word }) => NEGATIONS.has(word))}`,
      `isDenied=${[...frame, ...tokens].some(isDenial)}`,
      `isExcluded=${subject === "thirdParty" || subject === "speaker" || frame.some(isDenial)}`,
      `hasCue=${[governor, beforeGovernor].some(({ wordClass, word }) => POSITIVE_CLASSES.includes(wordClass) || word === "into") && !frame.some(isDenial)} ${subject}`,

      `governor=${governor.lemma}`,
      `governors=${beforeGovernor.lemma} ${governor.lemma}`,
      `governorWord=${governor.term} ${isActivity}`,
      `frame=${governor.tag}`,
      `frame=${beforeGovernor.tag} ${governor.tag}`,
      `longFrame=${joinTags(frame.slice(-3))}`,
      `frameAndFirst=${governor.tag} ${first.tag}`,
      `frameAndRight=${governor.tag} ${getToken(rest, 0).tag}`,
      `link=${link} ${governor.tag}`,
      `tags=${joinTags(tokens.slice(-3))}`,
      `first=${first.term}`,
      `firstEnding=${first.word.slice(-1)} ${governor.tag}`,
      `headEnding=${head.word.slice(-3)}`,
      `sentence=${Math.min(clause.sentenceIndex, 1)}`,
      ...new Set(frame.slice(-6).map(({ tag, lemma, wordClass }) => `inFrame=${wordClass ? tag : lemma}`)),
      ...new Set(rest.slice(0, 6).map(({ tag, lemma, wordClass }) => `inRest=${wordClass ? tag : lemma}`)),
      ...describeClasses("previous", note.clauses[clause.index - 1]?.tokens),
      ...describeClasses("next", note.clauses[clause.index + 1]?.tokens),
      ...describeWords("word", tokens),
      ...describeContext(note.tokens, phrase),
    ],
    vectors: {
      phrase: getPhraseVector(tokens),
      head: getWordVector(head.word),
      governor: getWordVector(governor.isContent ? governor.word : beforeGovernor.word),
    },
  };
}

export function listInterestCandidates(note: Note): InterestCandidate[] {
  return listPhrases(note).map((phrase) => ({ ...phrase, features: describePhrase(note, phrase) }));
}

/** Joins the phrases of one interest: "brews" and "beer" in "brews his own beer". */
function groupPhrases(note: Note, phrases: readonly Phrase[]): Phrase[] {
  const groups: Phrase[] = [];
  for (const phrase of phrases) {
    const previous = groups.at(-1);
    const isSeparate =
      previous?.clause !== phrase.clause ||
      note.tokens
        .slice(previous.end, phrase.start)
        .some((token) => isListSeparator(token) || isPunctuation(token) || token.wordClass === "LIKE");
    if (isSeparate) groups.push(phrase);
    else if (phrase.end - previous.start <= MAX_WORD_COUNT)
      groups[groups.length - 1] = {
        ...previous,
        end: phrase.end,
        tokens: note.tokens.slice(previous.start, phrase.end),
      };
  }
  return groups;
}

/** A capital that only marks the start of a sentence is dropped. */
function formatInterest(note: Note, start: number, tokens: readonly Token[]): string {
  const text = joinTokens(tokens.slice(0, MAX_WORD_COUNT));
  const first = getToken(tokens, 0);
  const isCommonWord = isVerb(first) || first.wordClass === "ACTIVITY" || first.partOfSpeech === "NOUN";
  return getToken(note.tokens, start - 1).word === "." && isCommonWord ? lowerFirst(text) : text;
}

export function extractInterests(note: Note, model: LinearModel): Detail<string>[] {
  const phrases = listInterestCandidates(note).filter(
    ({ features }) => computeScore(model, features) > MIN_SCORE,
  );
  return groupPhrases(note, phrases).map(({ start, tokens, clause }) => ({
    value: formatInterest(note, start, tokens),
    source: tokens,
    clauses: [clause],
  }));
}
