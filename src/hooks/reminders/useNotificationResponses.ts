import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import type { NotificationResponse } from "@/services/interfaces/scheduler";
import type { NotificationResult } from "@/services/reminders/handleNotificationResponse";
import { useIsAppLocked } from "@/state/appLock";
import { useHandleNotificationResponse } from "@/state/reminders";
import { useServices } from "@/state/services";
import { useShowToast } from "@/state/toasts";

import { useReminderToasts } from "./useReminderToasts";

/**
 * Handles a notification's tap, Done and Snooze. While the app is locked or recording, it does not subscribe,
 * and the scheduler keeps the response until it does.
 */
export function useNotificationResponses(): void {
  const { scheduler } = useServices();
  const { mutate: handleResponse } = useHandleNotificationResponse();
  const { showCompletedToast, showSnoozedToast } = useReminderToasts();
  const showToast = useShowToast();
  const pathname = usePathname();
  const isDeferred = useIsAppLocked() || pathname === "/record";

  function openPerson(personId: string): void {
    if (pathname !== `/people/${personId}`) router.push(`/people/${personId}`);
  }

  function showResult(result: NotificationResult): void {
    switch (result.type) {
      case "opened":
        return openPerson(result.personId);
      case "completed":
        return showCompletedToast(result.reminder, result.previous);
      case "snoozed":
        return showSnoozedToast(result.snoozeDate, result.previous);
      case "personDeleted":
        return showToast({ message: "That reminder was about someone who’s no longer in Afterword." });
      case "outdated":
        return showToast({ message: "That reminder is no longer due, so nothing changed." });
    }
  }

  const onResponse = useEffectEvent((response: NotificationResponse) =>
    handleResponse(response, { onSuccess: showResult }),
  );

  useEffect(() => {
    if (!isDeferred) return scheduler.subscribeToResponses((response) => onResponse(response));
  }, [isDeferred, scheduler]);
}
