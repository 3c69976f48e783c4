import { mapValues, partition, pick } from "es-toolkit";

import { getFactKey } from "@/domain/facts/factKey";
import type { MovableField, NoteRecipient } from "@/domain/notes/noteMove";
import type { Fact } from "@/domain/records/records";

import { readDetailRecords } from "../people/personDetail";
import { insertPerson, updatePersonFields } from "../people/personWrites";
import { reassignRecords } from "../people/reassignRecords";
import { getRecord } from "../records/readRecords";
import type { RecordTransaction } from "../records/recordTransaction";
import { writeRecords } from "../records/writeRecords";
import type { ServiceContext } from "../serviceContext";

export interface MoveNoteInput {
  noteId: string;
  recipient: Pick<NoteRecipient, "id" | "name">;
  /** These are set on the recipient, and cleared on the note's previous owner. */
  fields: MovableField[];
}

/** Deletes those of `facts` that the recipient already has, and moves the others. */
async function moveFacts(transaction: RecordTransaction, facts: Fact[], recipientId: string): Promise<void> {
  const recipientDetails = await readDetailRecords(transaction.db, "personId", recipientId);
  const knownKeys = new Set(recipientDetails.facts.map(getFactKey));
  const [duplicateFacts, newFacts] = partition(
    facts.filter(({ personId }) => personId !== recipientId),
    (fact) => knownKeys.has(getFactKey(fact)),
  );
  await transaction.remove(duplicateFacts.map(({ id }) => id));
  await reassignRecords(transaction, "fact", newFacts, recipientId);
}

async function movePersonFields(
  transaction: RecordTransaction,
  fields: MovableField[],
  ownerId: string,
  recipientId: string,
): Promise<void> {
  const values = pick(await getRecord(transaction.db, "person", ownerId), fields);
  const emptyValues = mapValues(values, () => null);
  await updatePersonFields(transaction, ownerId, emptyValues);
  await updatePersonFields(transaction, recipientId, values);
}

/** Moves a note with the facts, follow-ups and reminders that came from it. Returns the recipient's id. */
export function moveNote(
  context: ServiceContext,
  { noteId, recipient, fields }: MoveNoteInput,
): Promise<string> {
  return writeRecords(context, async (transaction) => {
    const note = await getRecord(transaction.db, "note", noteId);
    const details = await readDetailRecords(transaction.db, "noteId", noteId);
    const { id: recipientId } =
      recipient.id === null
        ? await insertPerson(transaction, { name: recipient.name })
        : await getRecord(transaction.db, "person", recipient.id);

    await transaction.update("note", noteId, { personId: recipientId });
    await moveFacts(transaction, details.facts, recipientId);
    await reassignRecords(transaction, "followUp", details.followUps, recipientId);
    await reassignRecords(transaction, "reminder", details.reminders, recipientId);
    if (fields.length > 0) await movePersonFields(transaction, fields, note.personId, recipientId);
    return recipientId;
  });
}
