import { chooseLocale } from "./chooseLocale";

const INSTALLED_LOCALES = [
  "cmn-Hans-CN",
  "cmn-Hant-TW",
  "de-AT",
  "de-DE",
  "en-AU",
  "en-GB",
  "en-US",
  "pt-BR",
];

test.each([
  ["the same region", "en-GB", "en-GB"],
  ["the same region in another notation", "en_gb", "en-GB"],
  ["American English for an English variant without a model", "en-DE", "en-US"],
  ["the language's own region", "de-CH", "de-DE"],
  ["the only installed variant", "pt-PT", "pt-BR"],
  ["Android's name for Mandarin", "zh-Hant-TW", "cmn-Hant-TW"],
  ["no other language", "fr-FR", null],
])("chooseLocale chooses %s", (_title, requestedLocale, expectedLocale) => {
  expect(chooseLocale(requestedLocale, INSTALLED_LOCALES)).toBe(expectedLocale);
});
