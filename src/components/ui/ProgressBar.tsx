import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

/** `fraction` is 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const { colors } = useTheme();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.outline }]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: "stretch", height: 6, borderRadius: radii.round, overflow: "hidden" },
  fill: { height: "100%", borderRadius: radii.round },
});
