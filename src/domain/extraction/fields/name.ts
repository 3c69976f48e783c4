import { upperFirst } from "es-toolkit";

import { listNameCandidates } from "./nameCandidates";
import { getWordKind } from "./nameEvidence";
import { getGivenName } from "../../people/names";
import { normalizeText } from "../../text/normalizeText";
import { computeScore, type LinearModel } from "../model/linearModel";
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
import { NAME_PARTICLES, NICKNAME_CUES } from "../vocabulary/nameWords";

const KNOWN_NAME_BONUS = 1.5;
const MIN_SCORE = -1;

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
