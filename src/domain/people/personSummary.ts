import type { CalendarDate } from "../dates/calendarDate";
import type { Person } from "../records/records";

/** What lists and pickers show of a person. */
export interface PersonSummary extends Pick<
  Person,
  "id" | "name" | "nickname" | "birthday" | "howWeMet" | "groupIds" | "remindersPaused"
> {
  photoId: string | null;
  lastNoteDate: CalendarDate | null;
}
