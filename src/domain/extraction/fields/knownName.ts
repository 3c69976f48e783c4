import { minBy } from "es-toolkit";

import { getGivenName } from "../../people/names";
import { normalizeText } from "../../text/normalizeText";
import { getToken, type Token } from "../text/token";

interface NameMatch {
  name: string;
  /** UTF-16 offsets in the transcript. */
  start: number;
  end: number;
}

/** Thai, kana, Chinese characters and Hangul: a name in these scripts is not delimited by spaces. */
const UNSPACED_SCRIPT_PATTERN = /[\u0E00-\u0E7F\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF]/;

function matchName(
  name: string,
  transcript: string,
  tokens: readonly Token[],
  indexesByWord: ReadonlyMap<string, number>,
): NameMatch[] {
  if (UNSPACED_SCRIPT_PATTERN.test(name)) {
    const start = transcript.indexOf(name);
    return start === -1 ? [] : [{ name, start, end: start + name.length }];
  }
  const words = normalizeText(name).split(/[ -]/);
  const index = indexesByWord.get(words[0] ?? "");
  if (index === undefined || words.some((word, offset) => tokens[index + offset]?.word !== word)) return [];
  return [
    { name, start: getToken(tokens, index).start, end: getToken(tokens, index + words.length - 1).end },
  ];
}

/** Returns the earliest of `knownNames`, or of their given names, in a transcript of any language. */
export function findKnownName(
  transcript: string,
  tokens: readonly Token[],
  knownNames: readonly string[],
): NameMatch | undefined {
  const firstIndexesByWord = new Map(
    tokens.map(({ word }, index): [string, number] => [word, index]).reverse(),
  );
  const names = [...knownNames, ...knownNames.map(getGivenName)].sort(
    (left, right) => right.length - left.length,
  );
  return minBy(
    names.flatMap((name) => matchName(name, transcript, tokens, firstIndexesByWord)),
    ({ start }) => start,
  );
}
