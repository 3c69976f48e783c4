import { z } from "zod";

import type { ContactLinks } from "@/domain/contacts/matchContacts";

import type { QueryRunner } from "../database/database";
import { readDeviceState, writeDeviceState } from "../database/deviceState";

// A contact id is valid on one device only, so the links are not synced.
const CONTACT_LINKS_KEY = "contactLinks";
const linkEntriesSchema = z.array(z.tuple([z.string(), z.string()])).default([]);

export async function readContactLinks(db: QueryRunner): Promise<ContactLinks> {
  return new Map(await readDeviceState(db, CONTACT_LINKS_KEY, linkEntriesSchema));
}

export async function addContactLinks(db: QueryRunner, links: ContactLinks): Promise<void> {
  const allLinks = new Map([...(await readContactLinks(db)), ...links]);
  await writeDeviceState(db, CONTACT_LINKS_KEY, [...allLinks]);
}

export async function reassignContactLinks(
  db: QueryRunner,
  previousPersonId: string,
  personId: string,
): Promise<void> {
  const links = [...(await readContactLinks(db))].filter(([, linkedId]) => linkedId === previousPersonId);
  await addContactLinks(db, new Map(links.map(([contactId]) => [contactId, personId])));
}

export function clearContactLinks(db: QueryRunner): Promise<void> {
  return writeDeviceState(db, CONTACT_LINKS_KEY, []);
}
