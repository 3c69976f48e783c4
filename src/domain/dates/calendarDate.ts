import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { z } from "zod";

export const calendarDateSchema = z.iso.date();

/** A `YYYY-MM-DD` string without a time zone. String order equals chronological order. */
export type CalendarDate = string;

/** `month` is 1 to 12. The parts are not validated. */
export function createCalendarDate(year: number, month: number, day: number): CalendarDate {
  return `${String(year).padStart(4, "0")}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
}

export function getDateParts(date: CalendarDate): { year: number; month: number; day: number } {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return createCalendarDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** `time` is `HH:mm`. It defaults to noon, which no daylight-saving transition skips. */
export function toLocalInstant(date: CalendarDate, time = "12:00"): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, Number(time.slice(0, 2)), Number(time.slice(3, 5)));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalInstant(date), dayCount));
}

/** The day is clamped to the length of the resulting month. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalInstant(date), monthCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(toLocalInstant(endDate), toLocalInstant(startDate));
}
