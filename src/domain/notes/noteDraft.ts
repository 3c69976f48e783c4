import type { CalendarDate } from "../dates/calendarDate";

export const MAX_RECORDING_DURATION_SEC = 180;

export type NoteDraftStatus = "recorded" | "transcribing" | "extracting" | "review" | "failed";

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
}
