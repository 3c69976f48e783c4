import {
  getCurrentOccurrence,
  getFollowingOccurrence,
  getLaterDate,
  getSnoozeDate,
  type RecurrenceRule,
} from "./occurrences";
import { addCalendarDays, type CalendarDate, toCalendarDate, toLocalInstant } from "../dates/calendarDate";
import type { Reminder } from "../records/records";
import type { Settings } from "../settings/settings";

export type TimingSettings = Pick<Settings, "birthdayLeadDays" | "reminderTime">;

export interface FiredNotification {
  occurrenceDate: CalendarDate;
  fireDate: CalendarDate;
}

export interface ReminderTiming {
  /** The day of the event that lists show. */
  occurrenceDate: CalendarDate;
  /** The day from which that occurrence needs attention: its lead day, or the end of its snooze. */
  reminderDate: CalendarDate;
  /** The time of the next notification, or null when none is left. */
  fireAt: number | null;
  /** The occurrence that the next notification is about. It is a later one once the listed one has fired. */
  fireOccurrenceDate: CalendarDate | null;
  /** The time at which this result must be computed again, or null when time alone cannot change it. */
  expiresAt: number | null;
}

function getLeadDate(
  kind: Reminder["kind"],
  occurrenceDate: CalendarDate,
  settings: TimingSettings,
): CalendarDate {
  if (kind === "birthday") return addCalendarDays(occurrenceDate, -settings.birthdayLeadDays);
  return kind === "trip" || kind === "milestone" ? addCalendarDays(occurrenceDate, -1) : occurrenceDate;
}

/** Returns the first `reminderTime` after `now` on a day from `firstDate` to `lastDate`. */
function findReminderTime(
  firstDate: CalendarDate,
  lastDate: CalendarDate,
  reminderTime: string,
  now: Date,
): Date | null {
  const today = toCalendarDate(now);
  const nextPossibleDate = toLocalInstant(today, reminderTime) > now ? today : addCalendarDays(today, 1);
  const date = getLaterDate(firstDate, nextPossibleDate);
  return date <= lastDate ? toLocalInstant(date, reminderTime) : null;
}

/**
 * Returns when a new reminder fires: on its lead day or, once that has passed, at the next reminder time
 * up to the day of the event. Null when no such time is left.
 */
export function computeFireTime(
  kind: Reminder["kind"],
  occurrenceDate: CalendarDate,
  settings: TimingSettings,
  now: Date,
): Date | null {
  return findReminderTime(
    getLeadDate(kind, occurrenceDate, settings),
    occurrenceDate,
    settings.reminderTime,
    now,
  );
}

/** Returns null when the reminder is no longer listed. */
export function computeReminderTiming(
  rule: RecurrenceRule,
  firedNotifications: readonly FiredNotification[],
  settings: TimingSettings,
  now: Date,
): ReminderTiming | null {
  function getReminderDate(occurrenceDate: CalendarDate): CalendarDate {
    return getSnoozeDate(rule, occurrenceDate) ?? getLeadDate(rule.kind, occurrenceDate, settings);
  }

  /** An occurrence fires once, and once more for each snooze. */
  function findFireTime(occurrenceDate: CalendarDate): Date | null {
    const snoozeDate = getSnoozeDate(rule, occurrenceDate);
    const hasFired = firedNotifications.some(
      (fired) =>
        fired.occurrenceDate === occurrenceDate && (snoozeDate === null || fired.fireDate >= snoozeDate),
    );
    if (hasFired) return null;
    const lastDate = getLaterDate(occurrenceDate, snoozeDate);
    return findReminderTime(getReminderDate(occurrenceDate), lastDate, settings.reminderTime, now);
  }

  const occurrenceDate = getCurrentOccurrence(rule, toCalendarDate(now));
  if (occurrenceDate === null) return null;
  const reminderDate = getReminderDate(occurrenceDate);

  let fireOccurrenceDate: CalendarDate | null = occurrenceDate;
  let fireTime = findFireTime(occurrenceDate);
  while (fireTime === null && fireOccurrenceDate !== null) {
    fireOccurrenceDate = getFollowingOccurrence(rule, fireOccurrenceDate);
    fireTime = fireOccurrenceDate === null ? null : findFireTime(fireOccurrenceDate);
  }
  const fireAt = fireTime?.getTime() ?? null;

  const listingEnd = toLocalInstant(addCalendarDays(getLaterDate(occurrenceDate, reminderDate), 1), "00:00");
  const expiresAt = listingEnd > now ? Math.min(listingEnd.getTime(), fireAt ?? Infinity) : fireAt;
  return { occurrenceDate, reminderDate, fireAt, fireOccurrenceDate, expiresAt };
}
