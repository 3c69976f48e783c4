import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type RefObject, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/theme/layout";

import { useScreenInsets } from "./Screen";
import { ScrollViewport, TOP_FADE_HEIGHT } from "./ScrollViewport";

interface ScreenListProps<Item> extends FlashListProps<Item> {
  ref?: RefObject<FlashListRef<Item> | null>;
  hasTabBar?: boolean;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
}

/** A virtualized list that fills a `Screen`, with the standard margins. */
export function ScreenList<Item>({
  ref,
  hasTabBar,
  scrollResetKey,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const { tabBarClearance } = useScreenInsets();
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [listRef, scrollResetKey]);

  return (
    <ScrollViewport hasTabBar={hasTabBar}>
      <FlashList
        ref={listRef}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        onEndReachedThreshold={1}
        // Otherwise a row that moves to the top of the list is left above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          ...styles.content,
          paddingBottom: hasTabBar ? tabBarClearance : spacing.screenMargin,
        }}
        {...listProps}
      />
    </ScrollViewport>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screenMargin, paddingTop: TOP_FADE_HEIGHT },
});
