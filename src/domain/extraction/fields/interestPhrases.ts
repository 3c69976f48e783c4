import type { Clause, Note } from "../text/splitClauses";
import { getToken, isCapitalized, isVerb, matchPhrase, type Span, type Token } from "../text/token";
import { COMPOUND_INTERESTS, LIGHT_VERBS } from "../vocabulary/chipWords";
import { WEEKDAYS } from "../vocabulary/dateWords";
import { ADVERBS, COORDINATORS, DETERMINERS, POSSESSIVES, PREPOSITIONS } from "../vocabulary/grammarWords";
import type { WordClass } from "../vocabulary/wordClasses";
import { createWordSet } from "../vocabulary/wordSet";

/** A run of content words. */
export interface Phrase extends Span {
  clause: Clause;
  tokens: readonly Token[];
  /** The words that govern the phrase, without determiners and adverbs. A list's items share them. */
  frame: readonly Token[];
  isListItem: boolean;
}

const CUE_CLASSES: readonly (WordClass | null)[] = [
  "LIKE",
  "KEEN",
  "FAN",
  "AVID",
  "PASTIME",
  "SAY",
  "MEET",
  "HUMAN",
  "DISLIKE",
  "CEASE",
];
const QUANTIFIERS = createWordSet(`lot lots bit loads own all`);
const MODIFIERS = new Set([...ADVERBS, ...DETERMINERS, ...POSSESSIVES, ...QUANTIFIERS]);

/** True at "of" and "the" in "Lord of the Rings". */
function isInsideTitle(tokens: readonly Token[], index: number): boolean {
  const start = getToken(tokens, index).word === "the" ? index - 1 : index;
  if (getToken(tokens, start).word !== "of") return false;
  const end = getToken(tokens, start + 1).word === "the" ? start + 2 : start + 1;
  return start > 1 && isCapitalized(getToken(tokens, start - 1)) && isCapitalized(getToken(tokens, end));
}

/** Words that announce an interest are not part of it, unless nothing follows: "collects watches". */
function isPhraseWord(tokens: readonly Token[], index: number): boolean {
  const token = getToken(tokens, index);
  if (token.separator === "-" || getToken(tokens, index + 1).separator === "-") return true;
  if (token.word === "of" || token.word === "the") return isInsideTitle(tokens, index);
  if (token.word === "and") return matchPhrase(tokens, index - 1, COMPOUND_INTERESTS) > 0;
  if (!token.isContent) return false;
  if (token.word.endsWith("days") && WEEKDAYS.has(token.word.slice(0, -1))) return false;
  if (CUE_CLASSES.includes(token.wordClass) || (token.tag === "ADV" && token.word.endsWith("ly")))
    return false;
  const isGoverningVerb = token.wordClass === "PRACTISE" || LIGHT_VERBS.has(token.lemma);
  return !isGoverningVerb || token.word === "collecting" || (index > 0 && index === tokens.length - 1);
}

function isModifier({ word }: Token, index: number, tokens: readonly Token[]): boolean {
  if (PREPOSITIONS.has(word) && getToken(tokens, index - 1).wordClass === "KEEN") return true;
  if (word === "of") return QUANTIFIERS.has(getToken(tokens, index - 1).word);
  return MODIFIERS.has(word);
}

function removeModifiers(tokens: readonly Token[]): Token[] {
  return tokens.filter((token, index) => !isModifier(token, index, tokens));
}

export function isListSeparator({ word }: Token): boolean {
  return word === "," || COORDINATORS.has(word);
}

function isListGap(gap: readonly Token[]): boolean {
  return (
    gap.every((token, index) => isListSeparator(token) || isModifier(token, index, gap)) &&
    gap.some(isListSeparator)
  );
}

function createPhrase(
  note: Note,
  clause: Clause,
  { start, end }: Span,
  previous: Phrase | undefined,
): Phrase {
  const first = getToken(note.tokens, start);
  const isFiniteVerb = isVerb(first) && !first.word.endsWith("ing");
  const isListItem = !isFiniteVerb && isListGap(note.tokens.slice(previous?.end ?? start, start));
  const frame =
    previous && isListItem ? previous.frame : removeModifiers(note.tokens.slice(clause.start, start));
  return { start, end, clause, tokens: note.tokens.slice(start, end), frame, isListItem };
}

export function listPhrases(note: Note): Phrase[] {
  const phrases: Phrase[] = [];
  for (const clause of note.clauses) {
    if (clause.subject === "speaker" && note.subjects[clause.start] === "speaker") continue;
    let offset = 0;
    while (offset < clause.tokens.length) {
      let endOffset = offset;
      while (isPhraseWord(clause.tokens, endOffset)) endOffset++;
      if (endOffset > offset)
        phrases.push(
          createPhrase(
            note,
            clause,
            { start: clause.start + offset, end: clause.start + endOffset },
            phrases.at(-1),
          ),
        );
      offset = endOffset + 1;
    }
  }
  return phrases;
}
