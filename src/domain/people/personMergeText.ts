import { getMergeValues, type MergeField } from "./personMerge";
import type { PersonRecords } from "./personRecords";
import type { DateFormatter } from "../dates/dateFormatter";
import { KEEP_IN_TOUCH_LABELS } from "../reminders/reminderText";

export const MERGE_QUESTIONS: Record<MergeField, string> = {
  name: "Which name?",
  nickname: "Which nickname?",
  birthday: "Which birthday?",
  howWeMet: "How did you meet?",
  photoId: "Which photo?",
  keepInTouchInterval: "Keep in touch how often?",
  remindersPaused: "Reminders on or paused?",
};

/** Returns one person's answer to the question about `field`, or an empty string when they have no value. */
export function formatMergeOption(
  field: MergeField,
  records: PersonRecords,
  formatter: DateFormatter,
): string {
  const { name, nickname, birthday, howWeMet, keepInTouchInterval, remindersPaused } =
    getMergeValues(records);
  const options: Record<MergeField, string | null> = {
    name,
    nickname,
    birthday: birthday && formatter.formatBirthday(birthday),
    howWeMet,
    photoId: `Photo of ${name}`,
    keepInTouchInterval: keepInTouchInterval && KEEP_IN_TOUCH_LABELS[keepInTouchInterval],
    remindersPaused: remindersPaused ? "Paused" : "On",
  };
  return options[field] ?? "";
}
