import type { Permission } from "./permission";

export interface Contact {
  id: string;
  name: string;
  nickname: string | null;
  /** As the address book stores it: not validated, and `year` can be the placeholder 1604. `month` is 1 to 12. */
  birthday: { day: number; month: number; year?: number } | null;
  photoUri: string | null;
}

export interface ContactListing {
  contacts: Contact[];
  unreadableCount: number;
  /** True when the user shared only some contacts (iOS 18 and later). */
  isAccessLimited: boolean;
}

/** Read-only access to the device's address book. */
export interface ContactSource {
  permission: Permission;
  listContacts(): Promise<ContactListing>;
  /** Returns a JPEG of at most 512 × 512 px without metadata. */
  readPhoto(photoUri: string): Promise<Uint8Array>;
  /** Shows the system's picker that extends limited access. */
  extendAccess(): Promise<void>;
}
