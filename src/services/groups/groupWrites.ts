import { groupNameSchema } from "@/domain/inputSchemas";
import { parseInput } from "@/domain/validation";

import { findGroupByName } from "./groupReads";
import type { RecordTransaction } from "../records/recordTransaction";

/** Returns the id of each named group, and creates those that do not exist. */
export async function findOrInsertGroups(
  transaction: RecordTransaction,
  names: readonly string[],
): Promise<string[]> {
  const groupIds: string[] = [];
  for (const input of names) {
    const name = parseInput(groupNameSchema, input);
    const group =
      (await findGroupByName(transaction.db, name)) ?? (await transaction.insert("group", { name }));
    groupIds.push(group.id);
  }
  return groupIds;
}
