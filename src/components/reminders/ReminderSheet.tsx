import type { ReactElement } from "react";

import type { ReminderFormValues, ReminderInput } from "@/domain/reminders/reminderInput";
import { usePersonSummary } from "@/state/personSummaries";
import { useAddReminder } from "@/state/reminders";
import { useShowToast } from "@/state/toasts";

import { ReminderForm } from "./ReminderForm";
import { Sheet } from "../ui/sheets/Sheet";

interface ReminderSheetProps {
  /** Without it, the form asks who the reminder is about. */
  personId?: string;
  onClose(): void;
}

export function ReminderSheet({ personId, onClose }: ReminderSheetProps): ReactElement | null {
  const person = usePersonSummary(personId ?? null);
  const addReminder = useAddReminder();
  const showToast = useShowToast();

  async function handleSubmit(input: ReminderInput): Promise<void> {
    await addReminder.mutateAsync(input);
    onClose();
    showToast({ message: "Reminder added" });
  }

  const isLoadingPerson = personId !== undefined && person === undefined;
  if (isLoadingPerson) return null;

  const initialValues: ReminderFormValues = {
    personId: personId ?? null,
    kind: "followup",
    title: "",
    date: null,
    recurring: false,
    birthday: person?.birthday ?? null,
  };
  return (
    <Sheet title="Add reminder" onClose={onClose}>
      <ReminderForm initialValues={initialValues} canChangeKind onSubmit={handleSubmit} />
    </Sheet>
  );
}
