import { upperFirst } from "es-toolkit";

import { formatInterests, formatReminderHeadline, type ReminderSubject } from "./reminderText";
import type { CalendarDate } from "../dates/calendarDate";
import { formatDayDistance } from "../dates/dateFormatter";

export interface NotificationText {
  title: string;
  body: string;
}

/** Replaces every notification's text while the app lock is on. */
export const PRIVATE_NOTIFICATION_TEXT: NotificationText = {
  title: "You have a reminder",
  body: "Unlock Afterword to see it.",
};

export const OPEN_APP_REQUEST = "Open Afterword to keep your reminders coming.";

function getEventSuggestion({ kind, occurrenceDate }: ReminderSubject, fireDate: CalendarDate): string {
  if (occurrenceDate < fireDate) return "You could ask how it went.";
  return kind === "trip" ? "You could wish them a good trip." : "A few kind words would go a long way.";
}

/** Words such as "tomorrow" are relative to `fireDate`, the day on which the notification appears. */
export function formatNotificationText(
  reminder: ReminderSubject,
  interests: readonly string[],
  fireDate: CalendarDate,
): NotificationText {
  const headline = formatReminderHeadline(reminder, fireDate);
  const dayDistance = formatDayDistance(reminder.occurrenceDate, fireDate);

  switch (reminder.kind) {
    case "birthday":
      return {
        title:
          reminder.occurrenceDate < fireDate ? `${headline} (${dayDistance})` : `${headline} ${dayDistance}`,
        body: formatInterests(interests) ?? "A good moment to get in touch.",
      };
    case "keepInTouch":
      return { title: headline, body: formatInterests(interests) ?? "Whenever it suits you." };
    case "trip":
    case "milestone":
      return {
        title: headline,
        body: `${upperFirst(dayDistance)}. ${getEventSuggestion(reminder, fireDate)}`,
      };
    case "followup":
      return { title: reminder.title, body: `Your follow-up with ${reminder.person.name}` };
    case "custom":
      return { title: reminder.title, body: `Your reminder about ${reminder.person.name}` };
  }
}
