import { desc, inArray } from "drizzle-orm";

import type { Note } from "@/domain/records/records";

import { notes } from "../database/schema/recordTables";
import { deletedIds } from "../database/schema/syncTables";
import type { ServiceContext } from "../serviceContext";

/**
 * Returns the notes that another device added for a deleted person, newest first. A note whose person has
 * merely not synced yet is not among them. The query costs one index lookup per deleted id, and scans no notes.
 */
export function listUnassignedNotes({ database }: ServiceContext): Promise<Note[]> {
  return database.read((db) =>
    db
      .select()
      .from(notes)
      .where(inArray(notes.personId, db.select().from(deletedIds)))
      .orderBy(desc(notes.recordedAt), notes.id),
  );
}
