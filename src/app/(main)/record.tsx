import { useIsFocused, useLocalSearchParams } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

import { ActiveRecordingScreen } from "@/components/recording/ActiveRecordingScreen";
import { MicrophoneDeniedScreen, RecordingFailedScreen } from "@/components/recording/RecordingErrorScreens";
import { useRecording } from "@/hooks/recording/useRecording";
import { recordingTheme, ThemeContext } from "@/theme/theme";

export default function RecordRoute(): ReactElement {
  const { personId = null } = useLocalSearchParams<{ personId?: string }>();
  const isFocused = useIsFocused();
  const recording = useRecording(personId);

  function renderScreen(): ReactElement {
    const { state } = recording;
    if (state.status === "denied") return <MicrophoneDeniedScreen recording={recording} />;
    if (state.status === "failed") return <RecordingFailedScreen recording={recording} error={state.error} />;
    return <ActiveRecordingScreen recording={recording} personId={personId} />;
  }

  return (
    <ThemeContext value={recordingTheme}>
      {isFocused && <StatusBar style="light" />}
      {renderScreen()}
    </ThemeContext>
  );
}
