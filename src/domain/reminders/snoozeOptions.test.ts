import { getSnoozeOptions } from "./snoozeOptions";

const advanceReminder = { occurrenceDate: "2027-01-20", reminderDate: "2027-01-19" };

test("an advance reminder can be moved to the day of its event", () => {
  expect(getSnoozeOptions(advanceReminder, "2027-01-19")).toContain("eventDay");
});

test("the day of the event is not offered once it has begun", () => {
  expect(getSnoozeOptions(advanceReminder, "2027-01-20")).toEqual(["day", "week"]);
});

test("the day of the event is not offered for a reminder that is due on it", () => {
  const reminder = { occurrenceDate: "2027-01-20", reminderDate: "2027-01-20" };

  expect(getSnoozeOptions(reminder, "2027-01-09")).toEqual(["day", "week"]);
});
