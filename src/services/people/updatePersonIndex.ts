import { max } from "drizzle-orm";
import { groupBy, keyBy } from "es-toolkit";

import { getGivenName, getSortName } from "@/domain/people/names";
import { getPhoneticCodes } from "@/domain/people/phoneticCodes";
import { findNewestRecord } from "@/domain/records/findNewestRecord";
import { normalizeText } from "@/domain/text/normalizeText";

import { isOneOf, upsertRows } from "../database/bulkQueries";
import type { QueryRunner } from "../database/database";
import { groupMembers, personIndex } from "../database/schema/personIndexTables";
import { notes, photos } from "../database/schema/recordTables";
import { findRecords } from "../records/readRecords";

type PhoneticColumns = Pick<typeof personIndex.$inferSelect, "primaryPhoneticCode" | "alternatePhoneticCode">;

function getPhoneticColumns(name: string): PhoneticColumns {
  const [primaryPhoneticCode = null, alternatePhoneticCode = null] = getPhoneticCodes(getGivenName(name));
  return { primaryPhoneticCode, alternatePhoneticCode };
}

/** Rebuilds the `person_index` and `group_members` rows of `personIds`. */
export async function updatePersonIndex(db: QueryRunner, personIds: readonly string[]): Promise<void> {
  const people = await findRecords(db, "person", personIds);
  const photoRows = await db.select().from(photos).where(isOneOf(photos.personId, personIds));
  const lastNoteRows = await db
    .select({
      personId: notes.personId,
      recordedAt: max(notes.recordedAt),
      recordedOn: max(notes.recordedOn),
    })
    .from(notes)
    .where(isOneOf(notes.personId, personIds))
    .groupBy(notes.personId);
  const photosByPersonId = groupBy(photoRows, ({ personId }) => personId);
  const lastNoteByPersonId = keyBy(lastNoteRows, ({ personId }) => personId);

  const indexRows = people.map(({ id, name, nickname }) => ({
    personId: id,
    normalizedName: normalizeText(name),
    normalizedGivenName: normalizeText(getGivenName(name)),
    normalizedNickname: nickname === null ? null : normalizeText(nickname),
    sortName: getSortName(name),
    ...getPhoneticColumns(name),
    lastInteractionAt: lastNoteByPersonId[id]?.recordedAt ?? 0,
    lastNoteDate: lastNoteByPersonId[id]?.recordedOn ?? null,
    photoId: findNewestRecord(photosByPersonId[id] ?? [])?.id ?? null,
  }));
  const memberRows = people.flatMap(({ id, groupIds }) =>
    groupIds.map((groupId) => ({ groupId, personId: id })),
  );

  await db.delete(personIndex).where(isOneOf(personIndex.personId, personIds));
  await db.delete(groupMembers).where(isOneOf(groupMembers.personId, personIds));
  await upsertRows(db, personIndex, indexRows);
  await upsertRows(db, groupMembers, memberRows);
}
