import { intersection, partition } from "es-toolkit";

import { getFamilyName, getGivenName } from "./names";
import type { PersonSummary } from "./personSummary";
import { getPhoneticCodes } from "./phoneticCodes";
import { normalizeText } from "../text/normalizeText";

export interface PersonMatches {
  /** The name is their name, nickname or given name. */
  exact: PersonSummary[];
  /** The name could be theirs, misheard or with a family name that is not stored. Never chosen automatically. */
  similar: PersonSummary[];
}

const MAX_SIMILAR_COUNT = 3;

function isExactMatch(name: string, person: PersonSummary): boolean {
  return [person.name, person.nickname, getGivenName(person.name)].some(
    (storedName) => storedName !== null && normalizeText(storedName) === normalizeText(name),
  );
}

function areWordsSimilar(left: string, right: string): boolean {
  return (
    normalizeText(left) === normalizeText(right) ||
    intersection(getPhoneticCodes(left), getPhoneticCodes(right)).length > 0
  );
}

function areNamesSimilar(left: string, right: string): boolean {
  const leftFamilyName = getFamilyName(left);
  const rightFamilyName = getFamilyName(right);
  if (leftFamilyName && rightFamilyName && !areWordsSimilar(leftFamilyName, rightFamilyName)) return false;
  return areWordsSimilar(getGivenName(left), getGivenName(right));
}

/** Both lists keep the order of `people`. */
export function matchPeople(name: string, people: readonly PersonSummary[]): PersonMatches {
  const [exact, others] = partition(people, (person) => isExactMatch(name, person));
  const similar = others.filter((person) => areNamesSimilar(name, person.name));
  return { exact, similar: similar.slice(0, MAX_SIMILAR_COUNT) };
}
