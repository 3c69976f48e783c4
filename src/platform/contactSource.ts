import {
  type ContactDetails,
  ContactField,
  getPermissionsAsync,
  Contact as NativeContact,
  requestPermissionsAsync,
} from "expo-contacts";
import { Platform } from "react-native";

import type { Contact, ContactListing, ContactSource } from "@/services/interfaces/contactSource";

import { logger } from "./logger";
import { createPermission } from "./permission";
import { readResizedJpeg } from "./photos/readResizedJpeg";

type NativeDetails = Partial<ContactDetails> & { id: string };

/**
 * Android rejects `BIRTHDAY`, and lists birthdays in `DATES` and nicknames in `EXTRA_NAMES`.
 * iOS copies every requested image into the cache, so it is asked for thumbnails only.
 */
const FIELDS =
  Platform.OS === "ios"
    ? [ContactField.FULL_NAME, ContactField.NICKNAME, ContactField.BIRTHDAY, ContactField.THUMBNAIL]
    : [ContactField.FULL_NAME, ContactField.EXTRA_NAMES, ContactField.DATES, ContactField.IMAGE];

function getNickname({ nickname, extraNames }: NativeDetails): string | null {
  const extraName = extraNames?.find(
    ({ label, name }) => name && label !== "maidenName" && label !== "initials",
  );
  return (nickname ?? extraName?.name)?.trim() || null;
}

function getBirthday({ birthday, dates }: NativeDetails): Contact["birthday"] {
  const date = birthday ?? dates?.find(({ label }) => label === "birthday")?.date;
  // A missing year is declared as undefined, but arrives as null.
  return date ? { day: date.day, month: date.month, year: date.year ?? undefined } : null;
}

function toContact(details: NativeDetails): Contact {
  const nickname = getNickname(details);
  return {
    id: details.id,
    name: details.fullName?.trim() || (nickname ?? ""),
    nickname,
    birthday: getBirthday(details),
    photoUri: details.thumbnail ?? details.image ?? null,
  };
}

/** Returns null for each contact that cannot be read. */
async function readAllDetails(): Promise<(NativeDetails | null)[]> {
  try {
    return await NativeContact.getAllDetails(FIELDS);
  } catch (error) {
    // On Android, one date in a nonstandard format fails the whole query.
    logger.logError("getAllDetails", error);
    const nativeContacts = await NativeContact.getAll();
    const results = await Promise.allSettled(nativeContacts.map((contact) => contact.getDetails(FIELDS)));
    return results.map((result) => (result.status === "fulfilled" ? result.value : null));
  }
}

async function listContacts(): Promise<ContactListing> {
  const [allDetails, { accessPrivileges }] = await Promise.all([readAllDetails(), getPermissionsAsync()]);
  const readableDetails = allDetails.filter((details) => details !== null);
  return {
    contacts: readableDetails.map(toContact).filter((contact) => contact.name !== ""),
    unreadableCount: allDetails.length - readableDetails.length,
    isAccessLimited: accessPrivileges === "limited",
  };
}

export const contactSource: ContactSource = {
  permission: createPermission(getPermissionsAsync, requestPermissionsAsync),
  listContacts,
  readPhoto: readResizedJpeg,
  async extendAccess() {
    await NativeContact.presentAccessPicker();
  },
};
