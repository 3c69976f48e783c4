import NativeDateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { Platform, StyleSheet } from "react-native";

import type { DateTimePickerProps } from "@/components/ui/dateTimePicker";

import { logger } from "./logger";

/** The same colours that app.json gives Android's dialogs. */
const ACCENT_COLORS = { light: "#6652A3", dark: "#C4B6EC" };

function InlinePicker({
  mode,
  label,
  value,
  minimumDate,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      mode={mode}
      display={mode === "date" ? "inline" : "spinner"}
      accessibilityLabel={label}
      value={value}
      minimumDate={minimumDate}
      themeVariant={colorScheme}
      accentColor={ACCENT_COLORS[colorScheme]}
      onValueChange={(_event, pickedValue) => onChange(pickedValue)}
      style={styles.inlinePicker}
    />
  );
}

/** The library's component reopens the dialog when a callback changes, which discards the user's selection. */
function DialogPicker({ mode, value, minimumDate, onChange, onDialogClose }: DateTimePickerProps): null {
  const handleClose = useEffectEvent((pickedValue?: Date) => {
    if (pickedValue) onChange(pickedValue);
    onDialogClose();
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      onValueChange: (_event, pickedValue) => handleClose(pickedValue),
      onDismiss: () => handleClose(),
      onError(error) {
        logger.logError("openDateTimePicker", error);
        handleClose();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode).catch((error) => logger.logError("dismissDateTimePicker", error));
    };
  }, [mode]);

  return null;
}

export const DateTimePicker = Platform.OS === "ios" ? InlinePicker : DialogPicker;

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: "center" },
});
