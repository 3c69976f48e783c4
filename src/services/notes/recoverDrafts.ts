import { hasUnsavedContent } from "@/domain/notes/noteDraft";

import { discardDraft } from "./drafts";
import { noteDrafts } from "../database/schema/deviceTables";
import type { ServiceContext } from "../serviceContext";
import { attachRecordedAudio } from "./recording";

/** Runs at launch, before any new draft exists. It repairs what a killed app left unfinished. */
export async function recoverDrafts(context: ServiceContext): Promise<void> {
  const drafts = await context.database.read((db) => db.select().from(noteDrafts));
  for (const draft of drafts) {
    if (draft.status === "recording") await attachRecordedAudio(context, draft.id);
    else if (!hasUnsavedContent(draft)) await discardDraft(context, draft.id);
  }
}
