import { millisecondsInMinute } from "date-fns/constants";

import type { RecordType } from "@/domain/records/records";

import { type Environment, MAX_CLOCK_SKEW_MS } from "./environment";

type Fields = Record<string, unknown>;

/** The newest edit of a field. Edits with equal timestamps are all acceptable, provided that devices agree. */
interface ExpectedField {
  timestamp: number;
  values: unknown[];
}

export interface ExpectedRecord {
  type: RecordType;
  creationTimeMs: number;
  fields: Map<string, ExpectedField>;
  mediaBytes: Uint8Array | null;
  isDeleted: boolean;
}

export type ReferenceModel = ReturnType<typeof createReferenceModel>;

/** Every text field of a record starts with this marker, which makes leftover content searchable. */
export function getContentMarker(id: string) {
  return `content${id.slice(-6)}x`;
}

/** The expected outcome, computed from the user's actions alone. It shares no code with the merge. */
export function createReferenceModel(environment: Environment) {
  const records = new Map<string, ExpectedRecord>();
  let deleteAllReachMs = -Infinity;

  function addEdit(id: string, fields: Fields, timestamp: number) {
    const expectedFields = records.get(id)!.fields;
    for (const [name, value] of Object.entries(fields)) {
      const newest = expectedFields.get(name);
      if (!newest || timestamp > newest.timestamp) expectedFields.set(name, { timestamp, values: [value] });
      else if (timestamp === newest.timestamp) newest.values.push(value);
    }
  }

  return {
    records,
    addEdit,
    addRecord(id: string, type: RecordType, mediaBytes: Uint8Array | null) {
      records.set(id, {
        type,
        creationTimeMs: environment.timeMs,
        fields: new Map(),
        mediaBytes,
        isDeleted: false,
      });
    },
    addDeletion(id: string) {
      records.get(id)!.isDeleted = true;
    },
    addDeleteAll() {
      deleteAllReachMs = environment.timeMs + 2 * MAX_CLOCK_SKEW_MS + millisecondsInMinute;
    },
    /** Whether "Delete all data" reaches another device's record depends on when that device uploaded it. */
    isDeletionAllowed: ({ creationTimeMs }: ExpectedRecord) => creationTimeMs <= deleteAllReachMs,
  };
}
