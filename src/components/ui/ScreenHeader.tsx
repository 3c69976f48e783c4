import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { navigateBack } from "@/hooks/navigation";
import { spacing } from "@/theme/layout";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface ScreenHeaderProps {
  title?: string;
  overline?: string;
  hasBackButton?: boolean;
  /** Defaults to leaving the screen. */
  onBack?(): void;
}

/** The children are the round buttons at the trailing edge. */
export function ScreenHeader({
  title,
  overline,
  hasBackButton,
  onBack = navigateBack,
  children,
}: PropsWithChildren<ScreenHeaderProps>): ReactElement {
  return (
    <View style={styles.header}>
      {hasBackButton && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      <View style={styles.titles}>
        {overline !== undefined && (
          <Text variant="overline" color="textSecondary" numberOfLines={1}>
            {overline}
          </Text>
        )}
        {title !== undefined && (
          <Text variant="title" role="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingHorizontal: spacing.screenMargin,
  },
  titles: { flex: 1 },
  actions: { flexDirection: "row", gap: spacing.smallGap },
});
