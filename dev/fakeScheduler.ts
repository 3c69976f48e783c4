import type { NotificationResponse, ScheduledNotification, Scheduler } from "@/services/interfaces/scheduler";
import type { Clock } from "@/services/interfaces/system";

import type { FakePermission } from "./fakePermission";

export interface FakeScheduler extends Scheduler {
  permission: FakePermission;
  calls: { method: "schedule" | "cancel"; id: string }[];
  /** Sorted by `fireAt`. */
  getScheduledNotifications(): ScheduledNotification[];
  /** Simulates a tap. Without a subscriber the response waits, as it does on a cold start. */
  sendResponse(response: NotificationResponse): void;
}

export function createFakeScheduler(permission: FakePermission, clock: Clock): FakeScheduler {
  const notifications = new Map<string, ScheduledNotification>();
  const calls: FakeScheduler["calls"] = [];
  let responseListener: ((response: NotificationResponse) => void) | null = null;
  let launchResponse: NotificationResponse | null = null;

  return {
    permission,
    calls,
    listScheduledIds: async () =>
      [...notifications.values()].filter(({ fireAt }) => fireAt > clock.now().getTime()).map(({ id }) => id),
    async schedule(notification) {
      calls.push({ method: "schedule", id: notification.id });
      notifications.set(notification.id, notification);
    },
    async cancel(id) {
      calls.push({ method: "cancel", id });
      notifications.delete(id);
    },
    dismissDelivered: () => Promise.resolve(),
    subscribeToResponses(listener) {
      responseListener = listener;
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
      return () => {
        responseListener = null;
      };
    },
    getScheduledNotifications: () =>
      [...notifications.values()].sort((left, right) => left.fireAt - right.fireAt),
    sendResponse(response) {
      if (responseListener) responseListener(response);
      else launchResponse = response;
    },
  };
}
