import type { Clause, Note } from "../text/splitClauses";
import { getToken, isVerb, NAME_WORD, type Token } from "../text/token";
import { NAMING_LINKS, VAGUE_DESCRIPTIONS } from "../vocabulary/chipWords";

/** The clause that first names the person, split around the name. */
export interface Introduction {
  clause: Clause;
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
    (isVerb(token) && !token.word.endsWith("ing"));
  return (
    token.separator === "-" ||
    token.word === "'s" ||
    token.word === "my" ||
    token.word === "our" ||
    (token.isContent && !isEncounterVerb)
  );
}

function isInformative({ isContent, word, wordClass }: Token): boolean {
  return isContent && wordClass !== "HUMAN" && !VAGUE_DESCRIPTIONS.has(word);
}

export function findIntroduction({ clauses }: Note): Introduction | null {
  const clause = clauses.find(({ tokens }) => tokens.some(({ word }) => word === NAME_WORD));
  if (!clause) return null;
  const { tokens } = clause;
  const nameIndex = tokens.findIndex(({ word }) => word === NAME_WORD);
  let roleEnd = nameIndex;
  while (NAMING_LINKS.has(getToken(tokens, roleEnd - 1).word)) roleEnd--;
  let roleStart = roleEnd;
  while (isRoleWord(getToken(tokens, roleStart - 1))) roleStart--;
  const role = tokens.slice(getToken(tokens, roleStart).word === "'s" ? roleStart + 1 : roleStart, roleEnd);
  return {
    clause,
    role: role.some(isInformative) ? role : [],
    remainder: tokens.slice(nameIndex + 1),
    isNameSubject: roleStart === 0 && roleEnd === nameIndex,
  };
}
