import { normalizeText } from "../text/normalizeText";

const TITLES = new Set(["dr", "mr", "mrs", "ms", "miss", "prof", "sir", "aunt", "auntie", "uncle"]);
const FIRST_LETTER_PATTERN = /[\p{L}\p{N}]\p{M}*/u;

function getNameWords(name: string): string[] {
  const words = name.trim().split(/\s+/);
  const wordsWithoutTitles = words.filter((word) => !TITLES.has(word.toLowerCase().replace(/\.$/, "")));
  const letterWords = wordsWithoutTitles.filter((word) => FIRST_LETTER_PATTERN.test(word));
  return letterWords.length > 0 ? letterWords : words;
}

/** Returns the first word of `name` that is neither a title nor an emoji. */
export function getGivenName(name: string): string {
  return getNameWords(name)[0] ?? name;
}

/** Starts at the first letter, so a leading emoji or quotation mark does not affect the order. */
export function getSortName(name: string): string {
  return normalizeText(name.slice(Math.max(0, name.search(FIRST_LETTER_PATTERN))));
}

/** Returns the last word of `name`, or null when it holds only a given name. */
export function getFamilyName(name: string): string | null {
  return getNameWords(name).slice(1).at(-1) ?? null;
}

function getInitial(word: string): string {
  return (FIRST_LETTER_PATTERN.exec(word)?.[0] ?? Array.from(word)[0] ?? "").toUpperCase();
}

/** Returns the initials of the first and last word. */
export function getInitials(name: string): string {
  const [firstWord = "", ...otherWords] = getNameWords(name);
  return getInitial(firstWord) + getInitial(otherWords.at(-1) ?? "");
}
