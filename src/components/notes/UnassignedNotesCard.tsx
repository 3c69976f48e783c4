import { Fragment, type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { formatNoteTime } from "@/domain/notes/formatNoteTime";
import type { Note } from "@/domain/records/records";
import { formatCount } from "@/domain/text/formatText";
import { useDateFormatter } from "@/state/dates";
import { useUnassignedNotes } from "@/state/savedNotes";
import { spacing } from "@/theme/layout";

import { NoteCard } from "./NoteCard";
import { NoteSheets, type OpenNoteSheet } from "./NoteSheets";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { SectionLabel } from "../ui/SectionLabel";
import { Sheet } from "../ui/sheets/Sheet";
import { Text } from "../ui/Text";

/** A sheet is not virtualized. Later notes move up as earlier ones are resolved. */
const MAX_LISTED_NOTE_COUNT = 5;

function formatTitle(notes: readonly Note[]): string {
  return `${formatCount(notes.length, "note needs", "notes need")} a person`;
}

interface UnassignedNotesSheetProps {
  notes: Note[];
  /** Called after `onClose`. */
  onOpenNoteSheet(sheet: OpenNoteSheet): void;
  onClose(): void;
}

function UnassignedNotesSheet({ notes, onOpenNoteSheet, onClose }: UnassignedNotesSheetProps): ReactElement {
  const formatter = useDateFormatter();

  function openNoteSheet(sheet: OpenNoteSheet): void {
    onClose();
    onOpenNoteSheet(sheet);
  }

  return (
    <Sheet title={formatTitle(notes)} onClose={onClose}>
      {notes.slice(0, MAX_LISTED_NOTE_COUNT).map((note) => (
        <Fragment key={note.id}>
          <SectionLabel title={formatNoteTime(note, formatter)} />
          <NoteCard note={note}>
            <View style={styles.actions}>
              <Button
                variant="secondary"
                isCompact
                label="Choose a person"
                onPress={() => openNoteSheet({ name: "move", note })}
                style={styles.moveButton}
              />
              <IconButton
                variant="filled"
                icon="trash-outline"
                label="Delete note"
                onPress={() => openNoteSheet({ name: "delete", note })}
              />
            </View>
          </NoteCard>
        </Fragment>
      ))}
      {notes.length > MAX_LISTED_NOTE_COUNT && (
        <Text variant="caption" color="textSecondary" align="center">
          The others appear as you sort these out.
        </Text>
      )}
    </Sheet>
  );
}

function UnassignedNotesBanner({ notes }: { notes: Note[] }): ReactElement {
  const [isListOpen, setIsListOpen] = useState(false);
  const [noteSheet, setNoteSheet] = useState<OpenNoteSheet | null>(null);
  return (
    <>
      <Banner
        icon="help-outline"
        tint="name"
        title={formatTitle(notes)}
        message="Saved on one phone while its person was deleted or merged on another."
        action={{
          label: notes.length === 1 ? "See the note" : "See the notes",
          onPress: () => setIsListOpen(true),
        }}
      />
      {isListOpen && (
        <UnassignedNotesSheet
          notes={notes}
          onOpenNoteSheet={setNoteSheet}
          onClose={() => setIsListOpen(false)}
        />
      )}
      {noteSheet && <NoteSheets sheet={noteSheet} owner={null} onChange={setNoteSheet} />}
    </>
  );
}

/** Offers the notes of deleted people for reassignment. Renders nothing without such notes. */
export function UnassignedNotesCard(): ReactElement | null {
  const notes = useUnassignedNotes() ?? [];
  return notes.length > 0 ? <UnassignedNotesBanner notes={notes} /> : null;
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.smallGap, marginTop: 4 },
  moveButton: { flex: 1 },
});
