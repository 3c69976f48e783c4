import { countDistinct, type SQL, sql } from "drizzle-orm";

import { mergeSameNamedGroups, type VisibleGroup } from "@/domain/groups/mergeSameNamedGroups";
import { normalizeText } from "@/domain/text/normalizeText";

import { isOneOf } from "../database/bulkQueries";
import type { QueryRunner } from "../database/database";
import { groupMembers, personIndex } from "../database/schema/personIndexTables";
import { groups } from "../database/schema/recordTables";
import type { ServiceContext } from "../serviceContext";

export async function readGroups(db: QueryRunner): Promise<VisibleGroup[]> {
  return mergeSameNamedGroups(await db.select().from(groups));
}

export async function findGroupByName(db: QueryRunner, name: string): Promise<VisibleGroup | undefined> {
  const normalizedName = normalizeText(name);
  return (await readGroups(db)).find((group) => normalizeText(group.name) === normalizedName);
}

export function listGroups({ database }: ServiceContext): Promise<VisibleGroup[]> {
  return database.read(readGroups);
}

/** A condition on `person_index`. */
export function isMemberOf(group: VisibleGroup): SQL {
  return sql`EXISTS (SELECT 1 FROM ${groupMembers}
    WHERE ${groupMembers.personId} = ${personIndex.personId} AND ${isOneOf(groupMembers.groupId, group.recordIds)})`;
}

export async function countMembers(db: QueryRunner, group: VisibleGroup): Promise<number> {
  const [row] = await db
    .select({ memberCount: countDistinct(groupMembers.personId) })
    .from(groupMembers)
    .where(isOneOf(groupMembers.groupId, group.recordIds));
  return row?.memberCount ?? 0;
}
