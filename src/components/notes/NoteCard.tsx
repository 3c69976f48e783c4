import { useRecyclingState } from "@shopify/flash-list";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Note } from "@/domain/records/records";
import { radii, spacing } from "@/theme/layout";

import { NotePlayer } from "./NotePlayer";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const COLLAPSED_LINE_COUNT = 3;
/** Slightly more than the collapsed lines hold on the widest phone. */
const MAX_UNCOLLAPSED_LENGTH = 150;

function Transcript({ note: { id, transcript } }: { note: Note }): ReactElement {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [id]);

  if (transcript.length <= MAX_UNCOLLAPSED_LENGTH) {
    return <Text color="textSecondary">{transcript || "This recording has no text."}</Text>;
  }
  return (
    <Touchable
      label={transcript}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.transcript}
    >
      <Text color="textSecondary" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
        {transcript}
      </Text>
      <Text variant="chip">{isExpanded ? "Show less" : "Show more"}</Text>
    </Touchable>
  );
}

/** A saved note's recording and transcript. The children follow the transcript. */
export function NoteCard({ note, children }: PropsWithChildren<{ note: Note }>): ReactElement {
  return (
    <Card style={styles.card}>
      <NotePlayer key={note.id} note={note} />
      <Transcript note={note} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.smallGap, paddingVertical: spacing.gap, borderRadius: radii.tile },
  transcript: { gap: 4 },
});
