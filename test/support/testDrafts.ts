import type { Extraction } from "@/domain/extraction/extraction";
import { noteDrafts } from "@/services/database/schema/deviceTables";
import { processDraft } from "@/services/notes/processDraft";
import { finishRecording, startRecording } from "@/services/notes/recording";

import type { TestServices } from "./createTestServices";
import { createFakeExtractor } from "../../dev/fakeExtractor";

/** Returns the id of a 21-second draft that is not transcribed yet. */
export async function createRecordedDraft(
  services: TestServices,
  spokenText: string,
  preselectedPersonId: string | null = null,
) {
  services.recorder.spokenText = spokenText;
  const draftId = await startRecording(services, preselectedPersonId);
  await finishRecording(services, draftId, { durationSec: 21, levels: [0.2, 0.8, 0.5] });
  return draftId;
}

/** Returns the id of a spoken draft in `review`, with a fixed extraction. */
export async function createReviewDraft(
  services: TestServices,
  extraction: Partial<Extraction>,
  preselectedPersonId: string | null = null,
) {
  const draftId = await createRecordedDraft(services, "We had coffee", preselectedPersonId);
  await processDraft({ ...services, extractor: createFakeExtractor(extraction) }, draftId);
  return draftId;
}

/** Unlike `listDrafts`, it includes the drafts that the user is never offered. */
export function readDraftRows({ database }: TestServices) {
  return database.read((db) => db.select().from(noteDrafts));
}
