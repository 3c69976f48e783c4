import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { radii, sizes } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { GlassFill } from "./GlassFill";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `glass` is for headers only. Cards and sheets use `filled` or `plain`. */
  variant?: "glass" | "filled" | "plain";
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "glass",
  disabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.button,
        variant === "glass" && { boxShadow: `0 6px 14px -4px ${colors.shadow}` },
        variant === "filled" && { backgroundColor: colors.controlFill },
      ]}
    >
      {variant === "glass" && <GlassFill color={colors.surface} />}
      <Icon name={icon} size={21} color={variant === "plain" ? "textSecondary" : "textPrimary"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
});
