import { memoize, upperFirst } from "es-toolkit";

import { type CalendarDate, countDaysBetween, getDateParts } from "./calendarDate";
import { type Birthday, LEAP_YEAR } from "../people/birthday";

/** Formats in the device's locale. The examples are for `en-GB`. */
export interface DateFormatter {
  /** "20 Jan", or "20 Jan 2029" when the date is not in the current year. */
  formatDate(date: CalendarDate): string;
  /** "Fri 15 Jan", with the year as in `formatDate`. */
  formatWeekdayDate(date: CalendarDate): string;
  /** "Saturday, 9 January". */
  formatLongDate(date: CalendarDate): string;
  /** "Fri". */
  formatWeekday(date: CalendarDate): string;
  /** "Yesterday", "Today", "Tomorrow", or `formatDate`. */
  formatRelativeDate(date: CalendarDate): string;
  /** "4 Mar", or "4 Mar 1991" when the year is known. */
  formatBirthday(birthday: Birthday): string;
  /** "February" for 2. */
  formatMonth(month: number): string;
  /** "18:42". */
  formatTime(instant: Date): string;
}

const DATE_STYLES = {
  date: { day: "numeric", month: "short" },
  dateWithYear: { day: "numeric", month: "short", year: "numeric" },
  longDate: { day: "numeric", month: "long" },
  weekday: { weekday: "short" },
  longWeekday: { weekday: "long" },
  month: { month: "long" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const ADJACENT_DAY_NAMES: Record<number, string> = { [-1]: "yesterday", 0: "today", 1: "tomorrow" };

/** Returns "today", "tomorrow", "in 11 days", "yesterday" or "3 days ago". */
export function formatDayDistance(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  return ADJACENT_DAY_NAMES[dayCount] ?? (dayCount > 0 ? `in ${dayCount} days` : `${-dayCount} days ago`);
}

/** Replaces the Unicode extension of `locale`. On iOS, Hermes ignores the option `calendar: "gregory"`. */
function toGregorianLocale(locale: string): string {
  const [baseLocale] = locale.split("-u-");
  return `${baseLocale}-u-ca-gregory`;
}

export function createDateFormatter(
  locale: string,
  uses24HourClock: boolean,
  today: CalendarDate,
): DateFormatter {
  // A cached Intl formatter keeps the time zone that it was created in. Pinning both the formatter and the
  // value to UTC makes the printed day independent of the device's time zone.
  const getIntlFormatter = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(toGregorianLocale(locale), { ...DATE_STYLES[style], timeZone: "UTC" }),
  );

  function formatParts(style: DateStyle, { year = LEAP_YEAR, month, day }: Birthday): string {
    return getIntlFormatter(style).format(Date.UTC(year, month - 1, day));
  }

  function formatDate(date: CalendarDate): string {
    const parts = getDateParts(date);
    return formatParts(parts.year === getDateParts(today).year ? "date" : "dateWithYear", parts);
  }

  function formatWeekday(date: CalendarDate): string {
    return formatParts("weekday", getDateParts(date));
  }

  return {
    formatDate,
    formatWeekday,
    formatWeekdayDate: (date) => `${formatWeekday(date)} ${formatDate(date)}`,
    formatLongDate: (date) =>
      `${formatParts("longWeekday", getDateParts(date))}, ${formatParts("longDate", getDateParts(date))}`,
    formatRelativeDate: (date) =>
      upperFirst(ADJACENT_DAY_NAMES[countDaysBetween(today, date)] ?? formatDate(date)),
    formatBirthday: (birthday) =>
      formatParts(birthday.year === undefined ? "date" : "dateWithYear", birthday),
    formatMonth: (month) => formatParts("month", { month, day: 1 }),
    formatTime: (instant) =>
      instant.toLocaleTimeString(locale, {
        hour: uses24HourClock ? "2-digit" : "numeric",
        minute: "2-digit",
        hourCycle: uses24HourClock ? "h23" : "h12",
      }),
  };
}
