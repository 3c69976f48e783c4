import type { Fact } from "@/domain/records/records";
import { useDeleteFact, useRestoreFact } from "@/state/facts";
import { useShowToast } from "@/state/toasts";

/** Returns a function that deletes a fact and offers Undo. */
export function useUndoableFactDeletion(): (fact: Fact) => void {
  const deletion = useDeleteFact();
  const restoration = useRestoreFact();
  const showToast = useShowToast();

  return (fact) =>
    deletion.mutate(fact.id, {
      onSuccess: () =>
        showToast({
          message: fact.kind === "interest" ? "Interest deleted" : "Fact deleted",
          action: { label: "Undo", onPress: () => restoration.mutate(fact) },
        }),
    });
}
