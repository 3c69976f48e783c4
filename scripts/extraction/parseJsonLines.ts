import type { z } from "zod";

function parseJsonLine<Output>(line: string, lineNumber: number, schema: z.ZodType<Output>): Output {
  let value: unknown;
  try {
    value = JSON.parse(line);
  } catch (error) {
    throw new Error(`Line ${lineNumber}: expected one JSON object in UTF-8`, { cause: error });
  }
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path, message }) => [...path, message].join(": "));
  throw new Error(`Line ${lineNumber}: ${messages.join("; ")}`);
}

/** Skips blank lines. Throws an error that names the first invalid line. */
export function parseJsonLines<Output>(text: string, schema: z.ZodType<Output>): Output[] {
  return text
    .split(/\r\n?|\n/)
    .flatMap((line, index) => (line.trim() === "" ? [] : [parseJsonLine(line, index + 1, schema)]));
}
