import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { getGivenName } from "@/domain/people/names";
import type { Recording } from "@/hooks/recording/useRecording";
import { usePersonSummary } from "@/state/personSummaries";
import { radii, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { LiveWaveform } from "./LiveWaveform";
import { RecordingControls } from "./RecordingControls";
import { RecordingTimer } from "./RecordingTimer";
import { AndroidBackHandler } from "../ui/AndroidBackHandler";
import { Icon } from "../ui/Icon";
import { Screen, ScreenFooter } from "../ui/Screen";
import { ConfirmSheet } from "../ui/sheets/ConfirmSheet";
import { Text } from "../ui/Text";

interface ActiveRecordingScreenProps {
  recording: Recording;
  personId: string | null;
}

type ExitAction = "cancel" | "switchToTyping";

function OnDeviceBadge(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.controlFill }]}>
      <Icon name="lock-closed-outline" size={15} color="textSecondary" />
      <Text variant="chip" style={styles.badgeText}>
        Understood on this phone
      </Text>
    </View>
  );
}

/**
 * The microphone picks up a screen reader, so this screen announces nothing, and its first accessible element is
 * the short status heading.
 */
export function ActiveRecordingScreen({ recording, personId }: ActiveRecordingScreenProps): ReactElement {
  const { session, state } = recording;
  const isRecording = state.status === "recording";
  const person = usePersonSummary(personId);
  const [pendingExit, setPendingExit] = useState<ExitAction | null>(null);

  function requestExit(action: ExitAction): void {
    if (session.isSubstantial()) setPendingExit(action);
    else recording[action]();
  }

  return (
    <Screen header={<OnDeviceBadge />}>
      <View style={styles.content}>
        <RecordingTimer session={session} isRecording={isRecording} />
        <View style={styles.spacer} />
        <LiveWaveform session={session} />
        <View style={styles.spacer} />
        <Text variant="lead" color="textSecondary" align="center" numberOfLines={3} style={styles.prompt}>
          {person
            ? `What’s new with ${getGivenName(person.name)}? Anything coming up?`
            : "Who did you meet? What do they love? Anything coming up?"}
        </Text>
      </View>
      <ScreenFooter>
        <RecordingControls
          isRecording={isRecording}
          onCancel={() => requestExit("cancel")}
          onStop={() => void session.stop()}
          onTypeInstead={() => requestExit("switchToTyping")}
        />
      </ScreenFooter>
      {isRecording && <AndroidBackHandler onBack={() => requestExit("cancel")} />}
      {isRecording && pendingExit && (
        <ConfirmSheet
          title="Discard this recording?"
          message="What you’ve said so far will be deleted. To keep it, carry on and tap Stop. You can edit the text afterwards."
          confirmLabel={pendingExit === "cancel" ? "Discard recording" : "Discard and type"}
          cancelLabel="Keep recording"
          isDestructive
          onConfirm={recording[pendingExit]}
          onClose={() => setPendingExit(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: 6,
    marginTop: 4,
    marginHorizontal: spacing.screenMargin,
    paddingHorizontal: 14,
    paddingVertical: spacing.smallGap,
    borderRadius: radii.round,
  },
  badgeText: { flexShrink: 1 },
  content: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.screenMargin,
    paddingBottom: spacing.screenMargin,
  },
  spacer: { height: 46, flexShrink: 6 },
  prompt: { maxWidth: 300 },
});
