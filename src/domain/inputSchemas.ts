import { z } from "zod";

import { countCharacters, createTextSchema } from "./validation";

// Each input's rules are declared here once, for both the form and the use case.

export const MAX_NAME_LENGTH = 80;

export const personNameSchema = createTextSchema({
  maxLength: MAX_NAME_LENGTH,
  requiredMessage: "Enter a name.",
});
export const nicknameSchema = createTextSchema({ maxLength: MAX_NAME_LENGTH });
export const howWeMetSchema = createTextSchema({ maxLength: 200 });
export const groupNameSchema = createTextSchema({ maxLength: 40, requiredMessage: "Enter a group name." });
export const interestSchema = createTextSchema({ maxLength: 80, requiredMessage: "Enter an interest." });
export const factTextSchema = createTextSchema({
  maxLength: 500,
  requiredMessage: "Enter something to remember.",
});
/** Also the text of a follow-up, trip or milestone, which becomes its reminder's title. */
export const reminderTitleSchema = createTextSchema({
  maxLength: 200,
  requiredMessage: "Enter what it’s about.",
});

/** Its input is null until the user chooses a day. */
export const requiredDateSchema = z
  .string()
  .nullable()
  .pipe(z.iso.date({ error: "Choose a day." }));

export const MAX_TRANSCRIPT_LENGTH = 10_000;

export const transcriptSchema = z
  .string()
  .trim()
  .refine((text) => countCharacters(text) <= MAX_TRANSCRIPT_LENGTH, {
    error: "A note holds up to 10,000 characters. Shorten this one, or split it in two.",
  });

export const typedNoteSchema = transcriptSchema.min(1, { error: "Write a few words first." });
