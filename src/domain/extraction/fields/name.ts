import { listNameCandidates } from "./nameCandidates";
import { getGivenName } from "../../people/names";
import { normalizeText } from "../../text/normalizeText";
import { computeScore, type LinearModel } from "../model/linearModel";
import { getToken, isCapitalized, joinTokens, matchPhraseBefore, type Span, type Token } from "../text/token";
import { getWordKind } from "../text/wordKind";
import { NICKNAME_CUES } from "../vocabulary/nameWords";

const KNOWN_NAME_BONUS = 1.5;
const MIN_SCORE = -1;

export function isNickname(tokens: readonly Token[], { start }: Span): boolean {
  return matchPhraseBefore(tokens, start, NICKNAME_CUES) > 0;
}

/** True for the second mention in "Anders, Anders Lindqvist". */
function isFullerMention(tokens: readonly Token[], span: Span, givenName: Span): boolean {
  const isLonger = givenName.end - givenName.start === 1 && span.end - span.start > 1;
  if (!isLonger || span.start <= givenName.start) return false;
  const surname = getToken(tokens, span.end - 1);
  return (
    getToken(tokens, span.start).word === getToken(tokens, givenName.start).word &&
    (isCapitalized(surname) || ["name", "unknown"].includes(getWordKind(surname)))
  );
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
  const bestSpan = rankedSpans.find((span) => !isNickname(tokens, span)) ?? rankedSpans[0];
  if (!bestSpan) return null;
  return rankedSpans.find((span) => isFullerMention(tokens, span, bestSpan)) ?? bestSpan;
}
