// Reads {recordedOn, transcript} JSON lines on stdin and prints one Extraction per line.
import { text } from "node:stream/consumers";
import { z } from "zod";

import { createOnDeviceExtractor } from "@/services/extraction/createOnDeviceExtractor";

import { parseJsonLines } from "./extraction/parseJsonLines";

const inputSchema = z.object({
  recordedOn: z.iso.date({ error: "expected a date as YYYY-MM-DD" }),
  transcript: z.string(),
  knownNames: z.array(z.string()).optional(),
  groupNames: z.array(z.string()).optional(),
  locale: z.string().optional(),
});

async function printExtractions(): Promise<void> {
  const inputs = parseJsonLines(await text(process.stdin), inputSchema);
  const extractor = createOnDeviceExtractor();
  for (const input of inputs) console.log(JSON.stringify(await extractor.extract(input)));
}

printExtractions().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
