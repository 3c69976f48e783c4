import { type ReactElement, useState } from "react";

import { formatRecordCounts } from "@/domain/people/personRecords";
import type { Note } from "@/domain/records/records";
import { useDeleteNote, useNoteDetails } from "@/state/savedNotes";
import { useShowToast } from "@/state/toasts";

import { Button } from "../ui/Button";
import { ListCard } from "../ui/Card";
import { Sheet } from "../ui/sheets/Sheet";
import { SwitchRow } from "../ui/SwitchRow";
import { Text } from "../ui/Text";

interface DeleteNoteSheetProps {
  note: Note;
  /** Without an owner nobody could keep the note's details, so they are always deleted. */
  hasOwner: boolean;
  onClose(): void;
}

export function DeleteNoteSheet({ note, hasOwner, onClose }: DeleteNoteSheetProps): ReactElement | null {
  const details = useNoteDetails(note.id);
  const deleteNote = useDeleteNote();
  const showToast = useShowToast();
  const [includesDetails, setIncludesDetails] = useState(true);

  function handleDeleted(): void {
    onClose();
    showToast({ message: "Note deleted" });
  }

  if (!details) return null;
  const detailCounts = formatRecordCounts(details);
  return (
    <Sheet title="Delete this note?" onClose={onClose}>
      <Text color="textSecondary">
        {note.audioSizeBytes === null
          ? "This can’t be undone."
          : "Its recording goes with it. This can’t be undone."}
      </Text>
      {hasOwner && detailCounts !== "" && (
        <ListCard>
          <SwitchRow
            title="Also delete what came from it"
            caption={detailCounts}
            isOn={includesDetails}
            onChange={setIncludesDetails}
          />
        </ListCard>
      )}
      <Button
        variant="danger"
        label="Delete note"
        disabled={deleteNote.isPending}
        onPress={() => deleteNote.mutate({ noteId: note.id, includesDetails }, { onSuccess: handleDeleted })}
      />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
