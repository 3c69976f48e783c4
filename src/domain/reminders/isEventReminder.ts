import type { Reminder } from "../records/records";

/** True for a reminder with its own title and date. The other kinds take theirs from a person or follow-up. */
export function isEventReminder({ kind }: Pick<Reminder, "kind">): boolean {
  return kind === "trip" || kind === "milestone" || kind === "custom";
}
