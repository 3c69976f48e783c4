import { compact, isEqual, union } from "es-toolkit";

import { type Birthday, isSameDayAndMonth } from "./birthday";
import { omitKnownDetails } from "./omitKnownDetails";
import { getKeepInTouchInterval, getPhotoId } from "./personDetail";
import type { PersonRecords } from "./personRecords";
import { findNewestRecord } from "../records/findNewestRecord";
import type { Person, Reminder } from "../records/records";
import { isSingleInstanceReminder } from "../reminders/activeReminders";
import type { KeepInTouchInterval } from "../reminders/occurrences";

/** What a person has only one of. */
export interface MergeValues extends Pick<
  Person,
  "name" | "nickname" | "birthday" | "howWeMet" | "remindersPaused"
> {
  photoId: string | null;
  keepInTouchInterval: KeepInTouchInterval | null;
}

export type MergeField = keyof MergeValues;
export type MergePair = readonly [PersonRecords, PersonRecords];

/** The id of the person whose value wins, by field. Without an entry, the first of the pair wins. */
export type MergeChoices = Partial<Record<MergeField, string>>;

const MERGE_FIELDS: MergeField[] = [
  "name",
  "nickname",
  "birthday",
  "howWeMet",
  "photoId",
  "keepInTouchInterval",
  "remindersPaused",
];

export function getMergeValues(records: PersonRecords): MergeValues {
  return {
    ...records.person,
    photoId: getPhotoId(records),
    keepInTouchInterval: getKeepInTouchInterval(records),
  };
}

/** 12 Aug and 12 Aug 1993 agree, so the birthday without a year takes the other one's. */
function completeBirthYear(values: MergeValues, other: MergeValues): MergeValues {
  const lacksYear = values.birthday?.year === undefined && isSameDayAndMonth(values.birthday, other.birthday);
  return lacksYear ? { ...values, birthday: other.birthday } : values;
}

function getComparableValues(pair: MergePair): [MergeValues, MergeValues] {
  const first = getMergeValues(pair[0]);
  const second = getMergeValues(pair[1]);
  return [completeBirthYear(first, second), completeBirthYear(second, first)];
}

/** Returns the fields for which both people have a value, and the values differ. */
export function findMergeConflicts(pair: MergePair): MergeField[] {
  const [first, second] = getComparableValues(pair);
  return MERGE_FIELDS.filter(
    (field) => first[field] !== null && second[field] !== null && !isEqual(first[field], second[field]),
  );
}

function resolveValue<Field extends MergeField>(
  pair: MergePair,
  choices: MergeChoices,
  field: Field,
): MergeValues[Field] {
  const [first, second] = getComparableValues(pair);
  return choices[field] === pair[1].person.id
    ? (second[field] ?? first[field])
    : (first[field] ?? second[field]);
}

/** Keeps an existing birthday and keep-in-touch reminder, because a new one could fire a second time. */
function selectSingleInstanceReminders(
  pair: MergePair,
  birthday: Birthday | null,
  interval: KeepInTouchInterval | null,
): Reminder[] {
  const reminders = pair.flatMap((records) => records.reminders);
  const birthdayReminders = pair
    .filter(({ person }) => isSameDayAndMonth(person.birthday, birthday))
    .flatMap((records) => records.reminders.filter(({ kind }) => kind === "birthday"));
  const keepInTouchReminders = reminders.filter(
    ({ kind, keepInTouchInterval }) => kind === "keepInTouch" && keepInTouchInterval === interval,
  );
  return compact([findNewestRecord(birthdayReminders), findNewestRecord(keepInTouchReminders)]);
}

/**
 * Returns the merged person and the records that they keep, whose `personId` is still unchanged.
 * The smaller id remains, so two devices that merge the same pair do not delete both people between them.
 */
export function mergePersonRecords(pair: MergePair, choices: MergeChoices): PersonRecords {
  const [first, second] = pair;
  const [kept, removed] = first.person.id < second.person.id ? [first, second] : [second, first];
  const birthday = resolveValue(pair, choices, "birthday");
  const photoId = resolveValue(pair, choices, "photoId");
  const movedDetails = omitKnownDetails(removed, kept);
  return {
    person: {
      ...kept.person,
      name: resolveValue(pair, choices, "name"),
      nickname: resolveValue(pair, choices, "nickname"),
      howWeMet: resolveValue(pair, choices, "howWeMet"),
      remindersPaused: resolveValue(pair, choices, "remindersPaused"),
      birthday,
      groupIds: union(kept.person.groupIds, removed.person.groupIds),
    },
    notes: [...kept.notes, ...removed.notes].sort((left, right) => right.recordedAt - left.recordedAt),
    facts: [...kept.facts, ...movedDetails.facts],
    followUps: [...kept.followUps, ...movedDetails.followUps],
    reminders: [
      ...selectSingleInstanceReminders(pair, birthday, resolveValue(pair, choices, "keepInTouchInterval")),
      ...[...kept.reminders, ...movedDetails.reminders].filter(
        (reminder) => !isSingleInstanceReminder(reminder),
      ),
    ],
    photos: [...kept.photos, ...removed.photos].filter(({ id }) => id === photoId),
  };
}
