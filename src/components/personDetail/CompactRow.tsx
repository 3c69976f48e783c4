import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/theme/layout";

import { Icon, type IconName } from "../ui/Icon";
import { Text, type TextColor } from "../ui/Text";
import { Touchable, type TouchableProps } from "../ui/Touchable";

interface CompactRowProps extends Pick<TouchableProps, "label" | "aria-expanded"> {
  icon: IconName;
  text: string;
  color?: TextColor;
  onPress(): void;
}

/** A compact row whose icon lines up with the checkboxes of the follow-ups. */
export function CompactRow({ icon, text, color, onPress, ...touchableProps }: CompactRowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...touchableProps}>
      <View style={styles.icon}>
        <Icon name={icon} size={18} color="textSecondary" />
      </View>
      <Text color={color} numberOfLines={6} style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.gap, minHeight: sizes.touchTarget, paddingVertical: 11 },
  icon: { width: 24, alignItems: "center", paddingTop: 1 },
  text: { flex: 1 },
});
