import { addCalendarDays, addCalendarMonths, type CalendarDate, getDateParts } from "../dates/calendarDate";
import { type Birthday, getNextBirthdayOccurrence } from "../people/birthday";
import type { Reminder } from "../records/records";

export type KeepInTouchInterval = NonNullable<Reminder["keepInTouchInterval"]>;

/** The fields that determine when a reminder occurs. */
export interface RecurrenceRule extends Pick<
  Reminder,
  | "kind"
  | "eventDate"
  | "recurring"
  | "keepInTouchInterval"
  | "snoozedUntil"
  | "snoozedOccurrenceDate"
  | "completedOccurrenceDate"
> {
  birthday: Birthday | null;
  lastNoteDate: CalendarDate | null;
}

const INTERVAL_MONTH_COUNTS = { month: 1, threeMonths: 3, sixMonths: 6 };

function addInterval(date: CalendarDate, interval: KeepInTouchInterval): CalendarDate {
  return interval === "twoWeeks"
    ? addCalendarDays(date, 14)
    : addCalendarMonths(date, INTERVAL_MONTH_COUNTS[interval]);
}

export function getLaterDate(date: CalendarDate, otherDate: CalendarDate | null): CalendarDate {
  return otherDate !== null && otherDate > date ? otherDate : date;
}

/** Returns the first yearly occurrence on or after `startDate`. */
function getYearlyOccurrence(rule: RecurrenceRule, startDate: CalendarDate): CalendarDate | null {
  if (rule.kind === "birthday") return rule.birthday && getNextBirthdayOccurrence(rule.birthday, startDate);
  return getNextBirthdayOccurrence(getDateParts(rule.eventDate), getLaterDate(startDate, rule.eventDate));
}

/** Returns the day that `occurrenceDate` is snoozed until, or null when it is not snoozed. */
export function getSnoozeDate(rule: RecurrenceRule, occurrenceDate: CalendarDate): CalendarDate | null {
  return rule.snoozedOccurrenceDate === occurrenceDate ? rule.snoozedUntil : null;
}

function getCurrentYearlyOccurrence(rule: RecurrenceRule, today: CalendarDate): CalendarDate | null {
  const { snoozedUntil, snoozedOccurrenceDate, completedOccurrenceDate } = rule;
  // A snooze that ends after its occurrence keeps that occurrence current.
  const isSnoozedPastOccurrence =
    snoozedOccurrenceDate !== null &&
    snoozedUntil !== null &&
    snoozedOccurrenceDate < today &&
    today <= snoozedUntil;
  const startDate = isSnoozedPastOccurrence ? snoozedOccurrenceDate : today;
  const dayAfterCompletion = completedOccurrenceDate && addCalendarDays(completedOccurrenceDate, 1);
  return getYearlyOccurrence(rule, getLaterDate(startDate, dayAfterCompletion));
}

/**
 * Returns the occurrence to list on `today`, or null when none is left.
 * A task stays current until it is done; a trip or milestone ends with its day.
 */
export function getCurrentOccurrence(rule: RecurrenceRule, today: CalendarDate): CalendarDate | null {
  if (rule.keepInTouchInterval) {
    return addInterval(getLaterDate(rule.eventDate, rule.lastNoteDate), rule.keepInTouchInterval);
  }
  if (rule.recurring) return getCurrentYearlyOccurrence(rule, today);
  if (rule.completedOccurrenceDate === rule.eventDate) return null;

  const isEvent = rule.kind === "trip" || rule.kind === "milestone";
  const isOver = getLaterDate(rule.eventDate, getSnoozeDate(rule, rule.eventDate)) < today;
  return isEvent && isOver ? null : rule.eventDate;
}

/** Returns the occurrence after `occurrenceDate`, or null when the reminder does not repeat. */
export function getFollowingOccurrence(
  rule: RecurrenceRule,
  occurrenceDate: CalendarDate,
): CalendarDate | null {
  if (rule.keepInTouchInterval) return addInterval(occurrenceDate, rule.keepInTouchInterval);
  return rule.recurring ? getYearlyOccurrence(rule, addCalendarDays(occurrenceDate, 1)) : null;
}
