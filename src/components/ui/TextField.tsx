import { type ReactElement, type Ref, useState } from "react";
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from "react-native";

import { radii, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";
import { typography } from "@/theme/typography";

import { ErrorText } from "./ErrorText";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface FieldProps {
  label: string;
  /** Marks the field and shows the message below it. */
  error?: string | null;
  /** Marks the field when a group of fields shares one message. */
  isInvalid?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

function useFrameStyle(isInvalid: boolean, isActive: boolean): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  const validBorderColor = isActive ? colors.textSecondary : colors.fieldBorder;
  return [
    styles.frame,
    { backgroundColor: colors.fieldFill, borderColor: isInvalid ? colors.danger : validBorderColor },
  ];
}

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  isInvalid = Boolean(error),
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, containerStyle]}>
      <View style={useFrameStyle(isInvalid, isFocused)}>
        <Text aria-hidden variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          textAlignVertical="top"
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.textPrimary }, style]}
          {...inputProps}
        />
      </View>
      <ErrorText message={error} />
    </View>
  );
}

interface SelectFieldProps extends FieldProps {
  value: string | null;
  placeholder: string;
  icon?: IconName;
  isExpanded?: boolean;
  onPress(): void;
}

/** Looks like a `TextField`, and opens a picker. */
export function SelectField({
  label,
  value,
  placeholder,
  icon,
  isExpanded = false,
  error,
  isInvalid = Boolean(error),
  containerStyle,
  onPress,
}: SelectFieldProps): ReactElement {
  return (
    <View style={[styles.container, containerStyle]}>
      <Touchable
        label={`${label}, ${value ?? placeholder}`}
        aria-expanded={isExpanded}
        onPress={() => onPress()}
        style={useFrameStyle(isInvalid, isExpanded)}
      >
        <Text variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        <View style={styles.selection}>
          <Text
            variant="field"
            color={value === null ? "textSecondary" : "textPrimary"}
            numberOfLines={1}
            style={styles.value}
          >
            {value ?? placeholder}
          </Text>
          {icon && <Icon name={icon} size={18} color="textSecondary" />}
        </View>
      </Touchable>
      <ErrorText message={error} />
    </View>
  );
}

const LABEL_HEIGHT = 27;

const styles = StyleSheet.create({
  container: { gap: spacing.smallGap },
  frame: { borderRadius: radii.field, borderWidth: 1.5 },
  label: { paddingHorizontal: 13, paddingTop: 9 },
  // The input extends over its label, so a tap anywhere in the frame focuses it.
  input: {
    ...typography.field,
    marginTop: -LABEL_HEIGHT,
    borderTopWidth: LABEL_HEIGHT,
    borderColor: "transparent",
    paddingHorizontal: 13,
    paddingTop: 0,
    paddingBottom: 9,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  selection: { flexDirection: "row", alignItems: "center", gap: 4, paddingHorizontal: 13, paddingBottom: 9 },
  value: { flex: 1 },
});
