import { getMediaFile } from "../records/mediaFiles";
import type { TypedRecord } from "../records/records";

/** jszip holds all entries of an archive in memory while it writes them. */
const MAX_PART_MEDIA_BYTES = 250_000_000;
/** jszip cannot write more than 65,535 entries. */
const MAX_PART_MEDIA_COUNT = 20_000;

/** The content of one archive. */
export interface BackupPart {
  records: TypedRecord[];
  /** Those of `records` whose audio or photo is in the archive. */
  mediaOwners: TypedRecord[];
}

/** Always returns at least one group, which may be empty. */
function groupMediaOwners(mediaOwners: readonly TypedRecord[], maxMediaBytes: number): TypedRecord[][] {
  let group: TypedRecord[] = [];
  let groupBytes = 0;
  const groups = [group];
  for (const owner of mediaOwners) {
    const sizeBytes = getMediaFile(owner)?.sizeBytes ?? 0;
    if (groupBytes + sizeBytes > maxMediaBytes || group.length === MAX_PART_MEDIA_COUNT) {
      group = [];
      groupBytes = 0;
      groups.push(group);
    }
    group.push(owner);
    groupBytes += sizeBytes;
  }
  return groups;
}

function selectParents(records: readonly TypedRecord[], children: readonly TypedRecord[]): TypedRecord[] {
  const personIds = new Set(children.flatMap(({ record }) => ("personId" in record ? record.personId : [])));
  return records.filter(({ type, record }) => type === "group" || personIds.has(record.id));
}

/**
 * The first part holds every record. A further part repeats the records of its media, their people and the
 * groups, so that it can be restored before the first.
 */
export function splitIntoParts(
  records: TypedRecord[],
  mediaOwners: readonly TypedRecord[],
  maxMediaBytes = MAX_PART_MEDIA_BYTES,
): BackupPart[] {
  return groupMediaOwners(mediaOwners, maxMediaBytes).map((group, index) => ({
    records: index === 0 ? records : selectParents(records, group).concat(group),
    mediaOwners: group,
  }));
}
