import type { LocatedDate } from "./detail";
import { hasPersonSubject, readAge } from "./readAge";
import { readOrdinal } from "../dates/readNumbers";
import type { Note } from "../text/splitClauses";
import { getToken, NAME_WORD, type Token } from "../text/token";
import { FOREIGN_BIRTHDAY_MODIFIERS } from "../vocabulary/birthdayWords";
import { COPULAS } from "../vocabulary/grammarWords";

const ADULT_AGE = 18;
const ANTECEDENT_LOOKBACK_LENGTH = 10;

function isRelative({ wordClass }: Token): boolean {
  return wordClass === "RELATIVE" || wordClass === "PARENT";
}

/** True at the "'s" of "her son's", but not of "Sunita didi's". */
function isOtherPossessive(tokens: readonly Token[], index: number): boolean {
  const owner = getToken(tokens, index - 1);
  return (
    getToken(tokens, index).word === "'s" && owner.isContent && getToken(tokens, index - 2).word !== NAME_WORD
  );
}

/** True at the "her" of "taking his wife away for her birthday". */
function refersToRelative(tokens: readonly Token[], index: number): boolean {
  const { word, term } = getToken(tokens, index);
  if (term !== "her") return false;
  const lead = tokens.slice(Math.max(index - ANTECEDENT_LOOKBACK_LENGTH, 0), index);
  return lead.some(
    (token, offset) => token.term === "her" && token.word !== word && isRelative(getToken(lead, offset + 1)),
  );
}

/** True for "my birthday", "her son's 5th birthday", "the birthday of Tom" and "her dad for his 80th". */
function hasOtherOwner(tokens: readonly Token[], cueIndex: number): boolean {
  if (getToken(tokens, cueIndex - 2).word === "for" && isRelative(getToken(tokens, cueIndex - 3)))
    return true;
  if (getToken(tokens, cueIndex).word !== "birthday" && !readOrdinal(tokens, cueIndex)) return false;
  const ownerIndex = cueIndex - (readOrdinal(tokens, cueIndex - 1) ? 2 : 1);
  const ownerAfter = getToken(tokens, cueIndex + 2);
  return (
    FOREIGN_BIRTHDAY_MODIFIERS.has(getToken(tokens, ownerIndex).word) ||
    isOtherPossessive(tokens, ownerIndex) ||
    refersToRelative(tokens, ownerIndex) ||
    (getToken(tokens, ownerIndex - 1).lemma === "have" && !hasPersonSubject(tokens, ownerIndex - 1)) ||
    (getToken(tokens, cueIndex + 1).word === "of" && ownerAfter.word !== NAME_WORD && !ownerAfter.date)
  );
}

/** Reads the owner in "hers is", "mine's" or "his wife's is", where the word "birthday" is left out. */
function findEllipticalOwner(lead: readonly Token[]): "person" | "other" | null {
  const index = lead.map(({ word }) => COPULAS.has(word)).lastIndexOf(true) - 1;
  const { word } = getToken(lead, index);
  if (word === "mine" || isOtherPossessive(lead, index)) return "other";
  return ["hers", "his", "theirs", "own", "'s"].includes(word) ? "person" : null;
}

/** True for "my birthday, and I didn't know his, so I asked". */
function turnsToPerson(gap: readonly Token[]): boolean {
  return gap.some(
    ({ word }, index) => (word === "his" || word === "hers") && !getToken(gap, index + 1).isContent,
  );
}

/** `cueIndex` is the word that marks the date as a birthday. */
export function isSomeoneElses(
  { tokens, subjects, clauses }: Note,
  { tokenIndex, clause }: LocatedDate,
  cueIndex: number,
): boolean {
  const owner = findEllipticalOwner(tokens.slice(clause.start, tokenIndex));
  if (owner) return owner === "other";
  if (subjects[tokenIndex] === "thirdParty" && subjects[cueIndex] === "thirdParty") return true;
  const isChildsAge = (readAge(tokens, cueIndex) ?? ADULT_AGE) < ADULT_AGE;
  if (isChildsAge && clauses[clause.index - 1]?.subject === "thirdParty") return true;
  const isShared = tokens
    .slice(Math.max(cueIndex - 5, 0), cueIndex)
    .some(({ lemma }) => lemma === "same" || lemma === "share");
  return !isShared && !turnsToPerson(tokens.slice(cueIndex, tokenIndex)) && hasOtherOwner(tokens, cueIndex);
}
