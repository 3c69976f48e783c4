import { UserFacingError } from "@/domain/errors";
import type { VisibleGroup } from "@/domain/groups/mergeSameNamedGroups";
import { groupNameSchema } from "@/domain/inputSchemas";
import { parseInput } from "@/domain/validation";

import { findGroupByName } from "./groupReads";
import type { QueryRunner } from "../database/database";
import { findRecords } from "../records/readRecords";
import { writeRecords } from "../records/writeRecords";
import type { ServiceContext } from "../serviceContext";

export interface GroupRename {
  group: VisibleGroup;
  name: string;
}

export interface MembershipUpdate {
  group: VisibleGroup;
  /** Only the people whose membership changes. */
  isMemberByPersonId: Record<string, boolean>;
}

async function parseUniqueName(db: QueryRunner, input: string, renamedGroup?: VisibleGroup): Promise<string> {
  const name = parseInput(groupNameSchema, input);
  const existingGroup = await findGroupByName(db, name);
  if (existingGroup && existingGroup.id !== renamedGroup?.id) {
    throw new UserFacingError(`You already have a group called “${existingGroup.name}”.`);
  }
  return name;
}

export function createGroup(context: ServiceContext, input: string): Promise<VisibleGroup> {
  return writeRecords(context, async (transaction) => {
    const { id, name } = await transaction.insert("group", {
      name: await parseUniqueName(transaction.db, input),
    });
    return { id, name, recordIds: [id] };
  });
}

export function renameGroup(context: ServiceContext, { group, name: input }: GroupRename): Promise<void> {
  return writeRecords(context, async (transaction) => {
    const name = await parseUniqueName(transaction.db, input, group);
    for (const id of group.recordIds) await transaction.update("group", id, { name });
  });
}

/** The members are not rewritten: readers ignore a deleted group's id, and a rewrite could undo another device's edit. */
export function deleteGroup(context: ServiceContext, group: VisibleGroup): Promise<void> {
  return writeRecords(context, (transaction) => transaction.remove(group.recordIds));
}

export function updateMemberships(
  context: ServiceContext,
  { group, isMemberByPersonId }: MembershipUpdate,
): Promise<void> {
  return writeRecords(context, async (transaction) => {
    for (const person of await findRecords(transaction.db, "person", Object.keys(isMemberByPersonId))) {
      const otherGroupIds = person.groupIds.filter((id) => !group.recordIds.includes(id));
      const groupIds = isMemberByPersonId[person.id] ? [...otherGroupIds, group.id] : otherGroupIds;
      await transaction.update("person", person.id, { groupIds });
    }
  });
}
