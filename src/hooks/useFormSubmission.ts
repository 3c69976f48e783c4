import { useRef } from "react";
import { type FieldValues, useFormState, type UseFormReturn } from "react-hook-form";

import { getErrorMessage } from "@/domain/errors";

export interface FormSubmission {
  submit(): void;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  /** Why the last `onSubmit` failed. Validation errors are on their fields instead. */
  errorMessage: string | undefined;
}

/** Validates `form` and calls `onSubmit`, once at a time. A failure keeps everything that was typed. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => unknown,
): FormSubmission {
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  // `isSubmitting` changes one render late, which would let a double tap through.
  const isRunning = useRef(false);

  async function submitValidValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError("root", { message: getErrorMessage(error) });
    }
  }

  async function submitOnce(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    await form.handleSubmit(submitValidValues)();
    isRunning.current = false;
  }

  return {
    submit: () => void submitOnce(),
    isSubmitting,
    hasUnsavedChanges: isDirty,
    errorMessage: errors.root?.message,
  };
}
