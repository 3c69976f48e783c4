import type { Clause, Note } from "../text/splitClauses";
import { getToken, isVerb, NAME_WORD, type Token } from "../text/token";
import { NAMING_LINKS, VAGUE_DESCRIPTIONS } from "../vocabulary/chipWords";
import { ARTICLES, COPULAS, POSSESSIVES } from "../vocabulary/grammarWords";
import { ROLE_CLASSES, UNINFORMATIVE_CLASSES } from "../vocabulary/wordClasses";

/** Where the note first names the person, split around the name. */
export interface Introduction {
  /** The clause of the name, after the clause of its role in "Saw my landlord, Gus". */
  clauses: readonly Clause[];
  name: Token;
  /** "my landlord" in "Saw my landlord Gus from next door". */
  role: readonly Token[];
  /** "from next door". */
  remainder: readonly Token[];
  /** True for "Gus has moved", false for "Saw Gus". */
  isNameSubject: boolean;
}

function isRoleWord(token: Token): boolean {
  const isEncounterVerb =
    token.wordClass === "MEET" ||
    token.wordClass === "TALK" ||
    token.wordClass === "CONTACT" ||
    (isVerb(token) && !token.word.endsWith("ing") && !ROLE_CLASSES.includes(token.wordClass));
  return (
    token.separator === "-" ||
    token.word === "'s" ||
    POSSESSIVES.has(token.word) ||
    (token.isContent && !isEncounterVerb)
  );
}

export function isInformative({ isContent, word, wordClass }: Token): boolean {
  return isContent && !UNINFORMATIVE_CLASSES.includes(wordClass) && !VAGUE_DESCRIPTIONS.has(word);
}

/** `lead` is the words before the name. */
function findRole(lead: readonly Token[]): readonly Token[] {
  let end = lead.length;
  while (NAMING_LINKS.has(getToken(lead, end - 1).word)) end--;
  const isDefinition =
    lead.slice(end).some(({ word }) => COPULAS.has(word)) && !lead.slice(0, end).some(isVerb);
  if (isDefinition) return lead.slice(ARTICLES.has(getToken(lead, 0).word) ? 1 : 0, end);

  let start = end;
  while (isRoleWord(getToken(lead, start - 1))) start--;
  if (getToken(lead, start).word === "'s") start++;
  const hasDeterminer =
    POSSESSIVES.has(getToken(lead, start).word) || ARTICLES.has(getToken(lead, start - 1).word);
  return hasDeterminer || ROLE_CLASSES.includes(getToken(lead, end - 1).wordClass)
    ? lead.slice(start, end)
    : [];
}

export function findIntroduction({ tokens, clauses }: Note): Introduction | null {
  const nameIndex = tokens.findIndex(({ word }) => word === NAME_WORD);
  const clause = clauses.find(({ start, end }) => start <= nameIndex && nameIndex < end);
  if (!clause) return null;
  const lead = tokens.slice(clause.start, nameIndex);
  const previous = clauses[clause.index - 1];
  const isApposition =
    lead.length === 0 &&
    previous?.sentenceIndex === clause.sentenceIndex &&
    ROLE_CLASSES.includes(getToken(tokens, previous.end - 1).wordClass);
  const role = findRole(isApposition ? previous.tokens : lead);
  const remainder = tokens.slice(nameIndex + 1, clause.end);
  return {
    clauses: isApposition ? [previous, clause] : [clause],
    name: getToken(tokens, nameIndex),
    role: role.some(isInformative) ? role : [],
    remainder,
    isNameSubject: !isApposition && lead.length === role.length && remainder.length > 0,
  };
}
