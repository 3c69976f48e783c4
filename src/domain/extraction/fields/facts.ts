import { listDescriptions } from "./descriptions";
import type { Detail } from "./detail";
import { type Introduction, isInformative } from "./introduction";
import { describeClause } from "../model/clauseFeatures";
import { computeScore, type LinearModel } from "../model/linearModel";
import type { Clause, Note } from "../text/splitClauses";
import { getToken, NAME_WORD, skipTokens, type Token } from "../text/token";
import { DEPENDENT_OPENERS, FRAGMENT_OPENERS } from "../vocabulary/chipWords";
import { POSSESSIVES } from "../vocabulary/grammarWords";
import { formatChip, removeDiscourseWords, removePersonSubject } from "../wording/trimTokens";

const MAX_WORD_COUNT = 38;
/** Low, because a doubtful clause is better kept than lost. */
const MIN_SCORE = -1.6;

/** Whether `clause` would be unclear, or seem to be about the person, without `previous`. */
function isDependent(note: Note, clause: Clause, previous: Clause): boolean {
  if (clause.index !== previous.index + 1 || clause.sentenceIndex !== previous.sentenceIndex) return false;
  const { word } = getToken(clause.tokens, 0);
  const continuesThirdParty =
    clause.subject === "thirdParty" && previous.subject === "thirdParty" && !POSSESSIVES.has(word);
  return (
    continuesThirdParty ||
    DEPENDENT_OPENERS.has(word) ||
    FRAGMENT_OPENERS.has(word) ||
    getToken(note.tokens, clause.start - 1).word === "because"
  );
}

function isAboutSpeakerOnly({ tokens }: Clause): boolean {
  return getToken(tokens, 0).word === "i" && !tokens.some(({ term }) => term === "she" || term === "her");
}

/** A birthday that was too doubtful to propose is kept as text. */
function isRejectedBirthday({ tokens, subject }: Clause): boolean {
  return (
    subject !== "speaker" &&
    tokens.some(({ date }) => date) &&
    tokens.some(({ wordClass }) => wordClass === "BIRTHDAY")
  );
}

/** A full statement about the person is rarely small talk. */
function isFullStatement({ tokens }: Clause): boolean {
  const contentCount = tokens.filter(({ isContent }) => isContent).length;
  const hasNoun = tokens.some(
    ({ isContent, partOfSpeech }) => isContent && ["NOUN", "PROPN"].includes(partOfSpeech),
  );
  return ["she", "her", NAME_WORD].includes(getToken(tokens, 0).term) && contentCount >= (hasNoun ? 2 : 3);
}

function groupClauses(note: Note, clauses: readonly Clause[]): Clause[][] {
  const groups: Clause[][] = [];
  for (const clause of clauses) {
    const group = groups.at(-1) ?? [];
    const previous = group.at(-1);
    const fitsChip = clause.end - (group[0]?.start ?? 0) <= MAX_WORD_COUNT;
    if (previous && fitsChip && isDependent(note, clause, previous)) group.push(clause);
    else groups.push([clause]);
  }
  return groups;
}

function createFact(source: readonly Token[], clauses: readonly Clause[]): Detail<string> {
  return { value: formatChip(source, MAX_WORD_COUNT), source, clauses };
}

function createClauseFact(note: Note, clauses: readonly Clause[]): Detail<string> {
  const start = clauses[0]?.start ?? 0;
  const tokens = removeDiscourseWords(note.tokens.slice(start, clauses.at(-1)?.end));
  return createFact(note.subjects[start] === "thirdParty" ? tokens : removePersonSubject(tokens), clauses);
}

/** Of "Lunch with my cousin Jo from Leeds", only the role and the origin are worth keeping. */
function listIntroductionFacts(
  { clauses, role, remainder }: Introduction,
  isUsed: boolean,
): Detail<string>[] {
  const origin =
    !isUsed && getToken(remainder, 0).word === "from" ? remainder.filter(({ date }) => !date) : [];
  return [role, origin].map((tokens) => createFact(tokens, clauses));
}

interface FactSources {
  note: Note;
  introduction: Introduction | null;
  /** The values of the other fields. */
  details: readonly Detail<unknown>[];
}

/** Cuts each of `phrases` at the first word that an earlier one or one of `shownDetails` shows. */
function removeRepeatedWords(
  phrases: readonly Detail<string>[],
  shownDetails: readonly Detail<unknown>[],
): Detail<string>[] {
  const keptPhrases: Detail<string>[] = [];
  for (const { source, clauses } of phrases) {
    const others = [...keptPhrases, ...shownDetails];
    const end = skipTokens(source, 0, (token) => !others.some((other) => other.source.includes(token)));
    if (end === source.length || getToken(source, end - 1).isContent)
      keptPhrases.push(createFact(source.slice(0, end), clauses));
  }
  return keptPhrases;
}

/** False for "Loves it" and "His birthday". */
function isSelfContained({ source }: Detail<string>): boolean {
  return (
    source.some(isInformative) ||
    (source.some(({ date }) => date) && source.some(({ wordClass }) => wordClass === "BIRTHDAY"))
  );
}

export function extractFacts(
  { note, introduction, details }: FactSources,
  model: LinearModel,
): Detail<string>[] {
  const usedClauses = new Set(details.flatMap(({ clauses }) => clauses));
  const unusedClauses = note.clauses.filter((clause) => !usedClauses.has(clause));
  const isIntroductionUsed = !unusedClauses.some((clause) => clause === introduction?.clauses.at(-1));
  const factClauses = unusedClauses
    .filter((clause) => !introduction?.clauses.includes(clause) || introduction.isNameSubject)
    .filter((clause) => clause.tokens.some(({ isContent }) => isContent) && !isAboutSpeakerOnly(clause))
    .filter(
      (clause) =>
        isFullStatement(clause) ||
        isRejectedBirthday(clause) ||
        computeScore(model, describeClause(note, clause)) > MIN_SCORE,
    );
  const clauseFacts = groupClauses(note, factClauses)
    .filter(([clause]) => !FRAGMENT_OPENERS.has(clause?.tokens[0]?.word ?? ""))
    .map((clauses) => createClauseFact(note, clauses));
  const phraseFacts = [
    ...(introduction ? listIntroductionFacts(introduction, isIntroductionUsed) : []),
    ...listDescriptions(note).map(({ tokens, clause }) => createFact(tokens, [clause])),
  ];
  return [...removeRepeatedWords(phraseFacts, [...details, ...clauseFacts]), ...clauseFacts].filter(
    isSelfContained,
  );
}
