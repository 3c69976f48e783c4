import { getToken, isCapitalized, mergeTokens, NAME_WORD, type Span, type Token } from "./token";
import { getWordKind } from "./wordKind";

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
  if (!span) return [...tokens];
  const nameTokens = tokens.slice(span.start, span.end);
  const markedTokens: Token[] = [];
  let index = 0;
  while (index < tokens.length) {
    const length = index === span.start ? nameTokens.length : countRepeatedWords(tokens, index, nameTokens);
    markedTokens.push(
      length > 0 ? mergeTokens(tokens.slice(index, index + length), NAME_WORD) : getToken(tokens, index),
    );
    index += Math.max(length, 1);
  }
  return markedTokens;
}
