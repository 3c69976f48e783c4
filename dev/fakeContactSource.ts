import type { Contact, ContactSource } from "@/services/interfaces/contactSource";

import type { FakePermission } from "./fakePermission";

export interface FakeContactSource extends ContactSource {
  permission: FakePermission;
  contacts: Contact[];
  unreadableCount: number;
  isAccessLimited: boolean;
}

export function createFakeContactSource(permission: FakePermission): FakeContactSource {
  const source: FakeContactSource = {
    permission,
    contacts: [],
    unreadableCount: 0,
    isAccessLimited: false,
    async listContacts() {
      const { contacts, unreadableCount, isAccessLimited } = source;
      return { contacts, unreadableCount, isAccessLimited };
    },
    readPhoto: async (photoUri) => new TextEncoder().encode(photoUri),
    async extendAccess() {
      source.isAccessLimited = false;
    },
  };
  return source;
}
