import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { z } from "zod";

import type { NotificationResponse, ScheduledNotification, Scheduler } from "@/services/interfaces/scheduler";
import type { Unsubscribe } from "@/services/interfaces/subscription";

import { logger } from "./logger";
import { createPermission } from "./permission";

const CHANNEL_ID = "reminders";
const CATEGORY_ID = "reminder";

// An action that does not open the app reaches no listener after the app was killed.
const ACTIONS: Notifications.NotificationAction[] = [
  { identifier: "done", buttonTitle: "Done", options: { opensAppToForeground: true } },
  { identifier: "snooze", buttonTitle: "Snooze 1 day", options: { opensAppToForeground: true } },
];

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

const payloadSchema = z.object({ reminderId: z.string(), personId: z.string(), occurrenceDate: z.string() });

async function registerChannelAndActions(): Promise<void> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Reminders",
      description: "Birthdays, follow-ups and other things you asked to be reminded of",
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.setNotificationCategoryAsync(CATEGORY_ID, ACTIONS);
}

function toNativeRequest(notification: ScheduledNotification): Notifications.NotificationRequestInput {
  const { id, title, body, fireAt, payload } = notification;
  return {
    identifier: id,
    content: { title, body, data: { ...payload }, sound: true, categoryIdentifier: CATEGORY_ID },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
  };
}

function parseResponse({
  actionIdentifier,
  notification,
}: Notifications.NotificationResponse): NotificationResponse {
  return {
    action: actionIdentifier === "done" || actionIdentifier === "snooze" ? actionIdentifier : "open",
    payload: payloadSchema.parse(notification.request.content.data),
  };
}

export function createScheduler(): Scheduler {
  const deliveredResponseKeys = new Set<string>();
  let isRegistered = false;

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  async function ensureRegistered(): Promise<void> {
    if (!isRegistered) await registerChannelAndActions();
    isRegistered = true;
  }

  async function requestPermission(): Promise<Notifications.NotificationPermissionsStatus> {
    // Android shows its prompt only after a channel exists.
    await ensureRegistered();
    return Notifications.requestPermissionsAsync();
  }

  async function deliverResponse(
    response: Notifications.NotificationResponse,
    listener: (response: NotificationResponse) => void,
  ): Promise<void> {
    const { request, date } = response.notification;
    Notifications.clearLastNotificationResponse();

    // The response that launched the app can arrive both as the last response and as an event.
    const key = `${request.identifier}/${date}/${response.actionIdentifier}`;
    if (deliveredResponseKeys.has(key)) return;
    deliveredResponseKeys.add(key);

    listener(parseResponse(response));
    // Android keeps a notification on screen after one of its actions is pressed.
    await Notifications.dismissNotificationAsync(request.identifier);
  }

  function subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe {
    function handleResponse(response: Notifications.NotificationResponse): void {
      deliverResponse(response, listener).catch((error) => logger.logError("deliverResponse", error));
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  }

  return {
    permission: createPermission(Notifications.getPermissionsAsync, requestPermission),
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    async schedule(notification) {
      await ensureRegistered();
      await Notifications.scheduleNotificationAsync(toNativeRequest(notification));
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    dismissDelivered: Notifications.dismissAllNotificationsAsync,
    subscribeToResponses,
  };
}
