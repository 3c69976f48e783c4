import { countBy } from "es-toolkit";

import type { RecordType, TypedRecord } from "../records/records";
import { formatCount, formatList } from "../text/formatText";

const MAX_LISTED_NAME_COUNT = 3;

export interface BackupContents {
  personCount: number;
  noteCount: number;
  reminderCount: number;
  recordingCount: number;
  photoCount: number;
}

function countByType(records: readonly TypedRecord[]): Partial<Record<RecordType, number>> {
  return countBy(records, ({ type }) => type);
}

export function countContents(
  records: readonly TypedRecord[],
  mediaOwners: readonly TypedRecord[],
): BackupContents {
  const recordCounts = countByType(records);
  const mediaCounts = countByType(mediaOwners);
  return {
    personCount: recordCounts.person ?? 0,
    noteCount: recordCounts.note ?? 0,
    reminderCount: recordCounts.reminder ?? 0,
    recordingCount: mediaCounts.note ?? 0,
    photoCount: mediaCounts.photo ?? 0,
  };
}

/** Returns, for example, "Lena, 2 notes and 5 details", or null for no records. */
export function describeRecords(records: readonly TypedRecord[]): string | null {
  const names = records.flatMap(({ type, record }) => (type === "person" ? record.name : []));
  const { note = 0, group = 0, photo = 0, reminder = 0, fact = 0, followUp = 0 } = countByType(records);
  const counts = Object.entries({ note, group, photo, reminder, detail: fact + followUp });
  const phrases = [
    ...(names.length > MAX_LISTED_NAME_COUNT ? [formatCount(names.length, "person", "people")] : names),
    ...counts.filter(([, count]) => count > 0).map(([noun, count]) => formatCount(count, noun)),
  ];
  return phrases.length > 0 ? formatList(phrases) : null;
}

/** Uses decimal units, as both systems' file managers do. */
export function formatByteCount(byteCount: number): string {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 1e6) return `${Math.ceil(byteCount / 1e6)} MB`;
  return `${Math.ceil(byteCount / 1e3)} KB`;
}
