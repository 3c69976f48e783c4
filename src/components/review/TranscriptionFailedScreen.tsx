import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { NoteDraft, TranscriptionFailureReason } from "@/domain/notes/noteDraft";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useDictationLanguages, useDownloadDictationLanguage } from "@/state/dictationLanguages";
import { useResetTranscription, useStartTyping } from "@/state/drafts";
import { useOpenSystemSettings } from "@/state/system";
import { spacing } from "@/theme/layout";

import { ChooseLanguageButton } from "./ChooseLanguageButton";
import { DraftActions } from "./DraftActions";
import { DraftHeader } from "./DraftHeader";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import type { IconName } from "../ui/Icon";
import { ScrollScreen } from "../ui/ScrollScreen";

type FailureKind = TranscriptionFailureReason | "modelDownloadable" | "modelRequested";

const EXPLANATIONS: Record<FailureKind, { icon: IconName; title: string; message: string }> = {
  noSpeech: {
    icon: "ear-outline",
    title: "No words came through",
    message:
      "It may have been too quiet or too noisy. Your recording is kept, so you can listen and type it.",
  },
  modelDownloadable: {
    icon: "language-outline",
    title: "Your language needs a download",
    message: "Your phone needs it once, to understand speech offline. Your recording is kept.",
  },
  modelRequested: {
    icon: "language-outline",
    title: "Download requested",
    message:
      "Tap Retry once your phone has finished it. Your recording is kept, so you can also come back later.",
  },
  modelUnavailable: {
    icon: "language-outline",
    title: "Offline dictation isn’t available",
    message:
      "Turn on dictation for your language in your phone’s settings, then retry. Your recording is kept.",
  },
  permissionDenied: {
    icon: "lock-closed-outline",
    title: "Speech recognition is off",
    message: "Allow it in Settings, then retry. It runs only on this phone. Your recording is kept.",
  },
  unknown: {
    icon: "alert-circle-outline",
    title: "Couldn’t turn that into text",
    message: "Your recording is kept. Try again, or listen and type it.",
  },
};

export function TranscriptionFailedScreen({ draft }: { draft: NoteDraft }): ReactElement {
  const resetTranscription = useResetTranscription();
  const startTyping = useStartTyping();
  const openSettings = useOpenSystemSettings();
  const languages = useDictationLanguages();
  const download = useDownloadDictationLanguage();

  const reason = draft.failureReason ?? "unknown";
  const isModelMissing = reason === "modelUnavailable";
  const isExplanationKnown = !isModelMissing || !languages.isPending;
  const localeToDownload = isModelMissing ? languages.data?.suggestedDownload : null;

  function getFailureKind(): FailureKind {
    if (download.isPending || download.isSuccess) return "modelRequested";
    return localeToDownload ? "modelDownloadable" : reason;
  }

  const explanation = EXPLANATIONS[getFailureKind()];
  useAnnouncement(isExplanationKnown ? explanation.title : null);

  const retryAction = { label: "Retry", onPress: () => resetTranscription.mutate(draft.id) };
  return (
    <ScrollScreen
      header={<DraftHeader draft={draft} title="Your note" hasPlayButton />}
      footer={<DraftActions draft={draft} mainAction={retryAction} />}
    >
      {isExplanationKnown && (
        <EmptyState {...explanation}>
          <View style={styles.actions}>
            {localeToDownload && (
              <Button
                variant="secondary"
                isCompact
                icon="download-outline"
                label="Download language"
                disabled={download.isPending}
                onPress={() => download.mutate(localeToDownload)}
              />
            )}
            {getFailureKind() === "modelUnavailable" && <ChooseLanguageButton />}
            {reason === "permissionDenied" && (
              <Button
                variant="secondary"
                isCompact
                icon="settings-outline"
                label="Open Settings"
                onPress={openSettings.mutate}
              />
            )}
            <Button
              variant="secondary"
              isCompact
              icon="create-outline"
              label="Type it"
              onPress={() => startTyping.mutate(draft.id)}
            />
          </View>
        </EmptyState>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.smallGap,
    marginTop: 6,
  },
});
