import { router, useFocusEffect } from "expo-router";
import { useCallback, useEffect, useEffectEvent, useState, useSyncExternalStore } from "react";

import { navigateBack } from "@/hooks/navigation";
import { waitUntilUnlocked } from "@/services/appLock/waitUntilUnlocked";
import {
  createRecordingSession,
  type RecordingSession,
  type RecordingState,
} from "@/services/notes/recordingSession";
import { logFailure } from "@/services/serviceContext";
import { useLockController } from "@/state/appLock";
import { useCreateTypedDraft } from "@/state/drafts";
import { useServices } from "@/state/services";
import { usePlayHaptic } from "@/state/system";
import { useShowToast } from "@/state/toasts";

export interface Recording {
  session: RecordingSession;
  state: RecordingState;
  /** Both delete the recording in progress, and leave the screen. */
  cancel(): void;
  switchToTyping(): void;
}

const AUTOMATIC_STOP_MESSAGES = {
  timeLimit: "That’s the three-minute limit. Everything up to there is kept.",
  interruption: "The recording was interrupted. Everything up to there is kept.",
};

/** Records for as long as the screen has focus, and opens the draft when the recording stops. */
export function useRecording(preselectedPersonId: string | null): Recording {
  const services = useServices();
  const showToast = useShowToast();
  const playHaptic = usePlayHaptic();
  const createTypedDraft = useCreateTypedDraft();
  const appLock = useLockController();
  // Android's permission dialog sends the app to the background, which locks it.
  const [session] = useState(() =>
    createRecordingSession(services, preselectedPersonId, () => waitUntilUnlocked(appLock)),
  );
  const state = useSyncExternalStore(session.subscribe, session.getState);

  useFocusEffect(
    useCallback(() => {
      // A toast would cover Stop.
      showToast(null);
      void session.start();
      return () => void session.close();
    }, [session, showToast]),
  );

  const handleStateChange = useEffectEvent((nextState: RecordingState) => {
    if (nextState.status === "recording") {
      playHaptic("impact");
      void logFailure(services, "loadModel", services.extractor.loadModel());
    } else if (nextState.status === "stopped") {
      playHaptic("impact");
      if (nextState.reason !== "user") showToast({ message: AUTOMATIC_STOP_MESSAGES[nextState.reason] });
      router.replace(`/drafts/${nextState.draftId}`);
    }
  });
  useEffect(() => handleStateChange(state), [state]);

  function cancel(): void {
    void session.cancel();
    navigateBack();
  }

  function switchToTyping(): void {
    if (!createTypedDraft.isIdle) return;
    void session.cancel();
    createTypedDraft.mutate(preselectedPersonId, {
      onSuccess: (draftId) => router.replace(`/drafts/${draftId}`),
      onError: navigateBack,
    });
  }

  return { session, state, cancel, switchToTyping };
}
