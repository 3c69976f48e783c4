import { formatDuration } from "./formatDuration";
import type { NoteDraft } from "./noteDraft";
import type { DateFormatter } from "../dates/dateFormatter";
import { joinCaptionParts } from "../text/formatText";
import { collapseWhitespace } from "../text/normalizeText";

const PREVIEW_LENGTH = 120;

/** Returns "Today · 0:21", or "Today · Typed" for a draft without audio. */
export function formatDraftOrigin(draft: NoteDraft, { formatRelativeDate }: DateFormatter): string {
  const source = draft.audioSizeBytes === null ? "Typed" : formatDuration(draft.durationSec);
  return joinCaptionParts([formatRelativeDate(draft.recordedOn), source]);
}

/** Returns the start of the transcript, or why there is none. */
export function formatDraftPreview({ transcript, status }: NoteDraft): string {
  const characters = Array.from(collapseWhitespace(transcript));
  if (characters.length > PREVIEW_LENGTH) return `${characters.slice(0, PREVIEW_LENGTH).join("")}…`;
  if (characters.length > 0) return characters.join("");
  return status === "failed" ? "A recording that needs another try" : "A recording, not written out yet";
}
