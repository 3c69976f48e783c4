import { type ComponentType, createContext } from "react";

/**
 * The system's date or time picker, which an entry point supplies. It is open for as long as it is mounted:
 * iOS draws it in place, and Android shows a dialog.
 */
export interface DateTimePickerProps {
  mode: "date" | "time";
  label: string;
  value: Date;
  minimumDate?: Date;
  colorScheme: "light" | "dark";
  /** An inline picker calls it on every change, and a dialog once on confirmation. */
  onChange(value: Date): void;
  /** Called after a dialog closes, confirmed or not. An inline picker never calls it. */
  onDialogClose(): void;
}

export const DateTimePickerContext = createContext<ComponentType<DateTimePickerProps> | null>(null);
