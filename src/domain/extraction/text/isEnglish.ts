import { isCapitalized, isPunctuation, type Token } from "./token";
import { UNKNOWN_CLUSTER } from "../model/lexicon";
import { FOREIGN_WORDS } from "../vocabulary/foreignWords";
import { NAME_PARTICLES } from "../vocabulary/nameWords";

/** A note shorter than this may consist mostly of a name. */
const MIN_CONCLUSIVE_WORD_COUNT = 7;
const MIN_ENGLISH_SHARE = 0.45;
const MIN_ENGLISH_SHARE_IN_OTHER_LOCALE = 0.85;

/** Judges by the words themselves. A `locale` of another language raises the evidence required. */
export function isEnglish(tokens: readonly Token[], locale = "en"): boolean {
  const words = tokens.filter(
    (token) => !isPunctuation(token) && !token.term.includes("0") && !NAME_PARTICLES.has(token.word),
  );
  const foreignCount = words.filter((token) => FOREIGN_WORDS.has(token.word) && !isCapitalized(token)).length;
  const unknownCount = words.filter(
    (token) => token.cluster === UNKNOWN_CLUSTER && !isCapitalized(token) && !FOREIGN_WORDS.has(token.word),
  ).length;
  const englishCount = words.filter(
    ({ word, cluster }) => cluster !== UNKNOWN_CLUSTER && !FOREIGN_WORDS.has(word) && word.length > 1,
  ).length;
  const wordCount = englishCount + foreignCount + unknownCount;
  if (!/^en\b/i.test(locale.replace("_", "-")))
    return englishCount > wordCount * MIN_ENGLISH_SHARE_IN_OTHER_LOCALE;
  if (wordCount >= MIN_CONCLUSIVE_WORD_COUNT) return englishCount > wordCount * MIN_ENGLISH_SHARE;
  return wordCount === 0 || englishCount > foreignCount;
}
