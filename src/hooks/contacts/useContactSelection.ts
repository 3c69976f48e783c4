import { difference, union } from "es-toolkit";
import { useMemo, useState } from "react";

import {
  type ContactFilter,
  filterContactMatches,
  isIncludedInSelectAll,
} from "@/domain/contacts/contactSelection";
import type { ContactMatch } from "@/domain/contacts/matchContacts";

export interface ContactSelection {
  filter: ContactFilter;
  setFilter(filter: ContactFilter): void;
  visibleMatches: ContactMatch[];
  /** Includes the selected contacts that the filter hides. */
  selectedIds: ReadonlySet<string>;
  toggleContact(contactId: string): void;
  /** False when `selectAll` would select nothing more. */
  canSelectMore: boolean;
  /** Acts on the visible contacts, as `deselectAll` does. */
  selectAll(): void;
  deselectAll(): void;
}

function getContactIds(matches: readonly ContactMatch[]): string[] {
  return matches.map(({ contact }) => contact.id);
}

export function useContactSelection(matches: readonly ContactMatch[] | undefined): ContactSelection {
  const [filter, setFilter] = useState<ContactFilter>({ query: "", requiresBirthday: false });
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const visibleMatches = useMemo(() => filterContactMatches(matches ?? [], filter), [matches, filter]);
  const selectAllIds = useMemo(
    () => getContactIds(visibleMatches.filter(isIncludedInSelectAll)),
    [visibleMatches],
  );

  function selectContacts(contactIds: string[]): void {
    setSelectedIds((ids) => new Set(union([...ids], contactIds)));
  }

  function deselectContacts(contactIds: string[]): void {
    setSelectedIds((ids) => new Set(difference([...ids], contactIds)));
  }

  return {
    filter,
    setFilter,
    visibleMatches,
    selectedIds,
    toggleContact: (id) => (selectedIds.has(id) ? deselectContacts([id]) : selectContacts([id])),
    canSelectMore: selectAllIds.some((id) => !selectedIds.has(id)),
    selectAll: () => selectContacts(selectAllIds),
    deselectAll: () => deselectContacts(getContactIds(visibleMatches)),
  };
}
