import { type ReactElement, useState } from "react";

import { formatCount } from "@/domain/text/formatText";
import type { ContactSelection } from "@/hooks/contacts/useContactSelection";
import type { AddressBook } from "@/state/contacts";

import { AddressBookNotices } from "./AddressBookNotices";
import { ContactFilterBar } from "./ContactFilterBar";
import { ContactGroupSheet } from "./ContactGroupSheet";
import { ContactRow } from "./ContactRow";
import { ContactsHeader } from "./ContactsHeader";
import { Button } from "../ui/Button";
import { getSegmentPosition, ListCardSegment } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";
import { ScreenList } from "../ui/ScreenList";
import { StickyFooter } from "../ui/StickyFooter";
import { UnsavedChangesGuard } from "../ui/UnsavedChangesGuard";

interface ContactPickerProps {
  addressBook: AddressBook;
  selection: ContactSelection;
  onAccessChange(): void;
  onImport(groupNames: string[]): void;
}

export function ContactPicker({
  addressBook,
  selection,
  onAccessChange,
  onImport,
}: ContactPickerProps): ReactElement {
  const [isChoosingGroup, setIsChoosingGroup] = useState(false);
  const { filter, visibleMatches, selectedIds, toggleContact } = selection;
  const hasContacts = addressBook.contacts.length > 0;
  const importLabel =
    selectedIds.size > 0
      ? `Bring in ${formatCount(selectedIds.size, "person", "people")}`
      : "Choose who to bring in";

  return (
    <Screen header={<ContactsHeader />}>
      {hasContacts && <ContactFilterBar selection={selection} />}
      <ScreenList
        data={visibleMatches}
        extraData={selectedIds}
        keyExtractor={({ contact }) => contact.id}
        scrollResetKey={JSON.stringify(filter)}
        renderItem={({ item, index }) => (
          <ListCardSegment {...getSegmentPosition(index, visibleMatches.length)}>
            <ContactRow match={item} isSelected={selectedIds.has(item.contact.id)} onToggle={toggleContact} />
          </ListCardSegment>
        )}
        ListHeaderComponent={<AddressBookNotices addressBook={addressBook} onAccessChange={onAccessChange} />}
        ListEmptyComponent={
          hasContacts ? (
            <EmptyState
              icon="search-outline"
              title="No contact matches"
              message="Try a different search or filter."
            />
          ) : (
            <EmptyState
              icon="people-outline"
              title="No contacts to bring in"
              message="You can still add people with a voice note, or by hand."
            />
          )
        }
      />
      {hasContacts && (
        <StickyFooter>
          <Button
            label={importLabel}
            disabled={selectedIds.size === 0}
            onPress={() => setIsChoosingGroup(true)}
          />
        </StickyFooter>
      )}
      {isChoosingGroup && (
        <ContactGroupSheet
          title={importLabel}
          onSubmit={onImport}
          onClose={() => setIsChoosingGroup(false)}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={selectedIds.size > 0} />
    </Screen>
  );
}
