import { difference, mapValues, pick } from "es-toolkit";

import type { MovableField, NoteRecipient } from "@/domain/notes/noteMove";
import { omitKnownDetails } from "@/domain/people/omitKnownDetails";
import { listDetailIds } from "@/domain/people/personRecords";

import { readDetailRecords } from "../people/personDetail";
import { insertPerson, updatePersonFields } from "../people/personWrites";
import { reassignDetails } from "../people/reassignRecords";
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

/** Deletes the note's details that the recipient already has, and moves the others. */
async function moveDetails(
  transaction: RecordTransaction,
  noteId: string,
  recipientId: string,
): Promise<void> {
  const details = await readDetailRecords(transaction.db, "noteId", noteId);
  const recipientDetails = await readDetailRecords(transaction.db, "personId", recipientId);
  const movedDetails = omitKnownDetails(details, recipientDetails);
  const keptIds = [...listDetailIds(movedDetails), ...listDetailIds(recipientDetails)];
  await reassignDetails(transaction, movedDetails, recipientId);
  await transaction.remove(difference(listDetailIds(details), keptIds));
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
    const { id: recipientId } =
      recipient.id === null
        ? await insertPerson(transaction, { name: recipient.name })
        : await getRecord(transaction.db, "person", recipient.id);

    await transaction.update("note", noteId, { personId: recipientId });
    await moveDetails(transaction, noteId, recipientId);
    if (fields.length > 0) await movePersonFields(transaction, fields, note.personId, recipientId);
    return recipientId;
  });
}
