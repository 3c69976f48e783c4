import { isProfileDetail, isSameDetail, type ProfileDetail, type ReviewDetail } from "./reviewDetail";
import type { ReviewEdits } from "./reviewEdits";
import { areBirthdaysCompatible, type Birthday } from "../people/birthday";
import type { Person } from "../records/records";

type Profile = Pick<Person, ProfileDetail["kind"]>;

/** A detail that contradicts the person's stored value. */
export interface ProfileChange {
  stored: ProfileDetail;
  proposed: ProfileDetail;
  isAccepted: boolean;
}

function getStoredDetail(profile: Profile, kind: ProfileDetail["kind"]): ProfileDetail | null {
  if (kind === "birthday") return profile.birthday && { kind, birthday: profile.birthday };
  const text = profile[kind];
  return text === null ? null : { kind, text };
}

function areDetailsCompatible(stored: ProfileDetail, proposed: ProfileDetail): boolean {
  return stored.kind === "birthday" && proposed.kind === "birthday"
    ? areBirthdaysCompatible(stored.birthday, proposed.birthday)
    : isSameDetail(stored, proposed);
}

export function findProfileChanges(
  profile: Profile,
  details: readonly ReviewDetail[],
  choices: ReviewEdits["replacementChoices"],
): ProfileChange[] {
  return details.filter(isProfileDetail).flatMap((proposed) => {
    const stored = getStoredDetail(profile, proposed.kind);
    if (!stored || areDetailsCompatible(stored, proposed)) return [];
    // "Met Lena at the café" usually describes the latest meeting with a known person, not the first.
    const isAccepted = choices[proposed.kind] ?? proposed.kind !== "howWeMet";
    return [{ stored, proposed, isAccepted }];
  });
}

/** A birthday without a year keeps the stored year when the day and month agree. */
function mergeBirthday(stored: Birthday | null, proposed: Birthday): Birthday {
  return stored && proposed.year === undefined && areBirthdaysCompatible(stored, proposed)
    ? stored
    : proposed;
}

/** Returns the person's fields that `details` set. */
export function getProfileFields(
  details: readonly ReviewDetail[],
  storedBirthday: Birthday | null,
): Partial<Profile> {
  const fields: Partial<Profile> = {};
  for (const detail of details.filter(isProfileDetail)) {
    if (detail.kind === "birthday") fields.birthday = mergeBirthday(storedBirthday, detail.birthday);
    else fields[detail.kind] = detail.text;
  }
  return fields;
}
