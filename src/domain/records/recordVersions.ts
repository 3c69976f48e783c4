import { isEqual } from "es-toolkit";

import { PERSON_FIELD_NAMES, type RecordByType, type RecordFields, type RecordType } from "./records";

function createFieldTimestamps(fieldNames: readonly string[], timestamp: number): Record<string, number> {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, timestamp]));
}

export function createFirstVersion<Type extends RecordType>(
  type: Type,
  id: string,
  fields: RecordFields<Type>,
  timestamp: number,
): RecordByType[Type] {
  const record = { ...fields, id, createdAt: timestamp, updatedAt: timestamp, restoredFromId: null };
  const personMetadata = type === "person" && {
    fieldUpdatedAt: createFieldTimestamps(PERSON_FIELD_NAMES, timestamp),
  };
  return { ...record, ...personMetadata } as unknown as RecordByType[Type];
}

/**
 * Applies `changes`, or returns `record` itself when none of them differs.
 * `updatedAt` always increases, so an edit on a device with a slow clock still wins over the version it edited.
 */
export function createNextVersion<Type extends RecordType>(
  record: RecordByType[Type],
  changes: Partial<RecordFields<Type>>,
  timestamp: number,
): RecordByType[Type] {
  const currentValues: Record<string, unknown> = record;
  const changedEntries = Object.entries(changes).filter(
    ([fieldName, value]) => value !== undefined && !isEqual(value, currentValues[fieldName]),
  );
  if (changedEntries.length === 0) return record;

  const updatedAt = Math.max(timestamp, record.updatedAt + 1);
  const changedFieldNames = changedEntries.map(([fieldName]) => fieldName);
  const personMetadata = "fieldUpdatedAt" in record && {
    fieldUpdatedAt: { ...record.fieldUpdatedAt, ...createFieldTimestamps(changedFieldNames, updatedAt) },
  };
  return { ...record, ...Object.fromEntries(changedEntries), updatedAt, ...personMetadata };
}
