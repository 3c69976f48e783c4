import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";

import type { PersonSummary } from "@/domain/people/personSummary";
import {
  createReminderInputSchema,
  type ReminderFormValues,
  type ReminderInput,
} from "@/domain/reminders/reminderInput";
import { useFormSubmission } from "@/hooks/useFormSubmission";
import { useToday } from "@/state/dates";

import { PausedRemindersNotice } from "./PausedRemindersNotice";
import { KindField, PersonField, ReminderBirthdayField, TitleAndDateFields } from "./ReminderFormFields";
import { SheetFormActions } from "../ui/sheets/SheetFormActions";

interface ReminderFormProps {
  /** The form asks for the person when `personId` is null. */
  initialValues: ReminderFormValues;
  canChangeKind?: boolean;
  onSubmit(input: ReminderInput): Promise<void>;
}

export function ReminderForm({ initialValues, canChangeKind, onSubmit }: ReminderFormProps): ReactElement {
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createReminderInputSchema(useToday(), initialValues.date ?? undefined)),
  });
  const { control } = form;
  const [kind, personId] = useWatch({ control, name: ["kind", "personId"] });
  const submission = useFormSubmission(form, onSubmit);

  function prefillBirthday({ birthday }: PersonSummary): void {
    if (!form.getFieldState("birthday").isTouched) form.setValue("birthday", birthday);
  }

  return (
    <>
      {initialValues.personId === null && <PersonField control={control} onSelect={prefillBirthday} />}
      {canChangeKind && <KindField control={control} />}
      {kind === "birthday" ? (
        <ReminderBirthdayField control={control} />
      ) : (
        <TitleAndDateFields control={control} />
      )}
      <PausedRemindersNotice personId={personId} />
      <SheetFormActions submission={submission} submitLabel="Save reminder" />
    </>
  );
}
