import { createElement, type ReactElement } from "react";

import { useRequiredContext } from "@/state/useRequiredContext";
import { useTheme } from "@/theme/theme";

import { DateTimePickerContext, type DateTimePickerProps } from "./dateTimePicker";

export function SystemDateTimePicker(props: Omit<DateTimePickerProps, "colorScheme">): ReactElement {
  const { scheme } = useTheme();
  const component = useRequiredContext(DateTimePickerContext, "DateTimePickerContext");
  return createElement(component, { ...props, colorScheme: scheme });
}
