import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatNoteTime } from "@/domain/notes/formatNoteTime";
import type { Note } from "@/domain/records/records";
import { useDateFormatter } from "@/state/dates";
import { radii, sizes, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { NoteCard } from "./NoteCard";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

interface TimelineNoteProps {
  note: Note;
  isNewest: boolean;
  onOpenMenu(): void;
}

export function TimelineNote({ note, isNewest, onOpenMenu }: TimelineNoteProps): ReactElement {
  const { colors } = useTheme();
  const noteTime = formatNoteTime(note, useDateFormatter());
  const dotColors = {
    backgroundColor: isNewest ? colors.primary : colors.iconMuted,
    borderColor: colors.sheetBackground,
  };
  return (
    <View style={styles.item}>
      <View style={[styles.rail, isNewest && styles.firstRail, { backgroundColor: colors.outline }]} />
      <View style={[styles.dot, dotColors]} />
      <View style={styles.header}>
        <Text variant="overline" color="textSecondary" style={styles.time}>
          {noteTime}
        </Text>
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={`Note options, ${noteTime}`}
          onPress={onOpenMenu}
        />
      </View>
      <NoteCard note={note} />
    </View>
  );
}

const DOT_SIZE = 15;
const DOT_TOP = (sizes.touchTarget - DOT_SIZE) / 2;

const styles = StyleSheet.create({
  item: { paddingLeft: DOT_SIZE + spacing.gap, paddingBottom: 4 },
  rail: { position: "absolute", top: 0, bottom: 0, left: (DOT_SIZE - 1) / 2, width: 1 },
  firstRail: { top: DOT_TOP },
  dot: {
    position: "absolute",
    top: DOT_TOP,
    left: 0,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 3,
    borderRadius: radii.round,
  },
  header: { flexDirection: "row", alignItems: "center", marginBottom: -6, zIndex: 1 },
  time: { flex: 1 },
});
