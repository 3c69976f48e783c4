import { format } from "date-fns/format";
import type { ReactElement } from "react";

import type { DateTimePickerProps } from "@/components/ui/dateTimePicker";
import { toCalendarDate, toLocalInstant } from "@/domain/dates/calendarDate";

/** The browser's own date and time inputs, in place of the phone's picker. */
export function BrowserDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactElement {
  function handleInput(text: string): void {
    // The input reports an empty text, or a year such as 0020, while the user is still typing.
    if (mode === "time" && text !== "") onChange(toLocalInstant(toCalendarDate(value), text));
    if (mode === "date" && text >= "1900") onChange(toLocalInstant(text));
  }

  return (
    <input
      type={mode}
      aria-label={`${label} picker`}
      defaultValue={mode === "date" ? toCalendarDate(value) : format(value, "HH:mm")}
      min={minimumDate && toCalendarDate(minimumDate)}
      onChange={(event) => handleInput(event.target.value)}
      style={{
        colorScheme,
        margin: "4px 0",
        padding: 13,
        border: "1px solid #8886",
        borderRadius: 16,
        font: "17px GolosText_400Regular",
      }}
    />
  );
}
