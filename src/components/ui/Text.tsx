import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { useTheme } from "@/theme/theme";
import { type TextVariant, typography } from "@/theme/typography";

export type TextColor = "textPrimary" | "textSecondary" | "onPrimary" | "onTint" | "danger";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: "center" | "right";
}

/** Text that is already large grows less with the system's text size, as it does in the system's own apps. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { timer: 1.2, title: 1.4 };

export function Text({
  variant = "body",
  color = "textPrimary",
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
