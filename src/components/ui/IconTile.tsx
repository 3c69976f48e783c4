import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type Tint, tints } from "@/theme/colors";
import { radii } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { Icon, type IconName } from "./Icon";

export interface IconTileProps {
  icon: IconName;
  tint?: Tint;
  /** Makes the tile a circle of this size. */
  diameter?: number;
  isDestructive?: boolean;
}

const TILE_SIZE = 38;

export function IconTile({ icon, tint, diameter, isDestructive }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const size = diameter ?? TILE_SIZE;
  const untintedColor = isDestructive ? "danger" : "textPrimary";
  const appearance = {
    width: size,
    height: size,
    borderRadius: diameter ? radii.round : radii.iconTile,
    backgroundColor: tint ? tints[tint] : colors.controlFill,
  };
  return (
    <View style={[styles.tile, appearance]}>
      <Icon
        name={icon}
        size={Math.max(19, Math.round(size * 0.42))}
        color={tint ? "onTint" : untintedColor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
