import { Mutex } from "async-mutex";
import { compact, keyBy, uniqBy } from "es-toolkit";

import type { ContactDetails } from "@/domain/contacts/contactDetails";
import type { ContactImportResult } from "@/domain/contacts/contactText";
import { createContactRecords } from "@/domain/contacts/createContactRecords";
import type { ContactMatch } from "@/domain/contacts/matchContacts";

import { addContactLinks } from "./contactLinks";
import { type CopiedPhotos, copyContactPhotos, removeUncommittedContactPhotos } from "./contactPhotos";
import { findContactMatches } from "./contactReads";
import type { QueryRunner } from "../database/database";
import { findOrInsertGroups } from "../groups/groupWrites";
import { findRecords } from "../records/readRecords";
import type { RecordTransaction } from "../records/recordTransaction";
import { writeRecords } from "../records/writeRecords";
import { logFailure, type ServiceContext } from "../serviceContext";

export interface ContactImportRequest {
  /** Every contact from `listContacts`: an unselected one can make a selected one's name ambiguous. */
  contacts: readonly ContactDetails[];
  selectedIds: ReadonlySet<string>;
  groupNames: readonly string[];
  /** Receives the fraction of the photos that has been copied, which takes nearly all of the time. */
  onProgress?(fraction: number): void;
}

/** A concurrent import would remove the photos that this one has copied but not yet committed. */
const importMutex = new Mutex();

async function findSelectedMatches(
  db: QueryRunner,
  { contacts, selectedIds }: ContactImportRequest,
): Promise<ContactMatch[]> {
  const matches = (await findContactMatches(db, contacts)).filter(({ contact }) =>
    selectedIds.has(contact.id),
  );
  // Two contacts of one merged person would each create that person's next version.
  return uniqBy(matches, ({ contact, person }) => person ?? contact);
}

async function storeContacts(
  { idGenerator }: ServiceContext,
  transaction: RecordTransaction,
  request: ContactImportRequest,
  { photosByContactId, failedPhotoCount }: CopiedPhotos,
): Promise<ContactImportResult> {
  const { db, now, today } = transaction;
  // Matched again, because a sync can change people while the photos are copied.
  const matches = await findSelectedMatches(db, request);
  const existingPeople = await findRecords(db, "person", compact(matches.map(({ person }) => person?.id)));
  const peopleById = keyBy(existingPeople, ({ id }) => id);
  const groupIds = await findOrInsertGroups(transaction, request.groupNames);
  const options = { groupIds, today, timestamp: now.getTime(), generateId: () => idGenerator.generateId() };

  const imports = matches.map((match) => {
    const existingPerson = match.person ? peopleById[match.person.id] : undefined;
    const photo = photosByContactId.get(match.contact.id);
    return { ...match, ...createContactRecords({ match, existingPerson, photo }, options) };
  });
  await transaction.store(imports.flatMap(({ records }) => records));
  await addContactLinks(db, new Map(imports.map(({ contact, personId }) => [contact.id, personId])));

  return {
    addedCount: imports.filter(({ person }) => !person).length,
    updatedCount: imports.filter(({ person, records }) => person && records.length > 0).length,
    failedPhotoCount,
  };
}

/** Imports the selected contacts in one transaction. A contact that matches a person fills only their empty fields. */
export function importContacts(
  context: ServiceContext,
  request: ContactImportRequest,
): Promise<ContactImportResult> {
  return importMutex.runExclusive(async () => {
    try {
      const matches = await context.database.read((db) => findSelectedMatches(db, request));
      const photos = await copyContactPhotos(context, matches, request.onProgress);
      return await writeRecords(context, (transaction) =>
        storeContacts(context, transaction, request, photos),
      );
    } finally {
      await logFailure(context, "removeUncommittedContactPhotos", removeUncommittedContactPhotos(context));
    }
  });
}
