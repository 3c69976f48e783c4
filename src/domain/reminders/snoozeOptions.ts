import { getLaterDate } from "./occurrences";
import type { ScheduledReminder } from "./scheduledReminder";
import { addCalendarDays, type CalendarDate } from "../dates/calendarDate";

export type SnoozeOption = "day" | "week" | "eventDay";

type ReminderDates = Pick<ScheduledReminder, "occurrenceDate" | "reminderDate">;

/** A reminder that is not due yet counts from its own day, so that a snooze never makes it earlier. */
export function computeSnoozeDate(
  { occurrenceDate, reminderDate }: ReminderDates,
  option: SnoozeOption,
  today: CalendarDate,
): CalendarDate {
  if (option === "eventDay") return occurrenceDate;
  return addCalendarDays(getLaterDate(today, reminderDate), option === "day" ? 1 : 7);
}

export function getSnoozeOptions(
  { occurrenceDate, reminderDate }: ReminderDates,
  today: CalendarDate,
): SnoozeOption[] {
  const isAdvanceReminder = getLaterDate(today, reminderDate) < occurrenceDate;
  return isAdvanceReminder ? ["eventDay", "day", "week"] : ["day", "week"];
}
