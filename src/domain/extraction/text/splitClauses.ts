import {
  getToken,
  isPunctuation,
  isVerb,
  NAME_WORD,
  skipPhrases,
  skipTokens,
  type Span,
  type Token,
} from "./token";
import { type Subject, trackSubjects } from "./trackSubjects";
import {
  ADVERBS,
  AMBIGUOUS_CONNECTIVES,
  AUXILIARIES,
  CLAUSE_CONNECTIVES,
  DETERMINERS,
  DISCOURSE_OPENERS,
  OBJECT_PRONOUNS,
  POSSESSIVES,
  SUBJECT_PRONOUNS,
} from "../vocabulary/grammarWords";

/** A stretch between punctuation marks and connectives. It excludes both, and openers such as "anyway". */
export interface Clause extends Span {
  tokens: readonly Token[];
  /** The index in `Note.clauses`. */
  index: number;
  sentenceIndex: number;
  /** The subject in effect at the last token. */
  subject: Subject;
}

export interface Note {
  tokens: readonly Token[];
  /** One for each token. */
  subjects: readonly Subject[];
  clauses: readonly Clause[];
}

/** Bounds the work per clause, so that time stays linear in the note's length. */
const MAX_CLAUSE_LENGTH = 40;
const MAX_SUBJECT_LENGTH = 4;

function startsWithSubject(phrase: readonly Token[]): boolean {
  const first = getToken(phrase, 0);
  if (SUBJECT_PRONOUNS.has(first.word)) return true;
  if (["it", "that", "there", NAME_WORD].includes(first.word))
    return isVerb(getToken(phrase, 1)) || getToken(phrase, 1).word === "'s";
  if (!POSSESSIVES.has(first.word) && first.word !== "the") return false;
  const afterNoun = getToken(
    phrase,
    skipTokens(phrase, 2, (token) => token.isContent && !isVerb(token)),
  );
  return AUXILIARIES.has(afterNoun.word) || (isVerb(afterNoun) && afterNoun.word.endsWith("s"));
}

function startsWithPredicate(phrase: readonly Token[]): boolean {
  const first = getToken(phrase, 0);
  const { word: secondWord } = getToken(phrase, 1);
  if (first.word.endsWith("ing") && first.word !== first.lemma) return false;
  const hasObject =
    OBJECT_PRONOUNS.has(secondWord) || DETERMINERS.has(secondWord) || POSSESSIVES.has(secondWord);
  return (
    isVerb(first) ||
    AUXILIARIES.has(first.word) ||
    first.wordClass === "LIKE" ||
    (first.wordClass === "CONTACT" && hasObject)
  );
}

function isClauseConnective(tokens: readonly Token[], index: number): boolean {
  const { word, separator } = getToken(tokens, index);
  if (CLAUSE_CONNECTIVES.has(word)) return true;
  if (!AMBIGUOUS_CONNECTIVES.has(word) || separator === "-") return false;
  const previous = getToken(tokens, index - 1);
  const joinsSerialVerbs = word === "and" && ["go", "come", "try"].includes(previous.word);
  if (joinsSerialVerbs || SUBJECT_PRONOUNS.has(previous.word) || AUXILIARIES.has(previous.word)) return false;
  const window = tokens.slice(index + 1, index + 2 * MAX_SUBJECT_LENGTH);
  const phrase = window.slice(
    skipTokens(window, 0, (token) => ADVERBS.has(token.word) || token.word === "then"),
  );
  return startsWithSubject(phrase) || startsWithPredicate(phrase);
}

export function splitClauses(tokens: readonly Token[]): Note {
  const subjects = trackSubjects(tokens);
  const clauses: Clause[] = [];
  let sentenceIndex = 0;
  let boundaryIndex = 0;
  for (let end = 0; end <= tokens.length; end++) {
    const token = getToken(tokens, end);
    if (!isPunctuation(token) && !isClauseConnective(tokens, end) && end - boundaryIndex < MAX_CLAUSE_LENGTH)
      continue;
    const start = boundaryIndex + skipPhrases(tokens.slice(boundaryIndex, end), 0, DISCOURSE_OPENERS);
    if (start < end) {
      const subject = subjects[end - 1] ?? "implied";
      clauses.push({
        start,
        end,
        tokens: tokens.slice(start, end),
        index: clauses.length,
        sentenceIndex,
        subject,
      });
    }
    if (token.word === ".") sentenceIndex++;
    boundaryIndex = isPunctuation(token) ? end + 1 : end;
  }
  return { tokens, subjects, clauses };
}
