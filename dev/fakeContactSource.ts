import { delay } from "es-toolkit";

import type { Contact, ContactSource } from "@/services/interfaces/contactSource";

import type { FakePermission } from "./fakePermission";

const LIMITED_CONTACT_COUNT = 3;

export interface FakeContactSource extends ContactSource {
  permission: FakePermission;
  contacts: Contact[];
  /** The readable photos, by URI. */
  photos: Map<string, Uint8Array>;
  unreadableCount: number;
  /** Lists only the first three contacts. */
  isAccessLimited: boolean;
  isListingFailing: boolean;
  readDelayMs: number;
}

export function createFakeContactSource(permission: FakePermission): FakeContactSource {
  const source: FakeContactSource = {
    permission,
    contacts: [],
    photos: new Map(),
    unreadableCount: 0,
    isAccessLimited: false,
    isListingFailing: false,
    readDelayMs: 0,
    async listContacts() {
      if (source.readDelayMs > 0) await delay(source.readDelayMs);
      const { contacts, unreadableCount, isAccessLimited, isListingFailing } = source;
      if (isListingFailing) throw new Error("Simulated failure: isListingFailing=true");
      return {
        contacts: isAccessLimited ? contacts.slice(0, LIMITED_CONTACT_COUNT) : contacts,
        unreadableCount,
        isAccessLimited,
      };
    },
    async readPhoto(photoUri) {
      if (source.readDelayMs > 0) await delay(source.readDelayMs);
      const bytes = source.photos.get(photoUri);
      if (!bytes) throw new Error(`Unreadable photo: photoUri=${photoUri}`);
      return bytes;
    },
    async extendAccess() {
      source.isAccessLimited = false;
    },
  };
  return source;
}
