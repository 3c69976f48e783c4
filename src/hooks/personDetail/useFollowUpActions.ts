import type { FollowUp } from "@/domain/records/records";
import { useDeleteFollowUp, useRestoreFollowUp, useSetFollowUpDone } from "@/state/followUps";
import { useShowToast } from "@/state/toasts";

interface FollowUpActions {
  toggleFollowUp(followUp: FollowUp): void;
  deleteFollowUp(followUp: FollowUp): void;
}

/** Each action reports its result in a toast that offers Undo. */
export function useFollowUpActions(): FollowUpActions {
  const completion = useSetFollowUpDone();
  const deletion = useDeleteFollowUp();
  const restoration = useRestoreFollowUp();
  const showToast = useShowToast();

  function offerUndo(message: string, onPress: () => void): void {
    showToast({ message, action: { label: "Undo", onPress } });
  }

  return {
    toggleFollowUp({ id, done }) {
      const message = done ? "Follow-up reopened" : "Follow-up done";
      completion.mutate(
        { id, done: !done },
        { onSuccess: () => offerUndo(message, () => completion.mutate({ id, done })) },
      );
    },
    deleteFollowUp(followUp) {
      deletion.mutate(followUp.id, {
        onSuccess: () => offerUndo("Follow-up deleted", () => restoration.mutate(followUp)),
      });
    },
  };
}
