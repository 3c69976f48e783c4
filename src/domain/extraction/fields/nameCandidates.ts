import { collectEvidence, type NameEvidence } from "./nameEvidence";
import { describeContext, getSizeBand } from "../model/contextFeatures";
import { getFrequencyBand, getWordVector } from "../model/lexicon";
import type { Candidate, Features } from "../model/linearModel";
import {
  getToken,
  isCapitalized,
  isPunctuation,
  isVerb,
  matchPhrase,
  matchPhraseBefore,
  skipTokens,
  type Span,
  type Token,
} from "../text/token";
import { ARTICLES, PREPOSITIONS } from "../vocabulary/grammarWords";
import {
  FUNCTION_WORD_NAMES,
  NAME_PARTICLES,
  ROLE_NAMING_PHRASES,
  NAMING_PHRASES,
  TRAILING_NAMING_PHRASES,
} from "../vocabulary/nameWords";
import { ROLE_CLASSES } from "../vocabulary/wordClasses";

type NameCandidate = Candidate & Span;

const MAX_NAME_LENGTH = 6;
/** Past this index, only a word beside a naming word can start the name. */
const OPENING_LENGTH = 70;
const NAMING_WORDS = ["name", "named", "called"];
const NAME_KINDS = ["unknown", "name", "PARENT"];

function isInitial({ text }: Token): boolean {
  return text.length === 2 && text.endsWith(".");
}

function canBeInName(token: Token): boolean {
  if (isInitial(token)) return true;
  if (token.isContent) return !token.term.includes("0");
  return token.text.toLowerCase() === "will" || (FUNCTION_WORD_NAMES.has(token.word) && isCapitalized(token));
}

/** The grammatical position of a span: "talked to X" names a person, "flying to X" a place. */
function getGrammaticalRole(tokens: readonly Token[], { start, end }: Span): string {
  const previous = getToken(tokens, start - 1);
  const next = getToken(tokens, end);
  if (matchPhrase(tokens, isPunctuation(next) ? end + 1 : end, TRAILING_NAMING_PHRASES) > 0) return "named";
  if (matchPhraseBefore(tokens, start, NAMING_PHRASES) > 0) {
    const bearer = tokens.slice(Math.max(start - 4, 0), start);
    return bearer.some(
      ({ wordClass, word }) => wordClass === "PET" || wordClass === "RELATIVE" || word === "baby",
    )
      ? "otherNamed"
      : "named";
  }
  const governor =
    previous.word === "to" || previous.word === "into" ? getToken(tokens, start - 2) : previous;
  if (
    ["TALK", "MEET", "CONTACT"].includes(governor.wordClass ?? "") ||
    ["with", "next", "talk", "ran"].includes(governor.word)
  )
    return "addressee";
  if (PREPOSITIONS.has(previous.word) || ARTICLES.has(previous.word) || previous.word === "'s")
    return "oblique";
  return isVerb(next) || next.word === "'s" ? "subject" : "other";
}

/** In "Mia's piano teacher", the note may be about the teacher. */
function describePossession(
  tokens: readonly Token[],
  { start, end }: Span,
  { kinds }: NameEvidence,
): string[] {
  if (getToken(tokens, end).word !== "'s") return [];
  const phraseEnd = skipTokens(tokens, end + 1, (token) => token.isContent && !isVerb(token));
  const role = tokens.slice(end + 1, phraseEnd).find(({ wordClass }) => ROLE_CLASSES.includes(wordClass));
  const hasOtherName = kinds.slice(end + 1, phraseEnd + 3).some((kind) => NAME_KINDS.includes(kind));
  return [
    `owns=${role?.wordClass} ${start === 0}`,
    `ownsRole=${role !== undefined} ${hasOtherName}`,
    `ownsBefore=${role !== undefined} ${getToken(tokens, phraseEnd).tag}`,
    `ownsAfter=${role !== undefined} ${getToken(tokens, start - 1).tag}`,
  ];
}

function describeName(
  tokens: readonly Token[],
  span: Span,
  earlierNameCount: number,
  evidence: NameEvidence,
): Features {
  const { casing, shapes, kinds, isNameForgotten, descriptionIndex, roleIndex } = evidence;
  const { start, end } = span;
  const first = getToken(tokens, start);
  const last = getToken(tokens, end - 1);
  const previous = getToken(tokens, start - 1);
  const next = getToken(tokens, end);
  const role = getGrammaticalRole(tokens, span);
  const shape = shapes.slice(start, end).join(" ");
  const innerIndicators = tokens
    .slice(start + 1, end)
    .flatMap((token, offset) => [
      `inner=${token.term}`,
      `innerTag=${casing} ${token.tag}`,
      `innerKind=${kinds[start + offset + 1]}`,
      `innerShape=${casing}${token.separator}${shapes[start + offset + 1]}`,
    ]);
  return {
    indicators: [
      `casing=${casing}`,
      `role=${role}`,
      `role=${role} ${shapes[start]}`,
      `role=${role} ${start < 5}`,
      `shape=${casing} ${shape}`,
      `kinds=${kinds.slice(start, end).join(" ")}`,
      `length=${casing} ${end - start}`,
      `firstShape=${casing} ${shapes[start]}`,
      `firstKind=${shapes[start]} ${kinds[start]}`,
      `firstTag=${shapes[start]} ${first.tag}`,
      `first=${first.term}`,
      `firstCluster=${first.cluster}`,
      `lastKind=${kinds[end - 1]}`,
      `lastKind=${end - start > 1} ${kinds[end - 1]} ${next.word === "'s"}`,
      `leftFrame=${getToken(tokens, start - 2).cluster} ${previous.term}`,
      `ending=${last.word.slice(-1)}`,
      `ending=${last.word.slice(-2)}`,
      `ending=${last.word.slice(-3)}`,
      `leftShape=${casing} ${shapes[start - 1]}${first.separator}${shapes[start]}`,
      `rightShape=${casing} ${shapes[end - 1]}${next.separator}${shapes[end]}`,
      `leftKind=${shapes[start - 1]} ${kinds[start - 1]}`,
      `rightKind=${kinds[end - 1]} ${kinds[end]}`,
      `rightKind=${shapes[end]} ${kinds[end]}`,
      `lastTag=${end - start > 1} ${last.tag}`,
      `frequency=${shapes[start]} ${getFrequencyBand(first.word)}`,
      `position=${getSizeBand(start)}`,
      `earlierNames=${casing} ${Math.min(earlierNameCount, 3)}`,
      `earlierNames=${Math.min(earlierNameCount, 1)} ${previous.tag}`,
      `afterPronoun=${tokens.slice(0, Math.min(start, OPENING_LENGTH)).some(({ term }) => term === "she")}`,
      `isRepeated=${tokens.slice(end, OPENING_LENGTH).some(({ word }) => word === first.word)}`,
      `firstOfMany=${end - start > 1} ${shapes[start]} ${kinds[start]}`,
      `kindAfter=${previous.tag} ${NAME_KINDS.includes(kinds[start] ?? "")}`,
      `isNameForgotten=${isNameForgotten}`,
      `afterDescription=${descriptionIndex !== -1 && descriptionIndex < start - 2} ${previous.tag}`,
      `afterRole=${roleIndex !== -1 && roleIndex < start - 2} ${role}`,
      `roleAndEarlierNames=${role} ${Math.min(earlierNameCount, 2)}`,
      `roleAndKind=${role} ${kinds[start]}`,
      `roleWhenForgotten=${role} ${isNameForgotten}`,
      `lastCluster=${end - start > 1 ? last.cluster : "none"}`,
      `rightCluster=${next.cluster}`,
      ...describePossession(tokens, span, evidence),
      ...innerIndicators,
      ...describeContext(tokens, span),
    ],
    vectors: {
      first: getWordVector(first.word),
      last: end - start > 1 ? getWordVector(last.word) : [],
      left: previous.isContent ? getWordVector(previous.word) : [],
      right: next.isContent ? getWordVector(next.word) : [],
    },
  };
}

function isLowercaseVerb(token: Token): boolean {
  return isVerb(token) && !isCapitalized(token) && token.separator !== "-" && !NAME_PARTICLES.has(token.word);
}

/** Rejects a span that cuts a hyphenated word, includes a title, or trails off into lowercase. */
function isWellFormed(
  tokens: readonly Token[],
  { start, end }: Span,
  { casing, shapes }: NameEvidence,
): boolean {
  const first = getToken(tokens, start);
  const last = getToken(tokens, end - 1);
  const next = getToken(tokens, end);
  if (next.separator === "-" && next.word !== "san") return false;
  if (/^[a-z]$/.test(last.word)) return first !== last && isInitial(first) && isInitial(last);
  if (matchPhrase(tokens, end, ROLE_NAMING_PHRASES) > 0) return false;
  if (first === last) return true;
  if (last.separator === "-") return last.word !== "san";
  if (casing === "proper" && tokens.slice(start + 1, end).some(isLowercaseVerb)) return false;
  if (first.wordClass === "TITLE" || (last.wordClass === "HONORIFIC" && !isCapitalized(last))) return false;
  return casing === "proper"
    ? shapes[start] === "lower" || isCapitalized(last)
    : getToken(tokens, start + 1).word !== first.word;
}

/** The more reliably a note uses capitals, the more a lowercase word must resemble a name. */
function hasNameCase(token: Token, kind: string, casing: string): boolean {
  if (casing === "lower" || isCapitalized(token)) return true;
  return casing === "sentence" ? kind !== "common" : NAME_KINDS.includes(kind);
}

export function listNameCandidates(noteTokens: readonly Token[]): NameCandidate[] {
  const namingIndex = noteTokens.findIndex(({ word }) => word === "name" || word === "named");
  const tokens = noteTokens.slice(0, Math.max(OPENING_LENGTH, namingIndex) + 4 * MAX_NAME_LENGTH);
  const evidence = collectEvidence(tokens);
  const resemblesName = (index: number): boolean =>
    NAME_KINDS.includes(evidence.kinds[index] ?? "") &&
    (evidence.casing !== "proper" || evidence.shapes[index] !== "lower");
  const candidates: NameCandidate[] = [];
  let earlierNameCount = 0;
  tokens.forEach((token, start) => {
    const isNearNamingWord = (): boolean =>
      tokens.slice(start - 2, start + 3).some(({ word }) => NAMING_WORDS.includes(word));

    if (
      hasNameCase(token, evidence.kinds[start] ?? "", evidence.casing) &&
      token.separator !== "-" &&
      (start < OPENING_LENGTH || isNearNamingWord())
    ) {
      for (
        let end = start + 1;
        end <= start + MAX_NAME_LENGTH && canBeInName(getToken(tokens, end - 1));
        end++
      ) {
        if (!isWellFormed(tokens, { start, end }, evidence)) continue;
        candidates.push({
          start,
          end,
          features: describeName(tokens, { start, end }, earlierNameCount, evidence),
        });
      }
    }
    if (resemblesName(start) && !resemblesName(start + 1)) earlierNameCount++;
  });
  return candidates;
}
