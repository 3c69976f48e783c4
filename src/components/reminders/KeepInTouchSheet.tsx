import type { ReactElement } from "react";

import { getErrorMessage } from "@/domain/errors";
import type { KeepInTouchInterval } from "@/domain/reminders/occurrences";
import { KEEP_IN_TOUCH_LABELS } from "@/domain/reminders/reminderText";
import { useKeepInTouchInterval, useSetKeepInTouchInterval } from "@/state/reminders";
import { useShowToast } from "@/state/toasts";

import { PausedRemindersNotice } from "./PausedRemindersNotice";
import { ListCard } from "../ui/Card";
import { ChoiceRow } from "../ui/ChoiceRow";
import { ErrorText } from "../ui/ErrorText";
import { Sheet } from "../ui/sheets/Sheet";
import { Text } from "../ui/Text";

interface KeepInTouchSheetProps {
  personId: string;
  onClose(): void;
}

const INTERVAL_OPTIONS = [null, "twoWeeks", "month", "threeMonths", "sixMonths"] as const;

function getOptionLabel(interval: KeepInTouchInterval | null): string {
  return interval === null ? "Off" : KEEP_IN_TOUCH_LABELS[interval];
}

export function KeepInTouchSheet({ personId, onClose }: KeepInTouchSheetProps): ReactElement {
  const currentInterval = useKeepInTouchInterval(personId);
  const { mutate: saveInterval, error } = useSetKeepInTouchInterval();
  const showToast = useShowToast();

  function selectInterval(interval: KeepInTouchInterval | null): void {
    function handleSuccess(): void {
      onClose();
      showToast({ message: `Keep in touch: ${getOptionLabel(interval).toLowerCase()}` });
    }
    saveInterval({ personId, interval }, { onSuccess: handleSuccess });
  }

  return (
    <Sheet title="Keep in touch" onClose={onClose}>
      <Text color="textSecondary">A quiet nudge to say hello. Each new note starts the wait again.</Text>
      <ListCard>
        {INTERVAL_OPTIONS.map((interval) => (
          <ChoiceRow
            key={getOptionLabel(interval)}
            isSelected={interval === currentInterval}
            title={getOptionLabel(interval)}
            onPress={() => selectInterval(interval)}
          />
        ))}
      </ListCard>
      <PausedRemindersNotice personId={personId} />
      <ErrorText message={error ? getErrorMessage(error) : undefined} />
    </Sheet>
  );
}
