import { difference } from "es-toolkit";

import { getFactKey } from "@/domain/facts/factKey";
import {
  getEnteredInterests,
  type ListChanges,
  type PersonChanges,
  type PersonFormValues,
} from "@/domain/people/personForm";

import { readDetailRecords } from "./personDetail";
import { insertPerson, type PersonFields, updatePersonFields } from "./personWrites";
import { insertMissingFacts } from "../facts/factWrites";
import { findGroupByName } from "../groups/groupReads";
import { findOrInsertGroups } from "../groups/groupWrites";
import { getRecord } from "../records/readRecords";
import type { RecordTransaction } from "../records/recordTransaction";
import { writeRecords } from "../records/writeRecords";
import type { ServiceContext } from "../serviceContext";

export type EditPersonInput = { personId: string } & PersonChanges;
export type UpdatePersonInput = { personId: string } & Partial<PersonFields>;

async function applyInterestChanges(
  transaction: RecordTransaction,
  personId: string,
  { added, removed }: ListChanges,
): Promise<void> {
  const { facts } = await readDetailRecords(transaction.db, "personId", personId);
  const removedKeys = removed.map((text) => getFactKey({ kind: "interest", text }));
  await transaction.remove(
    facts.filter((fact) => removedKeys.includes(getFactKey(fact))).map(({ id }) => id),
  );
  await insertMissingFacts(transaction, { personId, noteId: null, kind: "interest" }, added);
}

async function applyGroupChanges(
  transaction: RecordTransaction,
  personId: string,
  { added, removed }: ListChanges,
): Promise<void> {
  const { groupIds } = await getRecord(transaction.db, "person", personId);
  const removedIds: string[] = [];
  for (const name of removed) {
    const group = await findGroupByName(transaction.db, name);
    if (group) removedIds.push(...group.recordIds);
  }
  const addedIds = await findOrInsertGroups(transaction, added);
  await updatePersonFields(transaction, personId, {
    groupIds: [...difference(groupIds, removedIds), ...addedIds],
  });
}

/** Returns the id of the new person. */
export function createPerson(context: ServiceContext, values: PersonFormValues): Promise<string> {
  return writeRecords(context, async (transaction) => {
    const groupIds = await findOrInsertGroups(transaction, values.groupNames);
    const { id: personId } = await insertPerson(transaction, { ...values, groupIds });
    const interests = getEnteredInterests(values);
    await insertMissingFacts(transaction, { personId, noteId: null, kind: "interest" }, interests);
    return personId;
  });
}

/** Applies the changes of the person form to the person as they are stored now. */
export function editPerson(
  context: ServiceContext,
  { personId, fields, interests, groupNames }: EditPersonInput,
): Promise<void> {
  return writeRecords(context, async (transaction) => {
    await updatePersonFields(transaction, personId, fields);
    await applyGroupChanges(transaction, personId, groupNames);
    await applyInterestChanges(transaction, personId, interests);
  });
}

export async function updatePerson(
  context: ServiceContext,
  { personId, ...fields }: UpdatePersonInput,
): Promise<void> {
  await writeRecords(context, (transaction) => updatePersonFields(transaction, personId, fields));
}
