import { upperFirst } from "es-toolkit";

import type { Introduction } from "./introduction";
import { normalizeText } from "../../text/normalizeText";
import type { Note } from "../text/splitClauses";
import { getToken, joinTokens, matchPhrase, skipTokens, type Token } from "../text/token";
import { PREPOSITIONS } from "../vocabulary/grammarWords";
import { EVENT_NOUNS, FAMILY_TITLES, GROUP_CUES, HOSTED_EVENT_NOUNS } from "../vocabulary/groupWords";
import { WORD_CLASSES } from "../vocabulary/wordClasses";

interface GroupEvidence {
  note: Note;
  introduction: Introduction | null;
  /** Where the speaker met the person. */
  setting: readonly Token[];
}

const INNER_CAPITAL_PATTERN = /^\p{Lu}\p{Ll}{2,}\p{Lu}/u;

function toPaddedWords(text: string): string {
  return ` ${normalizeText(text)
    .replace(/[\s.,!?;:()"'-]+/g, " ")
    .trim()} `;
}

/** "Her family" and "used to work" mention no group of the speaker's. */
function findMentionedGroup({ tokens }: Note, groupNames: readonly string[]): string | undefined {
  if (groupNames.length === 0) return undefined;
  const mentions = tokens.filter(
    ({ word }, index) =>
      !["family", "work"].includes(word) ||
      ["my", "our", "at", "from"].includes(getToken(tokens, index - 1).word),
  );
  const text = toPaddedWords(joinTokens(mentions));
  return groupNames
    .filter((name) => text.includes(toPaddedWords(name)))
    .sort((left, right) => right.length - left.length)[0];
}

function isRelative({ name, role }: Introduction): boolean {
  if (WORD_CLASSES.PARENT.has(name.text.toLowerCase())) return true;
  const isSpeakersOwn =
    (role.length === 1 || ["my", "our"].includes(getToken(role, 0).word)) &&
    !role.some(({ word }) => word === "'s");
  return (
    isSpeakersOwn &&
    role.some(
      ({ word, wordClass }) => wordClass === "RELATIVE" || wordClass === "PARENT" || FAMILY_TITLES.has(word),
    )
  );
}

function findStandardGroup({ note, introduction, setting }: GroupEvidence): string | undefined {
  if (introduction && isRelative(introduction)) return "Family";
  const tokens = [
    ...(note.clauses[0]?.tokens ?? []),
    ...(introduction?.clauses.flatMap((clause) => clause.tokens) ?? []),
    ...setting,
  ];
  return Object.entries(GROUP_CUES).find(([, cues]) =>
    tokens.some((_, index) => matchPhrase(tokens, index, cues) > 0),
  )?.[0];
}

/** Finds "Sam's wedding" or "Jo and Ed's housewarming party". */
function findHostedEvent(setting: readonly Token[]): string | undefined {
  const possessiveIndex = setting.findIndex(({ word }) => word === "'s");
  const phraseEnd = skipTokens(
    setting,
    possessiveIndex + 1,
    ({ isContent, word }) => isContent || word === "do",
  );
  const nounIndex = setting
    .slice(0, phraseEnd)
    .map(({ word }) => HOSTED_EVENT_NOUNS.has(word))
    .lastIndexOf(true);
  if (possessiveIndex === -1 || nounIndex < possessiveIndex) return undefined;
  let start = possessiveIndex;
  while (getToken(setting, start - 1).isContent || getToken(setting, start - 1).word === "and") start--;
  if (start === possessiveIndex || !PREPOSITIONS.has(getToken(setting, start - 1).word)) return undefined;
  const hosts = setting
    .slice(start, possessiveIndex)
    .map((token) => (token.isContent ? { ...token, text: upperFirst(token.text) } : token));
  return joinTokens([...hosts, ...setting.slice(possessiveIndex, nounIndex + 1)]);
}

/** Finds "Web Summit" by its noun, or "DevDays" by its spelling. */
function findNamedEvent(setting: readonly Token[]): string | undefined {
  const nounIndex = setting.findIndex(({ word }) => EVENT_NOUNS.has(word));
  let start = nounIndex;
  while (getToken(setting, start - 1).isContent) start--;
  if (start < nounIndex) return upperFirst(joinTokens(setting.slice(start, nounIndex + 1)));
  return setting.find(
    ({ text }, index) => getToken(setting, index - 1).word === "at" && INNER_CAPITAL_PATTERN.test(text),
  )?.text;
}

export function suggestGroup(evidence: GroupEvidence, groupNames: readonly string[]): string | null {
  const suggestion =
    findMentionedGroup(evidence.note, groupNames) ??
    findStandardGroup(evidence) ??
    findHostedEvent(evidence.setting) ??
    findNamedEvent(evidence.setting);
  if (suggestion === undefined) return null;
  return groupNames.find((name) => normalizeText(name) === normalizeText(suggestion)) ?? suggestion;
}
