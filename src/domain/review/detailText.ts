import type { DetailKind, ReviewDetail } from "./reviewDetail";
import { type CalendarDate, toCalendarDate } from "../dates/calendarDate";
import type { DateFormatter } from "../dates/dateFormatter";
import { getNextBirthdayOccurrence } from "../people/birthday";
import { computeFireTime, type TimingSettings } from "../reminders/reminderTiming";
import { joinCaptionParts } from "../text/formatText";

export const DETAIL_KIND_NAMES: Record<DetailKind, string> = {
  birthday: "Birthday",
  nickname: "Nickname",
  howWeMet: "How you met",
  interest: "Interest",
  trip: "Trip",
  milestone: "Milestone",
  followup: "Follow-up",
  fact: "Fact",
  group: "Group",
};

export function formatAddDetailLabel(kind: DetailKind): string {
  return `Add ${DETAIL_KIND_NAMES[kind].toLowerCase()}`;
}

/** Returns "4 Mar", "ceramics" or "Flying to Lisbon · 20 Jan". */
function formatDetailValue(detail: ReviewDetail, formatter: DateFormatter): string {
  if (detail.kind === "birthday") return formatter.formatBirthday(detail.birthday);
  return joinCaptionParts([
    detail.text,
    "date" in detail && detail.date && formatter.formatDate(detail.date),
  ]);
}

/** Names the kind where the value alone would be unclear: "Birthday · 4 Mar". */
export function formatDetailLabel(detail: ReviewDetail, formatter: DateFormatter): string {
  const needsKindName = detail.kind === "birthday" || detail.kind === "nickname";
  return joinCaptionParts([
    needsKindName && DETAIL_KIND_NAMES[detail.kind],
    formatDetailValue(detail, formatter),
  ]);
}

/** Returns "Reminder on 19 Jan", why no reminder will fire, or null for a detail without a date. */
export function formatReminderCaption(
  detail: ReviewDetail,
  settings: TimingSettings,
  now: Date,
  formatter: DateFormatter,
): string | null {
  if (detail.kind !== "birthday" && !("date" in detail)) return null;
  const today = toCalendarDate(now);
  const date: CalendarDate | null =
    detail.kind === "birthday" ? getNextBirthdayOccurrence(detail.birthday, today) : detail.date;
  if (date === null) return null;

  const fireTime = computeFireTime(detail.kind, date, settings, now);
  if (fireTime) return `Reminder on ${formatter.formatDate(toCalendarDate(fireTime))}`;
  return date === today ? "That’s today" : "That day has passed, so no notification";
}
