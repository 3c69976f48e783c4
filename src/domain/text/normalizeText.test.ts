import { normalizeText } from "./normalizeText";

test.each([
  ["Inês", "ines"],
  ["Łucja", "lucja"],
  ["Bjørn", "bjorn"],
  ["Đức", "duc"],
  ["Ольга", "ольга"],
  ["İpek Işık", "ipek isik"],
  ["Strauß", "strauss"],
  ["Νίκος", "νικοσ"],
  ["O’Brien", "o'brien"],
  ["  Lena \n Fischer\u200E", "lena fischer"],
])("%j normalizes to %j", (text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

test.each(["प्रिया", "がくと", "민준", "андрей"])("the marks of %j are kept", (text) => {
  expect(normalizeText(text)).toBe(text);
});
