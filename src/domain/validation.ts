import { z } from "zod";

import { UserFacingError } from "./errors";
import { collapseWhitespace } from "./text/normalizeText";

/** Counts code points, so an emoji or a rare Chinese character counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

interface TextRules {
  maxLength: number;
  /** The error for empty text. Without it, empty text is valid. */
  requiredMessage?: string;
}

/** Creates the schema of a typed line of text. Its output has collapsed whitespace. */
export function createTextSchema({ maxLength, requiredMessage }: TextRules): z.ZodString {
  return z
    .string()
    .overwrite((text) => collapseWhitespace(text).normalize("NFC"))
    .refine((text) => requiredMessage === undefined || text !== "", { error: requiredMessage })
    .refine((text) => countCharacters(text) <= maxLength, {
      error: `Keep it to ${maxLength} characters or fewer.`,
    });
}

/** Parses user input, and throws the first issue as a `UserFacingError`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new UserFacingError(result.error.issues[0]?.message);
  return result.data;
}
