import englishModel from "wink-eng-lite-web-model";
import createWinkNlp, { type ItsFunction } from "wink-nlp";

const LONG_RUN_PATTERN = /(?:^| )[^ ]{61,}/g;
/** wink-nlp rewrites uninflected words such as "organise", "feed" and "RSVP". */
const MISLEMMATIZED_PATTERN = /(?:ise|yse|eed|[A-Z]{3})$/;

const nlp = createWinkNlp(englishModel, ["pos"]);
const dictionary = nlp.readDoc("");

export interface WordAnalysis {
  partOfSpeech: string;
  lemma: string;
}

/**
 * wink-nlp splits words at accented letters, mistags a lowercase "i", and takes quadratic time on
 * a long run without spaces. Offsets are preserved.
 */
function simplifyText(text: string): string {
  return text
    .replace(/[^ -~]/g, (character) => (/[\p{L}\p{M}]/u.test(character) ? "e" : " "))
    .replace(/\bi\b/g, "I")
    .replace(LONG_RUN_PATTERN, (run) => " ".repeat(run.length));
}

/** True for a word of wink-nlp's dictionary, which lists most names only with a capital. */
export function isDictionaryWord(word: string): boolean {
  return !dictionary.isOOV(word);
}

/**
 * wink-nlp remembers an unknown capitalized word and later tags its lowercase form differently.
 * Masking such words keeps a result independent of the notes before it.
 */
function maskUnknownProperNouns(text: string): string {
  return text.replace(/\b[a-z]*[A-Z][A-Za-z]{2,}\b(?!'t)/g, (word) =>
    isDictionaryWord(word.toLowerCase()) ? word : "Q".padEnd(word.length, "q"),
  );
}

/** Returns the analysis of each word of `text` by its start offset. */
export function tagPartsOfSpeech(text: string): Map<number, WordAnalysis> {
  const simplifiedText = maskUnknownProperNouns(simplifyText(text));
  // Detached punctuation takes the fast path of wink-nlp's tokenizer.
  const tokens = nlp.readDoc(simplifiedText.replaceAll(", ", " , ").replaceAll(". ", " . ")).tokens();
  const partsOfSpeech = tokens.out(nlp.its.pos);
  // The declared type of `its.lemma` does not match the parameter of `out`.
  const lemmas = tokens.out(nlp.its.lemma as ItsFunction<string>);
  const analyses = new Map<number, WordAnalysis>();
  let offset = 0;
  tokens.out().forEach((value, index) => {
    const start = simplifiedText.indexOf(value, offset);
    if (start === -1) return;
    offset = start + value.length;
    const word = text.slice(start, offset);
    const lemma = word === value && !MISLEMMATIZED_PATTERN.test(word) ? lemmas[index] : word;
    analyses.set(start, { partOfSpeech: partsOfSpeech[index] ?? "X", lemma: (lemma ?? word).toLowerCase() });
  });
  return analyses;
}
