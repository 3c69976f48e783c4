import { z } from "zod";

export const BIRTHDAY_LEAD_DAY_OPTIONS = [0, 1, 3, 7] as const;

export const settingsSchema = z.object({
  birthdayLeadDays: z.literal(BIRTHDAY_LEAD_DAY_OPTIONS).default(1),
  /** `HH:mm` in the device's current time zone. */
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }).default("09:00"),
  keepAudio: z.boolean().default(true),
  diagnostics: z.boolean().default(true),
  /** A BCP 47 tag. Null follows the device's locale. */
  dictationLocale: z.string().nullable().default(null),
  appLockEnabled: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;
