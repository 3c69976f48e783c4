import { listDates, type LocatedDate } from "./detail";
import type { Task } from "./followUpTasks";
import type { CalendarDate } from "../../dates/calendarDate";
import { describeClasses } from "../model/clauseFeatures";
import { describeContext, describeTagPairs } from "../model/contextFeatures";
import type { Candidate, Features } from "../model/linearModel";
import type { Note } from "../text/splitClauses";
import { getToken } from "../text/token";

const DUE_DATE_CLAUSE_RANGE = 3;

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
