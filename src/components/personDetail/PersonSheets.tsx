import type { ReactElement } from "react";

import { getPhotoId, type PersonDetail } from "@/domain/people/personDetail";
import { formatDeletionWarning } from "@/domain/people/personDetailText";
import type { MergePeopleInput } from "@/services/people/mergePeople";
import { useUpdatePerson } from "@/state/personDetail";
import { useShowToast } from "@/state/toasts";

import { PauseSheet } from "./PauseSheet";
import { type PersonMenuOption, PersonMenuSheet } from "./PersonMenuSheet";
import { PhotoSheets } from "./PhotoSheets";
import { UpcomingEventsSheet } from "./UpcomingEventsSheet";
import { MergeSheet } from "../merge/MergeSheet";
import { KeepInTouchSheet } from "../reminders/KeepInTouchSheet";
import { ReminderSheet } from "../reminders/ReminderSheet";
import { ConfirmSheet } from "../ui/sheets/ConfirmSheet";

export type PersonSheetName = "menu" | "addReminder" | "upcomingEvents" | PersonMenuOption;

export interface PersonSheetsProps {
  detail: PersonDetail;
  sheetName: PersonSheetName | null;
  onChange(sheetName: PersonSheetName | null): void;
  onMerge(input: MergePeopleInput): Promise<void>;
  onDelete(): void;
}

/** Shows one of the sheets that act on the person as a whole. */
export function PersonSheets({
  detail,
  sheetName,
  onChange,
  onMerge,
  onDelete,
}: PersonSheetsProps): ReactElement {
  const { person } = detail;
  const updatePerson = useUpdatePerson();
  const showToast = useShowToast();
  const closeSheet = (): void => onChange(null);

  function togglePause(): void {
    const message = person.remindersPaused ? "Reminders resumed" : "Reminders paused";
    updatePerson.mutate(
      { personId: person.id, remindersPaused: !person.remindersPaused },
      { onSuccess: () => showToast({ message }) },
    );
  }

  return (
    <>
      {sheetName === "menu" && <PersonMenuSheet detail={detail} onSelect={onChange} onClose={closeSheet} />}
      {sheetName === "addReminder" && <ReminderSheet personId={person.id} onClose={closeSheet} />}
      {sheetName === "keepInTouch" && <KeepInTouchSheet personId={person.id} onClose={closeSheet} />}
      {sheetName === "pause" && <PauseSheet person={person} onConfirm={togglePause} onClose={closeSheet} />}
      {sheetName === "merge" && <MergeSheet detail={detail} onMerge={onMerge} onClose={closeSheet} />}
      {sheetName === "delete" && (
        <ConfirmSheet
          title={`Delete ${person.name}?`}
          message={formatDeletionWarning(detail)}
          confirmLabel="Delete person"
          isDestructive
          onConfirm={onDelete}
          onClose={closeSheet}
        />
      )}
      <UpcomingEventsSheet
        detail={detail}
        isOpen={sheetName === "upcomingEvents"}
        onAdd={() => onChange("addReminder")}
        onClose={closeSheet}
      />
      <PhotoSheets
        personId={person.id}
        hasPhoto={getPhotoId(detail) !== null}
        isMenuOpen={sheetName === "photo"}
        onCloseMenu={closeSheet}
      />
    </>
  );
}
