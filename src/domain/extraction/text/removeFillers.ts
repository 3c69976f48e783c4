import { getToken, isCapitalized, isPunctuation, matchPhrase, type Token } from "./token";
import { HESITATIONS, PARENTHETICAL_FILLERS } from "../vocabulary/grammarWords";

/** False for "ER", the end of "Soo-ah" and the start of "Ah Seng". */
function isHesitation(tokens: readonly Token[], index: number): boolean {
  const token = getToken(tokens, index);
  if (!HESITATIONS.has(token.word)) return false;
  const startsName =
    isCapitalized(token) &&
    isCapitalized(getToken(tokens, index + 1)) &&
    !isPunctuation(getToken(tokens, index - 1));
  return !startsName && token.text !== token.text.toUpperCase() && token.separator !== "-";
}

/** Some words repeat grammatically: "give her her keys", "check in in May". */
function isStutter(token: Token, previous: Token): boolean {
  return (
    !token.isContent && token.word === previous.word && !["her", "in", "on", "will"].includes(token.word)
  );
}

/** Returns the token count of the filler at `index` and of the comma after it, or 0. */
function measureFiller(tokens: readonly Token[], index: number): number {
  if (isHesitation(tokens, index)) return getToken(tokens, index + 1).word === "," ? 2 : 1;
  const length =
    getToken(tokens, index - 1).word === "," ? matchPhrase(tokens, index, PARENTHETICAL_FILLERS) : 0;
  return length > 0 && getToken(tokens, index + length).word === "," ? length + 1 : 0;
}

/** Removes "um" and "you know" with the commas around them, and repeated function words. */
export function removeFillers(tokens: readonly Token[]): Token[] {
  const keptTokens: Token[] = [];
  let index = 0;
  while (index < tokens.length) {
    const token = getToken(tokens, index);
    const previous = getToken(keptTokens, keptTokens.length - 1);
    const fillerLength = measureFiller(tokens, index);
    if (fillerLength > 0) {
      const wordBeforeComma = getToken(keptTokens, keptTokens.length - 2);
      const interruptsPhrase =
        previous.word === "," && (!wordBeforeComma.isContent || wordBeforeComma.wordClass === "LIKE");
      if (interruptsPhrase) keptTokens.pop();
    } else if (!(isPunctuation(token) && isPunctuation(previous)) && !isStutter(token, previous)) {
      keptTokens.push(token);
    }
    index += Math.max(fillerLength, 1);
  }
  return keptTokens;
}
