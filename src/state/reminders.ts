import { useQuery } from "@tanstack/react-query";

import type { KeepInTouchInterval } from "@/domain/reminders/occurrences";
import type { ReminderInput } from "@/domain/reminders/reminderInput";
import {
  getKeepInTouchInterval,
  type KeepInTouchInput,
  setKeepInTouchInterval,
} from "@/services/reminders/keepInTouch";
import { addReminder, editReminder, type ReminderEdit } from "@/services/reminders/saveReminder";

import { useServices } from "./services";
import { type ServiceMutation, useServiceMutation } from "./useServiceMutation";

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
