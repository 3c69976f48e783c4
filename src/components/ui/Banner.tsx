import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "@/theme/layout";

import { Button } from "./Button";
import { Card } from "./Card";
import { IconTile, type IconTileProps } from "./IconTile";
import { Text } from "./Text";

interface BannerProps extends Pick<IconTileProps, "icon" | "tint"> {
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** A notice inside a screen that otherwise works. */
export function Banner({ icon, tint, title, message, action }: BannerProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tint={tint} />
      <View style={styles.content}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
        {action && <Button {...action} variant="secondary" isCompact style={styles.action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: spacing.gap, borderRadius: radii.tile },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: "flex-start", marginTop: spacing.smallGap },
});
