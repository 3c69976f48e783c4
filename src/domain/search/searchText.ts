import { normalizeText } from "../text/normalizeText";

const SEPARATORS = String.raw`\s.,;:!?"“”()/\-–—…。、，`;
// Thai, kana, Chinese characters, and Hangul, which has no space inside a full name.
const UNSPACED_SCRIPTS = String.raw`\u0E00-\u0E7F\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF`;

const ASCII_WORD_PATTERN = /^[A-Za-z0-9]+$/;
const WORD_PATTERN = new RegExp(`[^${SEPARATORS}]+`, "g");
const SEPARATOR_PATTERN = new RegExp(`[${SEPARATORS}]+`, "g");
const STANDALONE_CHARACTER_PATTERN = new RegExp(String.raw`[${UNSPACED_SCRIPTS}]|[^\p{L}\p{N}\p{M} ]`, "gu");
const UNSPACED_SCRIPT_PATTERN = new RegExp(`[${UNSPACED_SCRIPTS}]`);

export interface Word {
  text: string;
  start: number;
  end: number;
}

export function splitWords(text: string): Word[] {
  return Array.from(text.matchAll(WORD_PATTERN), (match) => ({
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function hasUnspacedScript(text: string): boolean {
  return UNSPACED_SCRIPT_PATTERN.test(text);
}

/**
 * Returns the normalized tokens of `text` with a space before and after each, so that a substring search can
 * anchor at either end of a word. A symbol, or a character of a script without spaces, is a token by itself.
 */
export function toSearchText(text: string): string {
  // Highlighting calls this for every word on the screen, and without a JIT the patterns below are slow.
  if (ASCII_WORD_PATTERN.test(text)) return ` ${text.toLowerCase()} `;
  const spacedText = normalizeText(text).replaceAll("'", "").replace(STANDALONE_CHARACTER_PATTERN, " $& ");
  return ` ${spacedText} `.replace(SEPARATOR_PATTERN, " ");
}
