import { type ReactElement, useState } from "react";

import { personNameSchema } from "@/domain/inputSchemas";
import { createNewRecipient, type NoteRecipient } from "@/domain/notes/noteMove";
import type { Note, Person } from "@/domain/records/records";

import { MoveNoteForm } from "./MoveNoteForm";
import { PersonPicker } from "../people/PersonPickerSheet";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/sheets/Sheet";
import { TextSheet } from "../ui/sheets/TextSheet";

interface MoveNoteSheetProps {
  note: Note;
  owner: Person | null;
  onClose(): void;
}

/** Asks who the note is about, and then what moves with it. */
export function MoveNoteSheet({ note, owner, onClose }: MoveNoteSheetProps): ReactElement {
  const [recipient, setRecipient] = useState<NoteRecipient | null>(null);
  const [isAddingPerson, setIsAddingPerson] = useState(false);

  if (recipient) {
    return (
      <Sheet key="form" title={`Move this note to ${recipient.name}?`} onClose={onClose}>
        <MoveNoteForm note={note} owner={owner} recipient={recipient} onClose={onClose} />
      </Sheet>
    );
  }
  if (isAddingPerson) {
    return (
      <TextSheet
        title="New person"
        label="Name"
        autoCapitalize="words"
        schema={personNameSchema}
        submitLabel="Continue"
        onSubmit={(name) => setRecipient(createNewRecipient(name))}
        onClose={() => setIsAddingPerson(false)}
      />
    );
  }
  return (
    <Sheet key="picker" title="Who is this note about?" onClose={onClose}>
      <Button
        variant="secondary"
        icon="person-add-outline"
        label="New person"
        onPress={() => setIsAddingPerson(true)}
      />
      <PersonPicker excludedIds={[note.personId]} onSelect={setRecipient} />
    </Sheet>
  );
}
