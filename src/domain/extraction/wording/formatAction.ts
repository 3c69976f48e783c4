import { formatChip } from "./trimTokens";
import { getToken, isVerb, NAME_WORD, skipTokens, type Token } from "../text/token";
import { COPULAS, DETERMINERS, POSSESSIVES } from "../vocabulary/grammarWords";

const MAX_WORD_COUNT = 18;
const PRONOUN_OBJECTS = ["it", "them", "that", "those", "one", "some"];
const DEMONSTRATIVES = ["that", "those", "this", "these"];

/** Returns the index of an object such as "it" in "give it back" or "send her that", or -1. */
export function findPronounObject(action: readonly Token[]): number {
  const index = getToken(action, 1).term === "her" ? 2 : 1;
  const next = getToken(action, index + 1);
  return PRONOUN_OBJECTS.includes(getToken(action, index).word) &&
    !next.isContent &&
    !["of", "i", "she", "we"].includes(next.term)
    ? index
    : -1;
}

/** Returns the first object of the form "my blue dish" in `tokens`. */
function findObjectPhrase(tokens: readonly Token[]): readonly Token[] {
  const start = tokens.findIndex(({ word }, index) => {
    const previous = getToken(tokens, index - 1);
    const followsVerb =
      (isVerb(previous) && !COPULAS.has(previous.word)) ||
      ["her", "me", "for", "about", NAME_WORD].includes(previous.term);
    return (
      followsVerb && (POSSESSIVES.has(word) || DETERMINERS.has(word)) && getToken(tokens, index + 1).isContent
    );
  });
  return start === -1
    ? []
    : tokens.slice(
        start,
        skipTokens(tokens, start + 1, ({ isContent, word }) => isContent || word === "'s" || word === "of"),
      );
}

/** `precedingClauses` is nearest first. */
function resolvePronounObject(
  action: readonly Token[],
  precedingClauses: readonly (readonly Token[])[],
): readonly Token[] {
  const index = findPronounObject(action);
  const antecedent =
    index === -1 ? undefined : precedingClauses.map(findObjectPhrase).find((phrase) => phrase.length > 0);
  if (!antecedent) return action;
  const isPluralPronoun = ["them", "those"].includes(getToken(action, index).word);
  if (isPluralPronoun && !antecedent.at(-1)?.word.endsWith("s")) return action;
  return [...action.slice(0, index), ...antecedent, ...action.slice(index + 1)];
}

/** Words an action as an instruction: "lending her that book" becomes "Lend her the book". */
export function formatAction(
  action: readonly Token[],
  precedingClauses: readonly (readonly Token[])[],
): string {
  const tokens = resolvePronounObject(action, precedingClauses).map((token, index, resolved) => {
    if (index === 0 && token.word.endsWith("ing") && isVerb(token)) return { ...token, text: token.lemma };
    if (index === 0 && token.word === "promised") return { ...token, text: "give" };
    const next = getToken(resolved, index + 1);
    const isArticle =
      index <= 3 &&
      DEMONSTRATIVES.includes(token.word) &&
      next.isContent &&
      next.tag !== "VERBed" &&
      !isVerb(getToken(resolved, index + 2));
    return isArticle ? { ...token, text: "the" } : token;
  });
  return formatChip(tokens, MAX_WORD_COUNT);
}
