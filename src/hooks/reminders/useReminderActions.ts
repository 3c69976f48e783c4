import { delay, noop, without } from "es-toolkit";
import { useState } from "react";

import type { ScheduledReminder } from "@/domain/reminders/scheduledReminder";
import { computeSnoozeDate, type SnoozeOption } from "@/domain/reminders/snoozeOptions";
import { useToday } from "@/state/dates";
import { useCompleteReminder, useDeleteReminder, useSnoozeReminder } from "@/state/reminders";
import { useShowToast } from "@/state/toasts";

import { useReminderToasts } from "./useReminderToasts";

export interface ReminderActions {
  /** The reminders that are ticked, and about to leave the list. */
  completingIds: string[];
  completeReminder(reminder: ScheduledReminder): void;
  snoozeReminder(reminder: ScheduledReminder, option: SnoozeOption): void;
  deleteReminder(reminder: ScheduledReminder): void;
}

/** How long a ticked row stays in the list. */
export const COMPLETION_DELAY_MS = 520;

export function useReminderActions(): ReminderActions {
  const today = useToday();
  const completion = useCompleteReminder();
  const snooze = useSnoozeReminder();
  const deletion = useDeleteReminder();
  const showToast = useShowToast();
  const { showCompletedToast, showSnoozedToast } = useReminderToasts();
  const [completingIds, setCompletingIds] = useState<string[]>([]);

  async function completeReminder(reminder: ScheduledReminder): Promise<void> {
    if (completingIds.includes(reminder.id)) return;
    setCompletingIds((ids) => [...ids, reminder.id]);
    await delay(COMPLETION_DELAY_MS);
    // `mutate` would call back only for the last of several quick ticks. The mutation reports its own failure.
    await completion.mutateAsync(reminder).then((previous) => showCompletedToast(reminder, previous), noop);
    setCompletingIds((ids) => without(ids, reminder.id));
  }

  function snoozeReminder(reminder: ScheduledReminder, option: SnoozeOption): void {
    const snoozeDate = computeSnoozeDate(reminder, option, today);
    snooze.mutate(
      { ...reminder, snoozeDate },
      { onSuccess: (previous) => showSnoozedToast(snoozeDate, previous) },
    );
  }

  function deleteReminder({ id }: ScheduledReminder): void {
    deletion.mutate(id, { onSuccess: () => showToast({ message: "Reminder deleted" }) });
  }

  return { completingIds, completeReminder, snoozeReminder, deleteReminder };
}
