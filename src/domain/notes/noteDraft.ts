import type { CalendarDate } from "../dates/calendarDate";
import type { Extraction } from "../extraction/extraction";
import type { ReviewEdits } from "../review/reviewEdits";

export const MAX_RECORDING_DURATION_SEC = 180;

/**
 * A spoken note passes through `recording`, `recorded`, `transcribing`, `extracting` and `review`.
 * `typing` also leads to `extracting`. With `keepAudio` off, a draft is `saved` until its audio is deleted.
 */
export type NoteDraftStatus =
  "recording" | "recorded" | "transcribing" | "failed" | "typing" | "extracting" | "review" | "saved";

export type TranscriptionFailureReason = "noSpeech" | "modelUnavailable" | "permissionDenied" | "unknown";

/** A note before Review is saved. It is device-local, and becomes a `Note` record with the same id. */
export interface NoteDraft {
  id: string;
  status: NoteDraftStatus;
  failureReason: TranscriptionFailureReason | null;
  /** Set by "Record about this person". */
  preselectedPersonId: string | null;
  transcript: string;
  recordedAt: number;
  recordedOn: CalendarDate;
  durationSec: number;
  waveformLevels: number[];
  audioSizeBytes: number | null;
  /** Null until the draft first reaches `review`. */
  extraction: Extraction | null;
  edits: ReviewEdits;
}

/** True when the draft holds audio or text that the user has neither saved nor discarded. */
export function hasUnsavedContent({ status, transcript, audioSizeBytes, extraction }: NoteDraft): boolean {
  return status !== "saved" && (audioSizeBytes !== null || extraction !== null || transcript.trim() !== "");
}
