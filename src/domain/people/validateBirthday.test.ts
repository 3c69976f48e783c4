import { validateBirthday } from "./validateBirthday";

const TODAY = "2027-01-09";

test("29 February is valid without a year", () => {
  expect(validateBirthday({ day: 29, month: 2 }, TODAY)).toBeNull();
});

test.each([
  [{ day: 31, month: 2 }, "February has at most 29 days."],
  [{ day: 29, month: 2, year: 1997 }, "February 1997 had only 28 days."],
  [{ day: 10, month: 1, year: 2027 }, "That date is still in the future."],
  [{ day: 4, month: 3, year: 91 }, "Enter a four-digit year from 1900, or leave it empty."],
  [{ day: NaN, month: 3 }, "Enter the day of the month."],
])("%j is rejected with %j", (birthday, expectedMessage) => {
  expect(validateBirthday(birthday, TODAY)?.message).toBe(expectedMessage);
});
