import { UserFacingError } from "@/domain/errors";
import { getFactKey } from "@/domain/facts/factKey";
import { factTextSchema, interestSchema } from "@/domain/inputSchemas";
import type { Fact, RecordFields } from "@/domain/records/records";
import { parseInput } from "@/domain/validation";

import type { QueryRunner } from "../database/database";
import { readDetailRecords } from "../people/personDetail";
import { getRecord } from "../records/readRecords";
import { writeRecords } from "../records/writeRecords";
import type { ServiceContext } from "../serviceContext";

export type AddFactInput = RecordFields<"fact">;
export type EditFactInput = Pick<Fact, "id" | "text">;

/** Returns the validated text of `fact`. Throws when it duplicates another fact of the same person. */
async function parseFactText(db: QueryRunner, fact: AddFactInput & { id?: string }): Promise<string> {
  const text = parseInput(fact.kind === "interest" ? interestSchema : factTextSchema, fact.text);
  const { facts } = await readDetailRecords(db, "personId", fact.personId);
  if (facts.some((other) => other.id !== fact.id && getFactKey(other) === getFactKey(fact))) {
    throw new UserFacingError("You’ve already noted that.");
  }
  return text;
}

export function addFact(context: ServiceContext, input: AddFactInput): Promise<void> {
  return writeRecords(context, async (transaction) => {
    const { id: personId } = await getRecord(transaction.db, "person", input.personId);
    const text = await parseFactText(transaction.db, input);
    await transaction.insert("fact", { personId, noteId: input.noteId, kind: input.kind, text });
  });
}

export function editFact(context: ServiceContext, input: EditFactInput): Promise<void> {
  return writeRecords(context, async (transaction) => {
    const fact = await getRecord(transaction.db, "fact", input.id);
    const text = await parseFactText(transaction.db, { ...fact, text: input.text });
    await transaction.update("fact", fact.id, { text });
  });
}

export function deleteFact(context: ServiceContext, factId: string): Promise<void> {
  return writeRecords(context, (transaction) => transaction.remove([factId]));
}
