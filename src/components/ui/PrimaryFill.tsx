import { type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { radii } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

/** The graphite gradient behind a fully round primary control. Render it as the control's first child. */
export function PrimaryFill(): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View style={styles.clip}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.25" y2="1">
            <Stop offset="0" stopColor={colors.primaryStart} />
            <Stop offset="1" stopColor={colors.primary} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {
    position: "absolute",
    inset: 0,
    borderRadius: radii.round,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
