import { type ContactDetails, sanitizeContact } from "./contactDetails";

function sanitizeFields(fields: Partial<ContactDetails>) {
  return sanitizeContact(
    { id: "1", name: "Lena", nickname: null, birthday: null, photoUri: null, ...fields },
    "2027-01-09",
  );
}

test.each([
  ["the placeholder 1604", { day: 19, month: 7, year: 1604 }],
  ["a future year", { day: 19, month: 7, year: 2027 }],
  ["a year without 29 February", { day: 29, month: 2, year: 1991 }],
])("a birthday in %s keeps its day and month only", (_description, birthday) => {
  expect(sanitizeFields({ birthday })?.birthday).toStrictEqual({ day: birthday.day, month: birthday.month });
});

test.each([
  { day: 31, month: 2 },
  { day: 0, month: 3 },
  { day: 4, month: 13 },
  { day: NaN, month: NaN },
])("the invalid birthday $day/$month is dropped", (birthday) => {
  expect(sanitizeFields({ birthday })).toMatchObject({ name: "Lena", birthday: null });
});

test("an over-long name is cut to 80 code points", () => {
  expect(sanitizeFields({ name: "😀".repeat(81) })?.name).toBe("😀".repeat(80));
});

test("the nickname replaces an empty name", () => {
  expect(sanitizeFields({ name: " ", nickname: "Leni" })).toMatchObject({ name: "Leni", nickname: null });
});

test("a contact with only invisible characters for a name is omitted", () => {
  expect(sanitizeFields({ name: "\u200E " })).toBeNull();
});
