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
