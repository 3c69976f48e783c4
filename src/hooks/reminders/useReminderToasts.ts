import type { CalendarDate } from "@/domain/dates/calendarDate";
import type { Reminder } from "@/domain/records/records";
import { formatReminderHeadline } from "@/domain/reminders/reminderText";
import type { ScheduledReminder } from "@/domain/reminders/scheduledReminder";
import { truncateText } from "@/domain/text/formatText";
import { useDateFormatter, useToday } from "@/state/dates";
import { useRestoreReminder } from "@/state/reminders";
import { useShowToast } from "@/state/toasts";

/** Each toast has an Undo button, which restores `previous`. */
interface ReminderToasts {
  showCompletedToast(reminder: ScheduledReminder, previous: Reminder): void;
  showSnoozedToast(snoozeDate: CalendarDate, previous: Reminder): void;
}

const MAX_TITLE_LENGTH = 36;

export function useReminderToasts(): ReminderToasts {
  const today = useToday();
  const { formatWeekdayDate } = useDateFormatter();
  const { mutate: restoreReminder } = useRestoreReminder();
  const showToast = useShowToast();

  function showUndoToast(message: string, previous: Reminder): void {
    showToast({ message, action: { label: "Undo", onPress: () => restoreReminder(previous) } });
  }

  return {
    showCompletedToast: (reminder, previous) =>
      showUndoToast(
        `Done: ${truncateText(reminder.title || formatReminderHeadline(reminder, today), MAX_TITLE_LENGTH)}`,
        previous,
      ),
    showSnoozedToast: (snoozeDate, previous) =>
      showUndoToast(`Snoozed until ${formatWeekdayDate(snoozeDate)}`, previous),
  };
}
