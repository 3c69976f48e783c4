import { omit, sumBy } from "es-toolkit";
import { useState } from "react";

import type { PersonSummary } from "@/domain/people/personSummary";
import type { GroupSummary } from "@/services/groups/listGroupSummaries";

interface MemberSelection {
  /** Only the people whose membership the user has changed. */
  isMemberByPersonId: Record<string, boolean>;
  hasChanges: boolean;
  selectedCount: number;
  isSelected(person: PersonSummary): boolean;
  togglePerson(person: PersonSummary): void;
}

export function useMemberSelection(group: GroupSummary): MemberSelection {
  const [isMemberByPersonId, setIsMemberByPersonId] = useState<Record<string, boolean>>({});
  const changes = Object.values(isMemberByPersonId);

  function isSelected({ id, groupIds }: PersonSummary): boolean {
    return isMemberByPersonId[id] ?? groupIds.some((groupId) => group.recordIds.includes(groupId));
  }

  function togglePerson(person: PersonSummary): void {
    const isMember = !isSelected(person);
    setIsMemberByPersonId((current) =>
      person.id in current ? omit(current, [person.id]) : { ...current, [person.id]: isMember },
    );
  }

  return {
    isMemberByPersonId,
    hasChanges: changes.length > 0,
    selectedCount: group.memberCount + sumBy(changes, (isMember) => (isMember ? 1 : -1)),
    isSelected,
    togglePerson,
  };
}
