import { memo, type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Ellipse, LinearGradient, RadialGradient, Rect, Stop } from "react-native-svg";

import { useTheme } from "@/theme/theme";

export const Background = memo(function Background(): ReactElement {
  const { colors, gradients } = useTheme();
  const id = useId();
  return (
    <View aria-hidden style={styles.background}>
      <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0.3" y2="1">
            <Stop offset="0" stopColor={colors.background} />
            <Stop offset="1" stopColor={colors.backgroundEnd} />
          </LinearGradient>
          {gradients.map(({ color, opacity }, index) => (
            <RadialGradient key={color} id={`${id}${index}`}>
              <Stop offset="0" stopColor={color} stopOpacity={opacity} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        <Rect width="390" height="844" fill={`url(#${id})`} />
        {gradients.map(({ color, cx, cy, rx, ry }, index) => (
          <Ellipse key={color} cx={cx} cy={cy} rx={rx} ry={ry} fill={`url(#${id}${index})`} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  background: { position: "absolute", inset: 0, pointerEvents: "none" },
});
