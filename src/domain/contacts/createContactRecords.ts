import { union } from "es-toolkit";

import { type ContactMatch, getMissingDetails } from "./matchContacts";
import type { CalendarDate } from "../dates/calendarDate";
import type { Person, TypedRecord } from "../records/records";
import { createFirstVersion, createNextVersion } from "../records/recordVersions";
import { createBirthdayReminderFields } from "../reminders/createReminderFields";

export interface CopiedPhoto {
  id: string;
  sizeBytes: number;
}

interface ImportOptions {
  groupIds: string[];
  timestamp: number;
  today: CalendarDate;
  generateId(): string;
}

interface ImportInput {
  match: ContactMatch;
  /** The record of `match.person`. */
  existingPerson: Person | undefined;
  photo: CopiedPhoto | undefined;
}

function createPersonVersion(
  { match, existingPerson }: ImportInput,
  { groupIds, timestamp, generateId }: ImportOptions,
): Person {
  const { name, nickname, birthday } = match.contact;
  if (!existingPerson) {
    const fields = { name, nickname, birthday, groupIds, howWeMet: null, remindersPaused: false };
    return createFirstVersion("person", generateId(), fields, timestamp);
  }
  const changes = {
    nickname: existingPerson.nickname ?? nickname,
    birthday: existingPerson.birthday ?? birthday,
    groupIds: union(existingPerson.groupIds, groupIds),
  };
  return createNextVersion<"person">(existingPerson, changes, timestamp);
}

/** Returns the new and changed records that import one contact. No existing value is overwritten. */
export function createContactRecords(
  input: ImportInput,
  options: ImportOptions,
): { personId: string; records: TypedRecord[] } {
  const { match, existingPerson, photo } = input;
  const { timestamp, today, generateId } = options;
  const { birthday, photoUri } = getMissingDetails(match);
  const person = createPersonVersion(input, options);
  const records: TypedRecord[] = [];

  if (person !== existingPerson) records.push({ type: "person", record: person });
  if (birthday) {
    const fields = createBirthdayReminderFields(person.id, birthday, today);
    records.push({
      type: "reminder",
      record: createFirstVersion("reminder", generateId(), fields, timestamp),
    });
  }
  if (photoUri && photo) {
    const fields = { personId: person.id, sizeBytes: photo.sizeBytes };
    records.push({ type: "photo", record: createFirstVersion("photo", photo.id, fields, timestamp) });
  }
  return { personId: person.id, records };
}
