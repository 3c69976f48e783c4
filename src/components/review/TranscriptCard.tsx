import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { SourceRange } from "@/domain/extraction/extraction";
import type { Tint } from "@/theme/colors";
import { sizes, spacing } from "@/theme/layout";

import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { HighlightedText } from "../ui/HighlightedText";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface TranscriptCardProps {
  transcript: string;
  isTyped: boolean;
  sourceRanges?: readonly SourceRange[];
  /** Shortens a long transcript until the user expands it. */
  isCollapsible?: boolean;
  onEdit?(): void;
}

const SOURCE_TINTS: Partial<Record<SourceRange["kind"], Tint>> = {
  name: "name",
  birthday: "birthday",
  interest: "interest",
  milestone: "interest",
  trip: "trip",
  followUp: "followUp",
};
const MIN_COLLAPSIBLE_LENGTH = 400;
const COLLAPSED_LINE_COUNT = 6;

export function TranscriptCard({
  transcript,
  isTyped,
  sourceRanges = [],
  isCollapsible,
  onEdit,
}: TranscriptCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const canCollapse = isCollapsible && transcript.length >= MIN_COLLAPSIBLE_LENGTH;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="overline" color="textSecondary" role="heading" style={styles.title}>
          {isTyped ? "What you wrote" : "What you said"}
        </Text>
        {onEdit && (
          <Touchable label="Edit the text" onPress={() => onEdit()} style={styles.editButton}>
            <Text variant="chip" color="textSecondary">
              Edit
            </Text>
          </Touchable>
        )}
      </View>
      <HighlightedText
        text={transcript}
        highlights={sourceRanges.map(({ kind, start, end }) => ({ start, end, tint: SOURCE_TINTS[kind] }))}
        numberOfLines={canCollapse && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        style={styles.transcript}
      />
      {canCollapse && (
        <Button
          variant="link"
          label={isExpanded ? "Show less" : "Show more"}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.expandButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  header: { flexDirection: "row", alignItems: "center", minHeight: sizes.touchTarget },
  title: { flex: 1, paddingTop: 6 },
  editButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingTop: 6,
  },
  transcript: { lineHeight: 25 },
  expandButton: { marginBottom: -spacing.gap },
});
