import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { usePlayHaptic } from "@/state/system";
import { durationsMs, radii, sizes } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** The mark alone, for a row that is itself the checkbox or radio button. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const { colors } = useTheme();
  const fillScale = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isChecked ? 1 : 0, { duration: durationsMs.short }) }],
  }));
  return (
    <View style={[styles.ring, { borderColor: colors.textSecondary }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors.primary }, fillScale]}>
        <Icon name="checkmark" size={16} color="onPrimary" />
      </Animated.View>
    </View>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
  const playHaptic = usePlayHaptic();

  function handlePress(): void {
    playHaptic("selection");
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      label={label}
      onPress={handlePress}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: { width: 24, height: 24, borderWidth: 1.5, borderRadius: radii.round },
  fill: {
    position: "absolute",
    inset: -2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
});
