import { compact, sortBy, uniqBy } from "es-toolkit";

import { type ContactDetails, sanitizeContact } from "@/domain/contacts/contactDetails";
import { type ContactMatch, matchContacts } from "@/domain/contacts/matchContacts";
import { getSortName } from "@/domain/people/names";

import { readContactLinks } from "./contactLinks";
import type { QueryRunner } from "../database/database";
import type { ContactListing } from "../interfaces/contactSource";
import { findPersonSummaries } from "../people/personSummaries";
import { getToday, type ServiceContext } from "../serviceContext";

/** Returns the address book's contacts, sanitized and sorted by name. */
export async function listContacts(context: ServiceContext): Promise<ContactListing> {
  const listing = await context.contactSource.listContacts();
  const today = getToday(context);
  const uniqueContacts = uniqBy(listing.contacts, ({ id }) => id);
  const entries = compact(uniqueContacts.map((contact) => sanitizeContact(contact, today))).map(
    (contact) => ({
      contact,
      sortName: getSortName(contact.name),
    }),
  );
  return { ...listing, contacts: sortBy(entries, ["sortName"]).map(({ contact }) => contact) };
}

export async function findContactMatches(
  db: QueryRunner,
  contacts: readonly ContactDetails[],
): Promise<ContactMatch[]> {
  return matchContacts(contacts, await findPersonSummaries(db, {}), await readContactLinks(db));
}

export function listContactMatches(
  { database }: ServiceContext,
  contacts: readonly ContactDetails[],
): Promise<ContactMatch[]> {
  return database.read((db) => findContactMatches(db, contacts));
}
