import { lightFormat } from "date-fns/lightFormat";
import { noop } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { Platform } from "react-native";

import { Button } from "../ui/Button";
import { Sheet } from "../ui/sheets/Sheet";
import { SystemDateTimePicker } from "../ui/SystemDateTimePicker";
import { Text } from "../ui/Text";

interface ReminderTimePickerProps {
  initialValue: Date;
  /** Receives `HH:mm`. */
  onSave(reminderTime: string): void;
  onClose(): void;
}

const LABEL = "Time of day";

/** Android's picker is a dialog with its own buttons. iOS draws a wheel in place, so it gets a sheet. */
export function ReminderTimePicker({ initialValue, onSave, onClose }: ReminderTimePickerProps): ReactElement {
  const [value, setValue] = useState(initialValue);

  function saveTime(instant: Date): void {
    onSave(lightFormat(instant, "HH:mm"));
  }

  function saveTimeAndClose(): void {
    saveTime(value);
    onClose();
  }

  if (Platform.OS === "android") {
    return (
      <SystemDateTimePicker
        mode="time"
        label={LABEL}
        value={value}
        onChange={saveTime}
        onDialogClose={onClose}
      />
    );
  }
  return (
    <Sheet title={LABEL} hasScrollingControl onClose={onClose}>
      <Text color="textSecondary">Reminders arrive at this time.</Text>
      <SystemDateTimePicker
        mode="time"
        label={LABEL}
        value={value}
        onChange={setValue}
        onDialogClose={noop}
      />
      <Button label="Save time" onPress={saveTimeAndClose} />
    </Sheet>
  );
}
