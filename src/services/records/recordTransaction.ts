import { uniq } from "es-toolkit";

import { type CalendarDate, toCalendarDate } from "@/domain/dates/calendarDate";
import type { RecordByType, RecordFields, RecordType, TypedRecord } from "@/domain/records/records";
import { createFirstVersion, createNextVersion } from "@/domain/records/recordVersions";

import { addAffectedPeople, type ChangeSet } from "./changeSet";
import { findTypedRecords, getRecord } from "./readRecords";
import { isOneOf, upsertRows } from "../database/bulkQueries";
import type { QueryRunner } from "../database/database";
import { recordTables } from "../database/schema/recordTables";
import { deletedIds, verifiedFiles } from "../database/schema/syncTables";
import type { ServiceContext } from "../serviceContext";

export interface RecordTransaction {
  /** For reads and device-local tables. Derived tables are updated only when the transaction ends. */
  db: QueryRunner;
  now: Date;
  today: CalendarDate;
  insert<Type extends RecordType>(
    type: Type,
    fields: RecordFields<Type>,
    id?: string,
  ): Promise<RecordByType[Type]>;
  /** Writes nothing when no field differs. */
  update<Type extends RecordType>(
    type: Type,
    id: string,
    changes: Partial<RecordFields<Type>>,
  ): Promise<RecordByType[Type]>;
  /** Stores records with the timestamps that they already have, as sync, restore and bulk imports need. */
  store(typedRecords: readonly TypedRecord[]): Promise<void>;
  /** Erases the records' content and keeps their ids as tombstones. It never cascades. */
  remove(ids: readonly string[]): Promise<void>;
}

function getTypes(typedRecords: readonly TypedRecord[]): RecordType[] {
  return uniq(typedRecords.map(({ type }) => type));
}

export function createRecordTransaction(
  { clock, idGenerator }: ServiceContext,
  db: QueryRunner,
  changeSet: ChangeSet,
): RecordTransaction {
  const now = clock.now();
  let insertCount = 0;

  async function writeRows(typedRecords: readonly TypedRecord[]): Promise<void> {
    for (const type of getTypes(typedRecords)) {
      const rows = typedRecords.filter((typed) => typed.type === type).map(({ record }) => record);
      await upsertRows(db, recordTables[type], rows);
    }
    const ids = typedRecords.map(({ record }) => record.id);
    await db.delete(verifiedFiles).where(isOneOf(verifiedFiles.id, ids));
    for (const typedRecord of typedRecords) changeSet.storedRecords.set(typedRecord.record.id, typedRecord);
    addAffectedPeople(changeSet, typedRecords);
  }

  return {
    db,
    now,
    today: toCalendarDate(now),

    async insert(type, fields, id = idGenerator.generateId()) {
      // Consecutive timestamps make `createdAt` preserve the order of one transaction's inserts.
      const record = createFirstVersion(type, id, fields, now.getTime() + insertCount++);
      await writeRows([{ type, record } as TypedRecord]);
      return record;
    },

    async update(type, id, changes) {
      const previousRecord = await getRecord(db, type, id);
      const record = createNextVersion(previousRecord, changes, now.getTime());
      if (record === previousRecord) return record;
      addAffectedPeople(changeSet, [{ type, record: previousRecord } as TypedRecord]);
      await writeRows([{ type, record } as TypedRecord]);
      return record;
    },

    async store(typedRecords) {
      if (typedRecords.length === 0) return;
      const ids = typedRecords.map(({ record }) => record.id);
      addAffectedPeople(changeSet, await findTypedRecords(db, ids, getTypes(typedRecords)));
      await writeRows(typedRecords);
    },

    async remove(ids) {
      if (ids.length === 0) return;
      const typedRecords = await findTypedRecords(db, ids);
      for (const type of getTypes(typedRecords)) {
        await db.delete(recordTables[type]).where(isOneOf(recordTables[type].id, ids));
      }
      const tombstones = ids.map((id) => ({ id }));
      await upsertRows(db, deletedIds, tombstones);
      await db.delete(verifiedFiles).where(isOneOf(verifiedFiles.id, ids));

      for (const id of ids) {
        changeSet.storedRecords.delete(id);
        changeSet.deletedIds.add(id);
      }
      changeSet.deletedRecords = changeSet.deletedRecords.concat(typedRecords);
      addAffectedPeople(changeSet, typedRecords);
    },
  };
}
