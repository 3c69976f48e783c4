import { difference, pick } from "es-toolkit";

import { type MergeChoices, type MergePair, mergePersonRecords } from "@/domain/people/personMerge";
import { listRecordIds } from "@/domain/people/personRecords";
import { PERSON_FIELD_NAMES } from "@/domain/records/records";

import { readPersonRecords } from "./personDetail";
import { reassignDetails, reassignRecords } from "./reassignRecords";
import { reassignContactLinks } from "../contacts/contactLinks";
import { reassignReviews } from "../notes/reviews";
import { getRecord } from "../records/readRecords";
import { writeRecords } from "../records/writeRecords";
import type { ServiceContext } from "../serviceContext";

export interface MergePeopleInput {
  personId: string;
  otherPersonId: string;
  choices: MergeChoices;
}

/** Returns the id of the merged person. */
export function mergePeople(
  context: ServiceContext,
  { personId, otherPersonId, choices }: MergePeopleInput,
): Promise<string> {
  return writeRecords(context, async (transaction) => {
    const { db } = transaction;
    const pair: MergePair = [
      await readPersonRecords(db, await getRecord(db, "person", personId)),
      await readPersonRecords(db, await getRecord(db, "person", otherPersonId)),
    ];
    const merged = mergePersonRecords(pair, choices);
    const mergedId = merged.person.id;
    const removedId = mergedId === personId ? otherPersonId : personId;

    await transaction.update("person", mergedId, pick(merged.person, PERSON_FIELD_NAMES));
    await reassignRecords(transaction, "note", merged.notes, mergedId);
    await reassignDetails(transaction, merged, mergedId);
    await reassignRecords(transaction, "photo", merged.photos, mergedId);
    await transaction.remove(difference(pair.flatMap(listRecordIds), listRecordIds(merged)));
    await reassignContactLinks(db, removedId, mergedId);
    await reassignReviews(db, removedId, mergedId);
    return mergedId;
  });
}
