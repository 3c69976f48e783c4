import type { VisibleGroup } from "@/domain/groups/mergeSameNamedGroups";
import type { PersonSummary } from "@/domain/people/personSummary";

import { countMembers, isMemberOf, readGroups } from "./groupReads";
import { findPersonSummaries } from "../people/personSummaries";
import type { ServiceContext } from "../serviceContext";

export interface GroupSummary extends VisibleGroup {
  memberCount: number;
  recentMembers: PersonSummary[];
}

const RECENT_MEMBER_COUNT = 3;

export function listGroupSummaries({ database }: ServiceContext): Promise<GroupSummary[]> {
  return database.read(async (db) => {
    const summaries: GroupSummary[] = [];
    for (const group of await readGroups(db)) {
      const memberCount = await countMembers(db, group);
      const recentMembers = await findPersonSummaries(db, {
        where: isMemberOf(group),
        limit: Math.min(memberCount, RECENT_MEMBER_COUNT),
      });
      summaries.push({ ...group, memberCount, recentMembers });
    }
    return summaries;
  });
}
