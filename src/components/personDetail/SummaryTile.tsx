import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii } from "@/theme/layout";

import { TouchableCard } from "../ui/Card";
import { Icon, type IconName } from "../ui/Icon";
import { Text } from "../ui/Text";

interface SummaryTileProps {
  overline: string;
  title: string;
  caption?: string;
  /** Marks a tile whose title is an action or a state instead of a value. */
  icon?: IconName;
  /** Defaults to all of the tile's text. */
  accessibilityLabel?: string;
  onPress(): void;
}

/** What one line of a tile holds at the heading's size. */
const MAX_HEADING_LENGTH = 12;

export function SummaryTile({
  overline,
  title,
  caption,
  icon,
  accessibilityLabel = [overline, title, caption].filter(Boolean).join(", "),
  onPress,
}: SummaryTileProps): ReactElement {
  const isHeading = !icon && title.length <= MAX_HEADING_LENGTH;
  return (
    <TouchableCard label={accessibilityLabel} onPress={() => onPress()} style={styles.tile}>
      <Text variant="overline" color="textSecondary">
        {overline}
      </Text>
      <View style={styles.titleRow}>
        {icon && <Icon name={icon} size={18} />}
        <Text variant={isHeading ? "heading" : "rowTitle"} numberOfLines={2} style={styles.title}>
          {title}
        </Text>
      </View>
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingHorizontal: 15, paddingVertical: 13, borderRadius: radii.tile },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 4, minHeight: 25, marginTop: 3 },
  title: { flex: 1 },
});
