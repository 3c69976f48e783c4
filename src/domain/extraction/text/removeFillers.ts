import { getToken, isPunctuation, type Token } from "./token";
import { HESITATIONS } from "../vocabulary/grammarWords";

/** An acronym such as "ER" is not a hesitation. */
function isHesitation({ word, text }: Token): boolean {
  return HESITATIONS.has(word) && text !== text.toUpperCase();
}

/** "her" repeats grammatically: "give her her keys". */
function isStutter(token: Token, previous: Token): boolean {
  return !token.isContent && token.word === previous.word && token.word !== "her";
}

/** Removes hesitations with the commas around them, and repeated function words. */
export function removeFillers(tokens: readonly Token[]): Token[] {
  const keptTokens: Token[] = [];
  tokens.forEach((token, index) => {
    const previous = getToken(keptTokens, keptTokens.length - 1);
    if (isHesitation(token)) {
      const interruptsPhrase =
        previous.word === "," && !getToken(keptTokens, keptTokens.length - 2).isContent;
      if (interruptsPhrase) keptTokens.pop();
      return;
    }
    const isCommaAfterHesitation = token.word === "," && isHesitation(getToken(tokens, index - 1));
    const isRepeatedPunctuation = isPunctuation(token) && isPunctuation(previous);
    if (!isCommaAfterHesitation && !isRepeatedPunctuation && !isStutter(token, previous))
      keptTokens.push(token);
  });
  return keptTokens;
}
