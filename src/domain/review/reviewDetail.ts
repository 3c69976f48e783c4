import { compact, isEqual } from "es-toolkit";

import type { CalendarDate } from "../dates/calendarDate";
import type { Extraction } from "../extraction/extraction";
import type { Birthday } from "../people/birthday";
import { normalizeText } from "../text/normalizeText";

/** A field of the person, which holds one value. */
export type ProfileDetail =
  { kind: "birthday"; birthday: Birthday } | { kind: "nickname" | "howWeMet"; text: string };

/** One chip in Review. */
export type ReviewDetail =
  | ProfileDetail
  | { kind: "interest" | "fact" | "group"; text: string }
  | { kind: "followup"; text: string; date: CalendarDate | null }
  | { kind: "trip" | "milestone"; text: string; date: CalendarDate };

export type DetailKind = ReviewDetail["kind"];

export function isProfileDetail(detail: ReviewDetail): detail is ProfileDetail {
  return detail.kind === "birthday" || detail.kind === "nickname" || detail.kind === "howWeMet";
}

function normalizeDetail(detail: ReviewDetail): ReviewDetail {
  return detail.kind === "birthday" ? detail : { ...detail, text: normalizeText(detail.text) };
}

export function isSameDetail(left: ReviewDetail, right: ReviewDetail): boolean {
  return left.kind === right.kind && isEqual(normalizeDetail(left), normalizeDetail(right));
}

export function getDetailTexts(details: readonly ReviewDetail[], kind: DetailKind): string[] {
  return details.flatMap((detail) => (detail.kind === kind && "text" in detail ? [detail.text] : []));
}

export function listExtractedDetails(extraction: Extraction): ReviewDetail[] {
  const { birthday, nickname, howWeMet, interests, events, followUps, facts, groupHint } = extraction;
  return compact<ReviewDetail | null>([
    birthday ? { kind: "birthday", birthday } : null,
    nickname ? { kind: "nickname", text: nickname } : null,
    howWeMet ? { kind: "howWeMet", text: howWeMet } : null,
    ...interests.map((text): ReviewDetail => ({ kind: "interest", text })),
    ...events,
    ...followUps.map(({ text, dueDate }): ReviewDetail => ({ kind: "followup", text, date: dueDate })),
    ...facts.map((text): ReviewDetail => ({ kind: "fact", text })),
    groupHint ? { kind: "group", text: groupHint } : null,
  ]);
}
