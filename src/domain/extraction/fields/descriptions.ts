import { isInformative } from "./introduction";
import type { Clause, Note } from "../text/splitClauses";
import { getToken, isVerb, NAME_WORD, skipTokens, type Token } from "../text/token";
import { ENCOUNTER_NOUNS, SETTING_PREPOSITIONS } from "../vocabulary/chipWords";
import { ARTICLES, COPULAS } from "../vocabulary/grammarWords";
import { ROLE_CLASSES } from "../vocabulary/wordClasses";

const OPENING_CLAUSE_COUNT = 4;

function isNounPhraseWord(token: Token): boolean {
  if (token.separator === "-" || ROLE_CLASSES.includes(token.wordClass)) return true;
  return (
    token.isContent &&
    !isVerb(token) &&
    token.wordClass !== "LIKE" &&
    token.wordClass !== "MEET" &&
    token.wordClass !== "TALK"
  );
}

/** Reads "retired judge" or "Mia's piano teacher" at `start`. */
function readNounPhrase(tokens: readonly Token[], start: number): readonly Token[] {
  const ownerEnd = skipTokens(tokens, start, isNounPhraseWord);
  const isPossessive =
    ownerEnd > start &&
    getToken(tokens, ownerEnd).word === "'s" &&
    isNounPhraseWord(getToken(tokens, ownerEnd + 1));
  return tokens.slice(start, isPossessive ? skipTokens(tokens, ownerEnd + 1, isNounPhraseWord) : ownerEnd);
}

/** True at the last word of "met", "chatted with" and "sat next to". */
function introducesPerson({ word }: Token, index: number, tokens: readonly Token[]): boolean {
  const previous = getToken(tokens, index - 1);
  if (word === "met") return true;
  return (
    (word === "with" || word === "to") &&
    (previous.wordClass === "TALK" ||
      ["next", "sat"].includes(previous.word) ||
      (word === "with" && ENCOUNTER_NOUNS.has(previous.word)))
  );
}

/** Finds "retired judge" in "Sat next to a retired judge on the ferry". */
function findAddressee({ tokens }: Clause): readonly Token[] {
  const start = tokens.findIndex(introducesPerson) + 1;
  if (start === 0) return [];
  const { word } = getToken(tokens, start);
  if (ARTICLES.has(word) || word === "this") return readNounPhrase(tokens, start + 1);
  const phrase = readNounPhrase(tokens, start);
  return ROLE_CLASSES.includes(phrase.at(-1)?.wordClass ?? null) ? phrase : [];
}

/** Finds "night guard" in "Night guard at the depot", and "new cook" in "New cook started, Ansel". */
function findLeadingRole(clause: Clause, note: Note): readonly Token[] {
  const start = Number(ARTICLES.has(getToken(clause.tokens, 0).word));
  const phrase = readNounPhrase(clause.tokens, start);
  const { word } = getToken(clause.tokens, start + phrase.length);
  const { wordClass } = getToken(phrase, phrase.length - 1);
  const precedesName = clause.end <= note.tokens.findIndex((token) => token.word === NAME_WORD);
  const describesPerson = precedesName || word === "." || SETTING_PREPOSITIONS.has(word);
  return describesPerson && (wordClass === "JOB" || wordClass === "ASSOCIATE") ? phrase : [];
}

/** Finds "cabinetmaker" in "August is a cabinetmaker I met at the co-op". */
function findPredicateNoun({ tokens, start }: Clause, { subjects }: Note): readonly Token[] {
  const index = tokens.findIndex(({ word }) => COPULAS.has(word));
  const isAboutPerson =
    subjects[start] !== "thirdParty" && ["she", NAME_WORD].includes(getToken(tokens, 0).term);
  return index !== -1 && isAboutPerson && ARTICLES.has(getToken(tokens, index + 1).word)
    ? readNounPhrase(tokens, index + 2)
    : [];
}

/** Finds "from payroll" in "Lan from payroll is going to Hanoi". */
function findOrigin({ tokens }: Clause): readonly Token[] {
  const index = tokens.findIndex(({ word }) => word === "from");
  const previous = getToken(tokens, index - 1);
  if (
    previous.word !== NAME_WORD &&
    !ROLE_CLASSES.includes(previous.wordClass) &&
    previous.word !== "someone"
  )
    return [];
  const start = skipTokens(tokens, index + 1, ({ word }) => ["the", "my", "our"].includes(word));
  return tokens.slice(index, start + readNounPhrase(tokens, start).length);
}

/** Lists the phrases that say who the person is. They are facts even when another field takes their clause. */
export function listDescriptions(note: Note): { tokens: readonly Token[]; clause: Clause }[] {
  return note.clauses
    .slice(0, OPENING_CLAUSE_COUNT)
    .flatMap((clause) =>
      [
        findAddressee(clause),
        findLeadingRole(clause, note),
        findPredicateNoun(clause, note),
        findOrigin(clause),
      ].map((tokens) => ({ tokens, clause })),
    )
    .filter(({ tokens }) => tokens.some(isInformative));
}
