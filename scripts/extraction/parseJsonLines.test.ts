import { z } from "zod";

import { parseJsonLines } from "./parseJsonLines";

const schema = z.object({ transcript: z.string() });

test("skips blank lines and accepts CRLF", () => {
  expect(parseJsonLines('{"transcript":"a"}\r\n\r\n{"transcript":"b"}\r\n', schema)).toEqual([
    { transcript: "a" },
    { transcript: "b" },
  ]);
});

test("names the line that is not JSON", () => {
  expect(() => parseJsonLines('{"transcript":"a"}\n\nMet Lena', schema)).toThrow(
    "Line 3: expected one JSON object",
  );
});

test("names the line and the field that fails the schema", () => {
  expect(() => parseJsonLines('{"transcript":1}', schema)).toThrow("Line 1: transcript:");
});
