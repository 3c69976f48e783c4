import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { DELETE_ALL_CONFIRMATION_WORD, deleteAllInputSchema } from "@/domain/sync/deleteAllConfirmation";
import type { SyncStatus } from "@/domain/sync/syncStatus";
import { useFormSubmission } from "@/hooks/useFormSubmission";

import { DeleteAllScope } from "./DeleteAllScope";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ErrorText } from "../ui/ErrorText";
import { FormTextField } from "../ui/FormTextField";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";

interface DeleteAllFormProps {
  status: SyncStatus;
  onSubmit(confirmation: string): Promise<unknown>;
}

export function DeleteAllForm({ status, onSubmit }: DeleteAllFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(deleteAllInputSchema), defaultValues: { confirmation: "" } });
  const { submit, isSubmitting, errorMessage } = useFormSubmission(form, ({ confirmation }) =>
    onSubmit(confirmation),
  );
  return (
    <ScrollScreen
      header={<ScreenHeader title="Delete all data" hasBackButton />}
      footer={
        <Button
          variant="danger"
          label={isSubmitting ? "Deleting…" : "Delete everything"}
          disabled={isSubmitting}
          onPress={submit}
        />
      }
    >
      <Banner
        icon="archive-outline"
        tint="birthday"
        title="This can’t be undone"
        message="Only a backup brings your notes back."
        action={{ label: "Save a backup first", onPress: () => router.navigate("/backup") }}
      />
      <DeleteAllScope status={status} />
      <FormTextField
        control={form.control}
        name="confirmation"
        label={`Type ${DELETE_ALL_CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ErrorText message={errorMessage} />
    </ScrollScreen>
  );
}
