import { getToken, isCapitalized, isPunctuation, isVerb, matchPhrase, type Span, type Token } from "./token";
import { getWordKind } from "./wordKind";
import { MONTHS } from "../vocabulary/dateWords";
import { NAME_CORRECTION_LINKS, NAME_CORRECTION_MARKERS } from "../vocabulary/nameWords";

const NAME_KINDS = ["name", "unknown", "proper"];
const MAX_NAME_LENGTH = 4;
const MAX_GAP_LENGTH = 10;

interface Correction {
  mistake: Span;
  replacement: Span;
}

function isNameWord(tokens: readonly Token[], index: number): boolean {
  const token = getToken(tokens, index);
  if (!token.isContent || token.wordClass || token.word.length === 1 || token.term !== token.word)
    return false;
  if (isCapitalized(token) && getToken(tokens, index - 1).word !== ".") return true;
  return MONTHS.has(token.word) || NAME_KINDS.includes(getWordKind(token));
}

function skipLinks(tokens: readonly Token[], start: number): number {
  let end = start;
  while (end < Math.min(start + MAX_GAP_LENGTH, tokens.length)) {
    const length = isPunctuation(getToken(tokens, end)) ? 1 : matchPhrase(tokens, end, NAME_CORRECTION_LINKS);
    if (length === 0) break;
    end += length;
  }
  return end;
}

/** Returns the index after "no, sorry, it's" or "wait, not Darnell,". */
function skipCorrectionWords(tokens: readonly Token[], markerIndex: number, mistake: Token): number {
  const end = skipLinks(tokens, markerIndex);
  const repeatsMistake =
    getToken(tokens, end).word === "not" && getToken(tokens, end + 1).word === mistake.word;
  return repeatsMistake ? skipLinks(tokens, end + 2) : end;
}

/** False for "Negroni, no Campari" and "saw Tom, sorry Ana couldn't come". */
function isPlausible(tokens: readonly Token[], { mistake, replacement }: Correction): boolean {
  const first = getToken(tokens, mistake.start);
  const second = getToken(tokens, replacement.start);
  const isDeterminer =
    getToken(tokens, replacement.start - 1).word === "no" && replacement.start - mistake.end <= 2;
  const startsStatement =
    isVerb(getToken(tokens, replacement.end)) &&
    (isCapitalized(second) || first.word[0] !== second.word[0]) &&
    getToken(tokens, mistake.start - 1).word !== ".";
  return (
    isCapitalized(first) === isCapitalized(second) &&
    !startsStatement &&
    (!isDeterminer || first.word[0] === second.word[0])
  );
}

function findCorrection(tokens: readonly Token[], markerIndex: number): Correction | null {
  if (matchPhrase(tokens, markerIndex, NAME_CORRECTION_MARKERS) === 0) return null;
  const mistakeEnd = markerIndex - Number(isPunctuation(getToken(tokens, markerIndex - 1)));
  const start = skipCorrectionWords(tokens, markerIndex, getToken(tokens, mistakeEnd - 1));
  let end = start;
  while (end - start < MAX_NAME_LENGTH && isNameWord(tokens, end)) end++;
  let mistakeStart = mistakeEnd;
  while (mistakeEnd - mistakeStart < MAX_NAME_LENGTH && isNameWord(tokens, mistakeStart - 1)) mistakeStart--;
  const correction = { mistake: { start: mistakeStart, end: mistakeEnd }, replacement: { start, end } };
  return start < end && mistakeStart < mistakeEnd && isPlausible(tokens, correction) ? correction : null;
}

/** A single word corrects the part of a longer name that has its initial, or else the last part. */
function correctName(mistake: readonly Token[], replacement: readonly Token[]): readonly Token[] {
  if (replacement.length > 1) return replacement;
  const token = getToken(replacement, 0);
  const wrongToken = mistake.filter(({ word }) => word[0] === token.word[0]).at(-1) ?? mistake.at(-1);
  return mistake.map((part) => (part === wrongToken ? token : part));
}

/** Reduces "April Jones, sorry, April James" to the corrected name. It applies to places too. */
export function applyNameCorrections(tokens: readonly Token[]): Token[] {
  const correctedTokens = [...tokens];
  for (let index = 1; index < correctedTokens.length; index++) {
    const correction = findCorrection(correctedTokens, index);
    if (!correction) continue;
    const { mistake, replacement } = correction;
    const name = correctName(
      correctedTokens.slice(mistake.start, mistake.end),
      correctedTokens.slice(replacement.start, replacement.end),
    );
    correctedTokens.splice(mistake.start, replacement.end - mistake.start, ...name);
    index = mistake.start;
  }
  return correctedTokens;
}
