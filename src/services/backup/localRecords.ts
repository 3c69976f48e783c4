import type { LocalState } from "@/domain/backup/planRestore";
import { RECORD_TYPES, type TypedRecord } from "@/domain/records/records";

import type { QueryRunner } from "../database/database";
import { recordTables } from "../database/schema/recordTables";
import { deletedIds } from "../database/schema/syncTables";

export async function readAllRecords(db: QueryRunner): Promise<TypedRecord[]> {
  const typedRecords: TypedRecord[] = [];
  for (const type of RECORD_TYPES) {
    const records = await db.select().from(recordTables[type]);
    for (const record of records) typedRecords.push({ type, record } as TypedRecord);
  }
  return typedRecords;
}

export async function readLocalState(db: QueryRunner): Promise<LocalState> {
  const typedRecords = await readAllRecords(db);
  const tombstones = await db.select().from(deletedIds);
  return {
    recordsById: new Map(typedRecords.map((typedRecord) => [typedRecord.record.id, typedRecord])),
    deletedIds: new Set(tombstones.map(({ id }) => id)),
  };
}
