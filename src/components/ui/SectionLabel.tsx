import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { Text } from "./Text";

export function SectionLabel({
  title,
  style,
}: {
  title: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.label, style]}>
      <Text variant="overline" color="textSecondary" role="heading" style={styles.title}>
        {title}
      </Text>
      <View style={[styles.rule, { backgroundColor: colors.divider }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingHorizontal: 4,
    paddingTop: 6,
  },
  title: { flexShrink: 1 },
  rule: { flex: 1, height: 1 },
});
