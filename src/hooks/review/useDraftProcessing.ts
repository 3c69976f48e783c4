import { useEffect, useState } from "react";

import { getErrorMessage } from "@/domain/errors";
import { processDraft } from "@/services/notes/processDraft";
import { useServiceMutation } from "@/state/useServiceMutation";

interface DraftProcessing {
  partialTranscript: string;
  /** Why the result could not be stored. A failed transcription changes the draft's status instead. */
  errorMessage: string | null;
  retry(): void;
}

/** Starts transcription and extraction on mount. They continue after the user leaves. */
export function useDraftProcessing(draftId: string): DraftProcessing {
  const [partialTranscript, setPartialTranscript] = useState("");
  const { mutate, error } = useServiceMutation(
    (services, id: string) => processDraft(services, id, setPartialTranscript),
    { errorDisplay: "inline" },
  );
  useEffect(() => mutate(draftId), [mutate, draftId]);
  return { partialTranscript, errorMessage: error && getErrorMessage(error), retry: () => mutate(draftId) };
}
