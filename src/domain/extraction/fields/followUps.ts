import type { Detail } from "./detail";
import { listDueDateCandidates } from "./dueDates";
import { findTasks, isCompletion } from "./followUpTasks";
import type { CalendarDate } from "../../dates/calendarDate";
import type { Extraction } from "../extraction";
import { type Models, selectBestCandidate } from "../model/linearModel";
import type { Note } from "../text/splitClauses";
import { formatAction } from "../wording/formatAction";
import { removeDate, removeDiscourseWords } from "../wording/trimTokens";

export function extractFollowUps(
  note: Note,
  models: Models,
  recordedOn: CalendarDate,
): Detail<Extraction["followUps"][number]>[] {
  const tasks = findTasks(note, models);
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
