import { isProfileDetail, isSameDetail, type ProfileDetail, type ReviewDetail } from "./reviewDetail";

export type PersonChoice = { type: "existing"; personId: string } | { type: "new"; name: string };

/** An addition has no `previous`, and a removal has no `next`. */
export interface DetailEdit {
  previous: ReviewDetail | null;
  next: ReviewDetail | null;
}

/** The user's manual changes. They are stored apart from the extraction, so they apply to a new one too. */
export interface ReviewEdits {
  personChoice: PersonChoice | null;
  /** Oldest first. */
  detailEdits: DetailEdit[];
  /** Whether a detail replaces the person's stored value, where the user has decided it. */
  replacementChoices: Partial<Record<ProfileDetail["kind"], boolean>>;
}

export type ReviewAction =
  | { type: "choosePerson"; choice: PersonChoice }
  | ({ type: "editDetail" } & DetailEdit)
  | { type: "chooseReplacement"; kind: ProfileDetail["kind"]; isAccepted: boolean };

export const NO_REVIEW_EDITS: ReviewEdits = { personChoice: null, detailEdits: [], replacementChoices: {} };

export function reduceReviewEdits(edits: ReviewEdits, action: ReviewAction): ReviewEdits {
  switch (action.type) {
    case "choosePerson":
      return { ...edits, personChoice: action.choice, replacementChoices: {} };
    case "chooseReplacement":
      return {
        ...edits,
        replacementChoices: { ...edits.replacementChoices, [action.kind]: action.isAccepted },
      };
    case "editDetail": {
      const { previous, next } = action;
      const nextEdits = { ...edits, detailEdits: [...edits.detailEdits, { previous, next }] };
      if (!next || !isProfileDetail(next)) return nextEdits;
      return reduceReviewEdits(nextEdits, { type: "chooseReplacement", kind: next.kind, isAccepted: true });
    }
  }
}

function isSupersededBy(detail: ReviewDetail, next: ReviewDetail): boolean {
  return isProfileDetail(next) ? detail.kind === next.kind : isSameDetail(detail, next);
}

function applyDetailEdit(details: ReviewDetail[], { previous, next }: DetailEdit): ReviewDetail[] {
  const target = previous && details.find((detail) => isSameDetail(detail, previous));
  if (!next) return details.filter((detail) => detail !== target);
  const editedDetails = target
    ? details.map((detail) => (detail === target ? next : detail))
    : [...details, next];
  return editedDetails.filter((detail) => detail === next || !isSupersededBy(detail, next));
}

export function applyDetailEdits(details: ReviewDetail[], edits: readonly DetailEdit[]): ReviewDetail[] {
  return edits.reduce(applyDetailEdit, details);
}
