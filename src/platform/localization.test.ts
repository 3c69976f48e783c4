import { type Calendar, getCalendars, getLocales, type Locale } from "expo-localization";

import { localization } from "./localization";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function setCalendar(timeZone: string, uses24hourClock: boolean) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone, uses24hourClock } as Calendar]);
}

beforeEach(() => {
  jest
    .mocked(getLocales)
    .mockReturnValue([{ languageTag: "de-CH" } as Locale, { languageTag: "en-GB" } as Locale]);
  setCalendar("Europe/Zurich", true);
});

test("the locale is the first preferred language", () => {
  expect(localization.getLocaleInfo().locale).toBe("de-CH");
});

test("a change to the system's settings shows in the next call", () => {
  localization.getLocaleInfo();

  setCalendar("America/New_York", false);

  expect(localization.getLocaleInfo()).toMatchObject({
    timeZone: "America/New_York",
    uses24HourClock: false,
  });
});
