import { type ReactElement, useState } from "react";

import { useContactSelection } from "@/hooks/contacts/useContactSelection";
import { useAddressBook, useImportContacts } from "@/state/contacts";

import {
  AddressBookError,
  AddressBookLoading,
  ContactImportProgress,
  ContactImportSummary,
} from "./ContactImportStates";
import { ContactPicker } from "./ContactPicker";

/** Holds the selection, so that it survives a failed import. */
export function ContactImport(): ReactElement {
  const { addressBook, isError, reload } = useAddressBook();
  const selection = useContactSelection(addressBook?.matches);
  const importContacts = useImportContacts();
  const [progressFraction, setProgressFraction] = useState(0);

  if (importContacts.isSuccess) return <ContactImportSummary result={importContacts.data} />;
  if (importContacts.isPending) return <ContactImportProgress fraction={progressFraction} />;
  if (isError) return <AddressBookError onRetry={reload} />;
  if (!addressBook) return <AddressBookLoading />;

  const request = {
    contacts: addressBook.contacts,
    selectedIds: selection.selectedIds,
    onProgress: setProgressFraction,
  };
  return (
    <ContactPicker
      addressBook={addressBook}
      selection={selection}
      onAccessChange={reload}
      onImport={(groupNames) =>
        importContacts.mutate({ ...request, groupNames }, { onError: () => setProgressFraction(0) })
      }
    />
  );
}
