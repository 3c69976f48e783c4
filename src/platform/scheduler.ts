import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { ScheduledNotification, Scheduler } from "@/services/interfaces/scheduler";

import { createResponseQueue } from "./notificationResponses";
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

export function createScheduler(): Scheduler {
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
    subscribeToResponses: createResponseQueue().subscribe,
  };
}
