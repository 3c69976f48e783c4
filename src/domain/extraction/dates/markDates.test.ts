import { markDates } from "./markDates";
import { mergeRestatedDates } from "./mergeRestatedDates";
import type { ExtractionInput } from "../extraction";
import { tokenize } from "../text/tokenize";

const SATURDAY = "2027-01-09";

function resolveDates(transcript: string, overrides: Partial<ExtractionInput> = {}) {
  const tokens = markDates(tokenize(transcript), { transcript, recordedOn: SATURDAY, ...overrides });
  return mergeRestatedDates(tokens).flatMap(({ date }) => date?.futureDate ?? []);
}

test.each([
  ["the twenty-first", "2027-01-21"],
  ["the 9th", "2027-01-09"],
  ["the 8th", "2027-02-08"],
  ["4th of March", "2027-03-04"],
  ["may two", "2027-05-02"],
  ["Sept. 3", "2027-09-03"],
  ["January 2nd", "2028-01-02"],
  ["February 29th", "2028-02-29"],
  ["June fifth nineteen ninety one", "1991-06-05"],
  ["the third of May two thousand and four", "2004-05-03"],
  ["March 4, 1991", "1991-03-04"],
  ["2027-03-04", "2027-03-04"],
  ["the 20th of next month", "2027-02-20"],
  ["the first Friday of July", "2027-07-02"],
  ["the last Monday in May", "2027-05-31"],
  ["from the 3rd to the 10th of May", "2027-05-03"],
  ["May 3-10", "2027-05-03"],
  ["New Year's Eve", "2027-12-31"],
  ["tonight", "2027-01-09"],
  ["the day after tomorrow", "2027-01-11"],
  ["Saturday", "2027-01-16"],
  ["next Friday", "2027-01-15"],
  ["Tuesday next week", "2027-01-12"],
  ["a week on Tuesday", "2027-01-19"],
  ["Friday, January 22nd", "2027-01-22"],
  ["in a fortnight", "2027-01-23"],
  ["in a couple of months", "2027-03-09"],
  ["in a week and a half", "2027-01-19"],
  ["in 48 hours", "2027-01-11"],
  ["next week", "2027-01-11"],
  ["this weekend", "2027-01-09"],
  ["in June", "2027-06-01"],
  ["in January", "2027-01-09"],
  ["the end of the month", "2027-01-31"],
  ["May 15th, wait no, the 16th", "2027-05-16"],
  ["May 14th, sorry, 24th", "2027-05-24"],
  ["from the 13th to the 20th", "2027-01-13"],
  ["pushed from October 12th to November 9th", "2027-11-09"],
  ["it's not May 20th any more, it's the 10th of June", "2027-06-10"],
  ["the nineteenth. September nineteenth", "2027-09-19"],
  ["the fourteenth. Of December", "2027-12-14"],
  ["twenty-seventh of the sixth", "2027-06-27"],
  ["in August, day nine", "2027-08-09"],
  ["Tuesday, not Wednesday", "2027-01-12"],
])('resolves "%s" to %s', (phrase, expectedDate) => {
  expect(resolveDates(phrase)).toEqual([expectedDate]);
});

test('resolves "the 31st" in a 30-day month to the next month', () => {
  expect(resolveDates("the 31st", { recordedOn: "2027-04-10" })).toEqual(["2027-05-31"]);
});

test.each([
  ["en-US", "2027-03-04"],
  ["en-GB", "2027-04-03"],
])("reads 3/4/2027 in the order of %s", (locale, expectedDate) => {
  expect(resolveDates("3/4/2027", { locale })).toEqual([expectedDate]);
});

test.each([
  "February 31st",
  "for the first time",
  "on the third floor",
  "she may come",
  "Met April",
  "we sat in the sun",
  "the Christmas party",
  "Christmas music",
  "first time in three years",
  "born on a Friday",
])('finds no date in "%s"', (phrase) => {
  expect(resolveDates(phrase)).toEqual([]);
});
