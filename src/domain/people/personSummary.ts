import type { CalendarDate } from "../dates/calendarDate";
import type { DateFormatter } from "../dates/dateFormatter";
import type { Person } from "../records/records";
import { truncateText } from "../text/formatText";

const MAX_HOW_WE_MET_LENGTH = 44;

/** What lists and pickers show of a person. */
export interface PersonSummary extends Pick<
  Person,
  "id" | "name" | "nickname" | "birthday" | "howWeMet" | "groupIds" | "remindersPaused"
> {
  photoId: string | null;
  lastNoteDate: CalendarDate | null;
}

/** Returns what tells two people of the same name apart, one line each: how you met, and the last note's date. */
export function formatPersonCaption(
  { howWeMet, lastNoteDate }: PersonSummary,
  { formatDate }: DateFormatter,
): string {
  const lastNote = lastNoteDate ? `Last note ${formatDate(lastNoteDate)}` : "No notes yet";
  return howWeMet ? `${truncateText(howWeMet, MAX_HOW_WE_MET_LENGTH)}\n${lastNote}` : lastNote;
}
