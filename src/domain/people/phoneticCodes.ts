import { doubleMetaphone } from "double-metaphone";

import { normalizeText } from "../text/normalizeText";

/** Returns the primary and the alternate Double Metaphone code, or no code for a word in another script. */
export function getPhoneticCodes(word: string): string[] {
  return doubleMetaphone(normalizeText(word)).filter((code) => code !== "");
}
