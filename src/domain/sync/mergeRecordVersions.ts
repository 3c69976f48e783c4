import { isEqual } from "es-toolkit";
import stringify from "safe-stable-stringify";

import { PERSON_FIELD_NAMES, type Person, type TypedRecord } from "../records/records";

/** On a tie the greater JSON text wins, so that every device selects the same version. */
function selectNewest<Version extends { updatedAt: number }>(left: Version, right: Version): Version {
  if (left.updatedAt !== right.updatedAt) return left.updatedAt > right.updatedAt ? left : right;
  return stringify(left) >= stringify(right) ? left : right;
}

function mergePersonFields(left: Person, right: Person): Person {
  const fields = PERSON_FIELD_NAMES.map((name) =>
    selectNewest(
      { name, value: left[name], updatedAt: left.fieldUpdatedAt[name] },
      { name, value: right[name], updatedAt: right.fieldUpdatedAt[name] },
    ),
  );
  const values = Object.fromEntries(fields.map(({ name, value }) => [name, value]));
  const timestamps = Object.fromEntries(fields.map(({ name, updatedAt }) => [name, updatedAt]));
  return { ...selectNewest(left, right), ...values, fieldUpdatedAt: timestamps as Person["fieldUpdatedAt"] };
}

/**
 * Merges two versions of one record: the newest wins, and for a person the newest of each field.
 * Returns `local` itself when `remote` adds nothing, so `merged !== local` means that it must be stored.
 */
export function mergeRecordVersions(local: TypedRecord, remote: TypedRecord): TypedRecord {
  // An id never changes its type, so such a `remote` is corrupt.
  if (local.type !== remote.type) return local;
  if (local.type === "person" && remote.type === "person") {
    const record = mergePersonFields(local.record, remote.record);
    return isEqual(record, local.record) ? local : { type: "person", record };
  }
  return selectNewest(local.record, remote.record) === local.record ? local : remote;
}
