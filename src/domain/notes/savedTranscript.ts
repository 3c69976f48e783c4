import type { z } from "zod";

import { transcriptSchema } from "../inputSchemas";
import type { Note } from "../records/records";

const requiredTranscriptSchema = transcriptSchema.refine((text) => text !== "", {
  error: "Write something, or delete the note instead.",
});

/** A note without audio consists of its text, which therefore cannot be empty. */
export function getSavedTranscriptSchema({ audioSizeBytes }: Note): z.ZodType<string, string> {
  return audioSizeBytes === null ? requiredTranscriptSchema : transcriptSchema;
}
