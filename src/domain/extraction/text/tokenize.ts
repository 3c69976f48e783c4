import { tagPartsOfSpeech, type WordAnalysis } from "./tagPartsOfSpeech";
import { createSymbolToken, getToken, isPunctuation, type Token } from "./token";
import { normalizeText } from "../../text/normalizeText";
import { getWordCluster } from "../model/lexicon";
import {
  ABBREVIATIONS,
  CLITIC_EXPANSIONS,
  FUNCTION_WORDS,
  NEGATED_STEM_EXPANSIONS,
} from "../vocabulary/grammarWords";
import { getWordClass } from "../vocabulary/wordClasses";

// Inner marks keep "O'Brien", "4/3/1991", "4:30" and an email address in one piece.
const WORD_PATTERN =
  /[$£€#@+]?[\p{L}\p{N}](?:[a-z]+|[\p{L}\p{M}\p{N}%+]|['@_/&](?=[\p{L}\p{N}])|\.(?=[\p{Ll}\d])|(?<=\d)[:,-](?=\d)|(?<=s)')*|&/u;
const SENTENCE_MARKS = ".!?;\n";
const CLAUSE_MARKS = ",:()…—–";
const PUNCTUATION_MARKS = `${SENTENCE_MARKS}${CLAUSE_MARKS}-`;
const TOKEN_PATTERN = new RegExp(
  `${WORD_PATTERN.source}|[${SENTENCE_MARKS}${CLAUSE_MARKS}]|(?<= )-+(?= )`,
  "gu",
);
const CLITIC_PATTERN = /(?:n't|'(?:s|ll|m|re|ve|d))$/i;
const NON_PLAIN_PATTERN = /[^A-Za-z0-9]/;
const DIGITS_PATTERN = /\d+/g;
const INFLECTIONS = ["ing", "ed", "s"];
const GENDERLESS_TERMS = new Map(
  Object.entries({ he: "she", him: "her", his: "her", himself: "herself", an: "a" }),
);

function normalizeWord(text: string): string {
  if (FUNCTION_WORDS.has(text)) return text;
  if (text === "&") return "and";
  if (!NON_PLAIN_PATTERN.test(text)) return text.toLowerCase();
  const word = normalizeText(text).replace(/'$/, "");
  return CLITIC_EXPANSIONS.get(word) ?? word;
}

function getContentTag(word: string, { partOfSpeech, lemma }: WordAnalysis): string {
  if (partOfSpeech !== "VERB" && partOfSpeech !== "NOUN") return partOfSpeech;
  const irregularInflection = partOfSpeech === "VERB" && word !== lemma ? "ed" : "";
  return partOfSpeech + (INFLECTIONS.find((suffix) => word.endsWith(suffix)) ?? irregularInflection);
}

function getSeparator(transcript: string, start: number): string {
  if (transcript[start - 1] === "-" && transcript[start - 2] !== " ") return "-";
  return " ";
}

function createWordToken(
  text: string,
  word: string,
  start: number,
  separator: string,
  analysis: WordAnalysis = { partOfSpeech: "X", lemma: word },
): Token {
  const { partOfSpeech } = analysis;
  // wink-nlp keeps a word such as "pre-order" whole, so its lemma is not that of "pre".
  const lemma = analysis.lemma.includes("-") ? word : analysis.lemma;
  const isContent = !FUNCTION_WORDS.has(word);
  const wordClass = isContent ? getWordClass(word, lemma) : null;
  const term = isContent ? word.replace(DIGITS_PATTERN, "0") : (GENDERLESS_TERMS.get(word) ?? word);
  const tag = isContent ? (wordClass ?? getContentTag(word, analysis)) : term;
  const cluster = isContent && term === word ? getWordCluster(word) : term;
  return {
    text,
    separator,
    start,
    end: start + text.length,
    word,
    lemma,
    partOfSpeech,
    wordClass,
    isContent,
    term,
    tag,
    cluster,
    date: null,
  };
}

/** Returns one token, or two when `text` ends in a clitic. */
function createWordTokens(
  text: string,
  start: number,
  separator: string,
  analyses: Map<number, WordAnalysis>,
): Token[] {
  const cliticOffset = text.includes("'") ? text.search(CLITIC_PATTERN) : -1;
  if (cliticOffset <= 0)
    return [createWordToken(text, normalizeWord(text), start, separator, analyses.get(start))];
  const stem = text.slice(0, cliticOffset);
  const clitic = text.slice(cliticOffset);
  const cliticWord = normalizeWord(clitic);
  const expandedStem = cliticWord === "not" ? NEGATED_STEM_EXPANSIONS.get(stem.toLowerCase()) : undefined;
  return [
    createWordToken(stem, expandedStem ?? normalizeWord(stem), start, separator, analyses.get(start)),
    createWordToken(clitic, cliticWord, start + cliticOffset, "", analyses.get(start + cliticOffset)),
  ];
}

function isAbbreviation({ text, word }: Token): boolean {
  return ABBREVIATIONS.has(word) || /^[A-HJ-Z]$/.test(text);
}

/** Every punctuation mark becomes "," or ".", and a run of marks becomes its first. */
export function tokenize(transcript: string): Token[] {
  const source = transcript.replaceAll("’", "'");
  const analyses = tagPartsOfSpeech(source);
  const tokens: Token[] = [];
  let end = 0;
  for (const text of source.match(TOKEN_PATTERN) ?? []) {
    const start = source.indexOf(text, end);
    end = start + text.length;
    const previous = getToken(tokens, tokens.length - 1);
    if (!PUNCTUATION_MARKS.includes(text.charAt(0))) {
      tokens.push(...createWordTokens(text, start, getSeparator(source, start), analyses));
    } else if (text === "." && isAbbreviation(previous) && !previous.text.endsWith(".")) {
      tokens[tokens.length - 1] = { ...previous, text: `${previous.text}.` };
    } else if (!isPunctuation(previous)) {
      const word = SENTENCE_MARKS.includes(text) ? "." : ",";
      tokens.push(createSymbolToken(word, word, start, start + 1));
    }
  }
  return tokens;
}
