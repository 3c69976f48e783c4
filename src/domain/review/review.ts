import { uniqWith } from "es-toolkit";

import { findProfileChanges, type ProfileChange } from "./profileChanges";
import { isSameDetail, listExtractedDetails, type ReviewDetail } from "./reviewDetail";
import { applyDetailEdits } from "./reviewEdits";
import type { NoteDraft } from "../notes/noteDraft";
import type { PersonMatches } from "../people/matchPeople";
import type { PersonSummary } from "../people/personSummary";

/** The person whom the note is about. */
export type ReviewSubject = { type: "existing"; person: PersonSummary } | { type: "new"; name: string };

/** What Review shows, and Save writes. */
export interface Review {
  draft: NoteDraft;
  /** Null until the user chooses, when the note holds no name or several people match. */
  subject: ReviewSubject | null;
  /** The people that the user can choose with one tap. */
  candidates: PersonSummary[];
  /** Without the details of declined changes. */
  details: ReviewDetail[];
  profileChanges: ProfileChange[];
}

/** Returns the id of the person whom the user picked, in Review or with "Record about". */
export function getChosenPersonId({
  edits: { personChoice },
  preselectedPersonId,
}: NoteDraft): string | null {
  if (!personChoice) return preselectedPersonId;
  return personChoice.type === "existing" ? personChoice.personId : null;
}

function resolveSubject(
  { edits, extraction }: NoteDraft,
  chosenPerson: PersonSummary | null,
  { exact, similar }: PersonMatches,
): Pick<Review, "subject" | "candidates"> {
  if (edits.personChoice?.type === "new") return { subject: edits.personChoice, candidates: [] };
  if (chosenPerson) return { subject: { type: "existing", person: chosenPerson }, candidates: [] };
  if (exact.length > 1) return { subject: null, candidates: exact };
  if (exact[0]) return { subject: { type: "existing", person: exact[0] }, candidates: [] };
  const name = extraction?.candidateName;
  return { subject: name ? { type: "new", name } : null, candidates: similar };
}

/** `chosenPerson` is the person of `getChosenPersonId`, and `matches` are those of the extracted name. */
export function buildReview(
  draft: NoteDraft,
  chosenPerson: PersonSummary | null,
  matches: PersonMatches,
): Review {
  const { subject, candidates } = resolveSubject(draft, chosenPerson, matches);
  const extractedDetails = draft.extraction
    ? uniqWith(listExtractedDetails(draft.extraction), isSameDetail)
    : [];
  const editedDetails = applyDetailEdits(extractedDetails, draft.edits.detailEdits);
  const profileChanges =
    subject?.type === "existing"
      ? findProfileChanges(subject.person, editedDetails, draft.edits.replacementChoices)
      : [];
  const details = editedDetails.filter((detail) =>
    profileChanges.every(({ proposed, isAccepted }) => isAccepted || proposed !== detail),
  );
  return { draft, subject, candidates, details, profileChanges };
}

/** Returns the name for a one-tap "New person", or null when Review has no reason to offer one. */
export function getNewPersonOffer({ draft, subject }: Review): string | null {
  if (subject?.type === "new" || subject?.person.id === getChosenPersonId(draft)) return null;
  return draft.extraction?.candidateName ?? null;
}
