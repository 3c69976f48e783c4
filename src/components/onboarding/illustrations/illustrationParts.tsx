import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Circle, Rect } from "react-native-svg";

import { type Tint, tints } from "@/theme/colors";
import { radii, sizes, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { CANVAS_HEIGHT, CANVAS_WIDTH } from "./IllustrationCanvas";
import { Card } from "../../ui/Card";
import { Icon, type IconName } from "../../ui/Icon";
import { Text } from "../../ui/Text";

// The canvas has a fixed size, so no text in it follows the system's text size.

const BAR_HEIGHTS = [
  4, 8, 6, 12, 10, 24, 32, 16, 12, 28, 22, 8, 6, 6, 12, 7, 20, 34, 26, 10, 22, 24, 12, 6, 8, 14, 10, 12, 30,
  32, 14, 20, 26, 12, 5, 8, 18, 20, 10, 28,
];
const BAR_WIDTH = 3.4;
const BAR_PITCH = 7;
const WAVEFORM_HEIGHT = 36;
const RINGS = [
  { radius: 156, opacity: 0.14 },
  { radius: 122, opacity: 0.2 },
  { radius: 88, opacity: 0.28 },
];

export function SampleWaveform({ barCount }: { barCount: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={barCount * BAR_PITCH} height={WAVEFORM_HEIGHT}>
      {BAR_HEIGHTS.slice(0, barCount).map((height, index) => (
        <Rect
          key={index}
          x={index * BAR_PITCH}
          y={(WAVEFORM_HEIGHT - height) / 2}
          width={BAR_WIDTH}
          height={height}
          rx={BAR_WIDTH / 2}
          fill={colors.textPrimary}
        />
      ))}
    </Svg>
  );
}

export function ConcentricRings({ tint }: { tint: Tint }): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <Svg width={CANVAS_WIDTH} height={CANVAS_HEIGHT} style={StyleSheet.absoluteFill}>
      {RINGS.map(({ radius, opacity }) => (
        <Circle
          key={radius}
          cx={CANVAS_WIDTH / 2}
          cy={CANVAS_HEIGHT / 2}
          r={radius}
          fill={tints[tint]}
          fillOpacity={scheme === "dark" ? opacity / 3 : opacity}
          stroke={colors.surfaceBorder}
        />
      ))}
    </Svg>
  );
}

/** An opaque card, which can overlap other shapes. */
export function RaisedCard({
  style,
  children,
}: PropsWithChildren<{ style: StyleProp<ViewStyle> }>): ReactElement {
  const { colors } = useTheme();
  const appearance = {
    backgroundColor: colors.tabBarOpaqueFill,
    boxShadow: `0 14px 26px -14px ${colors.strongShadow}`,
  };
  return <Card style={[styles.raisedCard, appearance, style]}>{children}</Card>;
}

interface SampleRowProps {
  leading: ReactNode;
  title: string;
  caption: string;
}

export function SampleRow({ leading, title, caption }: SampleRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <View>
        <Text variant="rowTitle" allowFontScaling={false}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" allowFontScaling={false}>
          {caption}
        </Text>
      </View>
    </View>
  );
}

export interface SampleChipProps {
  icon: IconName;
  tint: Tint;
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function SampleChip({ icon, tint, label, style }: SampleChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: tints[tint], borderColor: colors.surfaceBorder }, style]}>
      <Icon name={icon} size={15} color="onTint" />
      <Text variant="chip" color="onTint" allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  raisedCard: { position: "absolute", gap: spacing.gap },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    height: sizes.chip,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.round,
    borderWidth: 1,
  },
});
