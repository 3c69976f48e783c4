import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";

import { calendarDateSchema } from "@/domain/dates/calendarDate";
import { birthdaySchema } from "@/domain/people/birthday";

import { parseJsonLines } from "./parseJsonLines";

const CORPUS_DIRECTORY = "corpus";

const keywordsSchema = z.array(z.string());
const acceptedDatesSchema = z.array(z.string());

const labelledNoteSchema = z.object({
  id: z.string(),
  recordedOn: calendarDateSchema,
  transcript: z.string(),
  expected: z.object({
    name: z.string().nullable(),
    birthday: birthdaySchema.nullable(),
    interests: z.array(keywordsSchema),
    optionalInterests: z.array(keywordsSchema),
    facts: z.array(keywordsSchema),
    howWeMet: keywordsSchema.nullable(),
    followUps: z.array(z.object({ keywords: keywordsSchema, dates: acceptedDatesSchema })),
    events: z.array(
      z.object({ kind: z.enum(["trip", "milestone"]), keywords: keywordsSchema, dates: acceptedDatesSchema }),
    ),
  }),
});

export type LabelledNote = z.infer<typeof labelledNoteSchema>;
export type Labels = LabelledNote["expected"];

/** Training reads only "training". */
type CorpusSplit = "training" | "unseen";

export function readCorpus(split: CorpusSplit): LabelledNote[] {
  const directory = join(CORPUS_DIRECTORY, split);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".jsonl"))
    .sort()
    .flatMap((fileName) =>
      parseJsonLines(readFileSync(join(directory, fileName), "utf8"), labelledNoteSchema),
    );
}

/** Reduces `text` to its words, as some recognizers return it. */
export function removePunctuation(text: string): string {
  return (text.replaceAll("’", "'").match(/[\p{L}\p{M}\p{N}']+/gu) ?? []).join(" ");
}

export function toUnpunctuatedNote(note: LabelledNote): LabelledNote {
  return { ...note, transcript: removePunctuation(note.transcript.toLowerCase()) };
}
