import { and, desc, eq } from "drizzle-orm";

import { hasUnsavedContent, type NoteDraft, type NoteDraftStatus } from "@/domain/notes/noteDraft";
import { getAudioFileName } from "@/domain/records/mediaFiles";
import { NO_REVIEW_EDITS } from "@/domain/review/reviewEdits";

import type { QueryRunner } from "../database/database";
import { noteDrafts } from "../database/schema/deviceTables";
import { getToday, logFailure, type ServiceContext } from "../serviceContext";

export async function findDraft(db: QueryRunner, draftId: string): Promise<NoteDraft | null> {
  const [draft] = await db.select().from(noteDrafts).where(eq(noteDrafts.id, draftId));
  return draft ?? null;
}

export function getDraft({ database }: ServiceContext, draftId: string): Promise<NoteDraft | null> {
  return database.read((db) => findDraft(db, draftId));
}

/** Returns the drafts that await the user, newest first. */
export async function listDrafts({ database }: ServiceContext): Promise<NoteDraft[]> {
  const drafts = await database.read((db) =>
    db.select().from(noteDrafts).orderBy(desc(noteDrafts.recordedAt)),
  );
  return drafts.filter(hasUnsavedContent);
}

/** Returns the id of a new, empty draft. */
export async function createDraft(
  context: ServiceContext,
  fields: Pick<NoteDraft, "status" | "preselectedPersonId">,
): Promise<string> {
  const draft = {
    ...fields,
    id: context.idGenerator.generateId(),
    transcript: "",
    recordedAt: context.clock.now().getTime(),
    recordedOn: getToday(context),
    durationSec: 0,
    waveformLevels: [],
    edits: NO_REVIEW_EDITS,
  };
  await context.database.transaction((db) => db.insert(noteDrafts).values(draft));
  return draft.id;
}

/** With `expectedStatus`, it does nothing to a draft that has moved to another status meanwhile. */
export async function updateDraft(
  context: ServiceContext,
  draftId: string,
  changes: Partial<NoteDraft>,
  expectedStatus?: NoteDraftStatus,
): Promise<void> {
  const condition = and(eq(noteDrafts.id, draftId), expectedStatus && eq(noteDrafts.status, expectedStatus));
  await context.database.transaction((db) => db.update(noteDrafts).set(changes).where(condition));
  context.changes.emit("deviceState");
}

/** Deletes the audio before the row, so an interruption never leaves a file without an owner. */
export async function discardDraft(context: ServiceContext, draftId: string): Promise<void> {
  const { database, fileStore } = context;
  await database.transaction(async (db) => {
    // Without a draft, a file of this name belongs to the saved note.
    if (!(await findDraft(db, draftId))) return;
    await fileStore.remove(getAudioFileName(draftId));
    await db.delete(noteDrafts).where(eq(noteDrafts.id, draftId));
  });
  await logFailure(context, "truncateJournal", database.truncateJournal());
  context.changes.emit("deviceState");
}
