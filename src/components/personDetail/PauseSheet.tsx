import type { ReactElement } from "react";

import { getGivenName } from "@/domain/people/names";
import type { Person } from "@/domain/records/records";

import { ConfirmSheet } from "../ui/sheets/ConfirmSheet";

interface PauseSheetProps {
  person: Person;
  /** Called after `onClose`. */
  onConfirm(): void;
  onClose(): void;
}

const PAUSE_MESSAGE =
  "You won’t get any reminders about them, and no age or countdown is shown. Their notes stay, and you can resume at any time.";
const RESUME_MESSAGE = "Their birthday and anything else that’s still due come back to your reminders.";

export function PauseSheet({ person, onConfirm, onClose }: PauseSheetProps): ReactElement {
  const action = person.remindersPaused ? "Resume reminders" : "Pause reminders";
  return (
    <ConfirmSheet
      title={`${action} for ${getGivenName(person.name)}?`}
      message={person.remindersPaused ? RESUME_MESSAGE : PAUSE_MESSAGE}
      confirmLabel={action}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
