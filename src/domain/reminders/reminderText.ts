import { upperFirst } from "es-toolkit";

import type { KeepInTouchInterval } from "./occurrences";
import type { ScheduledReminder } from "./scheduledReminder";
import { type CalendarDate, countDaysBetween } from "../dates/calendarDate";
import { type DateFormatter, formatDayDistance } from "../dates/dateFormatter";
import { computeAge } from "../people/birthday";
import { getGivenName } from "../people/names";
import { formatList, joinCaptionParts } from "../text/formatText";

export type ReminderSubject = Pick<ScheduledReminder, "kind" | "title" | "occurrenceDate" | "person">;

const MAX_INTEREST_COUNT = 3;

export const KEEP_IN_TOUCH_LABELS: Record<KeepInTouchInterval, string> = {
  twoWeeks: "Every 2 weeks",
  month: "Every month",
  threeMonths: "Every 3 months",
  sixMonths: "Every 6 months",
};

/** Returns "turns 34" or "turned 34", or null when there is no age to show. */
function formatAgePhrase({ person, occurrenceDate }: ReminderSubject, today: CalendarDate): string | null {
  const age = person.birthday && computeAge(person.birthday, occurrenceDate);
  if (!age) return null;
  return `${occurrenceDate < today ? "turned" : "turns"} ${age}`;
}

/** Returns a title that names the person: "Tomás turns 34", or "Lena: Flying to Lisbon". */
export function formatReminderHeadline(reminder: ReminderSubject, today: CalendarDate): string {
  const givenName = getGivenName(reminder.person.name);
  if (reminder.kind === "keepInTouch") return `Say hello to ${givenName}`;
  if (reminder.kind !== "birthday") return `${givenName}: ${reminder.title}`;
  const agePhrase = formatAgePhrase(reminder, today);
  return agePhrase ? `${givenName} ${agePhrase}` : `${givenName}’s birthday`;
}

/** Returns a title to show beside the person's name: "Turns 34 tomorrow", or "Flying to Lisbon". */
export function formatReminderTitle(reminder: ReminderSubject, today: CalendarDate): string {
  if (reminder.kind === "keepInTouch") return "Say hello";
  if (reminder.kind !== "birthday") return reminder.title;
  const title = upperFirst(formatAgePhrase(reminder, today) ?? "birthday");
  return isDateInTitle(reminder, today)
    ? `${title} ${formatDayDistance(reminder.occurrenceDate, today)}`
    : title;
}

function isAdjacentDay(date: CalendarDate, today: CalendarDate): boolean {
  return Math.abs(countDaysBetween(today, date)) <= 1;
}

function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", "\u00a0");
}

function isDateInTitle({ kind, occurrenceDate }: ReminderSubject, today: CalendarDate): boolean {
  return kind === "birthday" && isAdjacentDay(occurrenceDate, today);
}

/** Returns "tomorrow", "Thu" within the next six days, or "20 Jan". */
function formatShortDate(date: CalendarDate, today: CalendarDate, formatter: DateFormatter): string {
  if (isAdjacentDay(date, today)) return formatDayDistance(date, today);
  const dayCount = countDaysBetween(today, date);
  return dayCount > 0 && dayCount < 7 ? formatter.formatWeekday(date) : formatter.formatDate(date);
}

/** Returns "Thu · reminder Wed". It omits a date that the row's title or the Today section already states. */
export function formatReminderDates(
  reminder: ReminderSubject & Pick<ScheduledReminder, "reminderDate">,
  today: CalendarDate,
  formatter: DateFormatter,
): string {
  const { occurrenceDate, reminderDate } = reminder;
  const hasSeparateReminderDate = reminderDate > today && reminderDate !== occurrenceDate;
  if (hasSeparateReminderDate) {
    return joinCaptionParts([
      !isDateInTitle(reminder, today) && preventLineBreaks(formatShortDate(occurrenceDate, today, formatter)),
      preventLineBreaks(`reminder ${formatShortDate(reminderDate, today, formatter)}`),
    ]);
  }
  if (occurrenceDate === today || isDateInTitle(reminder, today)) return "";
  if (isAdjacentDay(occurrenceDate, today)) return formatDayDistance(occurrenceDate, today);
  return preventLineBreaks(formatter.formatWeekdayDate(occurrenceDate));
}

/** Returns "Into vinyl and trail running", or null without `interests`. */
export function formatInterests(interests: readonly string[]): string | null {
  return interests.length === 0 ? null : `Into ${formatList(interests.slice(0, MAX_INTEREST_COUNT))}`;
}

/** Says what remains after `reminder` is deleted. */
export function formatDeletionEffect({ kind, title, person }: ReminderSubject): string {
  const givenName = getGivenName(person.name);
  switch (kind) {
    case "birthday":
      return `The birthday stays on ${givenName}’s page, but you won’t be reminded, this year or later.`;
    case "followup":
      return `“${title}” stays on ${givenName}’s page as a follow-up without a date.`;
    case "keepInTouch":
      return `This turns off Keep in touch for ${givenName}. You can turn it on again from their page.`;
    default:
      return `“${title}” will be removed. Your notes about ${givenName} stay as they are.`;
  }
}
