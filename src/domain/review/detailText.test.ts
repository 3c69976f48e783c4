import { formatReminderCaption } from "./detailText";
import type { ReviewDetail } from "./reviewDetail";
import { createDateFormatter } from "../dates/dateFormatter";

const NOW = new Date("2027-01-09T18:00");
const SETTINGS = { birthdayLeadDays: 1, reminderTime: "09:00" } as const;
const formatter = createDateFormatter("en-GB", true, "2027-01-09");

test.each<[ReviewDetail, string | null]>([
  [{ kind: "birthday", birthday: { day: 4, month: 3 } }, "Reminder on 3 Mar"],
  [{ kind: "trip", text: "Flying", date: "2027-01-10" }, "Reminder on 10 Jan"],
  [{ kind: "followup", text: "Call", date: "2027-01-15" }, "Reminder on 15 Jan"],
  [{ kind: "followup", text: "Call", date: "2027-01-08" }, "That day has passed, so no notification"],
  [{ kind: "followup", text: "Call", date: null }, null],
])("on the evening of 9 January, %j has the caption %j", (detail, expectedCaption) => {
  expect(formatReminderCaption(detail, SETTINGS, NOW, formatter)).toBe(expectedCaption);
});
