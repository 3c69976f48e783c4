import { compact } from "es-toolkit";

import { type ContactMatch, getMissingDetails } from "./matchContacts";
import { formatCount, formatList } from "../text/formatText";

export interface ContactImportResult {
  addedCount: number;
  updatedCount: number;
  failedPhotoCount: number;
}

/** Says what importing the contact would do. Null for a contact that is simply new. */
export function describeContactMatch(match: ContactMatch): string | null {
  const { contact, person, isAmbiguous } = match;
  if (!person) return isAmbiguous ? "Same name as someone here, adds a new person" : null;

  const { nickname, birthday, photoUri } = getMissingDetails(match);
  const additions = compact([nickname && "nickname", birthday && "birthday", photoUri && "photo"]);
  const status = person.name === contact.name ? "Already here" : `Already here as ${person.name}`;
  return additions.length > 0 ? `${status}, adds ${formatList(additions)}` : status;
}

export function describeImportResult({ addedCount, updatedCount, failedPhotoCount }: ContactImportResult): {
  title: string;
  message: string;
} {
  const changes = compact([
    addedCount > 0 && `${formatCount(addedCount, "person", "people")} added`,
    updatedCount > 0 && `${formatCount(updatedCount, "person", "people")} updated`,
  ]);
  return {
    title: changes.length > 0 ? changes.join("\n") : "Everyone was already here",
    message:
      failedPhotoCount > 0
        ? `${formatCount(failedPhotoCount, "photo")} couldn’t be copied. Everything else is saved, and it’s safe to bring the same contacts in again.`
        : "Your phone’s contacts haven’t changed.",
  };
}
