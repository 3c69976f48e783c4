import { eq } from "drizzle-orm";

import { notes, reminders } from "../database/schema/recordTables";
import { getPermissionStatus, requestPermission } from "../permissions/permissions";
import type { ServiceContext } from "../serviceContext";

const STORE_REVIEW_FLAG = "storeReviewRequested";
const STORE_REVIEW_NOTE_COUNT = 3;

async function needsNotificationPermission(context: ServiceContext, personId: string): Promise<boolean> {
  if ((await getPermissionStatus(context, "notifications")) !== "requestable") return false;
  return (
    (await context.database.read(async (db) => db.$count(reminders, eq(reminders.personId, personId)))) > 0
  );
}

async function requestStoreReviewOnce({ database, flagStore, systemUi }: ServiceContext): Promise<void> {
  if ((await flagStore.getItem(STORE_REVIEW_FLAG)) !== null) return;
  if ((await database.read(async (db) => db.$count(notes))) < STORE_REVIEW_NOTE_COUNT) return;
  // The system reports no outcome, so the flag is stored first.
  await flagStore.setItem(STORE_REVIEW_FLAG, "true");
  await systemUi.requestStoreReview();
}

/** Shows at most one system prompt: for notifications once the person has a reminder, otherwise for a rating. */
export async function showPromptAfterSave(context: ServiceContext, personId: string): Promise<void> {
  if (await needsNotificationPermission(context, personId)) await requestPermission(context, "notifications");
  else await requestStoreReviewOnce(context);
}
