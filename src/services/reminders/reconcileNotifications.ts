import { difference, isEqual, partition } from "es-toolkit";

import {
  deleteUnconfirmedNotifications,
  findIdsAwaitingDelivery,
  recordScheduledNotifications,
} from "./notificationLog";
import { planNotifications } from "./planNotifications";
import { refreshReminderSchedule } from "./refreshReminderSchedule";
import type { ScheduledNotification } from "../interfaces/scheduler";
import { logFailure, type ServiceContext } from "../serviceContext";

/**
 * What this process has scheduled, by id. It is empty after a cold start, which therefore schedules everything
 * again: Android still lists the ids of alarms that it has dropped.
 */
export type NotificationCache = Map<string, ScheduledNotification>;

/** A nearer time could pass before the system receives it, and the system rejects a past time. */
const MIN_SCHEDULING_LEAD_MS = 5_000;

async function cancelNotifications(
  context: ServiceContext,
  cache: NotificationCache,
  ids: readonly string[],
): Promise<void> {
  for (const id of ids) {
    cache.delete(id);
    await logFailure(context, "cancelNotification", context.scheduler.cancel(id));
  }
}

async function scheduleNotifications(
  context: ServiceContext,
  cache: NotificationCache,
  notifications: readonly ScheduledNotification[],
): Promise<void> {
  for (const notification of notifications) {
    if (isEqual(cache.get(notification.id), notification)) continue;
    try {
      await context.scheduler.schedule(notification);
      cache.set(notification.id, notification);
    } catch (error) {
      context.logger.logError("scheduleNotification", error);
      // The system may still hold an earlier version, with stale text.
      await cancelNotifications(context, cache, [notification.id]);
    }
  }
}

/** Returns those of `notifications` that the system holds afterwards. */
async function replaceSystemSchedule(
  context: ServiceContext,
  cache: NotificationCache,
  notifications: readonly ScheduledNotification[],
  now: Date,
): Promise<ScheduledNotification[]> {
  const systemIds = await context.scheduler.listScheduledIds();
  for (const id of difference([...cache.keys()], systemIds)) cache.delete(id);

  const idsAwaitingDelivery = await context.database.read((db) => findIdsAwaitingDelivery(db, now));
  const retainedIds = [...notifications.map(({ id }) => id), ...idsAwaitingDelivery];
  await cancelNotifications(context, cache, difference(systemIds, retainedIds));

  const [imminent, schedulable] = partition(
    notifications,
    ({ fireAt }) => fireAt - now.getTime() < MIN_SCHEDULING_LEAD_MS,
  );
  await scheduleNotifications(context, cache, schedulable);
  return [
    ...imminent.filter(({ id }) => systemIds.includes(id)),
    ...schedulable.filter(({ id }) => cache.has(id)),
  ];
}

/** Makes the system's schedule equal the nearest reminders. It is idempotent. Two calls must not overlap. */
export async function reconcileNotifications(
  context: ServiceContext,
  cache: NotificationCache,
): Promise<void> {
  const { clock, database, scheduler } = context;
  const hasPermission = (await scheduler.permission.getStatus()) === "granted";
  if (!hasPermission) await database.transaction(deleteUnconfirmedNotifications);
  await refreshReminderSchedule(context);

  const now = clock.now();
  const planned = hasPermission ? await database.read((db) => planNotifications(db, now)) : [];
  const scheduled = await replaceSystemSchedule(context, cache, planned, now);
  await database.transaction((db) => recordScheduledNotifications(db, scheduled, now));
}
