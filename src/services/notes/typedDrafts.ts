import { and, eq } from "drizzle-orm";

import { typedNoteSchema } from "@/domain/inputSchemas";
import { parseInput } from "@/domain/validation";

import { createDraft, updateDraft } from "./drafts";
import { noteDrafts } from "../database/schema/deviceTables";
import type { ServiceContext } from "../serviceContext";

export interface TypedText {
  draftId: string;
  text: string;
}

export function createTypedDraft(
  context: ServiceContext,
  preselectedPersonId: string | null,
): Promise<string> {
  return createDraft(context, { status: "typing", preselectedPersonId });
}

export function startTyping(context: ServiceContext, draftId: string): Promise<void> {
  return updateDraft(context, draftId, { status: "typing", failureReason: null });
}

/** Stores text of any length. It runs on each keystroke, so it emits no change event. */
export async function storeTypedText(
  { database }: ServiceContext,
  { draftId, text }: TypedText,
): Promise<void> {
  const condition = and(eq(noteDrafts.id, draftId), eq(noteDrafts.status, "typing"));
  await database.transaction((db) => db.update(noteDrafts).set({ transcript: text }).where(condition));
}

/** Moves the draft to `extracting`, from where `processDraft` continues. */
export async function submitTypedText(context: ServiceContext, { draftId, text }: TypedText): Promise<void> {
  const transcript = parseInput(typedNoteSchema, text);
  await updateDraft(context, draftId, { status: "extracting", transcript }, "typing");
}
