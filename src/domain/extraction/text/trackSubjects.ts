import { getToken, isCapitalized, isPunctuation, isVerb, NAME_WORD, skipTokens, type Token } from "./token";
import { UNKNOWN_CLUSTER } from "../model/lexicon";
import {
  ADVERBS,
  AMBIGUOUS_CONNECTIVES,
  AUXILIARIES,
  CLAUSE_CONNECTIVES,
  COPULAS,
  FEMININE_PRONOUNS,
  MASCULINE_PRONOUNS,
  POSSESSIVES,
  PREPOSITIONS,
} from "../vocabulary/grammarWords";
import type { WordClass } from "../vocabulary/wordClasses";

/** Whom a statement is about. "shared" is "we"; "implied" is a sentence without a subject. */
export type Subject = "person" | "speaker" | "shared" | "thirdParty" | "implied";

const THIRD_PARTY_CLASSES: readonly (WordClass | null)[] = ["RELATIVE", "PARENT", "ASSOCIATE", "PET"];
const BACK_REFERENCES = ["it", "that", "which", "the"];
const MAX_NOUN_PHRASE_LENGTH = 3;

function getGender({ word }: Token): "feminine" | "masculine" | null {
  if (FEMININE_PRONOUNS.has(word)) return "feminine";
  return MASCULINE_PRONOUNS.has(word) ? "masculine" : null;
}

function canPrecedeSubject(token: Token): boolean {
  const { word } = token;
  return (
    isPunctuation(token) ||
    token.wordClass === "SAY" ||
    token.wordClass === "TITLE" ||
    word === "that" ||
    CLAUSE_CONNECTIVES.has(word) ||
    AMBIGUOUS_CONNECTIVES.has(word) ||
    ADVERBS.has(word)
  );
}

/** `index` follows a possessive or an article whose owner is `owner`. */
function readOwnedSubject(tokens: readonly Token[], index: number, owner: Subject | null): Subject | null {
  const phrase = tokens.slice(index, index + MAX_NOUN_PHRASE_LENGTH + 1);
  if (!getToken(phrase, 0).isContent || getToken(phrase, 0).tag === "VERBing") return owner;
  const length = skipTokens(phrase, 1, (token) => token.isContent && !isVerb(token));
  if (getToken(phrase, length).word === NAME_WORD) return "person";
  if (phrase.slice(0, length).some(({ wordClass }) => THIRD_PARTY_CLASSES.includes(wordClass)))
    return "thirdParty";
  // "His boy" and "her Kayleigh" are relatives, while "the guy" is the person.
  const head = getToken(phrase, length - 1);
  if (
    getToken(phrase, 1).word === "one" &&
    ["little", "wee", "young", "small"].includes(getToken(phrase, 0).word)
  )
    return "thirdParty";
  const isRelative =
    head.word === "ex" ||
    phrase.slice(0, length).some(({ wordClass }) => wordClass === "HUMAN") ||
    head.wordClass === "TITLE" ||
    (length === 1 &&
      (isCapitalized(head) || head.cluster === UNKNOWN_CLUSTER) &&
      getToken(phrase, 1).word === "'s");
  return owner !== null && isRelative ? "thirdParty" : owner;
}

/** Besides a clause's start: "it's my birthday", and "her son is" where punctuation is missing. */
function isSubjectPosition(tokens: readonly Token[], index: number): boolean {
  const previous = getToken(tokens, index - 1);
  if (canPrecedeSubject(previous)) return true;
  if (COPULAS.has(previous.word))
    return tokens.slice(index + 1, index + 4).some(({ word }) => word === "birthday");
  const isRelativeWithVerb =
    getToken(tokens, index).wordClass === "RELATIVE" && AUXILIARIES.has(getToken(tokens, index + 1).word);
  return (
    isRelativeWithVerb &&
    !tokens.slice(Math.max(index - 2, 0), index).some(({ word }) => PREPOSITIONS.has(word))
  );
}

function readNounSubject(tokens: readonly Token[], index: number): Subject | null {
  const token = getToken(tokens, index);
  const next = getToken(tokens, index + 1);
  if (token.word === NAME_WORD && next.word === "'s") return readOwnedSubject(tokens, index + 2, "person");
  if (token.word === NAME_WORD && (isVerb(next) || isPunctuation(next))) return "person";
  const isNamedParty = token.tag === "PROPN" || THIRD_PARTY_CLASSES.includes(token.wordClass);
  const canStartSubject = isNamedParty || token.word === "the" || POSSESSIVES.has(token.word);
  if (!canStartSubject || !isSubjectPosition(tokens, index)) return null;
  if (token.term === "her" || token.word === "their") return readOwnedSubject(tokens, index + 1, "person");
  if (token.word === "my" || token.word === "our") return readOwnedSubject(tokens, index + 1, "speaker");
  if (token.word === "the") return readOwnedSubject(tokens, index + 1, null);
  return isNamedParty && (AUXILIARIES.has(next.word) || (isVerb(next) && next.word.endsWith("s")))
    ? "thirdParty"
    : null;
}

/** Returns the subject in effect at each token. The note's first gendered pronoun is taken to mean the person. */
export function trackSubjects(tokens: readonly Token[]): Subject[] {
  const nameIndex = tokens.findIndex(({ word }) => word === NAME_WORD);
  const firstPronoun = tokens.slice(Math.max(nameIndex - 3, 0)).find(getGender) ?? tokens.find(getGender);
  const personGender = firstPronoun && getGender(firstPronoun);

  function readSubject(token: Token, index: number): Subject | null {
    if (token.word === "i" || token.word === "mine") return "speaker";
    if (token.word === "we") return "shared";
    if (
      token.word === "who" &&
      index > nameIndex &&
      THIRD_PARTY_CLASSES.includes(getToken(tokens, index - 1).wordClass)
    )
      return "thirdParty";
    if (token.word === "they" || token.word === "hers") return "person";
    if (token.term === "she") return getGender(token) === personGender ? "person" : "thirdParty";
    const startsSentence = getToken(tokens, index - 1).word === "." && !BACK_REFERENCES.includes(token.word);
    return readNounSubject(tokens, index) ?? (startsSentence ? "implied" : null);
  }

  let subject: Subject = "implied";
  return tokens.map((token, index) => {
    subject = readSubject(token, index) ?? subject;
    return subject;
  });
}
