import { gt } from "drizzle-orm";

import { toCalendarDate } from "@/domain/dates/calendarDate";
import {
  formatNotificationText,
  OPEN_APP_REQUEST,
  PRIVATE_NOTIFICATION_TEXT,
} from "@/domain/reminders/notificationText";
import type { ScheduledReminder } from "@/domain/reminders/scheduledReminder";

import { findScheduledReminders } from "./findScheduledReminders";
import { getNotificationId } from "./notificationLog";
import type { QueryRunner } from "../database/database";
import { reminderSchedule } from "../database/schema/reminderTables";
import { findInterestsByPersonId } from "../facts/findInterestsByPersonId";
import type { ScheduledNotification } from "../interfaces/scheduler";
import { readSettings } from "../settings/settings";

/** iOS keeps at most 64 pending notifications per app. */
const MAX_NOTIFICATION_COUNT = 60;

function createNotification(
  reminder: ScheduledReminder,
  interests: readonly string[],
  isPrivate: boolean,
): ScheduledNotification | null {
  const { id: reminderId, person, fireAt, fireOccurrenceDate: occurrenceDate } = reminder;
  if (fireAt === null || occurrenceDate === null) return null;
  const text = isPrivate
    ? PRIVATE_NOTIFICATION_TEXT
    : formatNotificationText({ ...reminder, occurrenceDate }, interests, toCalendarDate(new Date(fireAt)));
  return {
    id: getNotificationId({ reminderId, fireAt }),
    ...text,
    fireAt,
    payload: { reminderId, personId: person.id, occurrenceDate },
  };
}

/** The app must run to schedule what exceeds the limit, so the last notification then asks for that. */
function applyNotificationLimit(notifications: ScheduledNotification[]): ScheduledNotification[] {
  if (notifications.length <= MAX_NOTIFICATION_COUNT) return notifications;
  return notifications
    .slice(0, MAX_NOTIFICATION_COUNT)
    .map((notification, index) =>
      index === MAX_NOTIFICATION_COUNT - 1
        ? { ...notification, body: `${notification.body}\n${OPEN_APP_REQUEST}` }
        : notification,
    );
}

/** Returns the notifications that the system should hold at `now`, nearest first. */
export async function planNotifications(db: QueryRunner, now: Date): Promise<ScheduledNotification[]> {
  const { appLockEnabled } = await readSettings(db);
  const reminders = await findScheduledReminders(db, {
    where: gt(reminderSchedule.fireAt, now.getTime()),
    orderBy: [reminderSchedule.fireAt],
    limit: MAX_NOTIFICATION_COUNT + 1,
  });
  const personIds = reminders.map(({ person }) => person.id);
  const interestsByPersonId = await findInterestsByPersonId(db, personIds);
  const notifications = reminders
    .map((reminder) =>
      createNotification(reminder, interestsByPersonId[reminder.person.id] ?? [], appLockEnabled),
    )
    .filter((notification) => notification !== null);
  return applyNotificationLimit(notifications);
}
