import { formatCount } from "../text/formatText";
import { normalizeText } from "../text/normalizeText";

const SUGGESTED_GROUP_NAMES = ["Family", "Work", "University"];

export function formatMemberCount(memberCount: number): string {
  return memberCount === 0 ? "No one yet" : formatCount(memberCount, "person", "people");
}

/** Returns the suggestions that the user has not created yet. */
export function getSuggestedGroupNames(groups: readonly { name: string }[]): string[] {
  const existingNames = new Set(groups.map(({ name }) => normalizeText(name)));
  return SUGGESTED_GROUP_NAMES.filter((name) => !existingNames.has(normalizeText(name)));
}
