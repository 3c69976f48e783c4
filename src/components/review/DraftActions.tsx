import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { NoteDraft } from "@/domain/notes/noteDraft";
import { navigateBack } from "@/hooks/navigation";
import { useDiscardDraft } from "@/state/drafts";
import { useShowToast } from "@/state/toasts";
import { spacing } from "@/theme/layout";

import { Button } from "../ui/Button";
import { ConfirmSheet } from "../ui/sheets/ConfirmSheet";

interface DraftActionsProps {
  draft: NoteDraft;
  mainAction: { label: string; onPress(): void };
  /** An empty draft is discarded without a confirmation. */
  isEmpty?: boolean;
  disabled?: boolean;
}

/** Discard, with its confirmation, beside the screen's main action. */
export function DraftActions({ draft, mainAction, isEmpty, disabled }: DraftActionsProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const discardDraft = useDiscardDraft();
  const showToast = useShowToast();

  function handleDiscarded(): void {
    navigateBack();
    showToast({ message: "Note discarded" });
  }

  function discardNote(): void {
    discardDraft.mutate(draft.id, { onSuccess: handleDiscarded });
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label="Discard"
        disabled={disabled}
        onPress={isEmpty ? discardNote : () => setIsConfirming(true)}
      />
      <Button {...mainAction} disabled={disabled} style={styles.mainAction} />
      {isConfirming && (
        <ConfirmSheet
          title="Discard this note?"
          message={`${draft.audioSizeBytes === null ? "What you wrote" : "The recording and its text"} will be deleted. This can’t be undone.`}
          confirmLabel="Discard note"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={discardNote}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: spacing.gap },
  mainAction: { flex: 1 },
});
