import { createEmptyExtraction, type Extraction } from "@/domain/extraction/extraction";
import type { NoteDraft } from "@/domain/notes/noteDraft";
import { getAudioFileName } from "@/domain/records/mediaFiles";

import { getDraft, updateDraft } from "./drafts";
import { getDictationLocale } from "../dictation/dictationLanguages";
import { listGroups } from "../groups/groupReads";
import type { AppLifecycle } from "../interfaces/system";
import { TranscriptionError } from "../interfaces/transcriber";
import { readKnownNames, readRecentNames } from "../people/knownNames";
import { requestPermission } from "../permissions/permissions";
import type { ServiceContext } from "../serviceContext";

type PartialTranscriptListener = (text: string) => void;

function waitUntilForeground(appLifecycle: AppLifecycle): Promise<void> {
  if (appLifecycle.getState() !== "background") return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = appLifecycle.subscribe((state) => {
      if (state !== "active") return;
      unsubscribe();
      resolve();
    });
  });
}

/** Returns the draft's next state. */
async function transcribeAudio(
  context: ServiceContext,
  { id, durationSec }: NoteDraft,
  onPartialTranscript: PartialTranscriptListener,
): Promise<Partial<NoteDraft>> {
  try {
    // In the background the system shows no permission prompt, and suspends the recognizer.
    await waitUntilForeground(context.appLifecycle);
    await requestPermission(context, "speech");
    const transcript = await context.transcriber.transcribe({
      fileName: getAudioFileName(id),
      durationSec,
      locale: await getDictationLocale(context),
      knownNames: await context.database.read(readRecentNames),
      onPartialTranscript,
    });
    return { status: "extracting", transcript };
  } catch (error) {
    const failureReason = error instanceof TranscriptionError ? error.reason : "unknown";
    if (failureReason === "unknown") context.logger.logError("transcribeAudio", error);
    return { status: "failed", failureReason };
  }
}

/** After a failure it returns an empty extraction, so that the user can still fill in Review by hand. */
async function extractTranscript(context: ServiceContext, draft: NoteDraft): Promise<Extraction> {
  const { transcript, recordedOn } = draft;
  try {
    return await context.extractor.extract({
      transcript,
      recordedOn,
      knownNames: await context.database.read((db) => readKnownNames(db, transcript)),
      groupNames: (await listGroups(context)).map(({ name }) => name),
      locale: draft.audioSizeBytes === null ? undefined : await getDictationLocale(context),
    });
  } catch (error) {
    context.logger.logError("extractTranscript", error);
    return createEmptyExtraction();
  }
}

/**
 * Runs whichever of transcription and extraction the draft still needs, and leaves it in `review` or `failed`.
 * A result is dropped when the user has typed or discarded the note meanwhile.
 */
export async function processDraft(
  context: ServiceContext,
  draftId: string,
  onPartialTranscript: PartialTranscriptListener = () => undefined,
): Promise<void> {
  await updateDraft(context, draftId, { status: "transcribing" }, "recorded");
  const recordedDraft = await getDraft(context, draftId);
  if (recordedDraft?.status === "transcribing") {
    const changes = await transcribeAudio(context, recordedDraft, onPartialTranscript);
    await updateDraft(context, draftId, changes, "transcribing");
  }

  const transcribedDraft = await getDraft(context, draftId);
  if (transcribedDraft?.status === "extracting") {
    const extraction = await extractTranscript(context, transcribedDraft);
    await updateDraft(context, draftId, { status: "review", extraction }, "extracting");
  }
}

/** Returns the draft to `recorded`, from where `processDraft` transcribes it again. */
export function resetTranscription(context: ServiceContext, draftId: string): Promise<void> {
  return updateDraft(context, draftId, { status: "recorded", failureReason: null });
}
