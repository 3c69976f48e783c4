import { describeDictationLocale, formatLocaleName } from "./dictationLanguages";

test.each([
  ["en-GB", "English (United Kingdom)"],
  ["de", "German"],
  ["es-419", "Spanish (Latin America)"],
  ["cmn-Hant-TW", "Chinese (Taiwan)"],
  ["qaa-GB", "qaa-GB"],
])("formatLocaleName names %s as %s", (locale, expectedName) => {
  expect(formatLocaleName(locale)).toBe(expectedName);
});

test("describeDictationLocale names the installed variant that will be used", () => {
  expect(describeDictationLocale("en-DE", ["en-US"])).toBe("English (United States)");
});

test("describeDictationLocale reports a language without a model", () => {
  expect(describeDictationLocale("fr-FR", ["en-US"])).toBe("French (France) isn’t on this phone");
});
