import { findMergeConflicts, type MergeChoices } from "@/domain/people/personMerge";
import { getPhotoFileName } from "@/domain/records/mediaFiles";

import { mergePeople } from "./mergePeople";
import { getPersonDetail } from "./personDetail";
import { createTestServices } from "../../../test/support/createTestServices";
import { createReviewDraft } from "../../../test/support/testDrafts";
import {
  createTestFollowUp,
  createTestNote,
  createTestPerson,
  createTestReminder,
} from "../../../test/support/testRecords";
import { updateFollowUp } from "../followUps/followUps";
import { getReview } from "../notes/reviews";
import { choosePhoto } from "../photos/photos";

type PersonOptions = Partial<Parameters<typeof createTestPerson>[1]>;

async function createDuplicates(saraOptions: PersonOptions = {}, sarahOptions: PersonOptions = {}) {
  const services = await createTestServices();
  const sara = await createTestPerson(services, { name: "Sara", ...saraOptions });
  const sarah = await createTestPerson(services, { name: "Sarah", ...sarahOptions });

  async function mergeDuplicates(choices: MergeChoices = {}) {
    const mergedId = await mergePeople(services, { personId: sara.id, otherPersonId: sarah.id, choices });
    return (await getPersonDetail(services, mergedId))!;
  }

  async function findConflicts() {
    return findMergeConflicts([
      (await getPersonDetail(services, sara.id))!,
      (await getPersonDetail(services, sarah.id))!,
    ]);
  }

  return { services, sara, sarah, mergeDuplicates, findConflicts };
}

test("Sara (12 Aug, 2 notes) and Sarah (12 Aug 1993, 3 notes) become one complete person", async () => {
  const { services, sara, sarah, mergeDuplicates } = await createDuplicates(
    { birthday: { day: 12, month: 8 }, groupNames: ["Climbing"] },
    { birthday: { day: 12, month: 8, year: 1993 }, groupNames: ["Work"] },
  );
  for (const { id } of [sara, sara, sarah, sarah, sarah]) await createTestNote(services, { personId: id });

  const merged = await mergeDuplicates();

  expect(merged.person.birthday).toEqual({ day: 12, month: 8, year: 1993 });
  expect(merged.notes).toHaveLength(5);
  expect(merged.groups).toMatchObject([{ name: "Climbing" }, { name: "Work" }]);
  expect(merged.reminders).toMatchObject([{ kind: "birthday" }]);
});

test.each(["smaller", "greater"])(
  "the smaller id remains when the merge starts from the %s one",
  async (start) => {
    const { services, sara, sarah } = await createDuplicates();
    const [smallerId, greaterId] = sara.id < sarah.id ? [sara.id, sarah.id] : [sarah.id, sara.id];
    const [personId, otherPersonId] = start === "smaller" ? [smallerId, greaterId] : [greaterId, smallerId];

    const mergedId = await mergePeople(services, { personId, otherPersonId, choices: {} });

    expect(mergedId).toBe(smallerId);
    expect(await getPersonDetail(services, greaterId)).toBeNull();
  },
);

test("a missing value or birth year is not a conflict", async () => {
  const { findConflicts } = await createDuplicates(
    { birthday: { day: 12, month: 8 }, nickname: "Sas" },
    { birthday: { day: 12, month: 8, year: 1993 } },
  );

  expect(await findConflicts()).toEqual(["name"]);
});

test("different birth years are a conflict", async () => {
  const { findConflicts } = await createDuplicates(
    { birthday: { day: 12, month: 8, year: 1992 } },
    { birthday: { day: 12, month: 8, year: 1993 } },
  );

  expect(await findConflicts()).toContain("birthday");
});

test("a value that only one of the two has is kept", async () => {
  const { mergeDuplicates } = await createDuplicates({ nickname: "Sas" }, { howWeMet: "At work" });

  expect((await mergeDuplicates()).person).toMatchObject({ nickname: "Sas", howWeMet: "At work" });
});

test("the one birthday reminder follows the chosen birthday", async () => {
  const { sarah, mergeDuplicates } = await createDuplicates(
    { birthday: { day: 12, month: 8 } },
    { birthday: { day: 8, month: 12 } },
  );

  const merged = await mergeDuplicates({ birthday: sarah.id });

  expect(merged.scheduledReminders).toMatchObject([{ kind: "birthday", occurrenceDate: "2027-12-08" }]);
});

test("a fact that both have is kept once", async () => {
  const { mergeDuplicates } = await createDuplicates(
    { interests: ["fado", "ceramics"] },
    { interests: ["Fado"], facts: ["night nurse"] },
  );

  const { facts } = await mergeDuplicates();

  expect(facts.map(({ text }) => text.toLowerCase()).sort()).toEqual(["ceramics", "fado", "night nurse"]);
});

test("the follow-ups and trips of both stay scheduled", async () => {
  const { services, sara, sarah, mergeDuplicates } = await createDuplicates();
  for (const { id: personId, name } of [sara, sarah]) {
    await createTestFollowUp(services, { personId, text: `Call ${name}`, dueDate: "2027-01-15" });
    await createTestReminder(services, {
      personId,
      kind: "trip",
      title: `${name} flies`,
      eventDate: "2027-01-20",
    });
  }

  const { scheduledReminders } = await mergeDuplicates();

  expect(scheduledReminders.map(({ kind }) => kind)).toEqual(["followup", "followup", "trip", "trip"]);
});

test("a follow-up and a trip that both have are scheduled once", async () => {
  const { services, sara, sarah, mergeDuplicates } = await createDuplicates();
  for (const { id: personId } of [sara, sarah]) {
    await createTestFollowUp(services, { personId, text: "Call", dueDate: "2027-01-15" });
    await createTestReminder(services, { personId, kind: "trip", title: "Lisbon", eventDate: "2027-01-20" });
  }

  const { scheduledReminders } = await mergeDuplicates();

  expect(scheduledReminders.map(({ kind }) => kind)).toEqual(["followup", "trip"]);
});

test("an open follow-up is not a duplicate of a completed one", async () => {
  const { services, sara, sarah, mergeDuplicates } = await createDuplicates();
  await createTestFollowUp(services, { personId: sara.id, text: "Call" });
  const { id } = await createTestFollowUp(services, { personId: sarah.id, text: "Call" });
  await updateFollowUp(services, { id, done: true });

  expect((await mergeDuplicates()).followUps).toHaveLength(2);
});

test("a draft about either person is about the merged person", async () => {
  const { services, sara, sarah, mergeDuplicates } = await createDuplicates();
  const saraDraftId = await createReviewDraft(services, { candidateName: "Tom" }, sara.id);
  const sarahDraftId = await createReviewDraft(services, { candidateName: "Tom" }, sarah.id);

  const { person } = await mergeDuplicates();

  const expectedReview = { subject: { person: { id: person.id } } };
  expect(await getReview(services, saraDraftId)).toMatchObject(expectedReview);
  expect(await getReview(services, sarahDraftId)).toMatchObject(expectedReview);
});

test("only the chosen keep-in-touch interval remains", async () => {
  const { services, sara, sarah, mergeDuplicates } = await createDuplicates();
  const fields = { kind: "keepInTouch", eventDate: "2027-01-09" } as const;
  await createTestReminder(services, { ...fields, personId: sara.id, keepInTouchInterval: "month" });
  await createTestReminder(services, { ...fields, personId: sarah.id, keepInTouchInterval: "sixMonths" });

  const merged = await mergeDuplicates({ keepInTouchInterval: sarah.id });

  expect(merged.reminders).toMatchObject([{ keepInTouchInterval: "sixMonths" }]);
});

test("only the chosen photo remains", async () => {
  const { services, sara, sarah, mergeDuplicates } = await createDuplicates();
  services.photoPicker.nextPhoto = Uint8Array.of(1);
  await choosePhoto(services, { personId: sara.id, source: "library" });
  services.photoPicker.nextPhoto = Uint8Array.of(2, 2);
  await choosePhoto(services, { personId: sarah.id, source: "library" });

  const { photos } = await mergeDuplicates({ photoId: sarah.id });

  expect(photos).toMatchObject([{ sizeBytes: 2 }]);
  expect(await services.fileStore.listNames()).toEqual([getPhotoFileName(photos[0]!.id)]);
});
