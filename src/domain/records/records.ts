import { z } from "zod";

import { calendarDateSchema } from "../dates/calendarDate";
import { birthdaySchema } from "../people/birthday";

// These schemas define every field that syncs or is backed up. Device-local state is never part of a record.

const idSchema = z.guid();
/** Milliseconds since the Unix epoch. */
const timestampSchema = z.int().nonnegative();

const baseRecordSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** The id of the deleted record that a backup restored as this one. */
  restoredFromId: idSchema.nullable(),
});

const personFieldsSchema = z.object({
  name: z.string().min(1),
  nickname: z.string().nullable(),
  birthday: birthdaySchema.nullable(),
  howWeMet: z.string().nullable(),
  groupIds: z.array(idSchema),
  remindersPaused: z.boolean(),
});

export const PERSON_FIELD_NAMES = personFieldsSchema.keyof().options;

const personSchema = baseRecordSchema.extend({
  ...personFieldsSchema.shape,
  /** Concurrent edits of a person merge field by field, using these timestamps. */
  fieldUpdatedAt: z.record(personFieldsSchema.keyof(), timestampSchema),
});

const groupSchema = baseRecordSchema.extend({ name: z.string().min(1) });

const noteSchema = baseRecordSchema.extend({
  personId: idSchema,
  transcript: z.string(),
  recordedAt: timestampSchema,
  /** The local date at the time and place of the recording. */
  recordedOn: calendarDateSchema,
  durationSec: z.int().nonnegative(),
  /** Amplitudes from 0 to 1. */
  waveformLevels: z.array(z.number().min(0).max(1)),
  /** Null for a typed note, and for a note whose audio was not kept. */
  audioSizeBytes: z.int().positive().nullable(),
});

const factSchema = baseRecordSchema.extend({
  personId: idSchema,
  noteId: idSchema.nullable(),
  kind: z.enum(["story", "interest", "detail"]),
  text: z.string().min(1),
});

const followUpSchema = baseRecordSchema.extend({
  personId: idSchema,
  noteId: idSchema.nullable(),
  text: z.string().min(1),
  dueDate: calendarDateSchema.nullable(),
  done: z.boolean(),
});

const reminderSchema = baseRecordSchema.extend({
  personId: idSchema,
  noteId: idSchema.nullable(),
  followUpId: idSchema.nullable(),
  kind: z.enum(["birthday", "trip", "milestone", "followup", "custom", "keepInTouch"]),
  /** Empty for `birthday` and `keepInTouch`, whose text is derived from the person. */
  title: z.string(),
  /**
   * For `birthday`, the first occurrence; later ones are derived from `Person.birthday`.
   * For `keepInTouch`, the start of the interval.
   */
  eventDate: calendarDateSchema,
  recurring: z.boolean(),
  keepInTouchInterval: z.enum(["twoWeeks", "month", "threeMonths", "sixMonths"]).nullable(),
  snoozedUntil: calendarDateSchema.nullable(),
  /** The occurrence that `snoozedUntil` applies to. */
  snoozedOccurrenceDate: calendarDateSchema.nullable(),
  completedOccurrenceDate: calendarDateSchema.nullable(),
});

const photoSchema = baseRecordSchema.extend({ personId: idSchema, sizeBytes: z.int().positive() });

export const recordSchemas = {
  person: personSchema,
  group: groupSchema,
  note: noteSchema,
  fact: factSchema,
  followUp: followUpSchema,
  reminder: reminderSchema,
  photo: photoSchema,
};

export type RecordType = keyof typeof recordSchemas;
export const RECORD_TYPES = Object.keys(recordSchemas) as RecordType[];

export type RecordByType = { [Type in RecordType]: z.infer<(typeof recordSchemas)[Type]> };

export type Person = RecordByType["person"];
export type Group = RecordByType["group"];
export type Note = RecordByType["note"];
export type Fact = RecordByType["fact"];
export type FollowUp = RecordByType["followUp"];
export type Reminder = RecordByType["reminder"];

/** A record paired with its type, as a discriminated union. */
export type TypedRecord = { [Type in RecordType]: { type: Type; record: RecordByType[Type] } }[RecordType];

/** The fields that a use case sets. The write path maintains the others. */
export type RecordFields<Type extends RecordType> = Omit<
  RecordByType[Type],
  keyof z.infer<typeof baseRecordSchema> | "fieldUpdatedAt"
>;
