import { UserFacingError } from "@/domain/errors";
import { RECORD_TYPES, type RecordByType, type RecordType, type TypedRecord } from "@/domain/records/records";

import { isOneOf } from "../database/bulkQueries";
import type { QueryRunner } from "../database/database";
import { recordTables } from "../database/schema/recordTables";
import { deletedIds } from "../database/schema/syncTables";

export async function findRecords<Type extends RecordType>(
  db: QueryRunner,
  type: Type,
  ids: readonly string[],
): Promise<RecordByType[Type][]> {
  const table: (typeof recordTables)[RecordType] = recordTables[type];
  return (await db.select().from(table).where(isOneOf(table.id, ids))) as RecordByType[Type][];
}

/** Throws when the record is missing, which happens when a sync deletes what a screen is showing. */
export async function getRecord<Type extends RecordType>(
  db: QueryRunner,
  type: Type,
  id: string,
): Promise<RecordByType[Type]> {
  const [record] = await findRecords(db, type, [id]);
  if (!record) throw new UserFacingError("That was deleted in the meantime, perhaps on another phone.");
  return record;
}

/** Looks `ids` up in the tables of `types`. */
export async function findTypedRecords(
  db: QueryRunner,
  ids: readonly string[],
  types: readonly RecordType[] = RECORD_TYPES,
): Promise<TypedRecord[]> {
  const typedRecords: TypedRecord[] = [];
  for (const type of types) {
    for (const record of await findRecords(db, type, ids)) typedRecords.push({ type, record } as TypedRecord);
  }
  return typedRecords;
}

/** Returns those of `ids` that have a tombstone. */
export async function findDeletedIds(db: QueryRunner, ids: readonly string[]): Promise<Set<string>> {
  const rows = await db.select().from(deletedIds).where(isOneOf(deletedIds.id, ids));
  return new Set(rows.map(({ id }) => id));
}
