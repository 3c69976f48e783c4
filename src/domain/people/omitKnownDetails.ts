import { difference, differenceBy } from "es-toolkit";

import type { DetailRecords } from "./personRecords";
import { getFactKey } from "../facts/factKey";
import type { FollowUp, Reminder } from "../records/records";
import { isEventReminder } from "../reminders/isEventReminder";
import { normalizeText } from "../text/normalizeText";

function getFollowUpKey({ done, dueDate, text }: FollowUp): string {
  return [done, dueDate, normalizeText(text)].join(":");
}

function getEventKey({ kind, eventDate, recurring, completedOccurrenceDate, title }: Reminder): string {
  return [kind, eventDate, recurring, completedOccurrenceDate, normalizeText(title)].join(":");
}

/** Returns `details` without the duplicates of `knownDetails`. A follow-up is omitted with its reminder. */
export function omitKnownDetails(details: DetailRecords, knownDetails: DetailRecords): DetailRecords {
  const followUps = differenceBy(details.followUps, knownDetails.followUps, getFollowUpKey);
  const omittedFollowUps = difference(details.followUps, followUps);
  const knownEventKeys = new Set(knownDetails.reminders.map(getEventKey));

  function isDuplicate(reminder: Reminder): boolean {
    return isEventReminder(reminder)
      ? knownEventKeys.has(getEventKey(reminder))
      : omittedFollowUps.some(({ id }) => id === reminder.followUpId);
  }

  return {
    facts: differenceBy(details.facts, knownDetails.facts, getFactKey),
    followUps,
    reminders: details.reminders.filter((reminder) => !isDuplicate(reminder)),
  };
}
