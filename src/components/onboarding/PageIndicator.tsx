import { range } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { durationsMs, radii, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

const DOT_SIZE = 7;
const CURRENT_DOT_WIDTH = 22;

function PageDot({ isCurrent }: { isCurrent: boolean }): ReactElement {
  const { colors } = useTheme();
  const animatedWidth = useAnimatedStyle(() => ({
    width: withTiming(isCurrent ? CURRENT_DOT_WIDTH : DOT_SIZE, { duration: durationsMs.medium }),
  }));
  const backgroundColor = isCurrent ? colors.primary : colors.iconMuted;
  return <Animated.View style={[styles.dot, { backgroundColor }, animatedWidth]} />;
}

export function PageIndicator({
  pageIndex,
  pageCount,
}: {
  pageIndex: number;
  pageCount: number;
}): ReactElement {
  return (
    <View accessible role="img" aria-label={`Page ${pageIndex + 1} of ${pageCount}`} style={styles.indicator}>
      {range(pageCount).map((index) => (
        <PageDot key={index} isCurrent={index === pageIndex} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: "row", justifyContent: "center", gap: 6, paddingVertical: spacing.gap },
  dot: { height: DOT_SIZE, borderRadius: radii.round },
});
