import { getGivenName, getInitials } from "./names";

test.each([
  ["Lena", "L"],
  ["Amara Ngozi Okafor", "AO"],
  ["Dr. Noor Haddad", "NH"],
  ["🧗 lena", "L"],
  ["王小明", "王"],
  ["🧗", "🧗"],
])("the initials of %j are %j", (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test("a title is not a given name", () => {
  expect(getGivenName("Aunt June Park")).toBe("June");
});
