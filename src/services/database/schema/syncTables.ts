import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The soft-delete flag of every record type: a deleted record's content is erased, and its id stays here. */
export const deletedIds = sqliteTable("deleted_ids", {
  id: text().primaryKey(),
});

/** The cloud files known to equal their local record. An id without a row is waiting to sync. */
export const verifiedFiles = sqliteTable("verified_files", {
  id: text().primaryKey(),
  sizeBytes: integer().notNull(),
  modifiedAt: integer().notNull(),
});
