import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import type { NoteDraft } from "@/domain/notes/noteDraft";
import { useDraftProcessing } from "@/hooks/review/useDraftProcessing";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { tints } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { DraftActions } from "./DraftActions";
import { DraftHeader } from "./DraftHeader";
import { TranscriptCard } from "./TranscriptCard";
import { Card } from "../ui/Card";
import { ErrorText } from "../ui/ErrorText";
import { ScrollScreen } from "../ui/ScrollScreen";
import { Text } from "../ui/Text";

const PROGRESS_MESSAGE = "Understanding your note…";

function ProgressCard(): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(PROGRESS_MESSAGE);
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.spinner}>
        <ActivityIndicator color={colors.onTint} />
      </View>
      <View style={styles.texts}>
        <Text variant="rowTitle">{PROGRESS_MESSAGE}</Text>
        <Text variant="caption" color="textSecondary">
          You can leave and review it later.
        </Text>
      </View>
    </Card>
  );
}

/** Laid out like Review, so the transcript stays in place when the details appear. */
export function ProcessingScreen({ draft }: { draft: NoteDraft }): ReactElement {
  const { partialTranscript, errorMessage, retry } = useDraftProcessing(draft.id);
  const transcript = draft.status === "extracting" ? draft.transcript : `${partialTranscript}…`;
  return (
    <ScrollScreen
      header={<DraftHeader draft={draft} title="Review" />}
      footer={
        errorMessage !== null && (
          <DraftActions draft={draft} mainAction={{ label: "Retry", onPress: retry }} />
        )
      }
    >
      {errorMessage === null ? <ProgressCard /> : <ErrorText message={errorMessage} />}
      <TranscriptCard transcript={transcript} isTyped={draft.audioSizeBytes === null} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.gap, paddingVertical: spacing.gap },
  spinner: {
    width: 46,
    height: 46,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: tints.interest,
  },
  texts: { flex: 1 },
});
