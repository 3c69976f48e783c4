import type { Detail } from "./detail";
import { describeClasses } from "../model/clauseFeatures";
import { describeContext, describeWords, joinTags } from "../model/contextFeatures";
import { getPhraseVector, getWordVector } from "../model/lexicon";
import { type Candidate, computeScore, type Features, type LinearModel } from "../model/linearModel";
import type { Clause, Note } from "../text/splitClauses";
import {
  getToken,
  isPunctuation,
  isVerb,
  joinTokens,
  skipTokens,
  type Span,
  type Token,
} from "../text/token";
import { LIGHT_VERBS } from "../vocabulary/chipWords";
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

export type InterestCandidate = Candidate & Phrase;

const MIN_SCORE = -0.5;
const MAX_WORD_COUNT = 6;
const CUE_CLASSES: readonly (WordClass | null)[] = ["LIKE", "KEEN", "FAN", "AVID", "PASTIME", "SAY", "MEET"];
const QUANTIFIERS = createWordSet(`lot lots bit loads own all`);

function isPhraseWord(token: Token): boolean {
  if (token.separator === "-") return true;
  const isPractiseVerb =
    token.wordClass === "PRACTISE" && !["watching", "keeping", "collecting"].includes(token.word);
  return (
    token.isContent &&
    !CUE_CLASSES.includes(token.wordClass) &&
    !isPractiseVerb &&
    !LIGHT_VERBS.has(token.lemma)
  );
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
      const endOffset = skipTokens(clause.tokens, offset, isPhraseWord);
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

export function extractInterests(note: Note, model: LinearModel): Detail<string>[] {
  const phrases = listInterestCandidates(note).filter(
    ({ features }) => computeScore(model, features) > MIN_SCORE,
  );
  return groupPhrases(note, phrases).map(({ tokens, clause }) => ({
    value: joinTokens(tokens.slice(0, MAX_WORD_COUNT)),
    source: tokens,
    clauses: [clause],
  }));
}
