import { UserFacingError } from "@/domain/errors";
import { getFactKey } from "@/domain/facts/factKey";
import { parseFactText } from "@/domain/facts/parseFactText";
import type { Fact, RecordFields } from "@/domain/records/records";

import type { QueryRunner } from "../database/database";
import { readDetailRecords } from "../people/personDetail";
import { getRecord } from "../records/readRecords";
import { writeRecords } from "../records/writeRecords";
import type { ServiceContext } from "../serviceContext";

export type AddFactInput = RecordFields<"fact">;
export type EditFactInput = Pick<Fact, "id" | "text">;

async function assertUniqueFact(db: QueryRunner, fact: AddFactInput & { id?: string }): Promise<void> {
  const { facts } = await readDetailRecords(db, "personId", fact.personId);
  if (facts.some((other) => other.id !== fact.id && getFactKey(other) === getFactKey(fact))) {
    throw new UserFacingError("You’ve already noted that.");
  }
}

export function addFact(context: ServiceContext, input: AddFactInput): Promise<void> {
  return writeRecords(context, async (transaction) => {
    const { id: personId } = await getRecord(transaction.db, "person", input.personId);
    const text = parseFactText(input);
    await assertUniqueFact(transaction.db, input);
    await transaction.insert("fact", { personId, noteId: input.noteId, kind: input.kind, text });
  });
}

export function editFact(context: ServiceContext, input: EditFactInput): Promise<void> {
  return writeRecords(context, async (transaction) => {
    const fact = await getRecord(transaction.db, "fact", input.id);
    const text = parseFactText({ kind: fact.kind, text: input.text });
    await assertUniqueFact(transaction.db, { ...fact, text });
    await transaction.update("fact", fact.id, { text });
  });
}

export function deleteFact(context: ServiceContext, factId: string): Promise<void> {
  return writeRecords(context, (transaction) => transaction.remove([factId]));
}
