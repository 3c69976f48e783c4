import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";

import { type CalendarDate, calendarDateSchema } from "@/domain/dates/calendarDate";
import { reminderTitleSchema, requiredDateSchema } from "@/domain/inputSchemas";
import { useFormSubmission } from "@/hooks/useFormSubmission";

import { Sheet, type SheetProps } from "./Sheet";
import { type SheetFormActionProps, SheetFormActions } from "./SheetFormActions";
import { DateField } from "../DateField";
import { FormTextField } from "../FormTextField";

export interface DatedText {
  text: string;
  date: CalendarDate | null;
}

interface DatedTextSheetProps extends SheetProps, SheetFormActionProps {
  label: string;
  placeholder?: string;
  initialValue?: DatedText;
  isDateOptional?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit(value: DatedText): unknown;
}

function DatedTextForm({ initialValue, isDateOptional, ...props }: DatedTextSheetProps): ReactElement {
  const dateSchema = isDateOptional ? calendarDateSchema.nullable() : requiredDateSchema;
  const form = useForm<DatedText>({
    defaultValues: initialValue ?? { text: "", date: null },
    resolver: zodResolver(z.object({ text: reminderTitleSchema, date: dateSchema })),
  });
  const submission = useFormSubmission(form, async (value) => {
    await props.onSubmit(value);
    props.onClose();
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="text"
        label={props.label}
        placeholder={props.placeholder}
        autoFocus={!initialValue}
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="date"
        render={({ field, fieldState }) => (
          <DateField
            label="Date"
            value={field.value}
            onChange={field.onChange}
            isOptional={isDateOptional}
            error={fieldState.error?.message}
          />
        )}
      />
      <SheetFormActions
        submission={submission}
        submitLabel={props.submitLabel}
        secondaryAction={props.secondaryAction}
      />
    </>
  );
}

/** Edits a follow-up, trip or milestone. */
export function DatedTextSheet(props: DatedTextSheetProps): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <DatedTextForm {...props} />
    </Sheet>
  );
}
