import { NEGATIONS } from "../vocabulary/grammarWords";
import { isDictionaryWord } from "../text/tagPartsOfSpeech";
import { upperFirst } from "es-toolkit";

import { getGivenName } from "../../people/names";
import { normalizeText } from "../../text/normalizeText";
import { describeContext, getSizeBand } from "../model/contextFeatures";
import { getFrequencyBand, getWordCluster, getWordVector, UNKNOWN_CLUSTER } from "../model/lexicon";
import { type Candidate, computeScore, type Features, type LinearModel } from "../model/linearModel";
import {
  getToken,
  isCapitalized,
  joinTokens,
  matchPhraseBefore,
  mergeTokens,
  NAME_WORD,
  type Span,
  type Token,
} from "../text/token";
import { FUNCTION_WORD_NAMES, NAME_PARTICLES, NICKNAME_CUES, TYPICAL_NAMES } from "../vocabulary/nameWords";

export type NameCandidate = Candidate & Span;

const MAX_NAME_LENGTH = 6;
/** Past this index, only a word beside a naming word can start the name. */
const OPENING_LENGTH = 70;
const NAMING_WORDS = ["name", "named", "called"];
const NAME_KINDS = ["unknown", "name", "PARENT"];
const COMMON_WORD_BAND = 11;
const NAME_CLUSTERS = new Set([...TYPICAL_NAMES].map(getWordCluster));
const KNOWN_NAME_BONUS = 1.5;
const MIN_SCORE = -0.5;

/** Whether capital letters mark proper nouns. Some recognizers and typists capitalize only a sentence's start. */
function hasProperCase(tokens: readonly Token[]): boolean {
  return tokens.some(
    (token, index) => token.isContent && isCapitalized(token) && getToken(tokens, index - 1).word !== ".",
  );
}

function getCasing(tokens: readonly Token[]): string {
  if (hasProperCase(tokens)) return "proper";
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
function getWordKind({ word, isContent, wordClass, cluster }: Token): string {
  if (NAME_PARTICLES.has(word)) return "particle";
  if (!isContent) return "function";
  if (wordClass) return wordClass;
  if (cluster === UNKNOWN_CLUSTER) return isDictionaryWord(word) || isCompound(word) ? "rare" : "unknown";
  if (NAME_CLUSTERS.has(cluster)) return "name";
  if (!isDictionaryWord(word)) return "proper";
  return getFrequencyBand(word) <= COMMON_WORD_BAND ? "common" : "rare";
}

function canBeInName(token: Token): boolean {
  if (token.isContent) return !token.term.includes("0");
  return token.text.toLowerCase() === "will" || (FUNCTION_WORD_NAMES.has(token.word) && isCapitalized(token));
}

interface NameEvidence {
  casing: string;
  shapes: string[];
  kinds: string[];
  /** The note says something like "didn't catch her name". */
  isNameForgotten: boolean;
  /** The index of the first word such as "guy" or "woman", or -1. */
  descriptionIndex: number;
}

function collectEvidence(tokens: readonly Token[]): NameEvidence {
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

function describeName(
  tokens: readonly Token[],
  span: Span,
  earlierNameCount: number,
  { casing, shapes, kinds, isNameForgotten, descriptionIndex }: NameEvidence,
): Features {
  const { start, end } = span;
  const first = getToken(tokens, start);
  const last = getToken(tokens, end - 1);
  const previous = getToken(tokens, start - 1);
  const next = getToken(tokens, end);
  const shape = shapes.slice(start, end).join(" ");
  const innerIndicators = tokens
    .slice(start + 1, end)
    .flatMap((token, offset) => [
      `inner=${token.term}`,
      `innerTag=${casing} ${token.tag}`,
      `innerKind=${kinds[start + offset + 1]}`,
      `innerShape=${casing}${token.separator}${shapes[start + offset + 1]}`,
    ]);
  return {
    indicators: [
      `casing=${casing}`,
      `shape=${casing} ${shape}`,
      `kinds=${kinds.slice(start, end).join(" ")}`,
      `length=${casing} ${end - start}`,
      `firstShape=${casing} ${shapes[start]}`,
      `firstKind=${shapes[start]} ${kinds[start]}`,
      `firstTag=${shapes[start]} ${first.tag}`,
      `first=${first.term}`,
      `firstCluster=${first.cluster}`,
      `lastKind=${kinds[end - 1]}`,
      `ending=${last.word.slice(-1)}`,
      `ending=${last.word.slice(-2)}`,
      `ending=${last.word.slice(-3)}`,
      `leftShape=${casing} ${shapes[start - 1]}${first.separator}${shapes[start]}`,
      `rightShape=${casing} ${shapes[end - 1]}${next.separator}${shapes[end]}`,
      `leftKind=${shapes[start - 1]} ${kinds[start - 1]}`,
      `rightKind=${kinds[end - 1]} ${kinds[end]}`,
      `rightKind=${shapes[end]} ${kinds[end]}`,
      `lastTag=${end - start > 1} ${last.tag}`,
      `frequency=${shapes[start]} ${getFrequencyBand(first.word)}`,
      `position=${getSizeBand(start)}`,
      `earlierNames=${casing} ${Math.min(earlierNameCount, 3)}`,
      `earlierNames=${Math.min(earlierNameCount, 1)} ${previous.tag}`,
      `afterPronoun=${tokens.slice(0, Math.min(start, OPENING_LENGTH)).some(({ term }) => term === "she")}`,
      `isRepeated=${tokens.slice(end, OPENING_LENGTH).some(({ word }) => word === first.word)}`,
      `firstOfMany=${end - start > 1} ${shapes[start]} ${kinds[start]}`,
      `kindAfter=${previous.tag} ${NAME_KINDS.includes(kinds[start] ?? "")}`,
      `isNameForgotten=${isNameForgotten}`,
      `afterDescription=${descriptionIndex !== -1 && descriptionIndex < start - 2} ${previous.tag}`,
      ...innerIndicators,
      ...describeContext(tokens, span),
    ],
    vectors: {
      first: getWordVector(first.word),
      last: end - start > 1 ? getWordVector(last.word) : [],
      left: previous.isContent ? getWordVector(previous.word) : [],
      right: next.isContent ? getWordVector(next.word) : [],
    },
  };
}

export function listNameCandidates(tokens: readonly Token[]): NameCandidate[] {
  const evidence = collectEvidence(tokens);
  const resemblesName = (index: number): boolean =>
    NAME_KINDS.includes(evidence.kinds[index] ?? "") &&
    (evidence.casing !== "proper" || evidence.shapes[index] !== "lower");
  const candidates: NameCandidate[] = [];
  let earlierNameCount = 0;
  tokens.forEach((token, start) => {
    const isNearNamingWord = (): boolean =>
      tokens.slice(start - 2, start + 3).some(({ word }) => NAMING_WORDS.includes(word));
    const hasNameCase =
      evidence.casing !== "proper" ||
      isCapitalized(token) ||
      NAME_KINDS.includes(evidence.kinds[start] ?? "");
    if (hasNameCase && token.separator !== "-" && (start < OPENING_LENGTH || isNearNamingWord())) {
      for (
        let end = start + 1;
        end <= start + MAX_NAME_LENGTH && canBeInName(getToken(tokens, end - 1));
        end++
      ) {
        const next = getToken(tokens, end);
        if (next.separator === "-" && next.wordClass !== "HONORIFIC") continue;
        candidates.push({
          start,
          end,
          features: describeName(tokens, { start, end }, earlierNameCount, evidence),
        });
      }
    }
    if (resemblesName(start) && !resemblesName(start + 1)) earlierNameCount++;
  });
  return candidates;
}

export function isNickname(tokens: readonly Token[], { start }: Span): boolean {
  return matchPhraseBefore(tokens, start, NICKNAME_CUES) > 0;
}

/** Returns the span that names the person whom the note is about. A nickname is the last resort. */
export function findName(
  tokens: readonly Token[],
  model: LinearModel,
  knownNames: readonly string[],
): Span | null {
  const knownKeys = new Set(knownNames.flatMap((name) => [name, getGivenName(name)]).map(normalizeText));
  const isKnown = ({ start, end }: Span): boolean =>
    knownKeys.size > 0 && knownKeys.has(normalizeText(joinTokens(tokens.slice(start, end))));
  const rankedSpans = listNameCandidates(tokens)
    .map((span) => ({
      span,
      score: computeScore(model, span.features) + (isKnown(span) ? KNOWN_NAME_BONUS : 0),
    }))
    .filter(({ score }) => score > MIN_SCORE)
    .sort((left, right) => right.score - left.score)
    .map(({ span }) => span);
  return rankedSpans.find((span) => !isNickname(tokens, span)) ?? rankedSpans[0] ?? null;
}

/** Capitalizes a name that was transcribed in lowercase. */
export function formatName(nameTokens: readonly Token[]): string {
  if (nameTokens.some(isCapitalized)) return joinTokens(nameTokens);
  return joinTokens(
    nameTokens.map((token, index) => {
      const isInnerParticle = NAME_PARTICLES.has(token.word) && index > 0 && index < nameTokens.length - 1;
      const text = upperFirst(token.text).replace(/^[OD]'./u, (prefix) => prefix.toUpperCase());
      return isInnerParticle ? token : { ...token, text };
    }),
  );
}

/** Returns how many leading words of the name are repeated at `index`. */
function countRepeatedWords(tokens: readonly Token[], index: number, nameTokens: readonly Token[]): number {
  const token = getToken(tokens, index);
  if (token.text !== nameTokens[0]?.text) return 0;
  const isOrdinaryWord = !isCapitalized(token) && ["function", "common"].includes(getWordKind(token));
  if (isOrdinaryWord) return 0;
  const mismatchIndex = nameTokens.findIndex(({ word }, offset) => tokens[index + offset]?.word !== word);
  return mismatchIndex === -1 ? nameTokens.length : mismatchIndex;
}

/** Replaces the name at `span`, and each repetition of it, with one token. */
export function markName(tokens: readonly Token[], span: Span | null): Token[] {
  const nameTokens = span ? tokens.slice(span.start, span.end) : [];
  const markedTokens: Token[] = [];
  let index = 0;
  while (index < tokens.length) {
    const length = index === span?.start ? nameTokens.length : countRepeatedWords(tokens, index, nameTokens);
    markedTokens.push(
      length > 0 ? mergeTokens(tokens.slice(index, index + length), NAME_WORD) : getToken(tokens, index),
    );
    index += Math.max(length, 1);
  }
  return markedTokens;
}
