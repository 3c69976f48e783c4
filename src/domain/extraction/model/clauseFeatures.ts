import {
  describeContext,
  describeTagPairs,
  describeWordPairs,
  describeWords,
  getSizeBand,
  joinTags,
} from "./contextFeatures";
import { getPhraseVector } from "./lexicon";
import type { Candidate, Features } from "./linearModel";
import type { Clause, Note } from "../text/splitClauses";
import { getToken, type Token } from "../text/token";

export function describeClasses(label: string, tokens: readonly Token[] = []): string[] {
  const indicators = new Set<string>();
  for (const { wordClass } of tokens) if (wordClass) indicators.add(`${label}=${wordClass}`);
  return [...indicators];
}

export interface ClauseCandidate extends Candidate {
  clause: Clause;
}

function describeClause(note: Note, clause: Clause): Features {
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
      ...describeContext(note.tokens, clause),
      ...describeWords("word", tokens),
      ...describeTagPairs("word", tokens),
      ...describeWordPairs("word", tokens),
    ],
    vectors: { content: getPhraseVector(contentTokens) },
  };
}

/** Describes each clause as a whole, for the models that classify clauses. */
export function listClauseCandidates(note: Note): ClauseCandidate[] {
  return note.clauses.map((clause) => ({ clause, features: describeClause(note, clause) }));
}
