import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radii, sizes, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// A chip looks 34 high and occupies 44, so its whole touch target is inside its own bounds.
const VERTICAL_INSET = (sizes.touchTarget - sizes.chip) / 2;

function ChipShape({ style }: { style: ViewStyle }): ReactElement {
  return <View style={[styles.shape, style]} />;
}

interface ChipProps {
  label: string;
  leading?: ReactNode;
  /** Screen readers speak this action as "Edit <label>". */
  onEdit?(): void;
  onRemove?(): void;
}

/** A value, which can be editable and removable. */
export function Chip({ label, leading, onEdit, onRemove }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const bodyStyle = [styles.body, onRemove && styles.removableBody];
  const content = (
    <>
      {leading}
      <Text variant="chip" style={styles.label}>
        {label}
      </Text>
    </>
  );
  return (
    <View style={styles.chip}>
      <ChipShape style={{ backgroundColor: colors.controlFill }} />
      {onEdit ? (
        <Touchable label={`Edit ${label}`} onPress={() => onEdit()} style={bodyStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {onRemove && (
        <Touchable
          label={`Remove ${label}`}
          onPress={() => onRemove()}
          hitSlop={{ left: 8 }}
          style={styles.removeButton}
        >
          <Icon name="close" size={17} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

interface ChoiceChipProps {
  label: string;
  leading?: ReactNode;
  role?: "radio" | "checkbox";
  /** A selected filter is quieter than a selected form value. */
  isFilter?: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function ChoiceChip({
  label,
  leading,
  role = "radio",
  isFilter,
  isSelected,
  onPress,
}: ChoiceChipProps): ReactElement {
  const { colors } = useTheme();
  const selectedShape = isFilter
    ? { backgroundColor: colors.selectedFill, boxShadow: `0 2px 5px ${colors.shadow}` }
    : { backgroundColor: colors.primary };
  const selectedTextColor = isFilter ? "textPrimary" : "onPrimary";
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={label}
      onPress={() => onPress()}
      style={styles.body}
    >
      <ChipShape style={isSelected ? selectedShape : { borderWidth: 1, borderColor: colors.outline }} />
      {leading}
      <Text variant="chip" color={isSelected ? selectedTextColor : "textSecondary"} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface AddChipProps {
  accessibilityLabel: string;
  /** Without it the chip is a round plus. */
  label?: string;
  onPress(): void;
}

export function AddChip({ accessibilityLabel, label, onPress }: AddChipProps): ReactElement {
  const { colors } = useTheme();
  const outline = { borderWidth: 1, borderColor: colors.outline };
  return (
    <Touchable label={accessibilityLabel} onPress={() => onPress()} style={styles.body}>
      <ChipShape style={label === undefined ? { ...outline, marginHorizontal: VERTICAL_INSET } : outline} />
      <Icon name="add" size={18} color="textSecondary" />
      {label !== undefined && (
        <Text variant="chip" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function ChipList({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  return <View style={[styles.list, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  list: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.smallGap },
  chip: { flexDirection: "row", maxWidth: "100%" },
  shape: { position: "absolute", inset: 0, marginVertical: VERTICAL_INSET, borderRadius: radii.chip },
  body: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 13,
    paddingVertical: 12,
  },
  removableBody: { paddingRight: 0 },
  label: { flexShrink: 1 },
  removeButton: { width: 36, alignItems: "center", justifyContent: "center" },
});
