import { attempt } from "es-toolkit";
import stringify from "safe-stable-stringify";
import { z } from "zod";

import { RECORD_TYPES, recordSchemas, type TypedRecord } from "../records/records";

const SCHEMA_VERSION = 1;

const versionSchema = z.object({ schemaVersion: z.int().positive() });
const recordTypeSchema = z.object({ type: z.enum(RECORD_TYPES) });
const tombstoneSchema = z.object({ type: z.literal("tombstone"), id: z.guid(), deleted: z.literal(true) });

export type RecordFile =
  | { kind: "record"; typedRecord: TypedRecord }
  | { kind: "tombstone"; id: string }
  | { kind: "newerSchema" }
  | { kind: "invalid" };

export function getRecordFileName(id: string): string {
  return `${id}.json`;
}

/** The keys are sorted, so equal records have equal text on every device. */
function serializeFile(fields: object): string {
  const file: object = { ...fields, schemaVersion: SCHEMA_VERSION };
  return stringify(file);
}

export function serializeRecordFile({ type, record }: TypedRecord): string {
  return serializeFile({ ...record, type, deleted: false });
}

/** A tombstone has no content. Its `updatedAt` is the maximum, so no edit can be newer than a deletion. */
export function serializeTombstoneFile(id: string): string {
  return serializeFile({ id, type: "tombstone", deleted: true, updatedAt: Number.MAX_SAFE_INTEGER });
}

/** Validates the JSON value of a record file. It never throws. */
export function parseRecordValue(value: unknown): RecordFile {
  const version = versionSchema.safeParse(value);
  if (!version.success) return { kind: "invalid" };
  if (version.data.schemaVersion > SCHEMA_VERSION) return { kind: "newerSchema" };

  const type = recordTypeSchema.safeParse(value).data?.type;
  if (type === undefined) {
    const tombstone = tombstoneSchema.safeParse(value);
    return tombstone.success ? { kind: "tombstone", id: tombstone.data.id } : { kind: "invalid" };
  }
  const record = recordSchemas[type].safeParse(value).data;
  return record ? { kind: "record", typedRecord: { type, record } as TypedRecord } : { kind: "invalid" };
}

/** Parses and validates the text of a record file. It never throws. */
export function parseRecordFile(text: string): RecordFile {
  const [syntaxError, value] = attempt((): unknown => JSON.parse(text));
  return syntaxError ? { kind: "invalid" } : parseRecordValue(value);
}
