import type { CalendarDate } from "../dates/calendarDate";
import { MAX_NAME_LENGTH } from "../inputSchemas";
import type { Birthday } from "../people/birthday";
import { validateBirthday } from "../people/validateBirthday";
import { collapseWhitespace } from "../text/normalizeText";

export interface ContactDetails {
  id: string;
  name: string;
  nickname: string | null;
  birthday: Birthday | null;
  photoUri: string | null;
}

function sanitizeName(name: string): string {
  const characters = Array.from(collapseWhitespace(name).normalize("NFC"));
  return characters.slice(0, MAX_NAME_LENGTH).join("").trim();
}

/** Keeps the day and month when only the year is invalid, as Apple's placeholder 1604 is. */
function sanitizeBirthday({ day, month, year }: Birthday, today: CalendarDate): Birthday | null {
  if (validateBirthday({ day, month }, today)) return null;
  if (year === undefined || validateBirthday({ day, month, year }, today)) return { day, month };
  return { day, month, year };
}

/** Returns `contact` with values that are valid for a person, or null when it has no name and no nickname. */
export function sanitizeContact(contact: ContactDetails, today: CalendarDate): ContactDetails | null {
  const nickname = sanitizeName(contact.nickname ?? "");
  const name = sanitizeName(contact.name) || nickname;
  if (name === "") return null;
  return {
    ...contact,
    name,
    nickname: nickname === "" || nickname === name ? null : nickname,
    birthday: contact.birthday && sanitizeBirthday(contact.birthday, today),
  };
}
