import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { radii, sizes, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";
import { typography } from "@/theme/typography";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.fieldFill, borderColor: colors.surfaceBorder }]}>
      <Icon name="search-outline" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        autoCorrect={false}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        returnKeyType="search"
        style={[styles.input, { color: colors.textPrimary }]}
      />
      {value !== "" && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label="Clear search"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.smallGap,
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
