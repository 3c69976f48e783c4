import type { TypedRecord } from "@/domain/records/records";

/** What one transaction has changed. */
export interface ChangeSet {
  /** The final version of each inserted or updated record, by id. */
  storedRecords: Map<string, TypedRecord>;
  /** The last version of each deleted record that this device held. */
  deletedRecords: TypedRecord[];
  /** Every deleted id, whether or not this device held its record. */
  deletedIds: Set<string>;
  /** The people whose index and schedule rows are out of date. Neither depends on a group or a fact. */
  personIds: Set<string>;
}

export function createChangeSet(): ChangeSet {
  return { storedRecords: new Map(), deletedRecords: [], deletedIds: new Set(), personIds: new Set() };
}

export function addAffectedPeople(changeSet: ChangeSet, typedRecords: readonly TypedRecord[]): void {
  for (const { type, record } of typedRecords) {
    if (type === "group" || type === "fact") continue;
    changeSet.personIds.add(type === "person" ? record.id : record.personId);
  }
}
