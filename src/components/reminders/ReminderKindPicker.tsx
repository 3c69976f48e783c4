import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ReminderFormValues } from "@/domain/reminders/reminderInput";
import { radii, sizes, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { DETAIL_KINDS } from "../ui/detailKinds";
import { IconTile } from "../ui/IconTile";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type ReminderKind = ReminderFormValues["kind"];

interface ReminderKindPickerProps {
  value: ReminderKind;
  onChange(kind: ReminderKind): void;
}

const KIND_OPTIONS: { kind: ReminderKind; label: string }[] = [
  { kind: "followup", label: "Follow-up" },
  { kind: "birthday", label: "Birthday" },
  { kind: "trip", label: "Trip" },
  { kind: "milestone", label: "Milestone" },
  { kind: "custom", label: "Other" },
];

export function ReminderKindPicker({ value, onChange }: ReminderKindPickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Kind" style={styles.options}>
      {KIND_OPTIONS.map(({ kind, label }) => (
        <Touchable
          key={kind}
          role="radio"
          aria-checked={kind === value}
          label={label}
          onPress={() => onChange(kind)}
          style={styles.option}
        >
          <View style={[styles.ring, kind === value && { borderColor: colors.primary }]}>
            <IconTile {...DETAIL_KINDS[kind]} />
          </View>
          <Text variant="tag" color={kind === value ? "textPrimary" : "textSecondary"}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.smallGap },
  option: { flexGrow: 1, alignItems: "center", gap: 3, minWidth: sizes.touchTarget },
  ring: { padding: 2, borderWidth: 2, borderColor: "transparent", borderRadius: radii.iconTile + 4 },
});
