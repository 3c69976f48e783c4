import { router } from "expo-router";

import type { Note } from "@/domain/records/records";
import type { Review } from "@/domain/review/review";
import { saveNote } from "@/services/notes/saveNote";
import { showPromptAfterSave } from "@/services/notes/showPromptAfterSave";
import { logFailure } from "@/services/serviceContext";
import { useServices } from "@/state/services";
import { usePlayHaptic } from "@/state/system";
import { useShowToast } from "@/state/toasts";
import { useServiceMutation } from "@/state/useServiceMutation";

function recordAnotherNote(): void {
  // Otherwise each person from one event would add a screen to go back through.
  if (router.canDismiss()) router.dismissAll();
  router.push("/record");
}

/** Saves the reviewed note, and replaces the screen with its person. */
export function useSaveNote({ draft, subject }: Review): { save(): void; isSaving: boolean } {
  const services = useServices();
  const showToast = useShowToast();
  const playHaptic = usePlayHaptic();
  const { mutate, isPending, isSuccess } = useServiceMutation(saveNote);

  function handleSaved({ personId }: Note): void {
    playHaptic("success");
    const action =
      subject?.type === "new" ? { label: "Record another", onPress: recordAnotherNote } : undefined;
    showToast({ message: "Note saved", action });
    // `dismissTo` returns to the screen that "Record about" came from, and acts as `replace` once that is gone.
    if (personId === draft.preselectedPersonId) router.dismissTo(`/people/${personId}`);
    else router.replace(`/people/${personId}`);
    void logFailure(services, "showPromptAfterSave", showPromptAfterSave(services, personId));
  }

  return { save: () => mutate(draft.id, { onSuccess: handleSaved }), isSaving: isPending || isSuccess };
}
