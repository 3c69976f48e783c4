import { type PropsWithChildren, type ReactElement, useRef } from "react";
import { StyleSheet } from "react-native";
import Swipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { usePlayHaptic } from "@/state/system";
import { tints } from "@/theme/colors";
import { radii, spacing } from "@/theme/layout";

import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

interface ReminderSwipeActionsProps {
  onComplete(): void;
  onSnooze(): void;
  /** A swipe lasts from the start of the drag until the row is back at rest. */
  onSwipingChange(isSwiping: boolean): void;
}

const PANEL_WIDTH = 76;
const PANEL_OUTER_WIDTH = PANEL_WIDTH + 2 * spacing.smallGap;

const PANELS = {
  done: { label: "Done", icon: "checkmark", color: tints.followUp, closedOffset: -PANEL_OUTER_WIDTH },
  snooze: { label: "1 day", icon: "time-outline", color: tints.birthday, closedOffset: PANEL_OUTER_WIDTH },
} as const;

/** Rows are translucent, so the panel slides in beside its row instead of lying beneath it. */
function SwipePanel({
  name,
  translation,
}: {
  name: keyof typeof PANELS;
  translation: SharedValue<number>;
}): ReactElement {
  const { label, icon, color, closedOffset } = PANELS[name];
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: closedOffset + translation.value }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.panel, { backgroundColor: color }, position]}>
      <Icon name={icon} size={18} color="onTint" />
      <Text variant="tag" color="onTint">
        {label}
      </Text>
    </Animated.View>
  );
}

/** A swipe to the right completes the reminder, and one to the left snoozes it. The row has buttons for both. */
export function ReminderSwipeActions({
  onComplete,
  onSnooze,
  onSwipingChange,
  children,
}: PropsWithChildren<ReminderSwipeActionsProps>): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const playHaptic = usePlayHaptic();

  function handleSwipe(direction: SwipeDirection): void {
    swipeableRef.current?.close();
    playHaptic("selection");
    if (direction === SwipeDirection.RIGHT) onComplete();
    else onSnooze();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={PANEL_WIDTH}
      rightThreshold={PANEL_WIDTH}
      renderLeftActions={(_progress, translation) => <SwipePanel name="done" translation={translation} />}
      renderRightActions={(_progress, translation) => <SwipePanel name="snooze" translation={translation} />}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableWillOpen={handleSwipe}
      onSwipeableClose={() => onSwipingChange(false)}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.cardPadding },
  panel: {
    width: PANEL_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: spacing.smallGap,
    marginVertical: 6,
    borderRadius: radii.card - spacing.smallGap,
  },
});
