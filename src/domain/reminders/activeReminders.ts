import { findNewestRecord } from "../records/findNewestRecord";
import type { FollowUp, Person, Reminder } from "../records/records";

/** True for the kinds of which a person has at most one. */
export function isSingleInstanceReminder({ kind }: Reminder): boolean {
  return kind === "birthday" || kind === "keepInTouch";
}

/** The follow-up decides the text, date and completion, because the two records sync separately. */
function applyFollowUp(reminder: Reminder, followUps: readonly FollowUp[]): Reminder[] {
  if (reminder.followUpId === null) return [reminder];
  const followUp = followUps.find(({ id }) => id === reminder.followUpId);
  if (!followUp?.dueDate || followUp.done) return [];
  return [{ ...reminder, title: followUp.text, eventDate: followUp.dueDate, completedOccurrenceDate: null }];
}

/** Whether two reminders of one person are the same record, or duplicates made on two devices. */
export function isSameSubject(reminder: Reminder, other: Reminder): boolean {
  if (reminder.followUpId !== null) return reminder.followUpId === other.followUpId;
  return isSingleInstanceReminder(reminder) ? reminder.kind === other.kind : reminder.id === other.id;
}

/** Returns those of one person's reminders that count. Of duplicates made on two devices, that is the newest. */
export function selectActiveReminders(
  person: Person,
  reminders: readonly Reminder[],
  followUps: readonly FollowUp[],
): Reminder[] {
  if (person.remindersPaused) return [];
  return reminders
    .filter(
      (reminder) =>
        findNewestRecord(reminders.filter((other) => isSameSubject(reminder, other))) === reminder,
    )
    .flatMap((reminder) => applyFollowUp(reminder, followUps));
}
