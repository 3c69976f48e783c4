import { range, sortBy } from "es-toolkit";

import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  getDateParts,
  toLocalInstant,
} from "@/domain/dates/calendarDate";
import { getBirthdayOccurrence } from "@/domain/people/birthday";
import type { Person, Reminder } from "@/domain/records/records";
import {
  formatNotificationText,
  OPEN_APP_REQUEST,
  PRIVATE_NOTIFICATION_TEXT,
} from "@/domain/reminders/notificationText";
import type { Settings } from "@/domain/settings/settings";
import { people, reminders } from "@/services/database/schema/recordTables";
import type { ScheduledNotification } from "@/services/interfaces/scheduler";
import { getSettings } from "@/services/settings/settings";

import type { TestServices } from "../support/createTestServices";

// A reference implementation by enumeration. It reads only records and what the fake scheduler delivered,
// so it shares neither the timing functions, nor the derived schedule, nor the notification log.

interface ScheduleInputs {
  now: Date;
  settings: Settings;
  delivered: ScheduledNotification[];
}

const OCCURRENCE_COUNT = 80;
const INTERVAL_MONTH_COUNTS = { month: 1, threeMonths: 3, sixMonths: 6 };

function listOccurrences(
  { kind, eventDate, recurring, keepInTouchInterval: interval }: Reminder,
  person: Person,
) {
  if (interval) {
    let date = eventDate;
    return range(OCCURRENCE_COUNT).map(() => {
      date =
        interval === "twoWeeks"
          ? addCalendarDays(date, 14)
          : addCalendarMonths(date, INTERVAL_MONTH_COUNTS[interval]);
      return date;
    });
  }
  if (!recurring) return [eventDate];
  const firstDate = getDateParts(eventDate);
  const anniversary = kind === "birthday" && person.birthday ? person.birthday : firstDate;
  return range(OCCURRENCE_COUNT).map((index) => getBirthdayOccurrence(anniversary, firstDate.year + index));
}

function findFireDate(
  reminder: Reminder,
  occurrenceDate: string,
  { now, settings, delivered }: ScheduleInputs,
) {
  if (occurrenceDate <= (reminder.completedOccurrenceDate ?? "")) return undefined;
  const snoozeDate = reminder.snoozedOccurrenceDate === occurrenceDate ? reminder.snoozedUntil : null;
  const snoozeEnd = snoozeDate ? toLocalInstant(snoozeDate, "00:00").getTime() : 0;
  const wasDelivered = delivered.some(
    ({ payload, fireAt }) =>
      payload.reminderId === reminder.id && payload.occurrenceDate === occurrenceDate && fireAt >= snoozeEnd,
  );
  if (wasDelivered) return undefined;

  const leadDayCounts: Record<string, number> = {
    birthday: settings.birthdayLeadDays,
    trip: 1,
    milestone: 1,
  };
  const firstDate = snoozeDate ?? addCalendarDays(occurrenceDate, -(leadDayCounts[reminder.kind] ?? 0));
  return range(Math.max(countDaysBetween(firstDate, occurrenceDate), 0) + 1)
    .map((index) => addCalendarDays(firstDate, index))
    .find((date) => toLocalInstant(date, settings.reminderTime) > now);
}

function findNextNotification(reminder: Reminder, person: Person, inputs: ScheduleInputs) {
  const { appLockEnabled, reminderTime } = inputs.settings;
  for (const occurrenceDate of listOccurrences(reminder, person)) {
    const fireDate = findFireDate(reminder, occurrenceDate, inputs);
    if (!fireDate) continue;
    const text = formatNotificationText({ ...reminder, person, occurrenceDate }, [], fireDate);
    return {
      ...(appLockEnabled ? PRIVATE_NOTIFICATION_TEXT : text),
      fireAt: toLocalInstant(fireDate, reminderTime).getTime(),
      payload: { reminderId: reminder.id, personId: person.id, occurrenceDate },
    };
  }
  return null;
}

export async function computeExpectedSchedule(services: TestServices) {
  const personRows = await services.database.read((db) => db.select().from(people));
  const reminderRows = await services.database.read((db) => db.select().from(reminders));
  const inputs = {
    now: services.clock.now(),
    settings: await getSettings(services),
    delivered: services.scheduler.getDeliveredNotifications(),
  };

  const notifications = personRows
    .filter((person) => !person.remindersPaused)
    .flatMap((person) =>
      reminderRows
        .filter((reminder) => reminder.personId === person.id)
        .flatMap((reminder) => findNextNotification(reminder, person, inputs) ?? []),
    );
  const nearest = sortBy(notifications, ["fireAt", ({ payload }) => payload.reminderId]).slice(0, 60);
  const lastNotification = nearest.at(-1);
  if (lastNotification && notifications.length > 60) lastNotification.body += `\n${OPEN_APP_REQUEST}`;
  return nearest;
}
