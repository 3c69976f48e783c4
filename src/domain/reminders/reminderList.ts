import { groupBy, range, sumBy } from "es-toolkit";

import type { ScheduledReminder } from "./scheduledReminder";
import { addCalendarDays, type CalendarDate } from "../dates/calendarDate";

export interface ReminderDay {
  date: CalendarDate;
  /** Today's count includes the reminders that became due earlier. */
  reminderCount: number;
}

export interface ReminderList {
  /** Overdue reminders first, then the others by `reminderDate`. */
  reminders: ScheduledReminder[];
  hasMore: boolean;
  /** Today and the next six days. */
  week: ReminderDay[];
}

export interface ReminderListRow {
  reminder: ScheduledReminder;
  sectionTitle: string;
  isFirst: boolean;
  isLast: boolean;
}

const WEEK_LENGTH = 7;

export function getWeekDates(today: CalendarDate): CalendarDate[] {
  return range(WEEK_LENGTH).map((dayCount) => addCalendarDays(today, dayCount));
}

/** Keeping in touch has no deadline, so it is never overdue. */
export function isOverdue(
  { kind, occurrenceDate, reminderDate }: ScheduledReminder,
  today: CalendarDate,
): boolean {
  return kind !== "keepInTouch" && occurrenceDate < today && reminderDate < today;
}

/** Assigns each of `reminders` its section and its position in that section, and keeps their order. */
export function createReminderRows(
  reminders: readonly ScheduledReminder[],
  today: CalendarDate,
): ReminderListRow[] {
  const nextWeekStart = addCalendarDays(today, WEEK_LENGTH);
  const sections = groupBy(reminders, ({ reminderDate }) => {
    if (reminderDate <= today) return "Today";
    return reminderDate < nextWeekStart ? "This week" : "Later";
  });
  return Object.entries(sections).flatMap(([sectionTitle, sectionReminders]) =>
    sectionReminders.map((reminder, index) => ({
      reminder,
      sectionTitle,
      isFirst: index === 0,
      isLast: index === sectionReminders.length - 1,
    })),
  );
}

export function countRemindersBefore(week: readonly ReminderDay[], date: CalendarDate): number {
  const earlierDays = week.filter((day) => day.date < date);
  return sumBy(earlierDays, ({ reminderCount }) => reminderCount);
}
