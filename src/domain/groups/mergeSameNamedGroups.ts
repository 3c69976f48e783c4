import { sortBy } from "es-toolkit";

import type { Group } from "../records/records";
import { normalizeText } from "../text/normalizeText";

/** A group as the user sees it. Two devices can each create "Family", and the two records appear as one. */
export interface VisibleGroup {
  /** The smallest of `recordIds`. New members get this id. */
  id: string;
  name: string;
  recordIds: string[];
}

/** Returns the visible groups, sorted by name. */
export function mergeSameNamedGroups(groups: readonly Group[]): VisibleGroup[] {
  const groupsByName = new Map<string, VisibleGroup>();
  for (const { id, name } of sortBy(groups, ["id"])) {
    const normalizedName = normalizeText(name);
    const visibleGroup = groupsByName.get(normalizedName) ?? { id, name, recordIds: [] };
    visibleGroup.recordIds.push(id);
    groupsByName.set(normalizedName, visibleGroup);
  }
  return sortBy([...groupsByName], [([normalizedName]) => normalizedName]).map(([, group]) => group);
}

/** Returns the visible groups that `groupIds` refers to. Ids of deleted groups match none. */
export function selectGroups(groups: readonly VisibleGroup[], groupIds: readonly string[]): VisibleGroup[] {
  return groups.filter(({ recordIds }) => recordIds.some((id) => groupIds.includes(id)));
}
