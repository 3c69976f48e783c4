import { BlurView } from "expo-blur";
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { radii } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

interface GlassFillProps {
  color: string;
  /** Used on Android, where a view cannot blur whatever scrolls behind it. */
  unblurredColor?: string;
}

/** The material behind a fully round floating control. Render it as the control's first child. */
export function GlassFill({ color, unblurredColor = color }: GlassFillProps): ReactElement {
  const { scheme, colors } = useTheme();
  const border = { borderWidth: 1, borderColor: colors.surfaceBorder };

  if (isLiquidGlassAvailable() && isGlassEffectAPIAvailable()) {
    return <GlassView colorScheme={scheme} style={styles.fill} />;
  }
  if (Platform.OS === "android")
    return <View style={[styles.fill, border, { backgroundColor: unblurredColor }]} />;
  return (
    <BlurView tint={scheme} intensity={40} style={styles.fill}>
      <View style={[styles.fill, border, { backgroundColor: color }]} />
    </BlurView>
  );
}

const styles = StyleSheet.create({
  fill: {
    position: "absolute",
    inset: 0,
    borderRadius: radii.round,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
