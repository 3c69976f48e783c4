import { type Action, describeAction, describeActionBriefly, listActions } from "./followUpActions";
import { computeScore, type Models, selectBestCandidate } from "../model/linearModel";
import type { Note } from "../text/splitClauses";
import { getToken, matchPhrase } from "../text/token";
import { BACK_REFERENCE_PHRASES } from "../vocabulary/chipWords";
import { findPronounObject } from "../wording/formatAction";

/** An action with the later ones that only restate or complete it. */
export interface Task {
  action: Action;
  continuations: Action[];
}

export type TaskModels = Pick<Models, "followUpPrefilter" | "followUp">;

const MIN_PREFILTER_SCORE = -2.5;
const MIN_SCORE = -0.4;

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

export function isCompletion(note: Note, task: Task, action: Action): boolean {
  return (
    task.action.clause.end === action.start - 1 &&
    getToken(note.tokens, action.start - 1).word === "and" &&
    lacksObject(task.action)
  );
}

function selectAction(note: Note, actions: readonly Action[], models: TaskModels): Action | undefined {
  const candidates = actions
    .filter(
      (action) =>
        computeScore(models.followUpPrefilter, describeActionBriefly(note, action)) > MIN_PREFILTER_SCORE,
    )
    .map((action) => ({ action, features: describeAction(note, action) }));
  return selectBestCandidate(models.followUp, candidates, MIN_SCORE)?.action;
}

export function findTasks(note: Note, models: TaskModels): Task[] {
  const tasks: Task[] = [];
  for (const clause of note.clauses) {
    const actions = listActions(note, clause);
    if (actions.length === 0) continue;
    const previousTask = tasks.at(-1);
    const backReference = previousTask && actions.find(isBackReference);
    const action = backReference ?? selectAction(note, actions, models);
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
