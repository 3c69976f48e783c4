import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/layout";

import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface ListRowProps extends Pick<TouchableProps, "role" | "aria-checked" | "disabled"> {
  title: string;
  caption?: string | null;
  titleVariant?: "label" | "rowTitle";
  isDestructive?: boolean;
  leading?: ReactNode;
  /** In a row with `onPress`, this must not be a control. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Defaults to the title and the caption. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  caption,
  titleVariant = "label",
  isDestructive,
  leading,
  trailing,
  onPress,
  accessibilityLabel = caption ? `${title}, ${caption}` : title,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant={titleVariant} color={isDestructive ? "danger" : "textPrimary"} numberOfLines={4}>
          {title}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={accessibilityLabel} onPress={() => onPress()} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.gap, minHeight: 58, paddingVertical: 10 },
  texts: { flex: 1 },
});
