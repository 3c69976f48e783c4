import { eq } from "drizzle-orm";
import { uniqBy } from "es-toolkit";

import { getFactKey } from "@/domain/facts/factKey";
import { parseFactText } from "@/domain/facts/parseFactText";
import type { Fact } from "@/domain/records/records";

import { facts } from "../database/schema/recordTables";
import type { RecordTransaction } from "../records/recordTransaction";

/** Inserts one fact per text, except for the facts that the person already has. */
export async function insertMissingFacts(
  transaction: RecordTransaction,
  fields: Pick<Fact, "personId" | "noteId" | "kind">,
  texts: readonly string[],
): Promise<void> {
  if (texts.length === 0) return;
  const storedFacts = await transaction.db.select().from(facts).where(eq(facts.personId, fields.personId));
  const storedKeys = new Set(storedFacts.map(getFactKey));
  const newFacts = texts.map((text) => ({ ...fields, text: parseFactText({ kind: fields.kind, text }) }));

  for (const fact of uniqBy(newFacts, getFactKey)) {
    if (!storedKeys.has(getFactKey(fact))) await transaction.insert("fact", fact);
  }
}
