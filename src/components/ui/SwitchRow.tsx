import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { durationsMs, radii } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { ListRow, type ListRowProps } from "./ListRow";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "caption" | "leading" | "disabled"> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

const THUMB_TRAVEL = 20;

/** A row that is one switch: a tap anywhere on it toggles. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durationsMs.short }) }],
  }));
  const thumbColor = { backgroundColor: isOn ? colors.onPrimary : colors.switchThumb };
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.iconMuted }]}>
          <Animated.View style={[styles.thumb, thumbColor, thumbPosition]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.round },
  thumb: { width: 24, height: 24, borderRadius: radii.round },
});
