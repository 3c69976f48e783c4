import type { RecordFields } from "@/domain/records/records";

import { type FollowUpChanges, insertFollowUp, removeFollowUp, updateFollowUpFields } from "./followUpWrites";
import { getRecord } from "../records/readRecords";
import { writeRecords } from "../records/writeRecords";
import type { ServiceContext } from "../serviceContext";

export type AddFollowUpInput = RecordFields<"followUp">;
export type UpdateFollowUpInput = { id: string } & FollowUpChanges;

export function addFollowUp(
  context: ServiceContext,
  { personId, noteId, text, dueDate, done }: AddFollowUpInput,
): Promise<void> {
  return writeRecords(context, async (transaction) => {
    const person = await getRecord(transaction.db, "person", personId);
    const followUp = await insertFollowUp(transaction, { personId: person.id, noteId, text, dueDate });
    if (done) await updateFollowUpFields(transaction, followUp.id, { done });
  });
}

export function updateFollowUp(
  context: ServiceContext,
  { id, ...changes }: UpdateFollowUpInput,
): Promise<void> {
  return writeRecords(context, (transaction) => updateFollowUpFields(transaction, id, changes));
}

export function deleteFollowUp(context: ServiceContext, followUpId: string): Promise<void> {
  return writeRecords(context, (transaction) => removeFollowUp(transaction, followUpId));
}
