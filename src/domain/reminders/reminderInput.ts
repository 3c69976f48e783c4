import { z } from "zod";

import type { CalendarDate } from "../dates/calendarDate";
import { reminderTitleSchema, requiredDateSchema } from "../inputSchemas";
import type { Birthday } from "../people/birthday";
import type { Reminder } from "../records/records";

/** A reminder as the form holds it. `kind` decides which of the other fields apply. */
export interface ReminderFormValues {
  personId: string | null;
  kind: Exclude<Reminder["kind"], "keepInTouch">;
  title: string;
  date: CalendarDate | null;
  recurring: boolean;
  birthday: Birthday | null;
}

const personIdSchema = z.string({ error: "Choose who it’s about." });

const birthdayReminderSchema = z.object({
  kind: z.literal("birthday"),
  personId: personIdSchema,
  // `updatePersonFields` checks that the date exists.
  birthday: z.object(
    { day: z.number(), month: z.number(), year: z.number().optional() },
    { error: "Enter the birthday." },
  ),
});

const datedReminderSchema = z.object({
  kind: z.enum(["followup", "trip", "milestone", "custom"]),
  personId: personIdSchema,
  title: reminderTitleSchema,
  date: requiredDateSchema,
  recurring: z.boolean(),
});

export type BirthdayReminderInput = z.infer<typeof birthdayReminderSchema>;
export type DatedReminderInput = z.infer<typeof datedReminderSchema>;
export type ReminderInput = BirthdayReminderInput | DatedReminderInput;

/** A birthday always repeats, and a follow-up never does. */
export function isRecurrenceOptional(kind: ReminderFormValues["kind"]): boolean {
  return kind !== "birthday" && kind !== "followup";
}

/** `currentDate` is the date of the reminder being edited. It stays valid after it has passed. */
export function createReminderInputSchema(
  today: CalendarDate,
  currentDate?: CalendarDate,
): z.ZodType<ReminderInput, ReminderFormValues> {
  function hasUsableDate({ kind, date, recurring }: DatedReminderInput): boolean {
    return date >= today || date === currentDate || (recurring && isRecurrenceOptional(kind));
  }

  return z.preprocess(
    (values: ReminderFormValues) => values,
    z.discriminatedUnion("kind", [
      birthdayReminderSchema,
      datedReminderSchema.refine(hasUsableDate, { path: ["date"], error: "Choose today or a later day." }),
    ]),
  );
}
