import fc from "fast-check";

import { mergeRecordVersions } from "./mergeRecordVersions";
import type { RecordFields, TypedRecord } from "../records/records";
import { createFirstVersion, createNextVersion } from "../records/recordVersions";

const ID = "00000000-0000-4000-8000-000000000001";
const PERSON_FIELDS = {
  name: "Lena",
  nickname: "Leni",
  birthday: null,
  howWeMet: null,
  groupIds: [],
  remindersPaused: false,
};

function createGroupVersion(name: string, updatedAt: number): TypedRecord {
  return { type: "group", record: { ...createFirstVersion("group", ID, { name }, 0), updatedAt } };
}

function createPersonVersion(changes: Partial<RecordFields<"person">>, updatedAt: number): TypedRecord {
  const firstVersion = createFirstVersion("person", ID, PERSON_FIELDS, 0);
  return { type: "person", record: createNextVersion<"person">(firstVersion, changes, updatedAt) };
}

const textArbitrary = fc.constantFrom("a", "b");
const personArbitrary = fc
  .tuple(fc.record({ name: textArbitrary, howWeMet: textArbitrary }, { requiredKeys: [] }), fc.nat(3))
  .map(([changes, updatedAt]) => createPersonVersion(changes, updatedAt));

test("the newest version wins", () => {
  const remote = createGroupVersion("Office", 2);

  expect(mergeRecordVersions(createGroupVersion("Work", 1), remote)).toBe(remote);
});

test("a tie selects the same version on both devices", () => {
  const [left, right] = [createGroupVersion("Office", 1), createGroupVersion("Work", 1)];

  expect(mergeRecordVersions(left, right)).toBe(mergeRecordVersions(right, left));
});

test("a cleared field survives a later edit of another field", () => {
  const merged = mergeRecordVersions(
    createPersonVersion({ nickname: null }, 1),
    createPersonVersion({ howWeMet: "Climbing" }, 2),
  );

  expect(merged.record).toMatchObject({ nickname: null, howWeMet: "Climbing", updatedAt: 2 });
});

test("local itself is returned when remote adds nothing", () => {
  const local = createPersonVersion({ name: "Helena" }, 2);

  expect(mergeRecordVersions(local, createPersonVersion({ name: "Elena" }, 1))).toBe(local);
});

test("the order of merging does not affect the result", () => {
  const property = fc.property(personArbitrary, personArbitrary, personArbitrary, (first, second, third) => {
    expect(mergeRecordVersions(mergeRecordVersions(first, second), third)).toEqual(
      mergeRecordVersions(mergeRecordVersions(third, second), first),
    );
  });

  fc.assert(property, { seed: 1 });
});
