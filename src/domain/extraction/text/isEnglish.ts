import { isCapitalized, isPunctuation, type Token } from "./token";
import { UNKNOWN_CLUSTER } from "../model/lexicon";
import { FOREIGN_WORDS } from "../vocabulary/foreignWords";
import { NAME_PARTICLES } from "../vocabulary/nameWords";

/** A note shorter than this may consist mostly of a name. */
const MIN_CONCLUSIVE_WORD_COUNT = 7;
const SAMPLE_LENGTH = 150;
const MIN_ENGLISH_SHARE = 0.45;
const MIN_ENGLISH_SHARE_IN_OTHER_LOCALE = 0.85;

function countWords(tokens: readonly Token[]): {
  englishCount: number;
  foreignCount: number;
  unknownCount: number;
} {
  const counts = { englishCount: 0, foreignCount: 0, unknownCount: 0 };
  tokens.forEach((token) => {
    if (isPunctuation(token) || token.term.includes("0") || NAME_PARTICLES.has(token.word)) return;
    if (FOREIGN_WORDS.has(token.word)) counts.foreignCount += Number(!isCapitalized(token));
    else if (token.cluster === UNKNOWN_CLUSTER) counts.unknownCount += Number(!isCapitalized(token));
    else if (token.word.length > 1) counts.englishCount++;
  });
  return counts;
}

/** Judges by the words themselves. A `locale` of another language raises the evidence required. */
export function isEnglish(tokens: readonly Token[], locale = "en"): boolean {
  const { englishCount, foreignCount, unknownCount } = countWords(tokens.slice(0, SAMPLE_LENGTH));
  const wordCount = englishCount + foreignCount + unknownCount;
  if (!/^en\b/i.test(locale.replace("_", "-")))
    return englishCount > wordCount * MIN_ENGLISH_SHARE_IN_OTHER_LOCALE;
  if (wordCount >= MIN_CONCLUSIVE_WORD_COUNT) return englishCount > wordCount * MIN_ENGLISH_SHARE;
  return wordCount === 0 || englishCount > foreignCount;
}
