import { formatDuration } from "./formatDuration";
import type { NoteDraft } from "./noteDraft";
import type { DateFormatter } from "../dates/dateFormatter";
import { MAX_TRANSCRIPT_LENGTH } from "../inputSchemas";
import { formatCount, joinCaptionParts } from "../text/formatText";
import { collapseWhitespace } from "../text/normalizeText";
import { countCharacters } from "../validation";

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

/** Returns "9,500 of 10,000 characters", or null while `text` is far from the limit. */
export function formatLengthCaption(text: string): string | null {
  const length = countCharacters(text.trim());
  if (length < 0.9 * MAX_TRANSCRIPT_LENGTH) return null;
  return `${length.toLocaleString("en")} of ${formatCount(MAX_TRANSCRIPT_LENGTH, "character")}`;
}
