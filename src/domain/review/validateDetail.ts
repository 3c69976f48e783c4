import type { ReviewDetail } from "./reviewDetail";
import type { CalendarDate } from "../dates/calendarDate";
import {
  factTextSchema,
  groupNameSchema,
  howWeMetSchema,
  interestSchema,
  nicknameSchema,
  reminderTitleSchema,
} from "../inputSchemas";
import { validateBirthday } from "../people/validateBirthday";

export const DETAIL_TEXT_SCHEMAS = {
  nickname: nicknameSchema,
  howWeMet: howWeMetSchema,
  interest: interestSchema,
  trip: reminderTitleSchema,
  milestone: reminderTitleSchema,
  followup: reminderTitleSchema,
  fact: factTextSchema,
  group: groupNameSchema,
};

/** Returns why Save would reject an extracted detail, or null when it is valid. */
export function validateDetail(detail: ReviewDetail, today: CalendarDate): string | null {
  if (detail.kind === "birthday") return validateBirthday(detail.birthday, today)?.message ?? null;
  return DETAIL_TEXT_SCHEMAS[detail.kind].safeParse(detail.text).error?.issues[0]?.message ?? null;
}
