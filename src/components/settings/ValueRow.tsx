import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Text } from "../ui/Text";

interface ValueRowProps {
  icon: IconName;
  title: string;
  value: string;
  onPress(): void;
}

/** Shows a setting's current value, and opens its editor. */
export function ValueRow({ icon, title, value, onPress }: ValueRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      accessibilityLabel={`${title}, ${value}`}
      leading={<IconTile icon={icon} />}
      trailing={
        <View style={[styles.value, { backgroundColor: colors.controlFill }]}>
          <Text variant="chip">{value}</Text>
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: "45%", paddingHorizontal: spacing.gap, paddingVertical: 7, borderRadius: radii.round },
});
