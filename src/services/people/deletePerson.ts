import { listRecordIds } from "@/domain/people/personRecords";

import { readPersonRecords } from "./personDetail";
import { getRecord } from "../records/readRecords";
import { writeRecords } from "../records/writeRecords";
import type { ServiceContext } from "../serviceContext";

/** Deletes the person and every record of theirs that this device holds. */
export function deletePerson(context: ServiceContext, personId: string): Promise<void> {
  return writeRecords(context, async (transaction) => {
    const person = await getRecord(transaction.db, "person", personId);
    await transaction.remove(listRecordIds(await readPersonRecords(transaction.db, person)));
  });
}
