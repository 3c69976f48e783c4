import { formatNotificationText } from "./notificationText";
import { formatInterests, formatReminderDates, formatReminderTitle } from "./reminderText";
import { createDateFormatter } from "../dates/dateFormatter";

const TODAY = "2027-01-09";
const person = { id: "1", name: "Tomás Reyes", birthday: { day: 10, month: 1, year: 1993 } };
const birthday = { kind: "birthday", title: "", occurrenceDate: "2027-01-10", person } as const;
const trip = { kind: "trip", title: "Flying to Lisbon", occurrenceDate: "2027-01-20", person } as const;

test.each([
  { today: "2027-01-03", expectedTitle: "Turns 34" },
  { today: "2027-01-09", expectedTitle: "Turns 34 tomorrow" },
  { today: "2027-01-10", expectedTitle: "Turns 34 today" },
  { today: "2027-01-11", expectedTitle: "Turned 34 yesterday" },
])("a birthday's title on $today is $expectedTitle", ({ today, expectedTitle }) => {
  expect(formatReminderTitle(birthday, today)).toBe(expectedTitle);
});

test.each([
  { occurrenceDate: "2027-01-09", reminderDate: "2027-01-09", expectedText: "" },
  { occurrenceDate: "2027-01-10", reminderDate: "2027-01-09", expectedText: "tomorrow" },
  { occurrenceDate: "2027-01-09", reminderDate: "2027-01-10", expectedText: "today · reminder tomorrow" },
  { occurrenceDate: "2027-01-14", reminderDate: "2027-01-13", expectedText: "Thu · reminder Wed" },
  { occurrenceDate: "2027-01-15", reminderDate: "2027-01-15", expectedText: "Fri 15 Jan" },
  { occurrenceDate: "2027-01-20", reminderDate: "2027-01-19", expectedText: "20 Jan · reminder 19 Jan" },
])(
  "an event on $occurrenceDate, due on $reminderDate, reads '$expectedText'",
  ({ expectedText, ...dates }) => {
    const text = formatReminderDates({ ...trip, ...dates }, TODAY, createDateFormatter("en-GB", true, TODAY));

    expect(text.replaceAll("\u00a0", " ")).toBe(expectedText);
  },
);

test("formatInterests names at most three", () => {
  expect(formatInterests(["vinyl", "fado", "chess", "judo"])).toBe("Into vinyl, fado and chess");
});

test.each([
  { fireDate: "2027-01-19", expectedBody: "Tomorrow. You could wish them a good trip." },
  { fireDate: "2027-01-26", expectedBody: "6 days ago. You could ask how it went." },
])("a trip's notification on $fireDate is worded for that day", ({ fireDate, expectedBody }) => {
  expect(formatNotificationText(trip, [], fireDate)).toEqual({
    title: "Tomás: Flying to Lisbon",
    body: expectedBody,
  });
});
