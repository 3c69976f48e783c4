import { type ContactMatch, getMissingDetails } from "./matchContacts";
import { normalizeText } from "../text/normalizeText";

export interface ContactFilter {
  query: string;
  requiresBirthday: boolean;
}

export function filterContactMatches(
  matches: readonly ContactMatch[],
  { query, requiresBirthday }: ContactFilter,
): ContactMatch[] {
  const terms = normalizeText(query).split(" ");
  return matches.filter(({ contact }) => {
    if (requiresBirthday && !contact.birthday) return false;
    const names = normalizeText(`${contact.name} ${contact.nickname ?? ""}`);
    return terms.every((term) => names.includes(term));
  });
}

/** "Select all" omits a contact that could become a duplicate, and one that has nothing left to import. */
export function isIncludedInSelectAll(match: ContactMatch): boolean {
  return match.person ? Object.values(getMissingDetails(match)).some(Boolean) : !match.isAmbiguous;
}
