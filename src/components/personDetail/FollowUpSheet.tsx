import type { ReactElement } from "react";

import type { FollowUp } from "@/domain/records/records";
import { useAddFollowUp, useEditFollowUp } from "@/state/followUps";

import { DatedTextSheet } from "../ui/sheets/DatedTextSheet";

interface FollowUpSheetProps {
  personId: string;
  /** Without it, the sheet adds a follow-up. */
  followUp?: FollowUp;
  /** Called after `onClose`. */
  onDelete(followUp: FollowUp): void;
  onClose(): void;
}

const FIELD_PROPS = { label: "Follow-up", placeholder: "Like “Send the podcast”", isDateOptional: true };

export function FollowUpSheet({ personId, followUp, onDelete, onClose }: FollowUpSheetProps): ReactElement {
  const addFollowUp = useAddFollowUp();
  const editFollowUp = useEditFollowUp();

  if (!followUp) {
    return (
      <DatedTextSheet
        {...FIELD_PROPS}
        title="New follow-up"
        onSubmit={({ text, date }) =>
          addFollowUp.mutateAsync({ personId, noteId: null, text, dueDate: date, done: false })
        }
        onClose={onClose}
      />
    );
  }
  return (
    <DatedTextSheet
      {...FIELD_PROPS}
      title="Edit follow-up"
      initialValue={{ text: followUp.text, date: followUp.dueDate }}
      secondaryAction={{
        label: "Delete follow-up",
        onPress() {
          onClose();
          onDelete(followUp);
        },
      }}
      onSubmit={({ text, date }) => editFollowUp.mutateAsync({ id: followUp.id, text, dueDate: date })}
      onClose={onClose}
    />
  );
}
