import { xor } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";

import {
  listMovableFields,
  type MovableField,
  type NoteRecipient,
  suggestFieldsToMove,
  wouldReplaceValue,
} from "@/domain/notes/noteMove";
import { getGivenName } from "@/domain/people/names";
import { formatRecordCounts } from "@/domain/people/personRecords";
import type { Note, Person } from "@/domain/records/records";
import { DETAIL_KIND_NAMES } from "@/domain/review/detailText";
import { joinCaptionParts } from "@/domain/text/formatText";
import { useFormSubmission } from "@/hooks/useFormSubmission";
import { useDateFormatter } from "@/state/dates";
import { useMoveNote, useNoteDetails } from "@/state/savedNotes";
import { useShowToast } from "@/state/toasts";

import { ListCard } from "../ui/Card";
import { ChoiceRow } from "../ui/ChoiceRow";
import { DETAIL_KINDS } from "../ui/detailKinds";
import { IconTile } from "../ui/IconTile";
import { SheetFormActions } from "../ui/sheets/SheetFormActions";
import { Text } from "../ui/Text";

interface FieldRowProps {
  field: MovableField;
  owner: Person;
  recipient: NoteRecipient;
  isChecked: boolean;
  onPress(): void;
}

function FieldRow({ field, owner, recipient, isChecked, onPress }: FieldRowProps): ReactElement {
  const { formatBirthday } = useDateFormatter();

  function formatValue(person: NoteRecipient): string {
    const value = person[field] ?? "";
    return typeof value === "string" ? value : formatBirthday(value);
  }

  const warning = wouldReplaceValue(field, owner, recipient) && `replaces “${formatValue(recipient)}”`;
  return (
    <ChoiceRow
      role="checkbox"
      isSelected={isChecked}
      title={formatValue(owner)}
      caption={joinCaptionParts([DETAIL_KIND_NAMES[field], warning])}
      leading={<IconTile {...DETAIL_KINDS[field]} />}
      onPress={onPress}
    />
  );
}

interface MoveNoteFormProps {
  note: Note;
  owner: Person | null;
  recipient: NoteRecipient;
  onClose(): void;
}

export function MoveNoteForm({ note, owner, recipient, onClose }: MoveNoteFormProps): ReactElement {
  const details = useNoteDetails(note.id);
  const moveNote = useMoveNote();
  const showToast = useShowToast();
  const form = useForm({
    defaultValues: { fields: owner ? suggestFieldsToMove(note, owner, recipient) : [] },
  });
  const selection = useController({ control: form.control, name: "fields" }).field;
  const submission = useFormSubmission(form, async ({ fields }) => {
    const recipientId = await moveNote.mutateAsync({ noteId: note.id, recipient, fields });
    onClose();
    showToast({
      message: `Note moved to ${getGivenName(recipient.name)}`,
      action: { label: "Open", onPress: () => router.push(`/people/${recipientId}`) },
    });
  });

  const detailCounts = details && formatRecordCounts(details);
  return (
    <>
      {Boolean(detailCounts) && (
        <Text color="textSecondary">What came from it moves too: {detailCounts}.</Text>
      )}
      {owner && listMovableFields(owner).length > 0 && (
        <>
          <Text color="textSecondary">
            Tick anything else that it put on {getGivenName(owner.name)} by mistake.
          </Text>
          <ListCard>
            {listMovableFields(owner).map((field) => (
              <FieldRow
                key={field}
                field={field}
                owner={owner}
                recipient={recipient}
                isChecked={selection.value.includes(field)}
                onPress={() => selection.onChange(xor(selection.value, [field]))}
              />
            ))}
          </ListCard>
        </>
      )}
      <SheetFormActions submission={submission} submitLabel="Move note" />
    </>
  );
}
