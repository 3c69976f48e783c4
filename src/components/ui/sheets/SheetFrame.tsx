import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { PropsWithChildren, ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";

import { durationsMs, radii, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { IconButton } from "../IconButton";
import { useScreenInsets } from "../Screen";
import { Text } from "../Text";

interface SheetFrameProps {
  title: string;
  isTopmost: boolean;
  canSwipeToClose: boolean;
  hasScrollingControl: boolean;
  onRequestClose(): void;
}

function DragHandle(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: colors.iconMuted }]} />
    </View>
  );
}

export function SheetFrame({
  title,
  isTopmost,
  canSwipeToClose,
  hasScrollingControl,
  onRequestClose,
  children,
}: PropsWithChildren<SheetFrameProps>): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useScreenInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  // Padding instead of `bottomInset`: when its container shrinks, the library ignores a move to position 0,
  // which leaves a tall sheet behind the keyboard.
  const paddingBottom = keyboardHeight > 0 ? keyboardHeight + spacing.cardPadding : bottom + spacing.smallGap;

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onRequestClose}
      entering={FadeIn.duration(durationsMs.short)}
      exiting={FadeOut.duration(durationsMs.short)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onRequestClose()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      {/* The library's own container, handle and background would each be a screen reader element. */}
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        handleComponent={DragHandle}
        backgroundComponent={null}
        topInset={top}
        enableContentPanningGesture={!hasScrollingControl}
        enablePanDownToClose={canSwipeToClose}
        onClose={onRequestClose}
        style={[styles.sheet, { backgroundColor: colors.sheetBackground }]}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" showsVerticalScrollIndicator={false}>
          <View style={[styles.content, { paddingBottom }]}>
            <View style={styles.header}>
              <Text variant="heading" role="heading" numberOfLines={3} style={styles.title}>
                {title}
              </Text>
              <IconButton variant="filled" icon="close" label="Close" onPress={onRequestClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handleArea: { alignItems: "center", paddingVertical: 10 },
  handle: { width: 38, height: 5, borderRadius: radii.round },
  content: { gap: spacing.gap, paddingHorizontal: spacing.screenMargin },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  title: { flex: 1, minWidth: 0 },
});
