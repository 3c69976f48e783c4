import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import type { Colors } from "@/theme/colors";
import { radii, sizes, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { Icon, type IconName } from "./Icon";
import { PrimaryFill } from "./PrimaryFill";
import { Text, type TextColor } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "danger" | "link";

interface ButtonProps {
  label: string;
  onPress(): void;
  /** A screen has one `primary` button. */
  variant?: ButtonVariant;
  isCompact?: boolean;
  icon?: IconName;
  /** Replaces `label` for screen readers when the visible text needs its context. */
  accessibilityLabel?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const TEXT_COLORS: Record<ButtonVariant, TextColor> = {
  primary: "onPrimary",
  secondary: "textPrimary",
  danger: "onPrimary",
  link: "textSecondary",
};

function getVariantStyle(variant: ButtonVariant, colors: Colors): ViewStyle {
  switch (variant) {
    case "primary":
      return { backgroundColor: colors.primary, boxShadow: `0 8px 18px -6px ${colors.strongShadow}` };
    case "secondary":
      return { backgroundColor: colors.controlFill, borderColor: colors.surfaceBorder, borderWidth: 1 };
    case "danger":
      return { backgroundColor: colors.danger };
    case "link":
      return { paddingHorizontal: spacing.smallGap };
  }
}

export function Button({
  label,
  onPress,
  variant = "primary",
  isCompact = variant === "link",
  icon,
  accessibilityLabel = label,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const color = TEXT_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, isCompact && styles.compact, getVariantStyle(variant, colors), style]}
    >
      {variant === "primary" && <PrimaryFill />}
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={isCompact ? "label" : "rowTitle"}
        color={color}
        align="center"
        numberOfLines={2}
        style={[styles.label, variant === "link" && styles.linkLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.smallGap,
    minHeight: sizes.button,
    paddingHorizontal: 22,
    paddingVertical: 4,
    borderRadius: radii.round,
  },
  compact: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 16 },
  label: { flexShrink: 1 },
  linkLabel: { textDecorationLine: "underline" },
});
