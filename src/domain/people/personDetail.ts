import type { PersonRecords } from "./personRecords";
import type { CalendarDate } from "../dates/calendarDate";
import type { VisibleGroup } from "../groups/mergeSameNamedGroups";
import { findNewestRecord } from "../records/findNewestRecord";
import { isEventReminder } from "../reminders/isEventReminder";
import type { KeepInTouchInterval } from "../reminders/occurrences";
import type { ScheduledReminder } from "../reminders/scheduledReminder";

/** Everything that Person detail shows. */
export interface PersonDetail extends PersonRecords {
  groups: VisibleGroup[];
  /** Sorted by the date of the event. Empty while the person's reminders are paused. */
  scheduledReminders: ScheduledReminder[];
}

export function getPhotoId({ photos }: PersonRecords): string | null {
  return findNewestRecord(photos)?.id ?? null;
}

export function getLastNoteDate({ notes }: PersonRecords): CalendarDate | null {
  return notes[0]?.recordedOn ?? null;
}

export function getKeepInTouchInterval({ reminders }: PersonRecords): KeepInTouchInterval | null {
  return (
    findNewestRecord(reminders.filter(({ kind }) => kind === "keepInTouch"))?.keepInTouchInterval ?? null
  );
}

/** Leaves out the birthday, follow-ups and keep-in-touch, which the screen shows separately. */
export function selectUpcomingEvents(
  { scheduledReminders }: PersonDetail,
  today: CalendarDate,
): ScheduledReminder[] {
  return scheduledReminders.filter(
    (reminder) => isEventReminder(reminder) && reminder.occurrenceDate >= today,
  );
}
