import { eq } from "drizzle-orm";

import type { CalendarDate } from "@/domain/dates/calendarDate";
import { selectGroups, type VisibleGroup } from "@/domain/groups/mergeSameNamedGroups";
import { buildReview, getChosenPersonId, type Review } from "@/domain/review/review";
import { reduceReviewEdits, type ReviewAction } from "@/domain/review/reviewEdits";

import { findDraft } from "./drafts";
import type { QueryRunner } from "../database/database";
import { noteDrafts } from "../database/schema/deviceTables";
import { people } from "../database/schema/recordTables";
import { readGroups } from "../groups/groupReads";
import { findMatchingPeople } from "../people/findMatchingPeople";
import { findPersonSummaries } from "../people/personSummaries";
import type { ServiceContext } from "../serviceContext";

/** Returns null when the draft does not exist. */
export async function readReview(db: QueryRunner, draftId: string): Promise<Review | null> {
  const draft = await findDraft(db, draftId);
  if (!draft || draft.status === "saved") return null;

  const personId = getChosenPersonId(draft);
  const [chosenPerson = null] = personId
    ? await findPersonSummaries(db, { where: eq(people.id, personId) })
    : [];
  const name = draft.extraction?.candidateName;
  const matches = name ? await findMatchingPeople(db, name) : { exact: [], similar: [] };
  return buildReview(draft, chosenPerson, matches);
}

export function getReview({ database }: ServiceContext, draftId: string): Promise<Review | null> {
  return database.read((db) => readReview(db, draftId));
}

export async function editReview(
  context: ServiceContext,
  draftId: string,
  action: ReviewAction,
): Promise<void> {
  await context.database.transaction(async (db) => {
    const draft = await findDraft(db, draftId);
    if (!draft) return;
    const edits = reduceReviewEdits(draft.edits, action);
    await db.update(noteDrafts).set({ edits }).where(eq(noteDrafts.id, draftId));
  });
  context.changes.emit("deviceState");
}

/** Makes `personId` the chosen person of each draft for which the user chose `previousPersonId`. */
export async function reassignReviews(
  db: QueryRunner,
  previousPersonId: string,
  personId: string,
): Promise<void> {
  for (const draft of await db.select().from(noteDrafts)) {
    if (getChosenPersonId(draft) !== previousPersonId) continue;
    const edits = { ...draft.edits, personChoice: { type: "existing", personId } } as const;
    await db.update(noteDrafts).set({ edits }).where(eq(noteDrafts.id, draft.id));
  }
}

/** Returns the groups of the latest note's person if that note is from `date`, and so likely from the same event. */
export function listSameDayGroups({ database }: ServiceContext, date: CalendarDate): Promise<VisibleGroup[]> {
  return database.read(async (db) => {
    const [person] = await findPersonSummaries(db, { limit: 1 });
    if (person?.lastNoteDate !== date) return [];
    return selectGroups(await readGroups(db), person.groupIds);
  });
}
