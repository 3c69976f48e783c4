import { sortBy } from "es-toolkit";

import type { NotificationResponse, ScheduledNotification, Scheduler } from "@/services/interfaces/scheduler";
import type { Clock } from "@/services/interfaces/system";

import type { FakePermission } from "./fakePermission";

export interface FakeScheduler extends Scheduler {
  permission: FakePermission;
  calls: { method: "schedule" | "cancel"; id: string }[];
  /** How long after its `fireAt` a notification is delivered, as with Android's inexact alarms. */
  deliveryDelayMs: number;
  /** The most notifications that were scheduled at one time. */
  maxScheduledCount: number;
  /** `schedule` rejects for a notification with this title. */
  failingTitle: string | null;
  /** Sorted by `fireAt`. */
  getScheduledNotifications(): ScheduledNotification[];
  /** The notification centre, sorted by `fireAt`. */
  getDeliveredNotifications(): ScheduledNotification[];
  /** Simulates a tap. Without a subscriber the response waits, as it does on a cold start. */
  sendResponse(response: NotificationResponse): void;
}

export function createFakeScheduler(
  permission: FakePermission,
  clock: Clock,
  notifications: Map<string, ScheduledNotification>,
): FakeScheduler {
  let responseListener: ((response: NotificationResponse) => void) | null = null;
  let launchResponse: NotificationResponse | null = null;

  function isDelivered({ fireAt }: ScheduledNotification): boolean {
    return fireAt + scheduler.deliveryDelayMs <= clock.now().getTime();
  }

  function listNotifications(): ScheduledNotification[] {
    return sortBy([...notifications.values()], ["fireAt", "id"]);
  }

  const scheduler: FakeScheduler = {
    permission,
    calls: [],
    deliveryDelayMs: 0,
    maxScheduledCount: 0,
    failingTitle: null,
    listScheduledIds: async () => scheduler.getScheduledNotifications().map(({ id }) => id),
    async schedule(notification) {
      scheduler.calls.push({ method: "schedule", id: notification.id });
      if (notification.title === scheduler.failingTitle || notification.fireAt <= clock.now().getTime()) {
        throw new Error(`Scheduling rejected: id=${notification.id}`);
      }
      notifications.set(notification.id, notification);
      const scheduledCount = [...notifications.values()].filter((other) => !isDelivered(other)).length;
      scheduler.maxScheduledCount = Math.max(scheduler.maxScheduledCount, scheduledCount);
    },
    async cancel(id) {
      scheduler.calls.push({ method: "cancel", id });
      const notification = notifications.get(id);
      if (notification && !isDelivered(notification)) notifications.delete(id);
    },
    async dismissDelivered() {
      for (const { id } of scheduler.getDeliveredNotifications()) notifications.delete(id);
    },
    subscribeToResponses(listener) {
      responseListener = listener;
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
      return () => {
        responseListener = null;
      };
    },
    getScheduledNotifications: () => listNotifications().filter((notification) => !isDelivered(notification)),
    getDeliveredNotifications: () => listNotifications().filter(isDelivered),
    sendResponse(response) {
      for (const { id, payload } of scheduler.getDeliveredNotifications()) {
        if (payload === response.payload) notifications.delete(id);
      }
      if (responseListener) responseListener(response);
      else launchResponse = response;
    },
  };
  return scheduler;
}
