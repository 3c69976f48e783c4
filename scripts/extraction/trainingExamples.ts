// The corpus labels keywords, not spans. These functions turn keywords into examples for each model.
import { getDateParts } from "@/domain/dates/calendarDate";
import { listBirthdayCandidates } from "@/domain/extraction/fields/birthday";
import { listDueDateCandidates } from "@/domain/extraction/fields/dueDates";
import {
  describeEventKind,
  listEventCandidates,
  listTitleCandidates,
} from "@/domain/extraction/fields/events";
import { type Action, listActions } from "@/domain/extraction/fields/followUpActions";
import { findTasks, isBackReference, type TaskModels } from "@/domain/extraction/fields/followUpTasks";
import { listSettingCandidates } from "@/domain/extraction/fields/howWeMet";
import { listPhrases, type Phrase } from "@/domain/extraction/fields/interestPhrases";
import { isNickname } from "@/domain/extraction/fields/name";
import { listNameCandidates } from "@/domain/extraction/fields/nameCandidates";
import { describeClause } from "@/domain/extraction/model/clauseFeatures";
import type { Candidate, Features } from "@/domain/extraction/model/linearModel";
import { canBreakBefore, describeGap } from "@/domain/extraction/text/restorePunctuation";
import type { Clause, Note } from "@/domain/extraction/text/splitClauses";
import { isPunctuation, joinTokens, type Span, type Token } from "@/domain/extraction/text/token";
import { findPronounObject } from "@/domain/extraction/wording/formatAction";

import type { LabelledNote } from "./corpus";
import type { Example } from "./encodeDataset";
import { containsKeyword, isAcceptedDate, toComparableText } from "./scoring";

/** A note in both text forms, with its labelled name marked. */
export interface TokenizedNote {
  labelledNote: LabelledNote;
  punctuated: Token[];
  unpunctuated: Token[];
}

export interface ParsedNote extends LabelledNote {
  note: Note;
}

function hasKeyword(tokens: readonly Token[], keywords: readonly string[]): boolean {
  return keywords.length > 0 && containsKeyword(joinTokens(tokens), keywords);
}

function createChoice<Item extends Candidate>(
  candidates: readonly Item[],
  isCorrect: (candidate: Item) => boolean,
): Example {
  return candidates.map((candidate) => ({ features: candidate.features, isCorrect: isCorrect(candidate) }));
}

/** At least one candidate of each group is correct. A candidate in no group is wrong. */
function createGroupExamples<Item extends Candidate>(
  candidates: readonly Item[],
  groups: readonly Item[][],
): Example[] {
  const wrongCandidates = candidates.filter(
    (candidate) => !groups.some((group) => group.includes(candidate)),
  );
  return [
    ...groups.map((group) => createChoice(group, () => true)),
    ...wrongCandidates.map((candidate) => createChoice([candidate], () => false)),
  ];
}

function isLabelledName(tokens: readonly Token[], { start, end }: Span, name: string | null): boolean {
  return name !== null && toComparableText(joinTokens(tokens.slice(start, end))) === toComparableText(name);
}

export function findLabelledName(tokens: readonly Token[], name: string | null): Span | null {
  const length = toComparableText(name ?? "").split(" ").length;
  return (
    tokens
      .map((_, start) => ({ start, end: start + length }))
      .find((span) => isLabelledName(tokens, span, name)) ?? null
  );
}

export function createNameExamples(tokens: readonly Token[], name: string | null): Example[] {
  // Some labels give a nickname as the name. The app stores the two separately, so those notes are skipped.
  const labelledSpan = findLabelledName(tokens, name);
  if (labelledSpan && isNickname(tokens, labelledSpan)) return [];
  const example = createChoice(listNameCandidates(tokens), (span) => isLabelledName(tokens, span, name));
  return name === null || example.some(({ isCorrect }) => isCorrect) ? [example] : [];
}

/** Returns the count of letters and digits before each token, which is the same in both forms of a note. */
function computeLetterOffsets(tokens: readonly Token[]): number[] {
  let offset = 0;
  return tokens.map(({ text }) => {
    const start = offset;
    offset += text.replace(/[^\p{L}\p{N}]/gu, "").length;
    return start;
  });
}

/** Returns each gap of `unpunctuated` with the mark that `punctuated` has there. */
function listGaps({
  punctuated,
  unpunctuated,
}: TokenizedNote): { index: number; mark: string | undefined }[] {
  const offsets = computeLetterOffsets(punctuated);
  const marks = new Map(
    punctuated.flatMap((token, index) => (isPunctuation(token) ? [[offsets[index], token.word]] : [])),
  );
  return computeLetterOffsets(unpunctuated)
    .map((offset, index) => ({ index, mark: marks.get(offset) }))
    .filter(({ index }) => canBreakBefore(unpunctuated, index));
}

export function createClauseBreakExamples(note: TokenizedNote): Example[] {
  return listGaps(note).map(({ index, mark }) => [
    { features: describeGap(note.unpunctuated, index), isCorrect: mark !== undefined },
  ]);
}

export function createSentenceBreakExamples(note: TokenizedNote): Example[] {
  return listGaps(note)
    .filter(({ mark }) => mark !== undefined)
    .map(({ index, mark }) => [{ features: describeGap(note.unpunctuated, index), isCorrect: mark === "." }]);
}

export function createBirthdayExamples({ note, expected }: ParsedNote): Example[] {
  return [
    createChoice(listBirthdayCandidates(note), ({ occurrence }) => {
      const { day, month } = getDateParts(occurrence);
      return day === expected.birthday?.day && month === expected.birthday.month;
    }),
  ];
}

/** The keyword of "I have his drill, must give it back" is in the clause before the action. */
function findLabelledActions<Item extends Action>(
  note: Note,
  actions: readonly Item[],
  keywords: readonly string[],
): Item[] {
  const matches = actions.filter(({ tokens }) => hasKeyword(tokens, keywords));
  const references = actions.filter(
    ({ tokens, clause }) =>
      findPronounObject(tokens) !== -1 && hasKeyword(note.clauses[clause.index - 1]?.tokens ?? [], keywords),
  );
  return [...matches, ...references];
}

export function createFollowUpExamples(
  { note, expected }: ParsedNote,
  createFeatures: (note: Note, action: Action) => Features,
): Example[] {
  const actions = note.clauses
    .flatMap((clause) => listActions(note, clause))
    .filter((action) => !isBackReference(action))
    .map((action) => ({ ...action, features: createFeatures(note, action) }));
  return createGroupExamples(
    actions,
    expected.followUps.map(({ keywords }) => findLabelledActions(note, actions, keywords)),
  );
}

export function createDueDateExamples(
  { note, expected, recordedOn }: ParsedNote,
  taskModels: TaskModels,
): Example[] {
  const tasks = findTasks(note, taskModels);
  return tasks.flatMap((task) => {
    const label = expected.followUps.find(({ keywords }) => hasKeyword(task.action.tokens, keywords));
    if (!label) return [];
    return [
      createChoice(listDueDateCandidates(note, task, tasks, recordedOn), ({ date }) =>
        isAcceptedDate(date.futureDate, label.dates),
      ),
    ];
  });
}

export function createEventExamples({ note, expected, recordedOn }: ParsedNote): Example[] {
  const candidates = listEventCandidates(note, recordedOn);
  return createGroupExamples(
    candidates,
    expected.events.map(({ dates }) =>
      candidates.filter(({ date }) => isAcceptedDate(date.futureDate, dates)),
    ),
  );
}

function listLabelledEvents({
  note,
  expected,
  recordedOn,
}: ParsedNote): { kind: string; keywords: string[]; dateClause: Clause; titleClause: Clause }[] {
  const candidates = listEventCandidates(note, recordedOn);
  return expected.events.flatMap(({ kind, keywords, dates }) => {
    const dateClause = candidates.find(({ date }) => isAcceptedDate(date.futureDate, dates))?.clause;
    if (!dateClause) return [];
    const nearbyClauses = listTitleCandidates(note, dateClause).map(({ clause }) => clause);
    const titleClause = [dateClause, ...nearbyClauses.reverse()].find(({ tokens }) =>
      hasKeyword(tokens, keywords),
    );
    return titleClause ? [{ kind, keywords, dateClause, titleClause }] : [];
  });
}

export function createEventClauseExamples(parsedNote: ParsedNote): Example[] {
  return listLabelledEvents(parsedNote).map(({ keywords, dateClause }) =>
    createChoice(listTitleCandidates(parsedNote.note, dateClause), ({ clause }) =>
      hasKeyword(clause.tokens, keywords),
    ),
  );
}

export function createTripExamples(parsedNote: ParsedNote): Example[] {
  return listLabelledEvents(parsedNote).map(({ kind, titleClause, dateClause }) => [
    { features: describeEventKind(titleClause, dateClause), isCorrect: kind === "trip" },
  ]);
}

/** A keyword may span several phrases: "dungeons and dragons". */
function overlapsKeyword(tokens: readonly Token[], clause: Clause, keywords: readonly string[]): boolean {
  const text = ` ${toComparableText(joinTokens(tokens))}`;
  return keywords.some(
    (keyword) =>
      text.includes(` ${toComparableText(keyword)}`) ||
      (` ${toComparableText(keyword)} `.includes(`${text} `) && hasKeyword(clause.tokens, [keyword])),
  );
}

export function createInterestExamples(
  { note, expected }: ParsedNote,
  createFeatures: (note: Note, phrase: Phrase) => Features,
): Example[] {
  const candidates = listPhrases(note).map((phrase) => ({
    ...phrase,
    features: createFeatures(note, phrase),
  }));
  const groups = expected.interests.map((keywords) =>
    candidates.filter(({ tokens, clause }) => overlapsKeyword(tokens, clause, keywords)),
  );
  const scoredCandidates = candidates.filter(
    ({ tokens }) =>
      !hasKeyword(tokens, expected.optionalInterests.flat()) || hasKeyword(tokens, expected.howWeMet ?? []),
  );
  return createGroupExamples(scoredCandidates, groups);
}

export function createHowWeMetExamples({ note, expected }: ParsedNote): Example[] {
  return [
    createChoice(listSettingCandidates(note), ({ tokens }) => hasKeyword(tokens, expected.howWeMet ?? [])),
  ];
}

export function createFactExamples({ note, expected }: ParsedNote): Example[] {
  // A clause that another field should have taken is worth keeping too, when that field misses it.
  const keywords = [
    ...expected.facts,
    ...expected.interests,
    ...expected.events.map((event) => event.keywords),
  ].flat();
  return note.clauses.map((clause) => [
    { features: describeClause(note, clause), isCorrect: hasKeyword(clause.tokens, keywords) },
  ]);
}
