import { useEffect, useState } from "react";

import { getErrorMessage } from "@/domain/errors";
import { transcriptSchema } from "@/domain/inputSchemas";
import type { NoteDraft } from "@/domain/notes/noteDraft";
import { storeTypedText, submitTypedText } from "@/services/notes/typedDrafts";
import { useServices } from "@/state/services";
import { useServiceMutation } from "@/state/useServiceMutation";

export interface TypedNote {
  text: string;
  errorMessage: string | undefined;
  changeText(text: string): void;
  submit(): void;
}

/** Stores each keystroke in the draft, so neither Back nor a killed app loses text. */
export function useTypedNote({ id: draftId, transcript }: NoteDraft): TypedNote {
  const { changes } = useServices();
  const [text, setText] = useState(transcript);
  const storeText = useServiceMutation(storeTypedText, { errorDisplay: "inline" });
  const submitText = useServiceMutation(submitTypedText, { errorDisplay: "inline" });

  // Keystrokes emit no change event, so the lists of drafts refresh once, when typing ends.
  useEffect(() => () => changes.emit("deviceState"), [changes]);

  function changeText(nextText: string): void {
    setText(nextText);
    submitText.reset();
    storeText.mutate({ draftId, text: nextText });
  }

  const error = submitText.error ?? storeText.error;
  return {
    text,
    errorMessage: error ? getErrorMessage(error) : transcriptSchema.safeParse(text).error?.issues[0]?.message,
    changeText,
    submit: () => submitText.mutate({ draftId, text }),
  };
}
