import { range } from "es-toolkit";
import { type ReactElement, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";

import type { RecordingSession } from "@/services/notes/recordingSession";
import { radii } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

const BAR_COUNT = 40;
const BAR_WIDTH = 4;
const FADED_BAR_COUNT = 16;

/** The newest sample is on the right. It subscribes by itself, so a sample re-renders no other component. */
export function LiveWaveform({ session }: { session: RecordingSession }): ReactElement {
  const { colors } = useTheme();
  const { levels } = useSyncExternalStore(session.subscribe, session.getMetering);
  return (
    <View aria-hidden testID="liveWaveform" style={styles.waveform}>
      {range(BAR_COUNT).map((index) => {
        const level = levels[levels.length - BAR_COUNT + index] ?? 0;
        const opacity = Math.min(1, (index + 1) / FADED_BAR_COUNT);
        return (
          <View
            key={index}
            style={[styles.bar, { height: `${level * 100}%`, opacity, backgroundColor: colors.primary }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    alignSelf: "stretch",
    justifyContent: "space-between",
    height: 130,
  },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: radii.round },
});
