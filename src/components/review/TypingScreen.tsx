import { useIsFocused } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { formatLengthCaption } from "@/domain/notes/draftText";
import type { NoteDraft } from "@/domain/notes/noteDraft";
import { type TypedNote, useTypedNote } from "@/hooks/review/useTypedNote";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useResetTranscription } from "@/state/drafts";
import { spacing } from "@/theme/layout";

import { DraftActions } from "./DraftActions";
import { DraftHeader } from "./DraftHeader";
import { NotePlayer } from "../notes/NotePlayer";
import { AndroidBackHandler } from "../ui/AndroidBackHandler";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";
import { Text } from "../ui/Text";
import { TextField } from "../ui/TextField";

interface EditorProps {
  draft: NoteDraft;
  note: TypedNote;
}

function NoteFields({ draft, note }: EditorProps): ReactElement {
  const lengthCaption = formatLengthCaption(note.text);
  return (
    <>
      {draft.audioSizeBytes !== null && (
        <Card style={styles.playerCard}>
          <NotePlayer note={draft} />
        </Card>
      )}
      <TextField
        label="Your note"
        placeholder="Who did you meet? What do they love? Anything coming up?"
        autoFocus
        multiline
        value={note.text}
        onChangeText={note.changeText}
        error={note.errorMessage}
        style={styles.input}
      />
      {lengthCaption !== null && (
        <Text variant="caption" color="textSecondary" align="right">
          {lengthCaption}
        </Text>
      )}
    </>
  );
}

function NewNoteEditor({ draft, note }: EditorProps): ReactElement {
  const resetTranscription = useResetTranscription();
  useAnnouncement("Type a note");
  return (
    <ScrollScreen
      header={<DraftHeader draft={draft} title="Type a note" />}
      footer={
        <DraftActions
          draft={draft}
          isEmpty={draft.audioSizeBytes === null && note.text === ""}
          mainAction={{ label: "Continue", onPress: note.submit }}
        />
      }
    >
      <NoteFields draft={draft} note={note} />
      {draft.audioSizeBytes !== null && note.text === "" && (
        <Button
          variant="link"
          label="Try the recording again"
          onPress={() => resetTranscription.mutate(draft.id)}
        />
      )}
    </ScrollScreen>
  );
}

/** Opened from Review, to which Done and Android's back action return. */
function TranscriptEditor({ draft, note }: EditorProps): ReactElement {
  const isFocused = useIsFocused();
  const [originalText] = useState(note.text);
  useAnnouncement("Edit the text");
  return (
    <ScrollScreen
      header={<ScreenHeader overline="Review" title="Edit the text" />}
      footer={<Button label="Done" onPress={note.submit} />}
    >
      <NoteFields draft={draft} note={note} />
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        The details will follow the new text. Changes you made by hand stay.
      </Text>
      {note.text !== originalText && (
        <Button variant="link" label="Undo changes" onPress={() => note.changeText(originalText)} />
      )}
      {isFocused && !note.errorMessage && <AndroidBackHandler onBack={note.submit} />}
    </ScrollScreen>
  );
}

export function TypingScreen({ draft }: { draft: NoteDraft }): ReactElement {
  const note = useTypedNote(draft);
  return draft.extraction ? (
    <TranscriptEditor draft={draft} note={note} />
  ) : (
    <NewNoteEditor draft={draft} note={note} />
  );
}

const styles = StyleSheet.create({
  playerCard: { paddingVertical: spacing.smallGap, paddingLeft: spacing.smallGap },
  input: { height: 190 },
  hint: { paddingHorizontal: 4 },
});
