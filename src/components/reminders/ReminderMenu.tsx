import { type ReactElement, useState } from "react";

import { formatDeletionEffect, formatReminderHeadline } from "@/domain/reminders/reminderText";
import type { ScheduledReminder } from "@/domain/reminders/scheduledReminder";
import { computeSnoozeDate, getSnoozeOptions, type SnoozeOption } from "@/domain/reminders/snoozeOptions";
import type { ReminderActions } from "@/hooks/reminders/useReminderActions";
import { useDateFormatter, useToday } from "@/state/dates";

import { EditReminderSheet } from "./EditReminderSheet";
import { ConfirmSheet } from "../ui/sheets/ConfirmSheet";
import { type MenuItem, MenuSheet } from "../ui/sheets/MenuSheet";

interface ReminderMenuProps {
  /** The menu is closed while this is null. The sheets that it opened stay open. */
  reminder: ScheduledReminder | null;
  actions: ReminderActions;
  onClose(): void;
}

const SNOOZE_ITEMS: Record<SnoozeOption, Pick<MenuItem, "icon" | "title">> = {
  eventDay: { icon: "today-outline", title: "On the day" },
  day: { icon: "time-outline", title: "Snooze 1 day" },
  week: { icon: "calendar-outline", title: "Snooze 1 week" },
};

export function ReminderMenu({ reminder: menuReminder, actions, onClose }: ReminderMenuProps): ReactElement {
  const today = useToday();
  const { formatWeekdayDate } = useDateFormatter();
  const [reminderToEdit, setReminderToEdit] = useState<ScheduledReminder | null>(null);
  const [reminderToDelete, setReminderToDelete] = useState<ScheduledReminder | null>(null);

  function createMenuItems(reminder: ScheduledReminder): MenuItem[] {
    const snoozeItems = getSnoozeOptions(reminder, today).map((option): MenuItem => ({
      ...SNOOZE_ITEMS[option],
      caption: `Remind me on ${formatWeekdayDate(computeSnoozeDate(reminder, option, today))}`,
      onPress: () => actions.snoozeReminder(reminder, option),
    }));
    return [
      ...snoozeItems,
      { icon: "create-outline", title: "Edit", onPress: () => setReminderToEdit(reminder) },
      {
        icon: "trash-outline",
        title: "Delete",
        isDestructive: true,
        onPress: () => setReminderToDelete(reminder),
      },
    ];
  }

  return (
    <>
      {menuReminder && (
        <MenuSheet
          title={formatReminderHeadline(menuReminder, today)}
          items={createMenuItems(menuReminder)}
          onClose={onClose}
        />
      )}
      {reminderToEdit && (
        <EditReminderSheet reminder={reminderToEdit} onClose={() => setReminderToEdit(null)} />
      )}
      {reminderToDelete && (
        <ConfirmSheet
          title="Delete this reminder?"
          message={formatDeletionEffect(reminderToDelete)}
          confirmLabel="Delete reminder"
          isDestructive
          onConfirm={() => actions.deleteReminder(reminderToDelete)}
          onClose={() => setReminderToDelete(null)}
        />
      )}
    </>
  );
}
