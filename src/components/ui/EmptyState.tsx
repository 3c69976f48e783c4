import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type Tint, tints } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  tint?: Tint;
  title: string;
  message?: string;
}

const SIDE_TINTS: Tint[] = ["birthday", "trip", "interest"];

/** A centred illustration and explanation for empty, denied and error states. The children are its actions. */
export function EmptyState({
  icon,
  tint = "name",
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  const { colors } = useTheme();
  const sideTints = SIDE_TINTS.filter((sideTint) => sideTint !== tint).slice(0, 2);
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        {sideTints.map((sideTint) => (
          <View key={sideTint} style={[styles.sideCircle, { backgroundColor: tints[sideTint] }]} />
        ))}
        <View style={[styles.centerCircle, { backgroundColor: colors.sheetBackground }]}>
          <IconTile icon={icon} tint={tint} diameter={96} />
        </View>
      </View>
      <Text variant="heading" role="heading" align="center" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center" style={styles.text}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    paddingVertical: spacing.cardPadding,
  },
  illustration: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 64,
    height: 104,
    marginBottom: spacing.gap,
  },
  sideCircle: { width: 68, height: 68, borderRadius: radii.round },
  centerCircle: { position: "absolute", padding: 4, borderRadius: radii.round },
  text: { width: "100%", maxWidth: 290 },
});
