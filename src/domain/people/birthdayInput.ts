import { z } from "zod";

import type { Birthday } from "./birthday";
import { validateBirthday } from "./validateBirthday";
import type { CalendarDate } from "../dates/calendarDate";

/** A birthday as the form holds it. `month` is 0 until one is chosen. */
export interface BirthdayInput {
  day: string;
  month: number;
  year: string;
}

export function toBirthdayInput(birthday: Birthday | null): BirthdayInput {
  return {
    day: birthday?.day.toString() ?? "",
    month: birthday?.month ?? 0,
    year: birthday?.year?.toString() ?? "",
  };
}

export function createBirthdayInputSchema(today: CalendarDate): z.ZodType<Birthday, BirthdayInput> {
  return z
    .object({ day: z.string(), month: z.number(), year: z.string().trim() })
    .transform((input, context) => {
      const dayAndMonth = { day: Number(input.day), month: input.month };
      const birthday = input.year === "" ? dayAndMonth : { ...dayAndMonth, year: Number(input.year) };
      const error = validateBirthday(birthday, today);
      if (error) context.addIssue({ code: "custom", path: [error.field], message: error.message });
      return birthday;
    });
}
