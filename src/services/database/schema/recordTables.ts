import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Birthday } from "@/domain/people/birthday";
import type { Fact, Person, Reminder } from "@/domain/records/records";

// Each table's columns equal its record's fields. Only `writeRecords` writes to them.
// There are no foreign keys and no UNIQUE constraints, because synced records arrive in any order.

const baseColumns = {
  id: text().primaryKey(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
  restoredFromId: text(),
};

export const people = sqliteTable("people", {
  ...baseColumns,
  name: text().notNull(),
  nickname: text(),
  birthday: text({ mode: "json" }).$type<Birthday>(),
  howWeMet: text(),
  groupIds: text({ mode: "json" }).$type<string[]>().notNull(),
  remindersPaused: integer({ mode: "boolean" }).notNull(),
  fieldUpdatedAt: text({ mode: "json" }).$type<Person["fieldUpdatedAt"]>().notNull(),
});

export const groups = sqliteTable("groups", {
  ...baseColumns,
  name: text().notNull(),
});

export const notes = sqliteTable(
  "notes",
  {
    ...baseColumns,
    personId: text().notNull(),
    recordedAt: integer().notNull(),
    recordedOn: text().notNull(),
    durationSec: integer().notNull(),
    audioSizeBytes: integer(),
    waveformLevels: text({ mode: "json" }).$type<number[]>().notNull(),
    transcript: text().notNull(),
  },
  (table) => [index("notes_by_person").on(table.personId, table.recordedAt)],
);

export const facts = sqliteTable(
  "facts",
  {
    ...baseColumns,
    personId: text().notNull(),
    noteId: text(),
    kind: text().$type<Fact["kind"]>().notNull(),
    text: text().notNull(),
  },
  (table) => [index("facts_by_person").on(table.personId), index("facts_by_note").on(table.noteId)],
);

export const followUps = sqliteTable(
  "follow_ups",
  {
    ...baseColumns,
    personId: text().notNull(),
    noteId: text(),
    text: text().notNull(),
    dueDate: text(),
    done: integer({ mode: "boolean" }).notNull(),
  },
  (table) => [index("follow_ups_by_person").on(table.personId), index("follow_ups_by_note").on(table.noteId)],
);

export const reminders = sqliteTable(
  "reminders",
  {
    ...baseColumns,
    personId: text().notNull(),
    noteId: text(),
    followUpId: text(),
    kind: text().$type<Reminder["kind"]>().notNull(),
    title: text().notNull(),
    eventDate: text().notNull(),
    recurring: integer({ mode: "boolean" }).notNull(),
    keepInTouchInterval: text().$type<NonNullable<Reminder["keepInTouchInterval"]>>(),
    snoozedUntil: text(),
    snoozedOccurrenceDate: text(),
    completedOccurrenceDate: text(),
  },
  (table) => [
    index("reminders_by_person").on(table.personId),
    index("reminders_by_note").on(table.noteId),
    index("reminders_by_follow_up").on(table.followUpId),
  ],
);

export const photos = sqliteTable(
  "photos",
  {
    ...baseColumns,
    personId: text().notNull(),
    sizeBytes: integer().notNull(),
  },
  (table) => [index("photos_by_person").on(table.personId)],
);

export const recordTables = {
  person: people,
  group: groups,
  note: notes,
  fact: facts,
  followUp: followUps,
  reminder: reminders,
  photo: photos,
};
