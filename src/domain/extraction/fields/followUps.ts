import { type Detail, listDates, type LocatedDate } from "./detail";
import type { CalendarDate } from "../../dates/calendarDate";
import type { Extraction } from "../extraction";
import { describeClasses } from "../model/clauseFeatures";
import {
  describeContext,
  describeTagPairs,
  describeWords,
  getSizeBand,
  joinTags,
} from "../model/contextFeatures";
import { getWordVector } from "../model/lexicon";
import {
  type Candidate,
  type Features,
  type LinearModel,
  type Models,
  selectBestCandidate,
} from "../model/linearModel";
import type { Clause, Note } from "../text/splitClauses";
import { getToken, isVerb, matchPhrase, matchPhraseBefore, NAME_WORD, type Token } from "../text/token";
import { BACK_REFERENCE_PHRASES, COMMITMENT_PHRASES, INTENTION_VERBS } from "../vocabulary/chipWords";
import { ADVERBS, AUXILIARIES, NEGATIONS } from "../vocabulary/grammarWords";
import { findPronounObject, formatAction } from "../wording/formatAction";
import { removeDate, removeDiscourseWords } from "../wording/trimTokens";

/** A verb and the rest of its clause. */
export interface Action extends Candidate {
  clause: Clause;
  /** The verb's index in `Note.tokens`. */
  start: number;
  tokens: readonly Token[];
}

/** An action with the later ones that only restate or complete it. */
interface Task {
  action: Action;
  continuations: Action[];
}

const MIN_SCORE = -0.3;
const DUE_DATE_CLAUSE_RANGE = 3;

function canStartAction(clause: Clause, offset: number): boolean {
  const token = getToken(clause.tokens, offset);
  const previous = getToken(clause.tokens, offset - 1);
  const next = getToken(clause.tokens, offset + 1);
  if (
    INTENTION_VERBS.has(token.word) &&
    (next.word === "to" || token.wordClass === "SAY" || next.word === "i")
  )
    return false;
  if (token.separator === "-" || next.word === "me" || next.word === "sure") return false;
  if (!token.isContent)
    return ["do", "have"].includes(token.word) && next.word !== "to" && next.word !== "not";
  return (
    offset === 0 ||
    isVerb(token) ||
    token.wordClass === "CONTACT" ||
    previous.word === "to" ||
    (AUXILIARIES.has(previous.word) && previous.word !== "'s")
  );
}

function describeAction(note: Note, clause: Clause, offset: number): Features {
  const start = clause.start + offset;
  const verb = getToken(clause.tokens, offset);
  const lead = clause.tokens.slice(0, offset).filter(({ word, date }) => !ADVERBS.has(word) && !date);
  const rest = clause.tokens.slice(offset + 1);
  const subject = note.subjects[start];
  const form = verb.word === verb.lemma ? "base" : verb.word.slice(-1);
  const previous = note.clauses[clause.index - 1];
  const link = getToken(note.tokens, clause.start - 1).word;
  const mentionsPerson = rest.some(({ term }) => term === "her" || term === NAME_WORD || term === "she");
  const leadTerms = lead.slice(-3).map(({ term }) => term);
  const bareIndicators =
    lead.length > 0
      ? []
      : [
          `bare=${verb.term}`,
          `bare=${form} ${verb.tag}`,
          `bare=${form} ${link} ${subject}`,
          `bareRight=${form} ${getToken(rest, 0).tag}`,
          ...describeTagPairs(
            `${link}Previous`,
            form === "base" && link !== "." ? (previous?.tokens.slice(0, 5) ?? []) : [],
          ),
        ];
  return {
    indicators: [
      "bias",
      `verb=${verb.term}`,
      `verbTag=${form} ${verb.tag}`,
      `subject=${subject}`,
      `subject=${subject} ${form}`,
      `subject=${subject} ${form} ${verb.tag}`,
      `lead=${leadTerms.join(" ")} ${form}`,
      `lastLead=${subject} ${leadTerms.at(-1)} ${form}`,
      `isCommitment=${subject} ${form === "base" && matchPhraseBefore(lead, lead.length, COMMITMENT_PHRASES) > 0 && !lead.some(({ word }) => NEGATIONS.has(word))}`,
      `isImperative=${lead.length === 0 && form === "base" && (isVerb(verb) || verb.wordClass === "CONTACT")} ${link}`,
      `leadTags=${subject} ${joinTags(lead.slice(-2))}`,
      `mentionsPerson=${mentionsPerson} ${subject} ${form}`,
      `mentionsSpeaker=${rest.some(({ word }) => word === "me" || word === "us")}`,
      `date=${clause.tokens.find(({ date }) => date)?.date?.form} ${form}`,
      `verbPhrase=${verb.term} ${getToken(rest, 0).tag}`,
      `restContent=${Math.min(rest.filter(({ isContent }) => isContent).length, 2)} ${mentionsPerson}`,
      `clausesAfter=${getSizeBand(note.clauses.length - 1 - clause.index)}`,
      ...bareIndicators,
      ...new Set(lead.map(({ tag }) => `inLead=${tag}`)),
      ...describeWords("rest", rest.slice(0, 6)),
      ...describeContext(note.tokens, { start, end: start + 1 }),
    ],
    vectors: { verb: getWordVector(verb.word) },
  };
}

export function listActions(note: Note, clause: Clause): Action[] {
  return clause.tokens.flatMap((_, offset) =>
    canStartAction(clause, offset)
      ? [
          {
            clause,
            start: clause.start + offset,
            tokens: clause.tokens.slice(offset),
            features: describeAction(note, clause, offset),
          },
        ]
      : [],
  );
}

export function isBackReference({ tokens }: Action): boolean {
  return matchPhrase(tokens, 0, BACK_REFERENCE_PHRASES) > 0;
}

/** "Come by" in "come by and fix the printer". */
function lacksObject({ tokens }: Action): boolean {
  return !tokens.slice(1).some(({ isContent }) => isContent);
}

/** "Find the book and send it", or "I owe him ten pounds, I'll pay him". */
function isRestatement(task: Task, action: Action): boolean {
  return (
    findPronounObject(action.tokens) !== -1 ||
    (getToken(task.action.tokens, 0).word === "owe" && lacksObject(action))
  );
}

function isCompletion(note: Note, task: Task, action: Action): boolean {
  return (
    task.action.clause.end === action.start - 1 &&
    getToken(note.tokens, action.start - 1).word === "and" &&
    lacksObject(task.action)
  );
}

export function findTasks(note: Note, model: LinearModel): Task[] {
  const tasks: Task[] = [];
  for (const clause of note.clauses) {
    const actions = listActions(note, clause);
    const previousTask = tasks.at(-1);
    const backReference = previousTask && actions.find(isBackReference);
    const action = backReference ?? selectBestCandidate(model, actions, MIN_SCORE);
    if (!action) continue;
    const isNearby = previousTask && clause.index - previousTask.action.clause.index <= 2;
    if (
      previousTask &&
      (backReference ||
        (isNearby && isRestatement(previousTask, action)) ||
        isCompletion(note, previousTask, action))
    )
      previousTask.continuations.push(action);
    else tasks.push({ action, continuations: [] });
  }
  return tasks;
}

function describeDueDate(
  note: Note,
  task: Task,
  tasks: readonly Task[],
  { date, tokenIndex, clause }: LocatedDate,
): Features {
  const isContinuation = task.continuations.some((action) => action.clause === clause);
  const relation = isContinuation ? "continuation" : String(clause.index - task.action.clause.index);
  const isOwn = isContinuation || clause === task.action.clause;
  const contentCount = Math.min(clause.tokens.filter(({ isContent }) => isContent).length, 2);
  const outsideIndicators = isOwn
    ? []
    : [
        `content=${contentCount} ${tokenIndex > task.action.start}`,
        `subject=${clause.subject}`,
        `sameSentence=${clause.sentenceIndex === task.action.clause.sentenceIndex}`,
        `hasOwnDate=${task.action.tokens.some((token) => token.date)}`,
        `inOtherTask=${tasks.some(({ action }) => action.clause === clause)}`,
        `actionEnd=${task.action.tokens.at(-1)?.tag} ${tokenIndex > task.action.start}`,
        ...describeClasses("clause", clause.tokens),
        ...describeTagPairs("clause", clause.tokens),
      ];
  return {
    indicators: [
      `isOwn=${isOwn}`,
      `relation=${relation}`,
      `form=${date.form}`,
      `ownLeft=${isOwn} ${getToken(note.tokens, tokenIndex - 1).tag}`,
      ...outsideIndicators,
      ...describeContext(note.tokens, { start: tokenIndex, end: tokenIndex + 1 }),
    ],
  };
}

export function listDueDateCandidates(
  note: Note,
  task: Task,
  tasks: readonly Task[],
  recordedOn: CalendarDate,
): (Candidate & LocatedDate)[] {
  const firstIndex = Math.max(task.action.clause.index - 1, 0);
  const lastIndex = task.action.clause.index + DUE_DATE_CLAUSE_RANGE;
  return listDates(note.clauses.slice(firstIndex, lastIndex + 1))
    .filter(({ date }) => date.futureDate >= recordedOn)
    .map((locatedDate) => ({ ...locatedDate, features: describeDueDate(note, task, tasks, locatedDate) }));
}

export function extractFollowUps(
  note: Note,
  models: Models,
  recordedOn: CalendarDate,
): Detail<Extraction["followUps"][number]>[] {
  const tasks = findTasks(note, models.followUp);
  return tasks.map((task) => {
    const due = selectBestCandidate(models.dueDate, listDueDateCandidates(note, task, tasks, recordedOn));
    const completion = task.continuations.find((action) => isCompletion(note, task, action));
    const source = removeDiscourseWords(
      note.tokens.slice(task.action.start, (completion ?? task.action).clause.end),
    );
    const precedingClauses = [1, 2].map(
      (offset) => note.clauses[task.action.clause.index - offset]?.tokens ?? [],
    );
    const dateToken = due ? note.tokens[due.tokenIndex] : undefined;
    const text = formatAction(dateToken ? removeDate(source, dateToken) : source, precedingClauses);
    const clauses = [task.action, ...task.continuations].map(({ clause }) => clause);
    return { value: { text, dueDate: due?.date.futureDate ?? null }, source, clauses, dateToken };
  });
}
