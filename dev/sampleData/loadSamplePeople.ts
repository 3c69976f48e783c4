import { subDays } from "date-fns/subDays";
import { range, round } from "es-toolkit";

import {
  addCalendarDays,
  type CalendarDate,
  getDateParts,
  toCalendarDate,
} from "@/domain/dates/calendarDate";
import type { Birthday } from "@/domain/people/birthday";
import { getAudioFileName } from "@/domain/records/mediaFiles";
import { createReminderFields } from "@/domain/reminders/createReminderFields";
import { insertMissingFacts } from "@/services/facts/factWrites";
import { insertFollowUp } from "@/services/followUps/followUpWrites";
import { findOrInsertGroups } from "@/services/groups/groupWrites";
import { insertPerson } from "@/services/people/personWrites";
import type { RecordTransaction } from "@/services/records/recordTransaction";
import { writeRecords } from "@/services/records/writeRecords";
import type { ServiceContext } from "@/services/serviceContext";

import type { SamplePerson } from "./samplePeople";
import { encodeFakeAudio, simulateSpeechLevel } from "../fakeRecorder";

const WAVEFORM_LEVELS = range(48).map((index) => round(simulateSpeechLevel(index * 170), 2));

function resolveBirthday({ birthday }: SamplePerson, today: CalendarDate): Birthday | null {
  if (!birthday) return null;
  const { day, month, year } = getDateParts(addCalendarDays(today, birthday.inDays));
  const isLeapDay = day === 29 && month === 2;
  return birthday.turningAge && !isLeapDay
    ? { day, month, year: year - birthday.turningAge }
    : { day, month };
}

/** Returns the id of the first note. */
async function insertSampleNotes(
  { fileStore }: ServiceContext,
  transaction: RecordTransaction,
  personId: string,
  notes: SamplePerson["notes"] = [],
): Promise<string | null> {
  const noteIds: string[] = [];
  for (const { daysAgo, transcript, isTyped } of notes) {
    const recordedAt = subDays(transaction.now, daysAgo);
    const audio = isTyped ? null : encodeFakeAudio(transcript);
    const { id } = await transaction.insert("note", {
      personId,
      transcript,
      recordedAt: recordedAt.getTime(),
      recordedOn: toCalendarDate(recordedAt),
      durationSec: audio ? 21 : 0,
      waveformLevels: audio ? WAVEFORM_LEVELS : [],
      audioSizeBytes: audio?.byteLength ?? null,
    });
    if (audio) await fileStore.writeBytes(getAudioFileName(id), audio);
    noteIds.push(id);
  }
  return noteIds[0] ?? null;
}

async function insertSamplePerson(
  context: ServiceContext,
  transaction: RecordTransaction,
  sample: SamplePerson,
): Promise<void> {
  const { today } = transaction;
  const { id: personId } = await insertPerson(transaction, {
    name: sample.name,
    nickname: sample.nickname,
    howWeMet: sample.howWeMet,
    birthday: resolveBirthday(sample, today),
    groupIds: await findOrInsertGroups(transaction, sample.groupNames),
  });
  const noteId = await insertSampleNotes(context, transaction, personId, sample.notes);

  await insertMissingFacts(transaction, { personId, noteId, kind: "interest" }, sample.interests ?? []);
  await insertMissingFacts(transaction, { personId, noteId, kind: "story" }, sample.facts ?? []);
  for (const { text, inDays } of sample.followUps ?? []) {
    const dueDate = inDays === undefined ? null : addCalendarDays(today, inDays);
    await insertFollowUp(transaction, { personId, noteId, text, dueDate });
  }
  for (const { kind, title, inDays } of sample.events ?? []) {
    const eventDate = addCalendarDays(today, inDays);
    await transaction.insert("reminder", createReminderFields({ personId, noteId, kind, title, eventDate }));
  }
}

export function loadSamplePeople(context: ServiceContext, samples: readonly SamplePerson[]): Promise<void> {
  return writeRecords(context, async (transaction) => {
    for (const sample of samples) await insertSamplePerson(context, transaction, sample);
  });
}
