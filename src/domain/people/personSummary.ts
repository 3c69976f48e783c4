import type { CalendarDate } from "../dates/calendarDate";
import type { DateFormatter } from "../dates/dateFormatter";
import type { Person } from "../records/records";
import { joinCaptionParts } from "../text/formatText";

/** What lists and pickers show of a person. */
export interface PersonSummary extends Pick<
  Person,
  "id" | "name" | "nickname" | "birthday" | "howWeMet" | "groupIds" | "remindersPaused"
> {
  photoId: string | null;
  lastNoteDate: CalendarDate | null;
}

/** Returns what tells two people of the same name apart: "Met at the climbing gym · Last note 3 Jan". */
export function formatPersonCaption(
  { howWeMet, lastNoteDate }: PersonSummary,
  { formatDate }: DateFormatter,
): string {
  return joinCaptionParts([
    howWeMet,
    lastNoteDate ? `Last note ${formatDate(lastNoteDate)}` : "No notes yet",
  ]);
}
