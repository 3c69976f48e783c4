import { isEqual, round, sumBy } from "es-toolkit";

import type { Extraction } from "@/domain/extraction/extraction";

import { type Labels, removePunctuation } from "./corpus";

/** A chip with more words than this is wrong whatever it says. */
const WORD_LIMITS = { interests: 6, howWeMet: 15, events: 16, followUps: 20, facts: 40 };

interface FieldResult<Value = unknown> {
  correctCount: number;
  missing: unknown[];
  unexpected: Value[];
}

type Field = "name" | "birthday" | keyof typeof WORD_LIMITS;
export type NoteResult = Record<Field, FieldResult>;

export function toComparableText(text: string): string {
  return removePunctuation(text.toLowerCase()).normalize("NFD").replace(/\p{M}/gu, "");
}

export function containsKeyword(text: string, keywords: readonly string[]): boolean {
  const comparableText = toComparableText(text);
  return keywords.some((keyword) => comparableText.includes(toComparableText(keyword)));
}

function isMatchingChip(field: keyof typeof WORD_LIMITS, text: string, keywords: readonly string[]): boolean {
  return removePunctuation(text).split(" ").length <= WORD_LIMITS[field] && containsKeyword(text, keywords);
}

/** Each of `acceptedDates` is a day or an inclusive "start/end" interval. An empty list accepts only null. */
export function isAcceptedDate(date: string | null, acceptedDates: readonly string[]): boolean {
  if (date === null) return acceptedDates.length === 0;
  return acceptedDates.some((accepted) => date >= accepted.slice(0, 10) && date <= accepted.slice(-10));
}

/** Each value satisfies at most one label. */
function pairWithLabels<Label, Value>(
  labels: readonly (Label | null)[],
  values: readonly (Value | null)[],
  isMatch: (label: Label, value: Value) => boolean,
): FieldResult<Value> {
  const result = {
    correctCount: 0,
    missing: [] as Label[],
    unexpected: values.filter((value) => value !== null),
  };
  for (const label of labels.filter((item) => item !== null)) {
    const valueIndex = result.unexpected.findIndex((value) => isMatch(label, value));
    if (valueIndex >= 0) {
      result.correctCount++;
      result.unexpected.splice(valueIndex, 1);
    } else {
      result.missing.push(label);
    }
  }
  return result;
}

function scoreInterests({ interests, optionalInterests }: Labels, values: string[]): FieldResult {
  const result = pairWithLabels(interests, values, (keywords, text) =>
    isMatchingChip("interests", text, keywords),
  );
  return {
    ...result,
    unexpected: result.unexpected.filter(
      (text) => !isMatchingChip("interests", text, optionalInterests.flat()),
    ),
  };
}

/** Fact labels are not exhaustive, so an unlabelled fact is no error. */
function scoreFacts({ facts }: Labels, values: string[]): FieldResult {
  const missing = facts.filter((keywords) =>
    values.every((text) => !isMatchingChip("facts", text, keywords)),
  );
  return { correctCount: facts.length - missing.length, missing, unexpected: [] };
}

export function scoreNote(labels: Labels, extraction: Extraction): NoteResult {
  return {
    name: pairWithLabels(
      [labels.name],
      [extraction.candidateName],
      (label, name) => toComparableText(label) === toComparableText(name),
    ),
    birthday: pairWithLabels([labels.birthday], [extraction.birthday], isEqual),
    followUps: pairWithLabels(
      labels.followUps,
      extraction.followUps,
      ({ keywords, dates }, { text, dueDate }) =>
        isMatchingChip("followUps", text, keywords) && isAcceptedDate(dueDate, dates),
    ),
    events: pairWithLabels(
      labels.events,
      extraction.events,
      (label, { kind, text, date }) =>
        kind === label.kind &&
        isMatchingChip("events", text, label.keywords) &&
        isAcceptedDate(date, label.dates),
    ),
    interests: scoreInterests(labels, extraction.interests),
    howWeMet: pairWithLabels([labels.howWeMet], [extraction.howWeMet], (keywords, text) =>
      isMatchingChip("howWeMet", text, keywords),
    ),
    facts: scoreFacts(labels, extraction.facts),
  };
}

function needsNoEdit({ name, birthday, interests, followUps, events }: NoteResult): boolean {
  return [name, birthday, interests, followUps, events].every(
    ({ missing, unexpected }) => missing.length + unexpected.length === 0,
  );
}

/** Returns correct / (correct + errors), where the two weights choose precision, recall or F1. */
function computeAccuracy(
  results: readonly NoteResult[],
  field: Field,
  missingWeight: number,
  unexpectedWeight: number,
): number {
  const correctCount = sumBy(results, (result) => result[field].correctCount);
  const errorCount = sumBy(
    results,
    (result) =>
      result[field].missing.length * missingWeight + result[field].unexpected.length * unexpectedWeight,
  );
  return correctCount === 0 ? 0 : round(correctCount / (correctCount + errorCount), 3);
}

export function computeMeasures(results: readonly NoteResult[]): Record<string, number> {
  const computeF1 = (field: Field): number => computeAccuracy(results, field, 0.5, 0.5);
  return {
    "Zero-edit rate": round(results.filter(needsNoEdit).length / results.length, 3),
    "Name F1": computeF1("name"),
    "Birthday F1": computeF1("birthday"),
    "Birthday precision": computeAccuracy(results, "birthday", 0, 1),
    "Follow-ups F1": computeF1("followUps"),
    "Events F1": computeF1("events"),
    "Interests F1": computeF1("interests"),
    "How-we-met F1": computeF1("howWeMet"),
    "Fact recall": computeAccuracy(results, "facts", 1, 0),
  };
}
