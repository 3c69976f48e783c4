import type { CalendarDate } from "../../dates/calendarDate";

/** How a date was spoken, from the least to the most specific. */
export const DATE_FORMS = [
  "month",
  "period",
  "offset",
  "reference",
  "weekday",
  "today",
  "nearDay",
  "dayOfMonth",
  "holiday",
  "calendar",
] as const;

export type DateForm = (typeof DATE_FORMS)[number];

export interface DateMention {
  form: DateForm;
  /** The reading in a clause about the future. It precedes the recording only for a phrase like "last week". */
  futureDate: CalendarDate;
  /** The reading in a clause about the past: "was on Friday". */
  pastDate: CalendarDate;
  hasYear: boolean;
  /** True for digits such as "3/4" when no locale tells the day from the month. */
  isAmbiguous: boolean;
}
