/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { addCalendarDays, countDaysBetween, toCalendarDate, toLocalInstant } from "./calendarDate";
import { setTimeZone } from "../../../test/support/timeZone";

describe.each([
  { timeZone: "America/Los_Angeles", expectedInstant: "2027-01-09T17:00:00.000Z" },
  { timeZone: "Europe/Berlin", expectedInstant: "2027-01-09T08:00:00.000Z" },
  { timeZone: "Pacific/Auckland", expectedInstant: "2027-01-08T20:00:00.000Z" },
])("in $timeZone", ({ timeZone, expectedInstant }) => {
  beforeEach(() => setTimeZone(timeZone));

  test("toLocalInstant applies the zone's offset", () => {
    expect(toLocalInstant("2027-01-09", "09:00").toISOString()).toBe(expectedInstant);
  });

  test.each(["00:00", "23:59"])("toCalendarDate keeps the local date at %s", (time) => {
    expect(toCalendarDate(toLocalInstant("2027-12-31", time))).toBe("2027-12-31");
  });

  test("adding one day 365 times crosses both daylight-saving changes and ends a year later", () => {
    let date = "2027-01-09";
    for (let index = 0; index < 365; index++) date = addCalendarDays(date, 1);

    expect(date).toBe("2028-01-09");
  });

  test("countDaysBetween counts whole days across a daylight-saving change", () => {
    expect(countDaysBetween("2027-03-01", "2027-05-01")).toBe(61);
  });
});
