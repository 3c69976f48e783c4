import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { Controller, useForm } from "react-hook-form";

import { personFormSchema, type PersonFormValues } from "@/domain/people/personForm";
import { useFormSubmission } from "@/hooks/useFormSubmission";

import { InterestsField } from "./InterestsField";
import { GroupSelector } from "../groups/GroupSelector";
import { BirthdayField } from "../people/BirthdayField";
import { Button } from "../ui/Button";
import { ErrorText } from "../ui/ErrorText";
import { FormTextField } from "../ui/FormTextField";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";
import { SectionLabel } from "../ui/SectionLabel";
import { UnsavedChangesGuard } from "../ui/UnsavedChangesGuard";

interface PersonFormScreenProps {
  title: string;
  initialValues: PersonFormValues;
  /** Resolves with the id of the saved person. */
  onSubmit(values: PersonFormValues): Promise<string>;
  /** Called once the screen no longer guards against leaving. */
  onSaved(personId: string): void;
}

const NAME_INPUT_PROPS = {
  autoCapitalize: "words",
  autoComplete: "off",
  autoCorrect: false,
  returnKeyType: "next",
  submitBehavior: "submit",
} as const;

export function PersonFormScreen({
  title,
  initialValues,
  onSubmit,
  onSaved,
}: PersonFormScreenProps): ReactElement {
  const form = useForm({ defaultValues: initialValues, resolver: zodResolver(personFormSchema) });
  const [savedPersonId, setSavedPersonId] = useState<string | null>(null);
  const submission = useFormSubmission(form, async (values) => setSavedPersonId(await onSubmit(values)));
  const isSaved = savedPersonId !== null;

  const notifySaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedPersonId !== null) notifySaved(savedPersonId);
  }, [savedPersonId]);

  return (
    <ScrollScreen
      header={<ScreenHeader title={title} hasBackButton />}
      footer={
        <>
          <ErrorText message={submission.errorMessage} />
          <Button label="Save" disabled={submission.isSubmitting || isSaved} onPress={submission.submit} />
        </>
      }
    >
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={form.control}
        name="name"
        label="Name"
        autoFocus={initialValues.name === ""}
        onSubmitEditing={() => form.setFocus("nickname")}
      />
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={form.control}
        name="nickname"
        label="Nickname"
        placeholder="Optional"
        onSubmitEditing={() => form.setFocus("howWeMet")}
      />
      <FormTextField
        control={form.control}
        name="howWeMet"
        label="How you met"
        placeholder="Where, or through whom"
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="birthday"
        render={({ field }) => <BirthdayField isOptional birthday={field.value} onChange={field.onChange} />}
      />
      <SectionLabel title="Interests" />
      <InterestsField form={form} />
      <SectionLabel title="Groups" />
      <Controller
        control={form.control}
        name="groupNames"
        render={({ field }) => <GroupSelector selectedNames={field.value} onChange={field.onChange} />}
      />
      <UnsavedChangesGuard hasUnsavedChanges={submission.hasUnsavedChanges && !isSaved} />
    </ScrollScreen>
  );
}
