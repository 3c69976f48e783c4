import type { DetailRecords } from "@/domain/people/personRecords";
import type { RecordType } from "@/domain/records/records";

import type { RecordTransaction } from "../records/recordTransaction";

export async function reassignRecords(
  transaction: RecordTransaction,
  type: Exclude<RecordType, "person" | "group">,
  records: readonly { id: string; personId: string }[],
  personId: string,
): Promise<void> {
  for (const record of records) {
    if (record.personId !== personId) await transaction.update(type, record.id, { personId });
  }
}

export async function reassignDetails(
  transaction: RecordTransaction,
  details: DetailRecords,
  personId: string,
): Promise<void> {
  await reassignRecords(transaction, "fact", details.facts, personId);
  await reassignRecords(transaction, "followUp", details.followUps, personId);
  await reassignRecords(transaction, "reminder", details.reminders, personId);
}
