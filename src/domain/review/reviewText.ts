import type { Review } from "./review";
import type { DateFormatter } from "../dates/dateFormatter";
import { formatPersonCaption } from "../people/personSummary";
import { formatCount } from "../text/formatText";

export function formatSubjectTitle({ subject, draft }: Review): string {
  if (subject) return subject.type === "new" ? subject.name : subject.person.name;
  const name = draft.extraction?.candidateName;
  return name ? `Which ${name}?` : "Who was it?";
}

export function formatSubjectCaption({ subject, candidates }: Review, formatter: DateFormatter): string {
  if (subject) return subject.type === "new" ? "New person" : formatPersonCaption(subject.person, formatter);
  return candidates.length > 0 ? `${candidates.length} people match` : "No name in this note";
}

/** What the screen reader speaks when Review opens, and after each change of person or details. */
export function formatReviewSummary(review: Review): string {
  const personKind = review.subject?.type === "new" ? ", new person" : "";
  return `Review, ${formatCount(review.details.length, "detail")}: ${formatSubjectTitle(review)}${personKind}`;
}
