import type { ReminderTiming } from "./reminderTiming";
import type { Person, Reminder } from "../records/records";

/** An active reminder with its person and timing, as lists and notifications show it. */
export interface ScheduledReminder
  extends
    Pick<Reminder, "id" | "kind" | "title" | "recurring" | "followUpId" | "keepInTouchInterval">,
    Omit<ReminderTiming, "expiresAt"> {
  person: Pick<Person, "id" | "name" | "birthday">;
}
