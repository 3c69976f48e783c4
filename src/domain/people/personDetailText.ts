import { type Birthday, computeAge, getNextBirthdayOccurrence } from "./birthday";
import { formatRecordCounts, type PersonRecords } from "./personRecords";
import { type CalendarDate, countDaysBetween } from "../dates/calendarDate";
import { type DateFormatter, formatDayDistance } from "../dates/dateFormatter";

const MAX_RELATIVE_DAY_COUNT = 30;

/** Returns "in 54 days", or with a birth year "Age 36 · in 60 days" and "Turns 37 today". */
export function formatBirthdayCaption(birthday: Birthday, today: CalendarDate): string {
  const occurrenceDate = getNextBirthdayOccurrence(birthday, today);
  const countdown = formatDayDistance(occurrenceDate, today);
  const age = computeAge(birthday, today);
  if (age === null || age < 1) return countdown;
  return occurrenceDate === today ? `Turns ${age} today` : `Age ${age} · ${countdown}`;
}

/** Returns "seen today", "seen 12 days ago" or, after a month, "seen 3 Nov 2026". */
export function formatLastSeen(date: CalendarDate, today: CalendarDate, formatter: DateFormatter): string {
  // After a flight west, a note's local date can be later than `today`.
  if (date >= today) return "seen today";
  const isRecent = countDaysBetween(date, today) <= MAX_RELATIVE_DAY_COUNT;
  return `seen ${isRecent ? formatDayDistance(date, today) : formatter.formatDate(date)}`;
}

export function formatDeletionWarning(records: PersonRecords): string {
  const recordCounts = formatRecordCounts(records);
  return recordCounts ? `This also deletes ${recordCounts}. It can’t be undone.` : "This can’t be undone.";
}
