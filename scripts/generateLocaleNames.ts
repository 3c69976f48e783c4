// Hermes has no Intl.DisplayNames, so the English language and region names are copied from Node's CLDR data.
import { writeFileSync } from "node:fs";

const OUTPUT_PATH = "src/domain/dictation/localeNames.json";
const LETTERS = Array.from("abcdefghijklmnopqrstuvwxyz");
const TWO_LETTER_CODES = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));
/** Longer subtags that speech recognizers use. */
const EXTRA_LANGUAGE_CODES = ["cmn", "fil", "wuu", "yue"];
const EXTRA_REGION_CODES = ["419"];

function getDisplayNames(type: "language" | "region", codes: string[]): Record<string, string | undefined> {
  const displayNames = new Intl.DisplayNames("en", { type, fallback: "none" });
  return Object.fromEntries(codes.map((code) => [code, displayNames.of(code.toUpperCase())]));
}

const localeNames = {
  languages: getDisplayNames("language", [...TWO_LETTER_CODES, ...EXTRA_LANGUAGE_CODES]),
  regions: getDisplayNames("region", [...TWO_LETTER_CODES, ...EXTRA_REGION_CODES]),
};
// Unassigned codes have the value undefined, which JSON omits.
writeFileSync(OUTPUT_PATH, `${JSON.stringify(localeNames, null, 2)}\n`);
