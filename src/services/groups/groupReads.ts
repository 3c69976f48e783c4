import { mergeSameNamedGroups, type VisibleGroup } from "@/domain/groups/mergeSameNamedGroups";
import { normalizeText } from "@/domain/text/normalizeText";

import type { QueryRunner } from "../database/database";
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
