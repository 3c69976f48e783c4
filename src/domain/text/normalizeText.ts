/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ł: "l",
  ø: "o",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ς: "σ",
  ё: "е",
  "’": "'",
  "‘": "'",
  ʼ: "'",
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");
// Marks in other scripts (Devanagari vowels, Japanese dakuten, Cyrillic й) distinguish letters.
const ACCENTED_LETTER_PATTERN = /([a-zæøα-ω])\p{M}+/gu;
const NON_ASCII_PATTERN = /[^ -~]/;
// Zero-width space, direction marks and the byte order mark arrive with pasted text and contact names.
const INVISIBLE_CHARACTER_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

/** Trims `text` and reduces each run of whitespace to one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, "").replace(/\s+/g, " ").trim();
}

/** The case- and accent-insensitive form used by search, name matching and group uniqueness. */
export function normalizeText(text: string): string {
  const collapsedText = collapseWhitespace(text);
  if (!NON_ASCII_PATTERN.test(collapsedText)) return collapsedText.toLowerCase();
  return collapsedText
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTED_LETTER_PATTERN, "$1")
    .normalize("NFC")
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}
