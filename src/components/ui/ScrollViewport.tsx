import { type PropsWithChildren, type ReactElement, useContext, useState } from "react";
import { type LayoutRectangle, StyleSheet, View } from "react-native";

import { spacing } from "@/theme/layout";

import { BackgroundFade } from "./Background";
import { ScreenHeightContext, useScreenInsets } from "./Screen";

/** Scrolling content needs this much top padding to rest below the fade. */
export const TOP_FADE_HEIGHT = 12;

/** Fades a scroll view's content out at both ends instead of cutting it. It must be a direct child of `Screen`. */
export function ScrollViewport({
  hasTabBar,
  children,
}: PropsWithChildren<{ hasTabBar?: boolean }>): ReactElement {
  const screenHeight = useContext(ScreenHeightContext);
  const { tabBarClearance } = useScreenInsets();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const bottomFadeHeight = hasTabBar ? tabBarClearance : spacing.screenMargin;

  return (
    <View style={styles.viewport} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {children}
      {layout && screenHeight > 0 && (
        <>
          <BackgroundFade
            edge="top"
            height={TOP_FADE_HEIGHT}
            screenY={layout.y}
            screenHeight={screenHeight}
          />
          <BackgroundFade
            edge="bottom"
            height={bottomFadeHeight}
            screenY={layout.y + layout.height - bottomFadeHeight}
            screenHeight={screenHeight}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
