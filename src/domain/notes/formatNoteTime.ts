import type { DateFormatter } from "../dates/dateFormatter";
import type { Note } from "../records/records";
import { joinCaptionParts } from "../text/formatText";

/** Returns "Today · 18:42". */
export function formatNoteTime({ recordedOn, recordedAt }: Note, formatter: DateFormatter): string {
  return joinCaptionParts([
    formatter.formatRelativeDate(recordedOn),
    formatter.formatTime(new Date(recordedAt)),
  ]);
}
