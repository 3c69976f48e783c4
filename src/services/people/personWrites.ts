import { isEqual, isUndefined, omitBy, uniq } from "es-toolkit";

import { UserFacingError } from "@/domain/errors";
import { howWeMetSchema, nicknameSchema, personNameSchema } from "@/domain/inputSchemas";
import type { Birthday } from "@/domain/people/birthday";
import { validateBirthday } from "@/domain/people/validateBirthday";
import type { Person, RecordFields } from "@/domain/records/records";
import { createBirthdayReminderFields } from "@/domain/reminders/createReminderFields";
import { parseInput } from "@/domain/validation";

import { getRecord } from "../records/readRecords";
import type { RecordTransaction } from "../records/recordTransaction";
import { findRemindersOfKind } from "../reminders/findRemindersOfKind";

export type PersonFields = RecordFields<"person">;
export type NewPersonFields = Pick<PersonFields, "name"> & Partial<PersonFields>;

/** Validates the text fields, and fills in the missing ones. */
export function parsePersonFields(fields: NewPersonFields): PersonFields {
  return {
    name: parseInput(personNameSchema, fields.name),
    nickname: parseInput(nicknameSchema, fields.nickname ?? "") || null,
    howWeMet: parseInput(howWeMetSchema, fields.howWeMet ?? "") || null,
    birthday: fields.birthday ? removeUndefinedYear(fields.birthday) : null,
    groupIds: uniq(fields.groupIds ?? []),
    remindersPaused: fields.remindersPaused ?? false,
  };
}

/** A stored birthday has no `year` key when the year is unknown, and an equal input must compare equal. */
function removeUndefinedYear({ day, month, year }: Birthday): Birthday {
  return year === undefined ? { day, month } : { day, month, year };
}

function assertValidBirthday({ today }: RecordTransaction, birthday: Birthday | null): void {
  const error = birthday && validateBirthday(birthday, today);
  if (error) throw new UserFacingError(error.message);
}

/** Leaves `person` with one new birthday reminder, or with none when they have no birthday. */
export async function resetBirthdayReminder(transaction: RecordTransaction, person: Person): Promise<void> {
  const reminders = await findRemindersOfKind(transaction.db, person.id, "birthday");
  await transaction.remove(reminders.map(({ id }) => id));
  if (person.birthday) {
    await transaction.insert(
      "reminder",
      createBirthdayReminderFields(person.id, person.birthday, transaction.today),
    );
  }
}

export async function insertPerson(transaction: RecordTransaction, input: NewPersonFields): Promise<Person> {
  const fields = parsePersonFields(input);
  assertValidBirthday(transaction, fields.birthday);
  const person = await transaction.insert("person", fields);
  if (person.birthday) await resetBirthdayReminder(transaction, person);
  return person;
}

export async function updatePersonFields(
  transaction: RecordTransaction,
  personId: string,
  changes: Partial<PersonFields>,
): Promise<Person> {
  const previous = await getRecord(transaction.db, "person", personId);
  const fields = parsePersonFields({ ...previous, ...omitBy(changes, isUndefined) });
  if (!isEqual(fields.birthday, previous.birthday)) assertValidBirthday(transaction, fields.birthday);

  const person = await transaction.update("person", personId, fields);
  const hasBirthdayMoved =
    person.birthday?.day !== previous.birthday?.day || person.birthday?.month !== previous.birthday?.month;
  if (hasBirthdayMoved) await resetBirthdayReminder(transaction, person);
  return person;
}
