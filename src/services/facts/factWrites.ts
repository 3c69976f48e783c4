import { eq } from "drizzle-orm";

import { factTextSchema, interestSchema } from "@/domain/inputSchemas";
import type { Fact } from "@/domain/records/records";
import { normalizeText } from "@/domain/text/normalizeText";
import { parseInput } from "@/domain/validation";

import { facts } from "../database/schema/recordTables";
import type { RecordTransaction } from "../records/recordTransaction";

/** Inserts one fact per text, except for texts that the person already has in that kind. */
export async function insertMissingFacts(
  transaction: RecordTransaction,
  fields: Pick<Fact, "personId" | "noteId" | "kind">,
  texts: readonly string[],
): Promise<void> {
  if (texts.length === 0) return;
  const storedFacts = await transaction.db.select().from(facts).where(eq(facts.personId, fields.personId));
  const knownTexts = new Set(
    storedFacts.filter(({ kind }) => kind === fields.kind).map(({ text }) => normalizeText(text)),
  );

  for (const input of texts) {
    const text = parseInput(fields.kind === "interest" ? interestSchema : factTextSchema, input);
    const normalizedText = normalizeText(text);
    if (knownTexts.has(normalizedText)) continue;
    knownTexts.add(normalizedText);
    await transaction.insert("fact", { ...fields, text });
  }
}
