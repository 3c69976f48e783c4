import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";

import type { ContactImportResult } from "@/domain/contacts/contactText";
import type { ContactMatch } from "@/domain/contacts/matchContacts";
import { listContactMatches, listContacts } from "@/services/contacts/contactReads";
import { type ContactImportRequest, importContacts } from "@/services/contacts/importContacts";
import type { ContactListing } from "@/services/interfaces/contactSource";

import { useServices } from "./services";
import { type ServiceMutation, useServiceMutation } from "./useServiceMutation";

export interface AddressBook extends ContactListing {
  matches: ContactMatch[];
}

interface AddressBookQuery {
  addressBook: AddressBook | undefined;
  isError: boolean;
  reload(): void;
}

/** Requires the contacts permission. */
export function useAddressBook(): AddressBookQuery {
  const services = useServices();
  // Reading a large address book takes seconds, so change events refetch only the matches.
  const {
    data: listing,
    dataUpdatedAt,
    isError,
    refetch,
  } = useQuery({
    queryKey: ["contacts"],
    queryFn: () => listContacts(services),
    staleTime: "static",
    throwOnError: false,
  });
  const { data: matches } = useQuery({
    queryKey: ["contactMatches", dataUpdatedAt],
    queryFn: listing ? () => listContactMatches(services, listing.contacts) : skipToken,
    placeholderData: keepPreviousData,
  });
  return {
    addressBook: listing && matches && { ...listing, matches },
    isError,
    reload: () => void refetch(),
  };
}

export function useExtendContactAccess(): ServiceMutation {
  return useServiceMutation(({ contactSource }) => contactSource.extendAccess());
}

export function useImportContacts(): ServiceMutation<ContactImportRequest, ContactImportResult> {
  return useServiceMutation(importContacts);
}
