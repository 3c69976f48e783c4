import { createSymbolToken, getToken, isPunctuation, isVerb, matchPhrase, type Token } from "./token";
import { describeContext, getSizeBand } from "../model/contextFeatures";
import { getWordVector } from "../model/lexicon";
import { computeScore, type Features, type Models } from "../model/linearModel";
import { PLAN_OPENERS } from "../vocabulary/grammarWords";

export type PunctuationModels = Pick<Models, "clauseBreak" | "sentenceBreak">;

/** Punctuated dictation has a mark about every 7 tokens. */
const MAX_TOKENS_PER_MARK = 25;
const MIN_BREAK_SCORE = -0.4;
const LOOKBACK_LENGTH = 10;

/** Describes the gap before `tokens[index]`. */
export function describeGap(tokens: readonly Token[], index: number): Features {
  const left = getToken(tokens, index - 1);
  const right = getToken(tokens, index);
  const afterRight = getToken(tokens, index + 1);
  let verbIndex = index - 1;
  while (verbIndex >= 0 && index - verbIndex < LOOKBACK_LENGTH && !isVerb(getToken(tokens, verbIndex)))
    verbIndex--;
  const verb = getToken(tokens, verbIndex);
  return {
    indicators: [
      "bias",
      `pair=${left.term} ${right.term}`,
      `wordAndTag=${left.term} ${right.tag}`,
      `tagAndWord=${left.tag} ${right.term}`,
      `leftCluster=${left.cluster}`,
      `rightCluster=${right.cluster}`,
      `around=${getToken(tokens, index - 2).tag} ${left.tag} | ${right.tag}`,
      `around=${left.tag} | ${right.tag} ${afterRight.tag}`,
      `coarse=${left.partOfSpeech} | ${right.partOfSpeech} ${afterRight.partOfSpeech}`,
      `afterContent=${left.isContent} ${right.tag} ${afterRight.partOfSpeech}`,
      `afterRight=${afterRight.tag}`,
      `rightEnding=${left.isContent} ${right.word.slice(-2)}`,
      `verb=${verb.tag} ${right.tag}`,
      `verbDistance=${getSizeBand(index - verbIndex)} ${right.partOfSpeech}`,
      ...describeContext(tokens, { start: index, end: index }),
    ],
    vectors: {
      left: left.isContent ? getWordVector(left.word) : [],
      right: right.isContent ? getWordVector(right.word) : [],
    },
  };
}

/** A clitic or a hyphenated part never starts a clause. */
export function canBreakBefore(tokens: readonly Token[], index: number): boolean {
  return getToken(tokens, index).separator === " " && !isPunctuation(getToken(tokens, index - 1));
}

/** True at "getting" in "supports chelsea getting married", where a plan follows the object of a liking. */
function startsPlan(tokens: readonly Token[], index: number): boolean {
  if (matchPhrase(tokens, index, PLAN_OPENERS) === 0) return false;
  const isLiking = ({ wordClass, word }: Token): boolean =>
    wordClass === "LIKE" || wordClass === "PRACTISE" || word === "into";
  const previous = getToken(tokens, index - 1);
  return (
    previous.isContent && !isLiking(previous) && tokens.slice(Math.max(index - 4, 0), index).some(isLiking)
  );
}

function lacksPunctuation(tokens: readonly Token[]): boolean {
  return tokens.filter(isPunctuation).length * MAX_TOKENS_PER_MARK < tokens.length;
}

function predictMark(tokens: readonly Token[], index: number, models: PunctuationModels): "." | "," | null {
  if (!canBreakBefore(tokens, index)) return null;
  if (startsPlan(tokens, index)) return ".";
  const features = describeGap(tokens, index);
  if (computeScore(models.clauseBreak, features) <= MIN_BREAK_SCORE) return null;
  return computeScore(models.sentenceBreak, features) > 0 ? "." : ",";
}

/** Inserts the commas and full stops that some recognizers leave out. */
export function restorePunctuation(tokens: readonly Token[], models: PunctuationModels): readonly Token[] {
  if (!lacksPunctuation(tokens)) return tokens;
  return tokens.flatMap((token, index) => {
    const mark = predictMark(tokens, index, models);
    return mark ? [createSymbolToken(mark, mark, token.start, token.start), token] : [token];
  });
}
