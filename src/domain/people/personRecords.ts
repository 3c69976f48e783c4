import type { Fact, FollowUp, Note, Person, RecordByType, Reminder } from "../records/records";
import { formatCount, formatList } from "../text/formatText";

/** The records that a note can produce. */
export interface DetailRecords {
  facts: Fact[];
  followUps: FollowUp[];
  reminders: Reminder[];
}

/** A person and every record that refers to them. Notes are newest first, details oldest first. */
export interface PersonRecords extends DetailRecords {
  person: Person;
  notes: Note[];
  photos: RecordByType["photo"][];
}

export function listDetailIds({ facts, followUps, reminders }: DetailRecords): string[] {
  return [...facts, ...followUps, ...reminders].map(({ id }) => id);
}

export function listRecordIds({ person, notes, photos, ...details }: PersonRecords): string[] {
  return [person, ...notes, ...photos].map(({ id }) => id).concat(listDetailIds(details));
}

/** Returns "2 notes, 1 recording and 3 interests", or an empty string when there are no records. */
export function formatRecordCounts({
  notes = [],
  photos = [],
  facts,
  followUps,
  reminders,
}: DetailRecords & Partial<PersonRecords>): string {
  const countsByNoun = {
    note: notes.length,
    recording: notes.filter(({ audioSizeBytes }) => audioSizeBytes !== null).length,
    interest: facts.filter(({ kind }) => kind === "interest").length,
    fact: facts.filter(({ kind }) => kind !== "interest").length,
    "follow-up": followUps.length,
    // A follow-up's own reminder is counted as that follow-up.
    reminder: reminders.filter(({ followUpId }) => followUpId === null).length,
    photo: photos.length,
  };
  return formatList(
    Object.entries(countsByNoun)
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => formatCount(count, noun)),
  );
}
