import { type ReactElement, useState } from "react";
import { type Control, useController, useWatch } from "react-hook-form";

import type { Birthday } from "@/domain/people/birthday";
import type { PersonSummary } from "@/domain/people/personSummary";
import {
  isRecurrenceOptional,
  type ReminderFormValues,
  type ReminderInput,
} from "@/domain/reminders/reminderInput";
import { usePersonSummary } from "@/state/personSummaries";

import { ReminderKindPicker } from "./ReminderKindPicker";
import { BirthdayField } from "../people/BirthdayField";
import { PersonPickerSheet } from "../people/PersonPickerSheet";
import { DateField } from "../ui/DateField";
import { FormTextField } from "../ui/FormTextField";
import { SwitchRow } from "../ui/SwitchRow";
import { SelectField } from "../ui/TextField";

interface FieldProps {
  control: Control<ReminderFormValues, unknown, ReminderInput>;
}

const TITLE_PLACEHOLDERS: Partial<Record<ReminderFormValues["kind"], string>> = {
  followup: "Like “Send the podcast”",
  trip: "Like “Flying to Lisbon”",
  milestone: "Like “Starts a new job”",
  custom: "Like “Book a table”",
};

export function PersonField({
  control,
  onSelect,
}: FieldProps & { onSelect(person: PersonSummary): void }): ReactElement {
  const { field, fieldState } = useController({ control, name: "personId" });
  const person = usePersonSummary(field.value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleSelect(selectedPerson: PersonSummary): void {
    field.onChange(selectedPerson.id);
    onSelect(selectedPerson);
  }

  return (
    <>
      <SelectField
        label="Person"
        placeholder="Choose someone"
        icon="person-outline"
        value={person?.name ?? null}
        error={fieldState.error?.message}
        isExpanded={isPickerOpen}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PersonPickerSheet
          title="Who is it about?"
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function KindField({ control }: FieldProps): ReactElement {
  const { field } = useController({ control, name: "kind" });
  return <ReminderKindPicker value={field.value} onChange={field.onChange} />;
}

export function ReminderBirthdayField({ control }: FieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: "birthday" });

  function handleChange(birthday: Birthday | null): void {
    field.onChange(birthday);
    // Marks the field as touched, so that choosing a person afterwards keeps this value.
    field.onBlur();
  }

  return <BirthdayField birthday={field.value} error={fieldState.error?.message} onChange={handleChange} />;
}

export function TitleAndDateFields({ control }: FieldProps): ReactElement {
  const kind = useWatch({ control, name: "kind" });
  const date = useController({ control, name: "date" });
  const recurring = useController({ control, name: "recurring" });
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder={TITLE_PLACEHOLDERS[kind]}
        returnKeyType="done"
      />
      <DateField
        label="Date"
        value={date.field.value}
        onChange={date.field.onChange}
        error={date.fieldState.error?.message}
      />
      {isRecurrenceOptional(kind) && (
        <SwitchRow title="Every year" isOn={recurring.field.value} onChange={recurring.field.onChange} />
      )}
    </>
  );
}
