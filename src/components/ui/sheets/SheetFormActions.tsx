import type { ReactElement } from "react";

import type { FormSubmission } from "@/hooks/useFormSubmission";

import { useSheetCloseGuard } from "./Sheet";
import { Button } from "../Button";
import { ErrorText } from "../ErrorText";

export interface SheetFormActionProps {
  submitLabel?: string;
  /** A second action, such as "Delete". */
  secondaryAction?: { label: string; onPress(): void };
}

/** The end of a form in a sheet: the failure of the last attempt, the buttons, and the guard against closing. */
export function SheetFormActions({
  submission,
  submitLabel = "Save",
  secondaryAction,
}: SheetFormActionProps & { submission: FormSubmission }): ReactElement {
  useSheetCloseGuard(submission.hasUnsavedChanges);
  return (
    <>
      <ErrorText message={submission.errorMessage} />
      <Button label={submitLabel} disabled={submission.isSubmitting} onPress={submission.submit} />
      {secondaryAction && <Button variant="link" {...secondaryAction} />}
    </>
  );
}
