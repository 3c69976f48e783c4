import { type ReactElement, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";

import { formatDuration } from "@/domain/notes/formatDuration";
import { MAX_RECORDING_DURATION_SEC } from "@/domain/notes/noteDraft";
import { formatCount } from "@/domain/text/formatText";
import type { RecordingSession } from "@/services/notes/recordingSession";
import { radii, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { Text } from "../ui/Text";

interface RecordingTimerProps {
  session: RecordingSession;
  isRecording: boolean;
}

const COUNTDOWN_DURATION_SEC = 15;

export function RecordingTimer({ session, isRecording }: RecordingTimerProps): ReactElement {
  const { colors } = useTheme();
  const elapsedSec = useSyncExternalStore(session.subscribe, () =>
    Math.floor(session.getMetering().durationSec),
  );
  const remainingSec = Math.max(0, MAX_RECORDING_DURATION_SEC - elapsedSec);
  const isEnding = remainingSec <= COUNTDOWN_DURATION_SEC;

  return (
    <View style={styles.timer}>
      <View style={styles.status}>
        <View style={[styles.dot, { backgroundColor: isRecording ? colors.recording : colors.iconMuted }]} />
        <Text variant="overline" color="textSecondary" role="heading">
          {isRecording ? "Listening" : "One moment"}
        </Text>
      </View>
      <Text variant="timer" role="timer">
        {formatDuration(elapsedSec)}
      </Text>
      <Text variant="caption" color={isEnding ? "danger" : "textSecondary"}>
        {isEnding
          ? `${formatCount(remainingSec, "second")} left`
          : `of ${formatDuration(MAX_RECORDING_DURATION_SEC)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { alignItems: "center", gap: 2 },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.smallGap },
  dot: { width: 7, height: 7, borderRadius: radii.round },
});
