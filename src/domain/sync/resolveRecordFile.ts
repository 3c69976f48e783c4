import { isEqual } from "es-toolkit";

import { mergeRecordVersions } from "./mergeRecordVersions";
import type { RecordFile } from "./recordFile";
import type { TypedRecord } from "../records/records";

/** What a device holds for an id. */
export type RecordVersion = TypedRecord | "deleted";

/** The version that each side must take. A side that is up to date has none. */
export interface Resolution {
  localUpdate?: RecordVersion;
  cloudUpdate?: RecordVersion;
}

/** `local` is null for an unknown id, and `remote` for a missing file, which never means a deletion. */
export function resolveRecordFile(local: RecordVersion | null, remote: RecordFile | null): Resolution {
  if (remote?.kind === "tombstone") return local === "deleted" ? {} : { localUpdate: "deleted" };
  if (local === "deleted") return { cloudUpdate: "deleted" };
  if (remote?.kind === "newerSchema") return {};
  if (remote?.kind !== "record") return local ? { cloudUpdate: local } : {};
  if (!local) return { localUpdate: remote.typedRecord };

  const merged = mergeRecordVersions(local, remote.typedRecord);
  return {
    localUpdate: merged === local ? undefined : merged,
    cloudUpdate: isEqual(merged, remote.typedRecord) ? undefined : merged,
  };
}

/** A restored record keeps its original `createdAt`, which therefore does not show when it came to exist. */
export function isCreatedBefore(remote: RecordFile | null, timestamp: number): boolean {
  if (remote?.kind !== "record") return false;
  const { createdAt, restoredFromId } = remote.typedRecord.record;
  return restoredFromId === null && createdAt <= timestamp;
}
