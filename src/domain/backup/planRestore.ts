import { uniq } from "es-toolkit";

import type { TypedRecord } from "../records/records";
import { createNextVersion } from "../records/recordVersions";
import { mergeRecordVersions } from "../sync/mergeRecordVersions";

export interface LocalState {
  recordsById: ReadonlyMap<string, TypedRecord>;
  deletedIds: ReadonlySet<string>;
}

export interface RecordMatches {
  /** Maps an id in the backup to the id that its record has, or will have, on this device. */
  targetIds: Map<string, string>;
  /** The records that were deleted after the backup. They have no target id. */
  deletedRecords: TypedRecord[];
}

interface RestorePlanOptions {
  includeDeleted: boolean;
  generateId(): string;
  timestamp: number;
}

export interface RestorePlan {
  recordsToStore: TypedRecord[];
  /** The version that this device holds after the restore, by the record's id in the backup. */
  resultsByBackupId: Map<string, TypedRecord>;
}

/** A record and all its restored copies share one original id. */
function getOriginalId({ record }: TypedRecord): string {
  return record.restoredFromId ?? record.id;
}

export function matchRecords(backupRecords: readonly TypedRecord[], local: LocalState): RecordMatches {
  const localIdsByOriginalId = new Map<string, string>();
  for (const [id, typedRecord] of local.recordsById) localIdsByOriginalId.set(getOriginalId(typedRecord), id);

  const matches: RecordMatches = { targetIds: new Map(), deletedRecords: [] };
  const unknownRecords: TypedRecord[] = [];
  for (const typedRecord of backupRecords) {
    const { id } = typedRecord.record;
    const localId = local.recordsById.has(id) ? id : localIdsByOriginalId.get(getOriginalId(typedRecord));
    if (localId) matches.targetIds.set(id, localId);
    else if (local.deletedIds.has(id)) matches.deletedRecords.push(typedRecord);
    else unknownRecords.push(typedRecord);
  }

  // Deleting a person leaves no tombstone for a child that this device never held.
  const deletedIds = new Set(matches.deletedRecords.map(({ record }) => record.id));
  for (const typedRecord of unknownRecords) {
    const { record } = typedRecord;
    if ("personId" in record && deletedIds.has(record.personId)) matches.deletedRecords.push(typedRecord);
    else matches.targetIds.set(record.id, record.id);
  }
  return matches;
}

/** Returns the fields that refer to other records. An id that `newIds` lacks stays unchanged. */
function remapReferences({ record }: TypedRecord, newIds: ReadonlyMap<string, string>): object {
  const remapId = (id: string | null): string | null => (id === null ? null : (newIds.get(id) ?? id));
  return {
    ...("groupIds" in record && { groupIds: uniq(record.groupIds.map(remapId)) }),
    ...("personId" in record && { personId: remapId(record.personId) }),
    ...("noteId" in record && { noteId: remapId(record.noteId) }),
    ...("followUpId" in record && { followUpId: remapId(record.followUpId) }),
  };
}

/** A local record's references change as an ordinary edit, so that the change reaches other devices. */
function linkToNewIds(
  local: TypedRecord,
  backup: TypedRecord | null,
  newIds: ReadonlyMap<string, string>,
  timestamp: number,
): TypedRecord {
  let changes = remapReferences(local, newIds);
  if (local.type === "person" && backup?.type === "person") {
    // A restored group also regains the members that it had at the time of the backup.
    const restoredGroupIds = backup.record.groupIds.filter((id) => newIds.has(id));
    const groupIds = uniq([...local.record.groupIds, ...restoredGroupIds]);
    changes = { groupIds: groupIds.map((id) => newIds.get(id) ?? id) };
  }
  const record = createNextVersion(local.record, changes, timestamp);
  return record === local.record ? local : ({ type: local.type, record } as TypedRecord);
}

function remapIds(backup: TypedRecord, targetIds: ReadonlyMap<string, string>): TypedRecord {
  const id = targetIds.get(backup.record.id) ?? backup.record.id;
  const originalId = getOriginalId(backup);
  const restoredFromId = id === originalId ? null : originalId;
  const record = { ...backup.record, ...remapReferences(backup, targetIds), id, restoredFromId };
  return { type: backup.type, record } as TypedRecord;
}

/** Merges a backup into the local records, with its original timestamps. A deleted id is never used again. */
export function planRestore(
  backupRecords: readonly TypedRecord[],
  local: LocalState,
  { includeDeleted, generateId, timestamp }: RestorePlanOptions,
): RestorePlan {
  const { targetIds, deletedRecords } = matchRecords(backupRecords, local);
  const newIds = new Map(includeDeleted ? deletedRecords.map(({ record }) => [record.id, generateId()]) : []);
  const finalIds = new Map([...targetIds, ...newIds]);

  const plan: RestorePlan = { recordsToStore: [], resultsByBackupId: new Map() };
  for (const backup of backupRecords) {
    const finalId = finalIds.get(backup.record.id);
    if (finalId === undefined) continue;
    const localRecord = local.recordsById.get(finalId);
    const merged = localRecord && mergeRecordVersions(localRecord, remapIds(backup, targetIds));
    const result = merged ? linkToNewIds(merged, backup, newIds, timestamp) : remapIds(backup, finalIds);
    if (result !== localRecord) plan.recordsToStore.push(result);
    plan.resultsByBackupId.set(backup.record.id, result);
  }

  // A record that is newer than the backup can refer to a restored one too.
  const plannedIds = new Set(finalIds.values());
  for (const [id, localRecord] of local.recordsById) {
    if (plannedIds.has(id)) continue;
    const result = linkToNewIds(localRecord, null, newIds, timestamp);
    if (result !== localRecord) plan.recordsToStore.push(result);
  }
  return plan;
}
