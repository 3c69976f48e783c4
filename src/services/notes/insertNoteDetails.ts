import { and, eq } from "drizzle-orm";
import { differenceWith } from "es-toolkit";

import { reminderTitleSchema } from "@/domain/inputSchemas";
import type { Note } from "@/domain/records/records";
import { createReminderFields } from "@/domain/reminders/createReminderFields";
import { getDetailTexts, isSameDetail, type ReviewDetail } from "@/domain/review/reviewDetail";
import { parseInput } from "@/domain/validation";

import type { QueryRunner } from "../database/database";
import { followUps, reminders } from "../database/schema/recordTables";
import { insertMissingFacts } from "../facts/factWrites";
import { insertFollowUp } from "../followUps/followUpWrites";
import type { RecordTransaction } from "../records/recordTransaction";

/** Returns the person's open follow-ups, trips and milestones. */
async function readDatedDetails(db: QueryRunner, personId: string): Promise<ReviewDetail[]> {
  const followUpRows = await db
    .select()
    .from(followUps)
    .where(and(eq(followUps.personId, personId), eq(followUps.done, false)));
  const reminderRows = await db.select().from(reminders).where(eq(reminders.personId, personId));
  return [
    ...followUpRows.map(({ text, dueDate }): ReviewDetail => ({ kind: "followup", text, date: dueDate })),
    ...reminderRows.flatMap(({ kind, title, eventDate }) =>
      kind === "trip" || kind === "milestone" ? [{ kind, text: title, date: eventDate }] : [],
    ),
  ];
}

/** Inserts the facts, follow-ups and event reminders among `details`, except those that the person already has. */
export async function insertNoteDetails(
  transaction: RecordTransaction,
  { id: noteId, personId }: Note,
  details: readonly ReviewDetail[],
): Promise<void> {
  const owner = { personId, noteId };
  await insertMissingFacts(transaction, { ...owner, kind: "interest" }, getDetailTexts(details, "interest"));
  await insertMissingFacts(transaction, { ...owner, kind: "story" }, getDetailTexts(details, "fact"));

  const storedDetails = await readDatedDetails(transaction.db, personId);
  for (const detail of differenceWith(details, storedDetails, isSameDetail)) {
    if (detail.kind === "followup") {
      await insertFollowUp(transaction, { ...owner, text: detail.text, dueDate: detail.date });
    } else if (detail.kind === "trip" || detail.kind === "milestone") {
      const title = parseInput(reminderTitleSchema, detail.text);
      const fields = createReminderFields({ ...owner, kind: detail.kind, title, eventDate: detail.date });
      await transaction.insert("reminder", fields);
    }
  }
}
