import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Extraction } from "@/domain/extraction/extraction";
import type { NoteDraftStatus, TranscriptionFailureReason } from "@/domain/notes/noteDraft";
import type { ReviewEdits } from "@/domain/review/reviewEdits";

/** Device-local JSON values, such as the settings. */
export const deviceState = sqliteTable("device_state", {
  key: text().primaryKey(),
  value: text({ mode: "json" }),
});

/** Drafts have their own table so that no query of records, sync or backup can include one. */
export const noteDrafts = sqliteTable("note_drafts", {
  id: text().primaryKey(),
  status: text().$type<NoteDraftStatus>().notNull(),
  failureReason: text().$type<TranscriptionFailureReason>(),
  preselectedPersonId: text(),
  transcript: text().notNull(),
  recordedAt: integer().notNull(),
  recordedOn: text().notNull(),
  durationSec: integer().notNull(),
  waveformLevels: text({ mode: "json" }).$type<number[]>().notNull(),
  audioSizeBytes: integer(),
  extraction: text({ mode: "json" }).$type<Extraction>(),
  edits: text({ mode: "json" }).$type<ReviewEdits>().notNull(),
});
