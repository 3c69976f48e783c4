import { getSavedTranscriptSchema } from "@/domain/notes/savedTranscript";
import { type DetailRecords, listDetailIds } from "@/domain/people/personRecords";
import { parseInput } from "@/domain/validation";

import { readDetailRecords } from "../people/personDetail";
import { getRecord } from "../records/readRecords";
import { writeRecords } from "../records/writeRecords";
import { logFailure, type ServiceContext } from "../serviceContext";

export interface EditTranscriptInput {
  noteId: string;
  transcript: string;
}

export interface DeleteNoteInput {
  noteId: string;
  /** Whether the facts, follow-ups and reminders that came from the note are deleted too. */
  includesDetails: boolean;
}

export function getNoteDetails({ database }: ServiceContext, noteId: string): Promise<DetailRecords> {
  return database.read((db) => readDetailRecords(db, "noteId", noteId));
}

export async function editTranscript(
  context: ServiceContext,
  { noteId, transcript }: EditTranscriptInput,
): Promise<void> {
  await writeRecords(context, async (transaction) => {
    const schema = getSavedTranscriptSchema(await getRecord(transaction.db, "note", noteId));
    await transaction.update("note", noteId, { transcript: parseInput(schema, transcript) });
  });
  // The journal holds the previous transcript, including any words that the user removed.
  await logFailure(context, "truncateJournal", context.database.truncateJournal());
}

export function deleteNote(
  context: ServiceContext,
  { noteId, includesDetails }: DeleteNoteInput,
): Promise<void> {
  return writeRecords(context, async (transaction) => {
    await transaction.remove([noteId]);
    if (!includesDetails) return;
    await transaction.remove(listDetailIds(await readDetailRecords(transaction.db, "noteId", noteId)));
  });
}
