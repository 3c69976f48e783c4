import { type SQL, sql } from "drizzle-orm";

import { type CloudFile, getCloudFileId } from "@/domain/sync/cloudFiles";

import { upsertRows } from "../database/bulkQueries";
import type { QueryRunner } from "../database/database";
import { notes, photos, recordTables } from "../database/schema/recordTables";
import { deletedIds, verifiedFiles, verifiedMediaFiles } from "../database/schema/syncTables";

// SQLite compares the listing with the tables, so an idle pass loads no row into JavaScript.

type VerifiedFileTable = typeof verifiedFiles | typeof verifiedMediaFiles;

const LOCAL_IDS_QUERY = sql.join(
  [...Object.values(recordTables), deletedIds].map((table) => sql`SELECT id FROM ${table}`),
  sql` UNION ALL `,
);

async function selectIds(db: QueryRunner, query: SQL): Promise<string[]> {
  const rows = await db.values<[string]>(query);
  return rows.map(([id]) => id);
}

export async function markFilesVerified(
  db: QueryRunner,
  table: VerifiedFileTable,
  files: readonly CloudFile[],
): Promise<void> {
  const rows = files.map((file) => ({ ...file, id: getCloudFileId(file) }));
  await upsertRows(db, table, rows);
}

/** Deletes each row whose file is not listed with the same size and modification time. */
export async function invalidateChangedFiles(
  db: QueryRunner,
  table: VerifiedFileTable,
  filesById: ReadonlyMap<string, CloudFile>,
): Promise<void> {
  const keys = Array.from(filesById, ([id, file]) => `${id} ${file.sizeBytes} ${file.modifiedAt}`);
  await db.run(
    sql`DELETE FROM ${table} WHERE id || ' ' || size_bytes || ' ' || modified_at
        NOT IN (SELECT value FROM json_each(${JSON.stringify(keys)}))`,
  );
}

export async function clearVerifiedFiles(db: QueryRunner): Promise<void> {
  await db.delete(verifiedFiles);
  await db.delete(verifiedMediaFiles);
}

/** Returns each listed, local or deleted id whose record file is not verified, in primary key order. */
export function findUnverifiedRecordIds(db: QueryRunner, listedIds: readonly string[]): Promise<string[]> {
  return selectIds(
    db,
    sql`SELECT DISTINCT id
        FROM (${LOCAL_IDS_QUERY} UNION ALL SELECT value FROM json_each(${JSON.stringify(listedIds)}))
        WHERE id NOT IN (SELECT id FROM ${verifiedFiles})
        ORDER BY id`,
  );
}

export async function hasUnverifiedRecords(db: QueryRunner): Promise<boolean> {
  const ids = await selectIds(
    db,
    sql`SELECT id FROM (${LOCAL_IDS_QUERY}) WHERE id NOT IN (SELECT id FROM ${verifiedFiles}) LIMIT 1`,
  );
  return ids.length > 0;
}

/** Returns the ids of the records whose audio or photo is not verified, newest first. */
export function findUnverifiedMediaIds(db: QueryRunner): Promise<string[]> {
  return selectIds(
    db,
    sql`SELECT id
        FROM (SELECT id, created_at FROM ${notes} WHERE audio_size_bytes IS NOT NULL
              UNION ALL SELECT id, created_at FROM ${photos})
        WHERE id NOT IN (SELECT id FROM ${verifiedMediaFiles})
        ORDER BY created_at DESC`,
  );
}

/** Returns those of `ids` that are neither a local record nor deleted. */
export function findUnknownIds(db: QueryRunner, ids: readonly string[]): Promise<string[]> {
  return selectIds(
    db,
    sql`SELECT value FROM json_each(${JSON.stringify(ids)}) EXCEPT SELECT id FROM (${LOCAL_IDS_QUERY})`,
  );
}
