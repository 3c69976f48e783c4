import type { CalendarDate } from "../dates/calendarDate";
import { type Birthday, getNextBirthdayOccurrence } from "../people/birthday";
import type { RecordFields } from "../records/records";

type ReminderFields = RecordFields<"reminder">;

/** The state of a reminder that is neither snoozed nor done. */
export const INITIAL_REMINDER_STATE = {
  snoozedUntil: null,
  snoozedOccurrenceDate: null,
  completedOccurrenceDate: null,
};

export function createReminderFields(
  fields: Pick<ReminderFields, "personId" | "kind" | "eventDate"> & Partial<ReminderFields>,
): ReminderFields {
  return {
    noteId: null,
    followUpId: null,
    title: "",
    recurring: false,
    keepInTouchInterval: null,
    ...INITIAL_REMINDER_STATE,
    ...fields,
  };
}

export function createBirthdayReminderFields(
  personId: string,
  birthday: Birthday,
  today: CalendarDate,
): ReminderFields {
  const eventDate = getNextBirthdayOccurrence(birthday, today);
  return createReminderFields({ personId, kind: "birthday", eventDate, recurring: true });
}
