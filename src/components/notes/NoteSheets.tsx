import type { ReactElement } from "react";

import { formatNoteTime } from "@/domain/notes/formatNoteTime";
import { getSavedTranscriptSchema } from "@/domain/notes/savedTranscript";
import type { Note, Person } from "@/domain/records/records";
import { useDateFormatter } from "@/state/dates";
import { useEditTranscript } from "@/state/savedNotes";

import { DeleteNoteSheet } from "./DeleteNoteSheet";
import { MoveNoteSheet } from "./MoveNoteSheet";
import { type MenuItem, MenuSheet } from "../ui/sheets/MenuSheet";
import { TextSheet } from "../ui/sheets/TextSheet";

export interface OpenNoteSheet {
  name: "menu" | "edit" | "move" | "delete";
  note: Note;
}

interface NoteSheetsProps {
  sheet: OpenNoteSheet;
  /** Null when the note's person was deleted. */
  owner: Person | null;
  onChange(sheet: OpenNoteSheet | null): void;
}

/** Shows one of the sheets that correct a saved note. */
export function NoteSheets({ sheet: { name, note }, owner, onChange }: NoteSheetsProps): ReactElement {
  const formatter = useDateFormatter();
  const editTranscript = useEditTranscript();
  const closeSheet = (): void => onChange(null);
  const menuItems: MenuItem[] = [
    { icon: "create-outline", title: "Edit the text", onPress: () => onChange({ name: "edit", note }) },
    {
      icon: "arrow-redo-outline",
      title: "Move to someone else",
      onPress: () => onChange({ name: "move", note }),
    },
    {
      icon: "trash-outline",
      title: "Delete note",
      isDestructive: true,
      onPress: () => onChange({ name: "delete", note }),
    },
  ];

  switch (name) {
    case "menu":
      return <MenuSheet title={formatNoteTime(note, formatter)} items={menuItems} onClose={closeSheet} />;
    case "edit":
      return (
        <TextSheet
          title="Edit the text"
          label="Your note"
          multiline
          initialText={note.transcript}
          schema={getSavedTranscriptSchema(note)}
          onSubmit={(transcript) => editTranscript.mutateAsync({ noteId: note.id, transcript })}
          onClose={closeSheet}
        />
      );
    case "move":
      return <MoveNoteSheet note={note} owner={owner} onClose={closeSheet} />;
    case "delete":
      return <DeleteNoteSheet note={note} hasOwner={owner !== null} onClose={closeSheet} />;
  }
}
