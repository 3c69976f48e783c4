import { getAudioFileName } from "@/domain/records/mediaFiles";
import type { RecordFields } from "@/domain/records/records";
import { createReminderFields } from "@/domain/reminders/createReminderFields";
import { insertMissingFacts } from "@/services/facts/factWrites";
import { insertFollowUp } from "@/services/followUps/followUpWrites";
import { findOrInsertGroups } from "@/services/groups/groupWrites";
import { insertPerson, type NewPersonFields } from "@/services/people/personWrites";
import { writeRecords } from "@/services/records/writeRecords";
import type { ServiceContext } from "@/services/serviceContext";

type TestPerson = NewPersonFields & { interests?: string[]; facts?: string[]; groupNames?: string[] };

export function createTestPerson(
  context: ServiceContext,
  { interests = [], facts = [], groupNames = [], ...fields }: TestPerson,
) {
  return writeRecords(context, async (transaction) => {
    const groupIds = await findOrInsertGroups(transaction, groupNames);
    const person = await insertPerson(transaction, { groupIds, ...fields });
    await insertMissingFacts(transaction, { personId: person.id, noteId: null, kind: "interest" }, interests);
    await insertMissingFacts(transaction, { personId: person.id, noteId: null, kind: "story" }, facts);
    return person;
  });
}

type TestNote = Partial<RecordFields<"note">> & { personId: string; audio?: Uint8Array };

export async function createTestNote(context: ServiceContext, { audio, ...fields }: TestNote) {
  const id = context.idGenerator.generateId();
  if (audio) await context.fileStore.writeBytes(getAudioFileName(id), audio);
  return writeRecords(context, (transaction) =>
    transaction.insert(
      "note",
      {
        transcript: "We had coffee",
        recordedAt: transaction.now.getTime(),
        recordedOn: transaction.today,
        durationSec: audio ? 21 : 0,
        waveformLevels: audio ? [0.2, 0.8, 0.5] : [],
        audioSizeBytes: audio?.byteLength ?? null,
        ...fields,
      },
      id,
    ),
  );
}

export function createTestFollowUp(
  context: ServiceContext,
  fields: { personId: string; text: string; dueDate?: string; noteId?: string },
) {
  return writeRecords(context, (transaction) =>
    insertFollowUp(transaction, { noteId: null, dueDate: null, ...fields }),
  );
}

export function createTestReminder(
  context: ServiceContext,
  fields: Parameters<typeof createReminderFields>[0],
) {
  return writeRecords(context, (transaction) => transaction.insert("reminder", createReminderFields(fields)));
}
