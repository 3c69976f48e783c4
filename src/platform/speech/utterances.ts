/** The speech between two pauses. */
export interface Utterance {
  text: string;
  /** False while the recognizer can still revise `text`. */
  isComplete: boolean;
}

function normalizeWords(text: string): string {
  return text
    .toLowerCase()
    .replace(/[\p{P}\s]+/gu, " ")
    .trim();
}

function startsWithWords(text: string, prefix: string): boolean {
  const normalizedText = normalizeWords(text);
  const normalizedPrefix = normalizeWords(prefix);
  // Scripts that are written without spaces have no lowercase letters.
  const endsInsideWord = /\p{Ll}/u.test(normalizedText.charAt(normalizedPrefix.length));
  return normalizedText.startsWith(normalizedPrefix) && !endsInsideWord;
}

/** Returns whether `text` covers the audio of `previous` again, rather than the audio after it. */
function isRevision(previous: Utterance, text: string): boolean {
  if (previous.isComplete) return startsWithWords(text, previous.text);
  // A revision changes some words. It does not drop half of them, as a restart after a pause does.
  return text.length > previous.text.length / 2;
}

/**
 * Applies one recognition result. After a pause, Android and iOS 18 complete an utterance and start the next.
 * iOS 16 and 17 either restart the text without a final result, or keep extending it.
 */
export function applyResult(utterances: readonly Utterance[], result: Utterance): readonly Utterance[] {
  const previous = utterances.at(-1);
  const earlier = utterances.slice(0, -1);
  const text = result.text.trim();
  if (text === "") {
    return previous && result.isComplete ? [...earlier, { ...previous, isComplete: true }] : utterances;
  }
  const unchanged = previous && isRevision(previous, text) ? earlier : utterances;
  return [...unchanged, { text, isComplete: result.isComplete }];
}

export function joinUtterances(utterances: readonly Utterance[]): string {
  return utterances.map((utterance) => utterance.text).join(" ");
}
