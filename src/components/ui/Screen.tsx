import { createContext, type PropsWithChildren, type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { Background } from "./Background";

interface ScreenInsets {
  top: number;
  bottom: number;
  /** The bottom padding that lets a tab's last row scroll clear of the floating tab bar. */
  tabBarClearance: number;
}

export function useScreenInsets(): ScreenInsets {
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, spacing.cardPadding);
  return {
    top: Math.max(insets.top, spacing.gap) + spacing.smallGap,
    bottom,
    tabBarClearance: bottom + sizes.tabBar + 32,
  };
}

/** 0 until the enclosing `Screen` has been measured. */
export const ScreenHeightContext = createContext(0);

/** The background and top inset of every screen. `header` stays in place while the children scroll. */
export function Screen({ header, children }: PropsWithChildren<{ header?: ReactNode }>): ReactElement {
  const { colors } = useTheme();
  const { top } = useScreenInsets();
  const [height, setHeight] = useState(0);
  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.screen, { paddingTop: top, backgroundColor: colors.background }]}
    >
      <Background />
      {header}
      <ScreenHeightContext value={height}>{children}</ScreenHeightContext>
    </View>
  );
}

/** Holds a screen's main actions below its scrolling content. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useScreenInsets();
  return <View style={[styles.footer, { paddingBottom: bottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { gap: spacing.smallGap, paddingHorizontal: spacing.screenMargin, paddingTop: 4 },
});
