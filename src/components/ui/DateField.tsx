import { type ReactElement, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import {
  addCalendarDays,
  type CalendarDate,
  toCalendarDate,
  toLocalInstant,
} from "@/domain/dates/calendarDate";
import { useDateFormatter, useToday } from "@/state/dates";

import { ChipList, ChoiceChip } from "./Chip";
import { SystemDateTimePicker } from "./SystemDateTimePicker";
import { SelectField } from "./TextField";

interface DateFieldProps {
  label: string;
  value: CalendarDate | null;
  /** Receives null only when `isOptional` is set. */
  onChange(value: CalendarDate | null): void;
  isOptional?: boolean;
  error?: string;
}

const SHORTCUTS = [
  { label: "Today", dayCount: 0 },
  { label: "Tomorrow", dayCount: 1 },
  { label: "In a week", dayCount: 7 },
];

export function DateField({ label, value, onChange, isOptional, error }: DateFieldProps): ReactElement {
  const today = useToday();
  const { formatWeekdayDate } = useDateFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <View style={styles.container}>
      <SelectField
        label={label}
        value={value && formatWeekdayDate(value)}
        placeholder={isOptional ? "Optional" : "Choose a day"}
        icon="calendar-outline"
        error={error}
        isExpanded={isPickerOpen}
        onPress={togglePicker}
      />
      {isPickerOpen && (
        <SystemDateTimePicker
          mode="date"
          label={label}
          value={toLocalInstant(value ?? today)}
          onChange={(instant) => onChange(toCalendarDate(instant))}
          onDialogClose={() => setIsPickerOpen(false)}
        />
      )}
      <ChipList>
        {SHORTCUTS.map((shortcut) => {
          const date = addCalendarDays(today, shortcut.dayCount);
          return (
            <ChoiceChip
              key={date}
              label={shortcut.label}
              isSelected={value === date}
              onPress={() => onChange(date)}
            />
          );
        })}
        {isOptional && (
          <ChoiceChip label="No date" isSelected={value === null} onPress={() => onChange(null)} />
        )}
      </ChipList>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
});
