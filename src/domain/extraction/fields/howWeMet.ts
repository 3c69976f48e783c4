import type { Detail } from "./detail";
import { describeClause } from "../model/clauseFeatures";
import { describeContext, describeTagPairs, describeWordPairs } from "../model/contextFeatures";
import { getPhraseVector } from "../model/lexicon";
import { type Candidate, type LinearModel, selectBestCandidate } from "../model/linearModel";
import type { Clause, Note } from "../text/splitClauses";
import { getToken, isVerb, NAME_WORD, skipTokens, type Token } from "../text/token";
import {
  ACQUAINTANCE_LEMMAS,
  FIRST_MEETING_WORDS,
  REFERRAL_VERBS,
  SETTING_PREPOSITIONS,
  SETTING_TERMINATORS,
} from "../vocabulary/chipWords";
import { SUBJECT_PRONOUNS } from "../vocabulary/grammarWords";
import { ROLE_CLASSES } from "../vocabulary/wordClasses";
import { formatChip, removeDate, removeDiscourseWords } from "../wording/trimTokens";

interface SettingCandidate extends Candidate {
  clause: Clause;
  /** The part of the clause that says where or through whom. */
  tokens: readonly Token[];
}

const MAX_WORD_COUNT = 14;
const MIN_SCORE = -1.1;
const OPENING_LENGTH = 30;
const OPENING_CLAUSE_COUNT = 7;

function startsSetting({ word, separator }: Token): boolean {
  return SETTING_PREPOSITIONS.has(word) && separator !== "-";
}

/** Skips the particle of a verb, as in "passed by" and "helped her in with". Returns `tokens.length` without a setting. */
function findSettingStart(tokens: readonly Token[]): number {
  const isParticle = (index: number): boolean =>
    ["with", "to", "at", "for"].includes(getToken(tokens, index + 1).word) ||
    (getToken(tokens, index).word === "by" &&
      ["pass", "stop", "come", "drop", "sit"].includes(getToken(tokens, index - 1).lemma));
  const start = tokens.findIndex((token, index) => startsSetting(token) && !isParticle(index));
  return start === -1 ? tokens.length : start;
}

function endsSetting({ word }: Token): boolean {
  return SUBJECT_PRONOUNS.has(word) || SETTING_TERMINATORS.has(word);
}

/** Cuts "with Lena" or "with this guy Tom" from the end of a setting. */
function removePerson(tokens: readonly Token[]): readonly Token[] {
  const nameIndex = tokens.findIndex(({ word }) => word === NAME_WORD);
  if (nameIndex <= 0 || tokens.slice(nameIndex).some(({ isContent }) => isContent)) return tokens;
  let end = nameIndex;
  const isPersonWord = ({ isContent, wordClass, word }: Token): boolean =>
    !isContent ||
    wordClass === "HUMAN" ||
    (wordClass === "MEET" && word !== "meet") ||
    wordClass === "TITLE" ||
    ["called", "named", "name"].includes(word);
  while (end > 0 && isPersonWord(getToken(tokens, end - 1))) end--;
  return tokens.slice(0, end);
}

function findSetting(clauseTokens: readonly Token[]): readonly Token[] {
  const tokens = clauseTokens
    .filter(({ date }) => date && date.form !== "holiday")
    .reduce(removeDate, clauseTokens);
  const start = findSettingStart(tokens);
  const lead = tokens.slice(0, start);
  const isAboutPerson = lead.some(
    (token) => isVerb(token) || token.word === NAME_WORD || token.wordClass !== null,
  );
  if (start < tokens.length && (start === 0 || isAboutPerson)) {
    const end = skipTokens(tokens, start + 2, (token) => !endsSetting(token));
    return removePerson(tokens.slice(start, end));
  }
  return lead.some(({ lemma }) => lemma === "meet") && !lead.some(({ tag }) => tag === "VERBing")
    ? []
    : removePerson(tokens);
}

/** "Called" opens a note about a phone call, and elsewhere introduces a name. */
function isFirstMeetingCue({ word, wordClass }: Token, index: number): boolean {
  return wordClass === "HUMAN" || FIRST_MEETING_WORDS.has(word) || (word === "called" && index > 1);
}

/** A stranger is introduced by a description ("a newcomer, Selam"), or given a job or an origin at once. */
function isDescribedAsStranger(tokens: readonly Token[], nameIndex: number): boolean {
  const followsDescription =
    nameIndex > 2 && [",", "is", "'s"].includes(getToken(tokens, nameIndex - 1).word);
  return (
    followsDescription ||
    tokens
      .slice(0, OPENING_LENGTH)
      .some(({ wordClass }) => wordClass === "JOB" || wordClass === "NATIONALITY")
  );
}

/** Whether the note tells of a first meeting shows in its opening: "met", "new", "a guy called". */
function describeOpening({ tokens }: Note, nameIndex: number): string[] {
  const opening = tokens.slice(0, OPENING_LENGTH);
  const cues = opening.filter(
    (token, index) => isFirstMeetingCue(token, index) || token.wordClass === "TALK" || token.word === "again",
  );
  return [
    `beforeName=${nameIndex === -1 ? "none" : getToken(tokens, nameIndex - 1).tag}`,
    `hasFullName=${getToken(tokens, nameIndex).text.includes(" ")}`,
    `isStranger=${isDescribedAsStranger(tokens, nameIndex)}`,
    `noteSaysNow=${opening.some(({ word }) => word === "now")}`,
    `noteSaysStill=${tokens.some(({ word }) => word === "still")}`,
    `noteSaysMet=${tokens.some(({ lemma }) => lemma === "meet")}`,
    ...new Set(cues.map(({ wordClass, word }) => `noteOpening=${wordClass ?? word}`)),
  ];
}

/** Later in a note, a meeting is told with a word such as "met" or "introduced". */
function canTellOfMeeting({ index, tokens }: Clause): boolean {
  return index < OPENING_CLAUSE_COUNT || tokens.some(({ lemma }) => ACQUAINTANCE_LEMMAS.has(lemma));
}

function namesSetting({ isContent, partOfSpeech, tag, wordClass }: Token): boolean {
  return isContent && partOfSpeech !== "ADJ" && tag !== "VERBed" && wordClass !== "TALK";
}

function describeSetting(
  tokens: readonly Token[],
  clause: Clause,
  nameIndex: number,
  isFirstMeeting: boolean,
): string[] {
  const opener = getToken(tokens, 0);
  const kind = startsSetting(opener) ? opener.word : "bare";
  const content = tokens.filter(({ isContent }) => isContent);
  const venueClass = content.find(
    ({ wordClass }) => wordClass === "GATHERING" || wordClass === "VENUE",
  )?.wordClass;
  return [
    `kind=${kind} ${venueClass}`,
    `firstMeeting=${isFirstMeeting} ${kind}`,
    `firstMeeting=${isFirstMeeting} ${venueClass} ${clause.sentenceIndex === 0}`,
    `settingHead=${content.at(-1)?.tag} ${kind === "bare"}`,
    `nameOffset=${Math.sign(clause.start - nameIndex)} ${Math.sign(clause.end - nameIndex)} ${kind === "bare"}`,
    `settingStart=${opener.tag}`,
    `settingStart=${opener.tag} ${getToken(tokens, 1).tag}`,
  ];
}

export function listSettingCandidates(note: Note): SettingCandidate[] {
  const nameIndex = note.tokens.findIndex(({ word }) => word === NAME_WORD);
  const openingIndicators = describeOpening(note, nameIndex);
  const isFirstMeeting = nameIndex === -1 || note.tokens.slice(0, nameIndex + 8).some(isFirstMeetingCue);
  const isStranger = isDescribedAsStranger(note.tokens, nameIndex);
  return note.clauses.filter(canTellOfMeeting).flatMap((clause) => {
    const tokens = findSetting(clause.tokens);
    if (!tokens.some(namesSetting)) return [];
    const { indicators, vectors } = describeClause(note, clause);
    const features = {
      indicators: [
        ...indicators,
        ...describeContext(note.tokens, clause),
        ...describeWordPairs("word", clause.tokens),
        ...describeTagPairs("word", clause.tokens),
        ...openingIndicators,
        `strangerSetting=${isStranger} ${isFirstMeeting} ${startsSetting(getToken(tokens, 0))} ${clause.index === 0}`,
        `describesPerson=${!startsSetting(getToken(tokens, 0)) && tokens.some(({ wordClass }) => ROLE_CLASSES.includes(wordClass))}`,
        ...describeSetting(tokens, clause, nameIndex, isFirstMeeting),
      ],
      vectors: { ...vectors, setting: getPhraseVector(tokens.filter(({ isContent }) => isContent)) },
    };
    return [{ clause, tokens, features }];
  });
}

export function extractHowWeMet(note: Note, model: LinearModel): Detail<string> | null {
  const setting = selectBestCandidate(model, listSettingCandidates(note), MIN_SCORE);
  if (!setting) return null;
  const source = removeDiscourseWords(setting.tokens);
  const first = getToken(source, 0);
  const needsVerb = startsSetting(first) && first.word !== "from";
  const isReferral =
    first.word === "by" && setting.clause.tokens.some(({ word }) => REFERRAL_VERBS.has(word));
  const tokens = needsVerb
    ? [{ ...first, text: `met ${isReferral ? "through" : first.word}` }, ...source.slice(1)]
    : source;
  return { value: formatChip(tokens, MAX_WORD_COUNT), source, clauses: [setting.clause] };
}
