import { Fragment, type ReactElement } from "react";
import { Text as NativeText, StyleSheet } from "react-native";

import { type Tint, tints } from "@/theme/colors";
import { useTheme } from "@/theme/theme";

import { Text, type TextProps } from "./Text";

export interface Highlight {
  start: number;
  end: number;
  /** Without it the highlight is a neutral grey. */
  tint?: Tint;
}

interface HighlightedTextProps extends Omit<TextProps, "children"> {
  text: string;
  /** Sorted by `start`, and not overlapping. */
  highlights: readonly Highlight[];
}

export function HighlightedText({ text, highlights, ...textProps }: HighlightedTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text {...textProps}>
      {highlights.map(({ start, end, tint }, index) => (
        <Fragment key={start}>
          {text.slice(highlights[index - 1]?.end ?? 0, start)}
          <NativeText
            style={[
              styles.highlight,
              tint
                ? { backgroundColor: tints[tint], color: colors.onTint }
                : { backgroundColor: colors.divider },
            ]}
          >
            {text.slice(start, end)}
          </NativeText>
        </Fragment>
      ))}
      {text.slice(highlights.at(-1)?.end ?? 0)}
    </Text>
  );
}

const styles = StyleSheet.create({
  highlight: { borderRadius: 6, paddingHorizontal: 3 },
});
