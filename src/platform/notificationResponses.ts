import * as Notifications from "expo-notifications";
import { z } from "zod";

import type { NotificationResponse } from "@/services/interfaces/scheduler";
import type { Unsubscribe } from "@/services/interfaces/subscription";

import { logger } from "./logger";

type ResponseListener = (response: NotificationResponse) => void;

interface ResponseQueue {
  /** Supports one listener at a time. */
  subscribe(listener: ResponseListener): Unsubscribe;
}

const payloadSchema = z.object({ reminderId: z.string(), personId: z.string(), occurrenceDate: z.string() });

function parseResponse({
  actionIdentifier,
  notification,
}: Notifications.NotificationResponse): NotificationResponse {
  return {
    action: actionIdentifier === "done" || actionIdentifier === "snooze" ? actionIdentifier : "open",
    payload: payloadSchema.parse(notification.request.content.data),
  };
}

async function deliverResponse(
  response: Notifications.NotificationResponse,
  listener: ResponseListener,
): Promise<void> {
  Notifications.clearLastNotificationResponse();
  listener(parseResponse(response));
  // Android keeps a notification on screen after one of its actions is pressed.
  await Notifications.dismissNotificationAsync(response.notification.request.identifier);
}

/** Keeps every response until a listener subscribes. The library keeps only the last one. */
export function createResponseQueue(): ResponseQueue {
  const receivedKeys = new Set<string>();
  const pendingResponses: Notifications.NotificationResponse[] = [];
  let currentListener: ResponseListener | null = null;

  function flushResponses(): void {
    if (!currentListener) return;
    for (const response of pendingResponses.splice(0)) {
      deliverResponse(response, currentListener).catch((error) => logger.logError("deliverResponse", error));
    }
  }

  function enqueueResponse(response: Notifications.NotificationResponse): void {
    const { request, date } = response.notification;
    // The response that launched the app can arrive both as the last response and as an event.
    const key = `${request.identifier}/${date}/${response.actionIdentifier}`;
    if (receivedKeys.has(key)) return;
    receivedKeys.add(key);
    pendingResponses.push(response);
    flushResponses();
  }

  Notifications.addNotificationResponseReceivedListener(enqueueResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) enqueueResponse(launchResponse);

  return {
    subscribe(listener) {
      currentListener = listener;
      flushResponses();
      return () => {
        currentListener = null;
      };
    },
  };
}
