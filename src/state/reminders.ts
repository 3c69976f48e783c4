import { keepPreviousData, useQuery, useQueryClient } from "@tanstack/react-query";

import type { Reminder } from "@/domain/records/records";
import type { KeepInTouchInterval } from "@/domain/reminders/occurrences";
import type { ReminderInput } from "@/domain/reminders/reminderInput";
import type { ReminderList } from "@/domain/reminders/reminderList";
import type { NotificationResponse } from "@/services/interfaces/scheduler";
import {
  handleNotificationResponse,
  type NotificationResult,
} from "@/services/reminders/handleNotificationResponse";
import {
  getKeepInTouchInterval,
  type KeepInTouchInput,
  setKeepInTouchInterval,
} from "@/services/reminders/keepInTouch";
import { listReminders } from "@/services/reminders/listReminders";
import {
  completeReminder,
  deleteReminder,
  type ReminderOccurrence,
  restoreReminder,
  type SnoozeInput,
  snoozeReminder,
} from "@/services/reminders/reminderActions";
import { addReminder, editReminder, type ReminderEdit } from "@/services/reminders/saveReminder";

import { useToday } from "./dates";
import { useServices } from "./services";
import { type ServiceMutation, useServiceMutation } from "./useServiceMutation";

const LIST_QUERY_KEY = "reminderList";

export function useReminderList(limit: number): ReminderList | undefined {
  const services = useServices();
  return useQuery({
    queryKey: [LIST_QUERY_KEY, useToday(), limit],
    queryFn: () => listReminders(services, limit),
    placeholderData: keepPreviousData,
  }).data;
}

/** Settles after the list has reloaded, so that a ticked row never reappears unticked in between. */
export function useCompleteReminder(): ServiceMutation<ReminderOccurrence, Reminder> {
  const queryClient = useQueryClient();
  return useServiceMutation(async (services, occurrence) => {
    const previous = await completeReminder(services, occurrence);
    await queryClient.refetchQueries({ queryKey: [LIST_QUERY_KEY] }, { cancelRefetch: false });
    return previous;
  });
}

export function useSnoozeReminder(): ServiceMutation<SnoozeInput, Reminder> {
  return useServiceMutation(snoozeReminder);
}

export function useRestoreReminder(): ServiceMutation<Reminder> {
  return useServiceMutation(restoreReminder);
}

export function useDeleteReminder(): ServiceMutation<string> {
  return useServiceMutation(deleteReminder);
}

export function useHandleNotificationResponse(): ServiceMutation<NotificationResponse, NotificationResult> {
  return useServiceMutation(handleNotificationResponse);
}

export function useAddReminder(): ServiceMutation<ReminderInput> {
  return useServiceMutation(addReminder, { errorDisplay: "inline" });
}

export function useEditReminder(): ServiceMutation<ReminderEdit> {
  return useServiceMutation(editReminder, { errorDisplay: "inline" });
}

/** Returns null when keep in touch is off, and undefined while loading. */
export function useKeepInTouchInterval(personId: string): KeepInTouchInterval | null | undefined {
  const services = useServices();
  return useQuery({
    queryKey: ["keepInTouchInterval", personId],
    queryFn: () => getKeepInTouchInterval(services, personId),
  }).data;
}

export function useSetKeepInTouchInterval(): ServiceMutation<KeepInTouchInput> {
  return useServiceMutation(setKeepInTouchInterval, { errorDisplay: "inline" });
}
