import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { sizes, spacing } from "@/theme/layout";

import { Screen, useScreenInsets } from "./Screen";
import { ScrollViewport, TOP_FADE_HEIGHT } from "./ScrollViewport";
import { StickyFooter } from "./StickyFooter";

interface ScrollScreenProps {
  header?: ReactNode;
  /** The main actions. They stay above the keyboard. */
  footer?: ReactNode;
  hasTabBar?: boolean;
}

const FOCUSED_FIELD_CLEARANCE = sizes.button + 56;

/** A screen whose children scroll in a column with the standard margins and gaps. */
export function ScrollScreen({
  header,
  footer,
  hasTabBar,
  children,
}: PropsWithChildren<ScrollScreenProps>): ReactElement {
  const { bottom, tabBarClearance } = useScreenInsets();
  const bottomClearance = hasTabBar ? tabBarClearance : bottom + spacing.gap;
  return (
    <Screen header={header}>
      <ScrollViewport hasTabBar={hasTabBar}>
        <KeyboardAwareScrollView
          bottomOffset={FOCUSED_FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? spacing.screenMargin : bottomClearance },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      </ScrollViewport>
      {footer && <StickyFooter>{footer}</StickyFooter>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: TOP_FADE_HEIGHT,
  },
});
