import type { ContactDetails } from "./contactDetails";
import { areBirthdaysCompatible } from "../people/birthday";
import type { PersonSummary } from "../people/personSummary";
import { normalizeText } from "../text/normalizeText";

/** The id of the person that each contact was imported as, by contact id. */
export type ContactLinks = ReadonlyMap<string, string>;

export interface ContactMatch {
  contact: ContactDetails;
  /** Null when importing `contact` creates a person. */
  person: PersonSummary | null;
  /** True when `person` is null, although an unmatched person has the same name. */
  isAmbiguous: boolean;
}

type Identity = Pick<ContactDetails, "name" | "nickname" | "birthday">;
type KeySelector = (identity: Identity) => string | null;

/** From the most to the least specific. A normalized name holds no line break. */
const KEY_SELECTORS: KeySelector[] = [
  ({ name, birthday }) => birthday && `${normalizeText(name)}\n${birthday.month}-${birthday.day}`,
  ({ name, nickname }) => nickname && `${normalizeText(name)}\n${normalizeText(nickname)}`,
  ({ name }) => normalizeText(name),
];

/** A key that several items share maps to null. */
function indexByUniqueKey<Item extends Identity>(
  items: Iterable<Item>,
  selectKey: KeySelector,
): Map<string, Item | null> {
  const itemsByKey = new Map<string, Item | null>();
  for (const item of items) {
    const key = selectKey(item);
    if (key) itemsByKey.set(key, itemsByKey.has(key) ? null : item);
  }
  return itemsByKey;
}

/**
 * Pairs each contact with at most one person: first through `links`, several of which can lead to a merged person,
 * then wherever exactly one remaining contact and one remaining person share a key.
 */
export function matchContacts(
  contacts: readonly ContactDetails[],
  people: readonly PersonSummary[],
  links: ContactLinks,
): ContactMatch[] {
  const peopleById = new Map(people.map((person) => [person.id, person]));
  const unmatchedPeople = new Map(peopleById);
  const personByContactId = new Map<string, PersonSummary>();

  function addMatch(contact: ContactDetails, person: PersonSummary): void {
    personByContactId.set(contact.id, person);
    unmatchedPeople.delete(person.id);
  }

  for (const contact of contacts) {
    const personId = links.get(contact.id);
    const person = personId && peopleById.get(personId);
    if (person) addMatch(contact, person);
  }

  for (const selectKey of KEY_SELECTORS) {
    const peopleByKey = indexByUniqueKey(unmatchedPeople.values(), selectKey);
    const unmatchedContacts = contacts.filter(({ id }) => !personByContactId.has(id));
    for (const [key, contact] of indexByUniqueKey(unmatchedContacts, selectKey)) {
      const person = peopleByKey.get(key);
      if (contact && person && areBirthdaysCompatible(contact.birthday, person.birthday))
        addMatch(contact, person);
    }
  }

  const unmatchedNames = new Set(Array.from(unmatchedPeople.values(), ({ name }) => normalizeText(name)));
  return contacts.map((contact) => {
    const person = personByContactId.get(contact.id) ?? null;
    return { contact, person, isAmbiguous: !person && unmatchedNames.has(normalizeText(contact.name)) };
  });
}

/** Returns the details that the contact has and its person lacks. The others are null. */
export function getMissingDetails({ contact, person }: ContactMatch): Omit<ContactDetails, "id" | "name"> {
  return {
    nickname: person?.nickname ? null : contact.nickname,
    birthday: person?.birthday ? null : contact.birthday,
    photoUri: person?.photoId ? null : contact.photoUri,
  };
}
