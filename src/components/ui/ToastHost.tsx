import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";

import { useIsAppLocked } from "@/state/appLock";
import { useCurrentToast, useShowToast } from "@/state/toasts";
import { durationsMs, radii, sizes, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { Icon } from "./Icon";
import { useScreenInsets } from "./Screen";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 8000;

/** A toast waits behind the app lock: it is neither spoken nor timed until the app is unlocked. */
export function ToastHost(): ReactElement | null {
  const { colors } = useTheme();
  const { tabBarClearance } = useScreenInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const toast = useCurrentToast();
  const showToast = useShowToast();
  const isAppLocked = useIsAppLocked();

  useEffect(() => {
    if (!toast || isAppLocked) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      () => showToast(null),
      toast.isError || toast.action ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast, isAppLocked, showToast]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  return (
    <Animated.View
      entering={FadeInDown.duration(durationsMs.medium)}
      exiting={FadeOut.duration(durationsMs.short)}
      style={[styles.position, { bottom: keyboardHeight + tabBarClearance - spacing.gap }]}
    >
      <View
        style={[
          styles.toast,
          { backgroundColor: colors.primary, boxShadow: `0 8px 20px -4px ${colors.strongShadow}` },
        ]}
      >
        <Icon name={isError ? "alert-circle-outline" : "checkmark-circle-outline"} color="onPrimary" />
        <Text role="status" variant="chip" color="onPrimary" numberOfLines={5} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            style={styles.action}
            onPress={() => {
              showToast(null);
              action.onPress();
            }}
          >
            <Text variant="rowTitle" color="onPrimary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: "absolute",
    left: spacing.screenMargin,
    right: spacing.screenMargin,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.smallGap,
    maxWidth: "100%",
    paddingHorizontal: spacing.cardPadding,
    borderRadius: radii.tile,
  },
  message: { flexShrink: 1, marginVertical: 14 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: "center",
    paddingLeft: spacing.smallGap,
  },
});
