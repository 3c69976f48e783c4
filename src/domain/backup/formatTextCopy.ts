import { groupBy, uniq } from "es-toolkit";

import type { CalendarDate } from "../dates/calendarDate";
import type { DateFormatter } from "../dates/dateFormatter";
import type { Person, RecordByType, RecordType, TypedRecord } from "../records/records";
import { isEventReminder } from "../reminders/isEventReminder";
import { joinCaptionParts } from "../text/formatText";

const UNASSIGNED_KEY = "unassigned";

function selectRecords<Type extends RecordType>(
  records: readonly TypedRecord[],
  type: Type,
): RecordByType[Type][] {
  return records.filter((typed) => typed.type === type).map(({ record }) => record as RecordByType[Type]);
}

function formatHeading(title: string): string {
  return `${title}\n${"=".repeat(40)}`;
}

function formatSection(title: string, items: readonly string[]): string[] {
  return items.length === 0 ? [] : [`\n${title}`, ...items.map((item) => `- ${item}`)];
}

function formatProfile(person: Person, groupNames: Map<string, string>, dates: DateFormatter): string[] {
  const fields = {
    Nickname: person.nickname,
    Birthday: person.birthday && dates.formatBirthday(person.birthday),
    "How we met": person.howWeMet,
    Groups: uniq(person.groupIds.flatMap((id) => groupNames.get(id) ?? [])).join(", "),
  };
  return Object.entries(fields).flatMap(([label, value]) => (value ? `${label}: ${value}` : []));
}

function formatChildren(children: readonly TypedRecord[]): string[] {
  const facts = selectRecords(children, "fact").sort((left, right) => left.createdAt - right.createdAt);
  const sections = {
    Interests: facts.filter(({ kind }) => kind === "interest").map(({ text }) => text),
    Details: facts.filter(({ kind }) => kind !== "interest").map(({ text }) => text),
    "Follow-ups": selectRecords(children, "followUp").map(({ text, dueDate, done }) =>
      joinCaptionParts([text, dueDate, done && "done"]),
    ),
    Reminders: selectRecords(children, "reminder")
      .filter(isEventReminder)
      .map(({ eventDate, title }) => `${eventDate}: ${title}`)
      .sort(),
    Notes: selectRecords(children, "note")
      .sort((left, right) => left.recordedAt - right.recordedAt)
      .map(({ recordedOn, transcript }) => `${recordedOn}: ${transcript}`),
  };
  return Object.entries(sections).flatMap(([title, items]) => formatSection(title, items));
}

/** Formats the records for reading without the app. A restore ignores this text. */
export function formatTextCopy(
  records: readonly TypedRecord[],
  today: CalendarDate,
  dates: DateFormatter,
): string {
  const collator = new Intl.Collator();
  const people = selectRecords(records, "person").sort((left, right) =>
    collator.compare(left.name, right.name),
  );
  const personIds = new Set(people.map(({ id }) => id));
  const groupNames = new Map(selectRecords(records, "group").map(({ id, name }) => [id, name]));
  const childrenByPersonId = groupBy(records, ({ record }) =>
    "personId" in record && personIds.has(record.personId) ? record.personId : UNASSIGNED_KEY,
  );

  const blocks = people.map((person) => [
    formatHeading(person.name),
    ...formatProfile(person, groupNames, dates),
    ...formatChildren(childrenByPersonId[person.id] ?? []),
  ]);
  const unassignedNotes = (childrenByPersonId[UNASSIGNED_KEY] ?? []).filter(({ type }) => type === "note");
  if (unassignedNotes.length > 0) {
    blocks.push([formatHeading("Without a person"), ...formatChildren(unassignedNotes)]);
  }
  return [[`Afterword backup, ${today}`], ...blocks].map((lines) => `${lines.join("\n")}\n`).join("\n\n");
}
