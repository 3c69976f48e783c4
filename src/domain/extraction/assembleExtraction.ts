import { uniqBy } from "es-toolkit";
import type { z } from "zod";

import type { Extraction, SourceRange } from "./extraction";
import {
  factTextSchema,
  groupNameSchema,
  howWeMetSchema,
  interestSchema,
  nicknameSchema,
  personNameSchema,
  reminderTitleSchema,
} from "../inputSchemas";
import type { Detail } from "./fields/detail";
import type { Birthday } from "../people/birthday";

export interface Details {
  name: Detail<string> | null;
  nickname: Detail<string> | null;
  birthday: Detail<Birthday> | null;
  howWeMet: Detail<string> | null;
  interests: Detail<string>[];
  facts: Detail<string>[];
  followUps: Detail<Extraction["followUps"][number]>[];
  events: Detail<Extraction["events"][number]>[];
  groupHint: string | null;
}

function isSavable(text: string, schema: z.ZodString): boolean {
  return text !== "" && schema.safeParse(text).success;
}

/** Drops repetitions, and texts that the user could not save. */
function selectSavable<Value extends string | { text: string }>(
  details: readonly (Detail<Value> | null)[],
  schema: z.ZodString,
): Detail<Value>[] {
  const getText = ({ value }: Detail<Value>): string => (typeof value === "string" ? value : value.text);
  const savableDetails = details
    .filter((detail) => detail !== null)
    .filter((detail) => isSavable(getText(detail), schema));
  return uniqBy(savableDetails, (detail) => getText(detail).toLowerCase());
}

function toRanges(
  kind: SourceRange["kind"],
  details: readonly (Detail<unknown> | null | undefined)[],
): SourceRange[] {
  return details.flatMap((detail) => {
    const start = detail?.source[0]?.start ?? 0;
    const end = detail?.source.at(-1)?.end ?? 0;
    return start < end ? [{ kind, start, end }] : [];
  });
}

/** An earlier range keeps its text, and a later one keeps the longer part that remains beside it. */
function removeOverlaps(ranges: readonly SourceRange[], transcript: string): SourceRange[] {
  const keptRanges: SourceRange[] = [];
  for (const range of ranges) {
    let { start, end } = range;
    for (const kept of keptRanges) {
      if (kept.end <= start || kept.start >= end) continue;
      if (kept.start - start > end - kept.end) end = kept.start;
      else start = kept.end;
    }
    if (transcript[start] === " ") start++;
    if (transcript[end - 1] === " ") end--;
    if (start < end) keptRanges.push({ kind: range.kind, start, end });
  }
  return keptRanges.sort((left, right) => left.start - right.start);
}

export function assembleExtraction(details: Details, transcript: string): Extraction {
  const [name] = selectSavable([details.name], personNameSchema);
  const [nickname] = selectSavable([details.nickname], nicknameSchema).filter(
    ({ value }) => value !== name?.value,
  );
  const [howWeMet] = selectSavable([details.howWeMet], howWeMetSchema);
  const interests = selectSavable(details.interests, interestSchema);
  const facts = selectSavable(details.facts, factTextSchema);
  const followUps = selectSavable(details.followUps, reminderTitleSchema);
  const events = selectSavable(details.events, reminderTitleSchema);
  const ranges = [
    ...toRanges("name", [name, nickname]),
    ...toRanges("birthday", [details.birthday]),
    ...toRanges("interest", interests),
    ...toRanges("followUp", followUps),
    ...events.flatMap((event) => toRanges(event.value.kind, [event])),
    ...toRanges("howWeMet", [howWeMet]),
    ...toRanges("fact", facts),
  ];
  return {
    candidateName: name?.value ?? null,
    nickname: nickname?.value ?? null,
    birthday: details.birthday?.value ?? null,
    howWeMet: howWeMet?.value ?? null,
    interests: interests.map(({ value }) => value),
    facts: facts.map(({ value }) => value),
    followUps: followUps.map(({ value }) => value),
    events: events.map(({ value }) => value),
    groupHint: isSavable(details.groupHint ?? "", groupNameSchema) ? details.groupHint : null,
    sourceRanges: removeOverlaps(ranges, transcript),
  };
}
