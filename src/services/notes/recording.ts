import { clamp } from "es-toolkit";

import { STORAGE_FULL_MESSAGE, UserFacingError } from "@/domain/errors";
import { MAX_RECORDING_DURATION_SEC } from "@/domain/notes/noteDraft";
import { resampleLevels } from "@/domain/notes/waveform";
import { getAudioFileName } from "@/domain/records/mediaFiles";

import { createDraft, discardDraft, updateDraft } from "./drafts";
import { logFailure, type ServiceContext } from "../serviceContext";

export interface Metering {
  durationSec: number;
  /** Every sampled amplitude, oldest first. */
  levels: readonly number[];
}

/** The longest recording takes about 0.7 MB. The rest is headroom for the database and other apps. */
const MIN_AVAILABLE_BYTES = 10 * 1024 ** 2;
const STORED_LEVEL_COUNT = 48;

/** Creates the draft, then starts the recorder. Returns the draft's id. */
export async function startRecording(
  context: ServiceContext,
  preselectedPersonId: string | null,
): Promise<string> {
  if ((await context.fileStore.getAvailableBytes()) < MIN_AVAILABLE_BYTES) {
    throw new UserFacingError(STORAGE_FULL_MESSAGE);
  }
  context.audioPlayer.stop();
  const draftId = await createDraft(context, { status: "recording", preselectedPersonId });
  try {
    await context.recorder.startRecording(getAudioFileName(draftId));
  } catch (error) {
    await discardDraft(context, draftId);
    throw error;
  }
  return draftId;
}

/** Marks the draft as `recorded`. Without an audio file, it discards the draft and returns false. */
export async function attachRecordedAudio(context: ServiceContext, draftId: string): Promise<boolean> {
  const audioSizeBytes = await context.fileStore.getSizeBytes(getAudioFileName(draftId));
  if (audioSizeBytes) await updateDraft(context, draftId, { status: "recorded", audioSizeBytes });
  else await discardDraft(context, draftId);
  return Boolean(audioSizeBytes);
}

export async function finishRecording(
  context: ServiceContext,
  draftId: string,
  metering: Metering,
): Promise<void> {
  const measurements = {
    durationSec: clamp(Math.round(metering.durationSec), 1, MAX_RECORDING_DURATION_SEC),
    waveformLevels: resampleLevels(metering.levels, STORED_LEVEL_COUNT),
  };
  // Neither failure may prevent the other step. Whether the audio survived is decided by the file.
  await Promise.all([
    logFailure(context, "stopRecording", context.recorder.stopRecording()),
    logFailure(context, "storeMeasurements", updateDraft(context, draftId, measurements)),
  ]);
  if (!(await attachRecordedAudio(context, draftId))) {
    throw new UserFacingError(
      "Your phone couldn’t store that recording. Check that it has free space, then try again.",
    );
  }
}

export async function cancelRecording(context: ServiceContext, draftId: string): Promise<void> {
  await logFailure(context, "stopRecording", context.recorder.stopRecording());
  await discardDraft(context, draftId);
}
