import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import { useTheme } from "@/theme/theme";

import type { TextColor } from "./Text";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor | "iconMuted";
}

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = "textPrimary" }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

/** Marks a row or card that opens a screen or a sheet. */
export function Chevron(): ReactElement {
  return <Icon name="chevron-forward" size={18} color="iconMuted" />;
}
