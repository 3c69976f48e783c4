import type { ReactElement } from "react";

import type { ReminderInput } from "@/domain/reminders/reminderInput";
import type { ScheduledReminder } from "@/domain/reminders/scheduledReminder";
import { useEditReminder } from "@/state/reminders";
import { useShowToast } from "@/state/toasts";

import { KeepInTouchSheet } from "./KeepInTouchSheet";
import { ReminderForm } from "./ReminderForm";
import { Sheet } from "../ui/sheets/Sheet";

interface EditReminderSheetProps {
  reminder: ScheduledReminder;
  onClose(): void;
}

export function EditReminderSheet({ reminder, onClose }: EditReminderSheetProps): ReactElement {
  const { kind, title, occurrenceDate: date, recurring, person } = reminder;
  const editReminder = useEditReminder();
  const showToast = useShowToast();

  async function handleSubmit(input: ReminderInput): Promise<void> {
    await editReminder.mutateAsync({ reminder, input });
    onClose();
    showToast({ message: "Reminder saved" });
  }

  if (kind === "keepInTouch") return <KeepInTouchSheet personId={person.id} onClose={onClose} />;
  return (
    <Sheet title="Edit reminder" onClose={onClose}>
      <ReminderForm
        initialValues={{ personId: person.id, kind, title, date, recurring, birthday: person.birthday }}
        onSubmit={handleSubmit}
      />
    </Sheet>
  );
}
