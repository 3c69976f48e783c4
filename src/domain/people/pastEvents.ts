import { orderBy } from "es-toolkit";

import { getBirthdayOccurrence } from "./birthday";
import { getLastNoteDate } from "./personDetail";
import type { PersonRecords } from "./personRecords";
import { type CalendarDate, getDateParts } from "../dates/calendarDate";
import type { Reminder } from "../records/records";

export interface PastEvent extends Pick<Reminder, "id" | "kind" | "title"> {
  date: CalendarDate;
}

/** Returns the last occurrence before `today`, if there is one. */
function findPreviousOccurrence(
  { eventDate, recurring }: Reminder,
  today: CalendarDate,
): CalendarDate | undefined {
  if (eventDate >= today) return undefined;
  if (!recurring) return eventDate;
  const currentYear = getDateParts(today).year;
  return [currentYear, currentYear - 1]
    .map((year) => getBirthdayOccurrence(getDateParts(eventDate), year))
    .find((date) => date < today);
}

/**
 * Returns the trips and milestones that no note has followed yet, newest first.
 * A note from the day of the event does not count, because it can precede the event.
 */
export function selectPastEvents(records: PersonRecords, today: CalendarDate): PastEvent[] {
  if (records.person.remindersPaused) return [];
  const lastNoteDate = getLastNoteDate(records);
  const events = records.reminders
    .filter(({ kind }) => kind === "trip" || kind === "milestone")
    .flatMap((reminder) => {
      const date = findPreviousOccurrence(reminder, today);
      if (date === undefined || (lastNoteDate !== null && lastNoteDate > date)) return [];
      return [{ id: reminder.id, kind: reminder.kind, title: reminder.title, date }];
    });
  return orderBy(events, ["date"], ["desc"]);
}
