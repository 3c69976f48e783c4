import { router } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { GlassFill } from "../ui/GlassFill";
import { Icon } from "../ui/Icon";
import { PrimaryFill } from "../ui/PrimaryFill";
import { useScreenInsets } from "../ui/Screen";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const TAB_DEFINITIONS = [
  { routeName: "index", label: "People", icon: "people" },
  { routeName: "reminders", label: "Reminders", icon: "notifications" },
  { routeName: "groups", label: "Groups", icon: "albums" },
  { routeName: "settings", label: "Settings", icon: "settings" },
] as const;

const RECORD_BUTTON_RISE = 11;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useScreenInsets();

  function renderTab({ routeName, label, icon }: (typeof TAB_DEFINITIONS)[number]): ReactElement {
    const isSelected = state.routes[state.index]?.name === routeName;
    const color = isSelected ? "textPrimary" : "textSecondary";
    return (
      <Touchable
        key={routeName}
        role="tab"
        aria-selected={isSelected}
        label={label}
        onPress={() => navigation.navigate(routeName)}
        style={[
          styles.tab,
          isSelected && { backgroundColor: colors.selectedFill, boxShadow: `0 2px 6px ${colors.shadow}` },
        ]}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
        <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.container, { bottom }]}>
      <View style={[styles.bar, { boxShadow: `0 12px 28px -10px ${colors.strongShadow}` }]}>
        <GlassFill color={colors.tabBarFill} unblurredColor={colors.tabBarOpaqueFill} />
      </View>
      <View role="tablist" style={styles.tabPair}>
        {TAB_DEFINITIONS.slice(0, 2).map(renderTab)}
      </View>
      <Touchable
        label="Record a note"
        accessibilityHint="Starts recording straight away"
        onPress={() => router.navigate("/record")}
        style={[styles.recordButton, { boxShadow: `0 8px 16px -4px ${colors.strongShadow}` }]}
      >
        <PrimaryFill />
        <Icon name="mic" size={28} color="onPrimary" />
      </Touchable>
      <View role="tablist" style={styles.tabPair}>
        {TAB_DEFINITIONS.slice(2).map(renderTab)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: spacing.gap,
    right: spacing.gap,
    height: sizes.tabBar + RECORD_BUTTON_RISE,
    flexDirection: "row",
    alignItems: "flex-end",
    paddingHorizontal: 5,
    gap: 2,
    pointerEvents: "box-none",
  },
  bar: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: sizes.tabBar,
    borderRadius: radii.round,
  },
  tabPair: { flex: 1, flexDirection: "row", height: sizes.tabBar, paddingVertical: 6 },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
    borderRadius: radii.round,
  },
  recordButton: {
    width: "20%",
    maxWidth: sizes.recordButton,
    maxHeight: sizes.recordButton,
    aspectRatio: 1,
    alignSelf: "flex-start",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
});
