import { z } from "zod";

import { type CalendarDate, calendarDateSchema } from "../dates/calendarDate";
import { birthdaySchema } from "../people/birthday";

const textSchema = z.string().min(1);

/** The part of the transcript that a detail came from, as UTF-16 offsets with an exclusive `end`. */
const sourceRangeSchema = z.object({
  kind: z.enum(["name", "birthday", "howWeMet", "interest", "fact", "followUp", "trip", "milestone"]),
  start: z.int().nonnegative(),
  end: z.int().positive(),
});

export const extractionSchema = z.object({
  candidateName: textSchema.nullable(),
  nickname: textSchema.nullable(),
  birthday: birthdaySchema.nullable(),
  /** A phrase that reads on its own, such as "Met at the climbing gym". */
  howWeMet: textSchema.nullable(),
  interests: z.array(textSchema),
  facts: z.array(textSchema),
  followUps: z.array(z.object({ text: textSchema, dueDate: calendarDateSchema.nullable() })),
  events: z.array(
    z.object({ kind: z.enum(["trip", "milestone"]), text: textSchema, date: calendarDateSchema }),
  ),
  groupHint: textSchema.nullable(),
  /** Sorted by `start`, and never overlapping. */
  sourceRanges: z.array(sourceRangeSchema),
});

export type Extraction = z.infer<typeof extractionSchema>;
export type SourceRange = z.infer<typeof sourceRangeSchema>;

export interface ExtractionInput {
  transcript: string;
  /** Relative dates resolve against this date. */
  recordedOn: CalendarDate;
  /** Names and nicknames of the people already stored. */
  knownNames?: readonly string[];
  groupNames?: readonly string[];
  /** BCP 47 tag of the language that the note was dictated in. Omit it for typed text. */
  locale?: string;
}

export function createEmptyExtraction(): Extraction {
  return {
    candidateName: null,
    nickname: null,
    birthday: null,
    howWeMet: null,
    interests: [],
    facts: [],
    followUps: [],
    events: [],
    groupHint: null,
    sourceRanges: [],
  };
}
