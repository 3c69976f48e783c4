import { type Birthday, countDaysInMonth, MIN_BIRTH_YEAR } from "./birthday";
import { type CalendarDate, createCalendarDate } from "../dates/calendarDate";

export interface BirthdayError {
  field: keyof Birthday;
  message: string;
}

function getEnglishMonthName(month: number): string {
  return new Date(2000, month - 1).toLocaleDateString("en", { month: "long" });
}

/** Returns the first error of a birthday that the user entered, or null when it is valid. */
export function validateBirthday({ day, month, year }: Birthday, today: CalendarDate): BirthdayError | null {
  if (!Number.isInteger(day) || day < 1) return { field: "day", message: "Enter the day of the month." };
  if (!Number.isInteger(month) || month < 1 || month > 12)
    return { field: "month", message: "Choose a month." };

  const maxDay = countDaysInMonth(month);
  if (day > maxDay)
    return { field: "day", message: `${getEnglishMonthName(month)} has at most ${maxDay} days.` };
  if (year === undefined) return null;

  if (!Number.isInteger(year) || year < MIN_BIRTH_YEAR) {
    return { field: "year", message: `Enter a four-digit year from ${MIN_BIRTH_YEAR}, or leave it empty.` };
  }
  if (day > countDaysInMonth(month, year))
    return { field: "day", message: `February ${year} had only 28 days.` };
  if (year > 9999 || createCalendarDate(year, month, day) > today) {
    return { field: "year", message: "That date is still in the future." };
  }
  return null;
}
