import type { DateMention } from "../dates/dateMention";
import type { WordClass } from "../vocabulary/wordClasses";
import type { PhraseList } from "../vocabulary/wordSet";

export const NAME_WORD = "<name>";
export const DATE_WORD = "<date>";

/** A word, a clitic, a punctuation mark ("," or "."), or a whole date or name. */
export interface Token {
  /** As written in the transcript. */
  text: string;
  /** What joins `text` to the previous token: "", " " or "-". */
  separator: string;
  /** UTF-16 offsets in the transcript. */
  start: number;
  end: number;
  /** Lowercase, without accents, and with clitics expanded. */
  word: string;
  lemma: string;
  /** Universal part-of-speech tag. */
  partOfSpeech: string;
  wordClass: WordClass | null;
  /** False for function words, punctuation, dates and the person's name. */
  isContent: boolean;
  /** `word` without gender or digits. */
  term: string;
  /** A coarser `term`: a content word becomes its class, or its part of speech and inflection. */
  tag: string;
  cluster: string;
  date: DateMention | null;
}

/** Token indexes with an exclusive `end`. */
export interface Span {
  start: number;
  end: number;
}

/** Creates a token that the models see only as `word`. */
export function createSymbolToken(word: string, text: string, start: number, end: number): Token {
  return {
    text,
    separator: "",
    start,
    end,
    word,
    lemma: word,
    partOfSpeech: word,
    wordClass: null,
    isContent: false,
    term: word,
    tag: word,
    cluster: word,
    date: null,
  };
}

const SENTENCE_BOUNDARY = createSymbolToken(".", "", 0, 0);

/** An index outside `tokens` gives a full stop. */
export function getToken(tokens: readonly Token[], index: number): Token {
  return (index >= 0 && tokens[index]) || SENTENCE_BOUNDARY;
}

export function joinTokens(tokens: readonly Token[]): string {
  return tokens.map((token, index) => (index === 0 ? token.text : token.separator + token.text)).join("");
}

/** Replaces `tokens` with one token that keeps their text and offsets. */
export function mergeTokens(tokens: readonly Token[], word: string): Token {
  const { start, separator } = getToken(tokens, 0);
  const { end } = getToken(tokens, tokens.length - 1);
  return { ...createSymbolToken(word, joinTokens(tokens), start, end), separator };
}

export function isPunctuation({ word }: Token): boolean {
  return word === "." || word === ",";
}

export function isCapitalized({ text }: Token): boolean {
  const initial = text.charAt(0);
  return initial !== initial.toLowerCase();
}

export function isVerb({ partOfSpeech }: Token): boolean {
  return partOfSpeech === "VERB" || partOfSpeech === "AUX";
}

function hasWordsAt(tokens: readonly Token[], index: number, words: readonly string[]): boolean {
  for (let offset = 0; offset < words.length; offset++) {
    if (tokens[index + offset]?.word !== words[offset]) return false;
  }
  return true;
}

/** Returns the token count of the longest of `phrases` that starts at `index`, or 0. */
export function matchPhrase(tokens: readonly Token[], index: number, phrases: PhraseList): number {
  const candidates = phrases.get(tokens[index]?.word ?? "");
  if (!candidates) return 0;
  for (const words of candidates) if (hasWordsAt(tokens, index, words)) return words.length;
  return 0;
}

/** Returns the index after the run of `phrases` that starts at `index`. */
export function skipPhrases(tokens: readonly Token[], index: number, phrases: PhraseList): number {
  let end = index;
  for (let length = matchPhrase(tokens, end, phrases); length > 0; length = matchPhrase(tokens, end, phrases))
    end += length;
  return end;
}

/** Returns the index after the run of matching tokens that starts at `index`. */
export function skipTokens(
  tokens: readonly Token[],
  index: number,
  isSkipped: (token: Token) => boolean,
): number {
  let end = index;
  while (end < tokens.length && isSkipped(getToken(tokens, end))) end++;
  return end;
}

const MAX_PHRASE_LENGTH = 5;

/** Returns the token count of the longest of `phrases` that ends at `end`, or 0. */
export function matchPhraseBefore(tokens: readonly Token[], end: number, phrases: PhraseList): number {
  for (let length = Math.min(MAX_PHRASE_LENGTH, end); length > 0; length--) {
    if (matchPhrase(tokens, end - length, phrases) === length) return length;
  }
  return 0;
}
