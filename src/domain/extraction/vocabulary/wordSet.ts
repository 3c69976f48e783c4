/** `words` is separated by whitespace. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Phrases as word arrays, longest first, by their first word. */
export type PhraseList = ReadonlyMap<string, readonly string[][]>;

/** `phrases` is separated by commas, and spelled as tokens: "I'll" is "i will", "it's" is "it 's". */
export function createPhraseList(phrases: string): PhraseList {
  const wordArrays = phrases.split(",").map((phrase) => phrase.trim().split(/\s+/));
  const phraseList = new Map<string, string[][]>();
  for (const words of wordArrays.sort((left, right) => right.length - left.length)) {
    const [firstWord = ""] = words;
    phraseList.set(firstWord, [...(phraseList.get(firstWord) ?? []), words]);
  }
  return phraseList;
}
