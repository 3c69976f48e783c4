import { describeWords, getSizeBand, joinTags } from "./contextFeatures";
import { getWordVector } from "./lexicon";
import type { Features } from "./linearModel";
import type { Clause, Note } from "../text/splitClauses";
import { getToken, type Token } from "../text/token";

export function describeClasses(label: string, tokens: readonly Token[] = []): string[] {
  const indicators = new Set<string>();
  for (const { wordClass } of tokens) if (wordClass) indicators.add(`${label}=${wordClass}`);
  return [...indicators];
}

/** Describes a clause as a whole, for the models that classify clauses. */
export function describeClause(note: Note, clause: Clause): Features {
  const { tokens, subject } = clause;
  const previous = note.clauses[clause.index - 1];
  const firstTag = getToken(tokens, 0).tag;
  const contentTokens = tokens.filter(({ isContent }) => isContent);
  return {
    indicators: [
      "bias",
      `subject=${subject}`,
      `opening=${subject} ${firstTag}`,
      `opening=${joinTags(tokens.slice(0, 3))}`,
      `position=${getSizeBand(clause.index)}`,
      `position=${getSizeBand(clause.index)} ${firstTag}`,
      `sentence=${Math.min(clause.sentenceIndex, 2)}`,
      `isLast=${clause.index === note.clauses.length - 1}`,
      `contentCount=${Math.min(contentTokens.length, 5)}`,
      `previousSubject=${previous?.subject}`,
      ...describeClasses("previous", previous?.tokens),
      `between=${getToken(note.tokens, clause.start - 1).tag} ${getToken(note.tokens, clause.end).tag}`,
      ...describeWords("word", tokens),
    ],
    vectors: { last: getWordVector(contentTokens.at(-1)?.word) },
  };
}
