import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, type TextInputProps } from "react-native";
import { z } from "zod";

import { useFormSubmission } from "@/hooks/useFormSubmission";

import { Sheet, type SheetProps } from "./Sheet";
import { type SheetFormActionProps, SheetFormActions } from "./SheetFormActions";
import { FormTextField } from "../FormTextField";

interface TextSheetProps
  extends
    SheetProps,
    SheetFormActionProps,
    Pick<TextInputProps, "placeholder" | "autoCapitalize" | "multiline"> {
  label: string;
  initialText?: string;
  schema: z.ZodType<string, string>;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit(text: string): unknown;
}

function TextForm({ initialText = "", schema, multiline, ...props }: TextSheetProps): ReactElement {
  const form = useForm({
    defaultValues: { text: initialText },
    resolver: zodResolver(z.object({ text: schema })),
  });
  const submission = useFormSubmission(form, async ({ text }) => {
    await props.onSubmit(text);
    props.onClose();
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="text"
        label={props.label}
        placeholder={props.placeholder}
        autoCapitalize={props.autoCapitalize}
        autoFocus
        multiline={multiline}
        returnKeyType={multiline ? "default" : "done"}
        onSubmitEditing={multiline ? undefined : submission.submit}
        style={multiline && styles.multilineInput}
      />
      <SheetFormActions
        submission={submission}
        submitLabel={props.submitLabel}
        secondaryAction={props.secondaryAction}
      />
    </>
  );
}

/** Edits one validated piece of text. */
export function TextSheet(props: TextSheetProps): ReactElement {
  return (
    <Sheet title={props.title} hasScrollingControl={props.multiline} onClose={props.onClose}>
      <TextForm {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  multilineInput: { minHeight: 150, maxHeight: 240 },
});
