import { eq } from "drizzle-orm";
import { pick } from "es-toolkit";

import { UserFacingError } from "@/domain/errors";
import type { Note, Person } from "@/domain/records/records";
import { getProfileFields } from "@/domain/review/profileChanges";
import type { Review } from "@/domain/review/review";
import { getDetailTexts } from "@/domain/review/reviewDetail";

import { discardDraft, getDraft } from "./drafts";
import { insertNoteDetails } from "./insertNoteDetails";
import { readReview } from "./reviews";
import { noteDrafts } from "../database/schema/deviceTables";
import { findOrInsertGroups } from "../groups/groupWrites";
import { insertPerson, updatePersonFields } from "../people/personWrites";
import { getRecord } from "../records/readRecords";
import type { RecordTransaction } from "../records/recordTransaction";
import { writeRecords } from "../records/writeRecords";
import { logFailure, type ServiceContext } from "../serviceContext";
import { readSettings } from "../settings/settings";

async function upsertSubject(transaction: RecordTransaction, { subject, details }: Review): Promise<Person> {
  if (!subject) throw new UserFacingError("Choose who this note is about.");
  const groupIds = await findOrInsertGroups(transaction, getDetailTexts(details, "group"));
  if (subject.type === "new") {
    return insertPerson(transaction, { ...getProfileFields(details, null), name: subject.name, groupIds });
  }
  const { person } = subject;
  return updatePersonFields(transaction, person.id, {
    ...getProfileFields(details, person.birthday),
    groupIds: [...person.groupIds, ...groupIds],
  });
}

async function convertDraftToNote(transaction: RecordTransaction, review: Review): Promise<Note> {
  const { db } = transaction;
  const { draft } = review;
  const { keepAudio } = await readSettings(db);
  const person = await upsertSubject(transaction, review);
  const fields = {
    ...pick(draft, ["transcript", "recordedAt", "recordedOn", "durationSec"]),
    personId: person.id,
    waveformLevels: keepAudio ? draft.waveformLevels : [],
    audioSizeBytes: keepAudio ? draft.audioSizeBytes : null,
  };
  const note = await transaction.insert("note", fields, draft.id);
  await insertNoteDetails(transaction, note, review.details);

  // A file cannot be deleted in the transaction, so the draft remains as the owner of audio that is not kept.
  if (keepAudio) await db.delete(noteDrafts).where(eq(noteDrafts.id, draft.id));
  else await db.update(noteDrafts).set({ status: "saved" }).where(eq(noteDrafts.id, draft.id));
  return note;
}

/** Writes the reviewed draft as a note, with its person, details and reminders. A repeated call returns the same note. */
export async function saveNote(context: ServiceContext, draftId: string): Promise<Note> {
  const note = await writeRecords(context, async (transaction) => {
    const review = await readReview(transaction.db, draftId);
    return review ? convertDraftToNote(transaction, review) : getRecord(transaction.db, "note", draftId);
  });
  if (await getDraft(context, draftId))
    await logFailure(context, "discardDraft", discardDraft(context, draftId));
  return note;
}
