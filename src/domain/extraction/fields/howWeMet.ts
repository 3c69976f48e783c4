import type { Detail } from "./detail";
import type { ClauseCandidate } from "../model/clauseFeatures";
import { getPhraseVector } from "../model/lexicon";
import { type LinearModel, selectBestCandidate } from "../model/linearModel";
import type { Note } from "../text/splitClauses";
import { getToken, isVerb, NAME_WORD, skipTokens, type Token } from "../text/token";
import { FIRST_MEETING_WORDS, SETTING_PREPOSITIONS } from "../vocabulary/chipWords";
import { SUBJECT_PRONOUNS } from "../vocabulary/grammarWords";
import { formatChip, removeDate, removeDiscourseWords } from "../wording/trimTokens";

interface SettingCandidate extends ClauseCandidate {
  /** The part of the clause that says where or through whom. */
  tokens: readonly Token[];
}

const MAX_WORD_COUNT = 14;
const MIN_SCORE = -0.5;
const OPENING_LENGTH = 30;

function startsSetting({ word, separator }: Token): boolean {
  return SETTING_PREPOSITIONS.has(word) && separator !== "-";
}

function endsSetting({ word }: Token): boolean {
  return SUBJECT_PRONOUNS.has(word) || word === "is" || word === "was";
}

/** Cuts "with Lena" or "with this guy Tom" from the end of a setting. */
function removePerson(tokens: readonly Token[]): readonly Token[] {
  const nameIndex = tokens.findIndex(({ word }) => word === NAME_WORD);
  if (nameIndex <= 0 || tokens.slice(nameIndex).some(({ isContent }) => isContent)) return tokens;
  let end = nameIndex;
  const isPersonWord = ({ isContent, wordClass, word }: Token): boolean =>
    !isContent ||
    wordClass === "HUMAN" ||
    wordClass === "MEET" ||
    wordClass === "TITLE" ||
    ["called", "named", "name"].includes(word);
  while (end > 0 && isPersonWord(getToken(tokens, end - 1))) end--;
  return tokens.slice(0, end);
}

function findSetting(clauseTokens: readonly Token[]): readonly Token[] {
  const tokens = clauseTokens
    .filter(({ date }) => date && date.form !== "holiday")
    .reduce(removeDate, clauseTokens);
  const start = skipTokens(tokens, 0, (token) => !startsSetting(token));
  const lead = tokens.slice(0, start);
  const isAboutPerson = lead.some(
    (token) => isVerb(token) || token.word === NAME_WORD || token.wordClass !== null,
  );
  if (start < tokens.length && (start === 0 || isAboutPerson))
    return removePerson(
      tokens.slice(
        start,
        skipTokens(tokens, start + 2, (token) => !endsSetting(token)),
      ),
    );
  return lead.some(({ lemma }) => lemma === "meet") && !lead.some(({ tag }) => tag === "VERBing")
    ? []
    : removePerson(tokens);
}

/** "Called" opens a note about a phone call, and elsewhere introduces a name. */
function isFirstMeetingCue({ word, wordClass }: Token, index: number): boolean {
  return wordClass === "HUMAN" || FIRST_MEETING_WORDS.has(word) || (word === "called" && index > 1);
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
    `noteSaysStill=${tokens.some(({ word }) => word === "still")}`,
    `noteSaysMet=${tokens.some(({ lemma }) => lemma === "meet")}`,
    ...new Set(cues.map(({ wordClass, word }) => `noteOpening=${wordClass ?? word}`)),
  ];
}

export function listSettingCandidates(
  note: Note,
  clauseCandidates: readonly ClauseCandidate[],
): SettingCandidate[] {
  const nameIndex = note.tokens.findIndex(({ word }) => word === NAME_WORD);
  const openingIndicators = describeOpening(note, nameIndex);
  const isFirstMeeting = nameIndex === -1 || note.tokens.slice(0, nameIndex + 8).some(isFirstMeetingCue);
  return clauseCandidates.flatMap(({ clause, features }) => {
    const tokens = findSetting(clause.tokens);
    const content = tokens.filter(({ isContent }) => isContent);
    if (
      content.every(
        (token) => token.partOfSpeech === "ADJ" || token.tag === "VERBed" || token.wordClass === "TALK",
      )
    )
      return [];
    const opener = getToken(tokens, 0);
    const kind = startsSetting(opener) ? opener.word : "bare";
    const placeClass = content.find(
      ({ wordClass }) => wordClass === "GATHERING" || wordClass === "VENUE",
    )?.wordClass;
    const indicators = [
      ...features.indicators,
      ...openingIndicators,
      `kind=${kind} ${placeClass}`,
      `firstMeeting=${isFirstMeeting} ${kind}`,
      `firstMeeting=${isFirstMeeting} ${placeClass} ${clause.sentenceIndex === 0}`,
      `settingHead=${content.at(-1)?.tag} ${kind === "bare"}`,
      `nameOffset=${Math.sign(clause.start - nameIndex)} ${Math.sign(clause.end - nameIndex)} ${kind === "bare"}`,
      `settingStart=${getToken(tokens, 0).tag}`,
      `settingStart=${getToken(tokens, 0).tag} ${getToken(tokens, 1).tag}`,
    ];
    return [
      {
        clause,
        tokens,
        features: { indicators, vectors: { ...features.vectors, head: getPhraseVector(content.slice(-1)) } },
      },
    ];
  });
}

export function extractHowWeMet(
  note: Note,
  clauseCandidates: readonly ClauseCandidate[],
  model: LinearModel,
): Detail<string> | null {
  const setting = selectBestCandidate(model, listSettingCandidates(note, clauseCandidates), MIN_SCORE);
  if (!setting) return null;
  const source = removeDiscourseWords(setting.tokens);
  const first = getToken(source, 0);
  const needsVerb = startsSetting(first) && first.word !== "from";
  const tokens = needsVerb ? [{ ...first, text: `met ${first.word}` }, ...source.slice(1)] : source;
  return { value: formatChip(tokens, MAX_WORD_COUNT), source, clauses: [setting.clause] };
}
