import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The soft-delete flag of every record type: a deleted record's content is erased, and its id stays here. */
export const deletedIds = sqliteTable("deleted_ids", {
  id: text().primaryKey(),
});

const verifiedFileColumns = {
  id: text().primaryKey(),
  sizeBytes: integer().notNull(),
  modifiedAt: integer().notNull(),
};

/** The cloud files known to equal their local record. An id without a row is waiting to sync. */
export const verifiedFiles = sqliteTable("verified_files", verifiedFileColumns);

/** The audio and photo files known to be complete both in the cloud and on this device, by record id. */
export const verifiedMediaFiles = sqliteTable("verified_media_files", verifiedFileColumns);
