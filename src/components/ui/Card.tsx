import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radii, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { Touchable, type TouchableProps } from "./Touchable";

type CardProps = PropsWithChildren<{ style?: StyleProp<ViewStyle> }>;

function useCardStyle(): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  const boxShadow = `0 10px 22px -8px ${colors.shadow}`;
  return [styles.card, { backgroundColor: colors.surface, borderColor: colors.surfaceBorder, boxShadow }];
}

export function Card({ style, children }: CardProps): ReactElement {
  return <View style={[useCardStyle(), style]}>{children}</View>;
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactElement {
  return <Touchable style={[useCardStyle(), style]} {...props} />;
}

function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

/** A card whose children are rows, with a divider between each two. */
export function ListCard({ style, children }: CardProps): ReactElement {
  return (
    <Card style={[styles.listCard, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

export interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getSegmentPosition(index: number, rowCount: number): SegmentPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** One row of a virtualized list. Consecutive segments look like a single `ListCard`. */
export function ListCardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<SegmentPosition>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.surface, borderColor: colors.surfaceBorder },
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.cardPadding, borderRadius: radii.card, borderWidth: 1 },
  listCard: { paddingVertical: 2 },
  divider: { height: 1 },
  segment: { paddingHorizontal: spacing.cardPadding, borderLeftWidth: 1, borderRightWidth: 1 },
  firstSegment: {
    paddingTop: 2,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSegment: {
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
