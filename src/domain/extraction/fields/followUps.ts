import { type Detail, listDates, type LocatedDate } from "./detail";
import { type Action, listActions } from "./followUpActions";
import type { CalendarDate } from "../../dates/calendarDate";
import type { Extraction } from "../extraction";
import { describeClasses } from "../model/clauseFeatures";
import { describeContext, describeTagPairs } from "../model/contextFeatures";
import {
  type Candidate,
  type Features,
  type LinearModel,
  type Models,
  selectBestCandidate,
} from "../model/linearModel";
import type { Note } from "../text/splitClauses";
import { getToken, matchPhrase } from "../text/token";
import { BACK_REFERENCE_PHRASES } from "../vocabulary/chipWords";
import { findPronounObject, formatAction } from "../wording/formatAction";
import { removeDate, removeDiscourseWords } from "../wording/trimTokens";

/** An action with the later ones that only restate or complete it. */
interface Task {
  action: Action;
  continuations: Action[];
}

const MIN_SCORE = -0.6;
const DUE_DATE_CLAUSE_RANGE = 3;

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
    (getToken(task.action.tokens, 0).word === "owe" && task.continuations.length === 0 && lacksObject(action))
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

function describeDueDate(note: Note, task: Task, { date, tokenIndex, clause }: LocatedDate): Features {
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
  const ownDates = listDates([task.action, ...task.continuations].map(({ clause }) => clause));
  return (ownDates.length > 0 ? ownDates : listDates(note.clauses.slice(firstIndex, lastIndex + 1)))
    .filter(({ date }) => date.futureDate >= recordedOn)
    .filter(({ clause }) => !tasks.some((other) => other !== task && other.action.clause === clause))
    .map((locatedDate) => ({ ...locatedDate, features: describeDueDate(note, task, locatedDate) }));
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
    const value = { text, dueDate: due?.date.futureDate ?? null };
    // A date borrowed from another clause may also be an event's.
    return { value, source, clauses, dateToken: due && clauses.includes(due.clause) ? dateToken : undefined };
  });
}
