import { getISODay } from "date-fns/getISODay";

import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  createCalendarDate,
  getDateParts,
  toLocalInstant,
} from "../../dates/calendarDate";
import { countDaysInMonth } from "../../people/birthday";
import type { Duration } from "../vocabulary/dateWords";

/** 1 searches forward in time, -1 backward. */
export type Direction = 1 | -1;

/** The longest gap between two leap days. */
const MAX_YEAR_GAP = 8;

/** Returns null when the month has no such day. */
export function createValidDate(year: number, month: number, day: number): CalendarDate | null {
  return day <= countDaysInMonth(month, year) ? createCalendarDate(year, month, day) : null;
}

function isReachable(date: CalendarDate, startDate: CalendarDate, direction: Direction): boolean {
  return direction === 1 ? date >= startDate : date <= startDate;
}

/** Returns `day` in the month of `date`, clamped to the length of that month. */
export function setDayOfMonth(date: CalendarDate, day: number): CalendarDate {
  const { year, month } = getDateParts(date);
  return createCalendarDate(year, month, Math.min(day, countDaysInMonth(month, year)));
}

/** Returns `weekday` (1 is Monday) in the Monday-based week of `date`, moved by `weekOffset` weeks. */
export function setWeekday(date: CalendarDate, weekday: number, weekOffset = 0): CalendarDate {
  return addCalendarDays(date, weekday - getISODay(toLocalInstant(date)) + 7 * weekOffset);
}

/** The search includes `startDate`. */
export function findAnnualDate(
  startDate: CalendarDate,
  month: number,
  day: number,
  direction: Direction,
): CalendarDate | null {
  const { year } = getDateParts(startDate);
  for (let offset = 0; offset <= MAX_YEAR_GAP; offset++) {
    const date = createValidDate(year + offset * direction, month, day);
    if (date && isReachable(date, startDate, direction)) return date;
  }
  return null;
}

/** The search includes `startDate`, and skips months that have no such day. */
export function findDayOfMonth(
  startDate: CalendarDate,
  day: number,
  direction: Direction,
): CalendarDate | null {
  for (const offset of [0, 1, 2]) {
    const { year, month } = getDateParts(addCalendarMonths(startDate, offset * direction));
    const date = createValidDate(year, month, day);
    if (date && isReachable(date, startDate, direction)) return date;
  }
  return null;
}

/** The search excludes `startDate`. */
export function findWeekday(startDate: CalendarDate, weekday: number, direction: Direction): CalendarDate {
  const date = setWeekday(startDate, weekday);
  return date !== startDate && isReachable(date, startDate, direction)
    ? date
    : addCalendarDays(date, 7 * direction);
}

/** Returns the first day of `month`: in `year`, or when `year` is 0, at its current or next occurrence. */
export function findMonthStart(startDate: CalendarDate, month: number, year: number): CalendarDate {
  const start = getDateParts(startDate);
  return createCalendarDate(year || start.year + (month < start.month ? 1 : 0), month, 1);
}

/** `position` is 1 for the first such weekday of the month, and -1 for the last. */
export function findWeekdayOfMonth(
  monthStart: CalendarDate,
  weekday: number,
  position: number,
): CalendarDate {
  if (position === -1) return findWeekday(addCalendarMonths(monthStart, 1), weekday, -1);
  return addCalendarDays(findWeekday(addCalendarDays(monthStart, -1), weekday, 1), 7 * (position - 1));
}

export function addDuration(
  date: CalendarDate,
  { dayCount, monthCount }: Duration,
  direction: Direction = 1,
): CalendarDate {
  return addCalendarDays(addCalendarMonths(date, monthCount * direction), dayCount * direction);
}
