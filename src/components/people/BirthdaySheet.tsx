import { zodResolver } from "@hookform/resolvers/zod";
import { range } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";

import type { Birthday } from "@/domain/people/birthday";
import { createBirthdayInputSchema, toBirthdayInput } from "@/domain/people/birthdayInput";
import { useFormSubmission } from "@/hooks/useFormSubmission";
import { useDateFormatter, useToday } from "@/state/dates";
import { spacing } from "@/theme/layout";

import { ChipList, ChoiceChip } from "../ui/Chip";
import { ErrorText } from "../ui/ErrorText";
import { Sheet, type SheetProps } from "../ui/sheets/Sheet";
import { type SheetFormActionProps, SheetFormActions } from "../ui/sheets/SheetFormActions";
import { SelectField, TextField } from "../ui/TextField";

interface BirthdaySheetProps extends SheetProps, Pick<SheetFormActionProps, "secondaryAction"> {
  initialBirthday: Birthday | null;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit(birthday: Birthday): unknown;
}

const MONTHS = range(1, 13);

function BirthdayForm({
  initialBirthday,
  secondaryAction,
  onSubmit,
  onClose,
}: BirthdaySheetProps): ReactElement {
  const { formatMonth } = useDateFormatter();
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const form = useForm({
    defaultValues: toBirthdayInput(initialBirthday),
    resolver: zodResolver(createBirthdayInputSchema(useToday())),
  });
  // Whether the day is valid depends on the month and the year.
  const controllerOptions = { control: form.control, rules: { deps: ["day" as const, "year" as const] } };
  const day = useController({ ...controllerOptions, name: "day" });
  const month = useController({ ...controllerOptions, name: "month" });
  const year = useController({ ...controllerOptions, name: "year" });
  const submission = useFormSubmission(form, async (birthday) => {
    await onSubmit(birthday);
    onClose();
  });

  function toggleMonthList(): void {
    Keyboard.dismiss();
    setIsChoosingMonth(!isChoosingMonth);
  }

  function selectMonth(value: number): void {
    month.field.onChange(value);
    setIsChoosingMonth(false);
  }

  return (
    <>
      <View style={styles.fields}>
        <TextField
          label="Day"
          inputMode="numeric"
          maxLength={2}
          autoFocus={initialBirthday === null}
          value={day.field.value}
          onChangeText={day.field.onChange}
          isInvalid={day.fieldState.invalid}
          containerStyle={styles.day}
        />
        <SelectField
          label="Month"
          placeholder="Choose"
          value={month.field.value === 0 ? null : formatMonth(month.field.value)}
          isExpanded={isChoosingMonth}
          onPress={toggleMonthList}
          isInvalid={month.fieldState.invalid}
          containerStyle={styles.month}
        />
        <TextField
          label="Year"
          placeholder="Optional"
          inputMode="numeric"
          maxLength={4}
          value={year.field.value}
          onChangeText={year.field.onChange}
          isInvalid={year.fieldState.invalid}
          containerStyle={styles.year}
        />
      </View>
      {isChoosingMonth && (
        <ChipList>
          {MONTHS.map((value) => (
            <ChoiceChip
              key={value}
              label={formatMonth(value)}
              isSelected={value === month.field.value}
              onPress={() => selectMonth(value)}
            />
          ))}
        </ChipList>
      )}
      <ErrorText
        message={(day.fieldState.error ?? month.fieldState.error ?? year.fieldState.error)?.message}
      />
      <SheetFormActions
        submission={submission}
        submitLabel="Save birthday"
        secondaryAction={secondaryAction}
      />
    </>
  );
}

export function BirthdaySheet(props: BirthdaySheetProps): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <BirthdayForm {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", gap: spacing.smallGap },
  day: { flex: 54 },
  month: { flex: 114 },
  year: { flex: 98 },
});
