import { lowerFirst } from "es-toolkit";

import type { Detail } from "./detail";
import { isListSeparator, listPhrases, type Phrase } from "./interestPhrases";
import { describeClasses } from "../model/clauseFeatures";
import { describeContext, describeWords, joinTags } from "../model/contextFeatures";
import { getPhraseVector, getWordVector } from "../model/lexicon";
import { computeScore, type Features, type Models } from "../model/linearModel";
import type { Note } from "../text/splitClauses";
import { getToken, isPunctuation, isVerb, joinTokens, type Token } from "../text/token";
import { NEGATIONS } from "../vocabulary/grammarWords";
import type { WordClass } from "../vocabulary/wordClasses";

const MIN_PREFILTER_SCORE = -3.2;
const MIN_SCORE = -0.5;
const MAX_WORD_COUNT = 6;
const POSITIVE_CLASSES: readonly (WordClass | null)[] = ["LIKE", "KEEN", "FAN", "PASTIME", "PRACTISE"];
function isDenial({ word, lemma, wordClass }: Token, index: number, tokens: readonly Token[]): boolean {
  if (lemma === "drop" || (lemma === "give" && getToken(tokens, index + 1).word === "up")) return true;
  return NEGATIONS.has(word) || wordClass === "DISLIKE" || wordClass === "CEASE";
}

/** A few cheap features that rule out most phrases before `describePhrase` runs. */
export function describePhraseBriefly(note: Note, { tokens, frame, start, end }: Phrase): Features {
  const first = getToken(tokens, 0);
  const head = getToken(tokens, tokens.length - 1);
  const governor = getToken(frame, frame.length - 1);
  return {
    indicators: [
      note.subjects[start] ?? "",
      `governor=${governor.lemma}`,
      `frame=${getToken(frame, frame.length - 2).tag} ${governor.tag}`,
      `first=${first.tag}`,
      `head=${head.tag}`,
      `cluster=${first.cluster}`,
      `cluster=${head.cluster}`,
      `right=${getToken(note.tokens, end).tag}`,
    ],
  };
}

export function describePhrase(note: Note, phrase: Phrase): Features {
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
      `cueBefore=${POSITIVE_CLASSES.includes(governor.wordClass) && !frame.some(isDenial)} ${getToken(note.tokens, phrase.start - 1).tag}`,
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

export function extractInterests(note: Note, models: Models): Detail<string>[] {
  const phrases = listPhrases(note)
    .filter(
      (phrase) =>
        computeScore(models.interestPrefilter, describePhraseBriefly(note, phrase)) > MIN_PREFILTER_SCORE,
    )
    .filter((phrase) => computeScore(models.interest, describePhrase(note, phrase)) > MIN_SCORE);
  return groupPhrases(note, phrases).map(({ start, tokens, clause }) => ({
    value: formatInterest(note, start, tokens),
    source: tokens,
    clauses: [clause],
  }));
}
