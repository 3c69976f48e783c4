import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Extraction } from "@/domain/extraction/extraction";

import { discardDraft, listDrafts } from "./drafts";
import { editReview } from "./reviews";
import { saveNote } from "./saveNote";
import { createTestServices, type TestServices } from "../../../test/support/createTestServices";
import { createReviewDraft, readDraftRows } from "../../../test/support/testDrafts";
import { createTestPerson } from "../../../test/support/testRecords";
import { facts, followUps, groups, notes, people, reminders } from "../database/schema/recordTables";
import { addFact } from "../facts/facts";
import { updateSettings } from "../settings/settings";

const LENA: Partial<Extraction> = {
  candidateName: "Lena",
  birthday: { day: 4, month: 3 },
  howWeMet: "Met at the climbing gym",
  interests: ["ceramics"],
  facts: ["Night nurse"],
  followUps: [{ text: "Send the podcast", dueDate: "2027-01-15" }],
  events: [{ kind: "trip", text: "Flying to Lisbon", date: "2027-01-20" }],
  groupHint: "Climbing",
};

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function readRows(table: SQLiteTable) {
  return services.database.read((db) => db.select().from(table));
}

async function saveExtraction(extraction: Partial<Extraction>) {
  return saveNote(services, await createReviewDraft(services, extraction));
}

test("Save creates the person with their fields and group", async () => {
  await saveExtraction(LENA);

  const [group] = await readRows(groups);
  expect(await readRows(people)).toMatchObject([
    { name: "Lena", birthday: LENA.birthday, howWeMet: LENA.howWeMet, groupIds: [group?.id] },
  ]);
});

test("Save links facts and follow-ups to the note", async () => {
  const { id: noteId } = await saveExtraction(LENA);

  expect(await readRows(facts)).toMatchObject([
    { noteId, kind: "interest", text: "ceramics" },
    { noteId, kind: "story", text: "Night nurse" },
  ]);
  expect(await readRows(followUps)).toMatchObject([{ noteId, text: "Send the podcast" }]);
});

test("Save creates a reminder for each date", async () => {
  await saveExtraction(LENA);

  expect(await readRows(reminders)).toMatchObject([
    { kind: "birthday", eventDate: "2027-03-04" },
    { kind: "trip", eventDate: "2027-01-20" },
    { kind: "followup", eventDate: "2027-01-15" },
  ]);
});

test("details that are repeated in a second note create no second reminder", async () => {
  await saveExtraction(LENA);
  await saveExtraction(LENA);

  expect(await readRows(reminders)).toHaveLength(3);
});

test.each([true, false])("Save tapped twice writes one note when keepAudio=%s", async (keepAudio) => {
  await updateSettings(services, { keepAudio });
  const draftId = await createReviewDraft(services, LENA);

  const [firstNote, secondNote] = await Promise.all([
    saveNote(services, draftId),
    saveNote(services, draftId),
  ]);

  expect(secondNote).toEqual(firstNote);
  expect(await readRows(notes)).toHaveLength(1);
});

test("an invalid detail rolls the whole save back and keeps the draft", async () => {
  await expect(saveExtraction({ ...LENA, facts: ["a".repeat(501)] })).rejects.toThrow("500 characters");

  expect(await readRows(people)).toEqual([]);
  expect(await listDrafts(services)).toHaveLength(1);
});

test("Save requires a person", async () => {
  await expect(saveExtraction({ interests: ["fado"] })).rejects.toThrow("Choose who this note is about.");
});

test("Save with keepAudio off deletes the audio and the draft", async () => {
  await updateSettings(services, { keepAudio: false });

  const note = await saveExtraction(LENA);

  expect(note.audioSizeBytes).toBeNull();
  expect(await services.fileStore.listNames()).toEqual([]);
  expect(await readDraftRows(services)).toEqual([]);
});

test("Discard after Save leaves the saved note's audio", async () => {
  const note = await saveExtraction(LENA);

  await discardDraft(services, note.id);

  expect(await services.fileStore.listNames()).toEqual([`${note.id}.m4a`]);
});

test("Save adds to the person's groups", async () => {
  const { groupIds } = await createTestPerson(services, { name: "Lena", groupNames: ["Work"] });

  await saveExtraction(LENA);

  expect(await readRows(people)).toMatchObject([{ groupIds: [...groupIds, expect.any(String)] }]);
});

test("a birthday spoken without a year keeps the stored year", async () => {
  await createTestPerson(services, { name: "Lena", birthday: { day: 4, month: 3, year: 1991 } });

  await saveExtraction(LENA);

  expect(await readRows(people)).toMatchObject([{ birthday: { year: 1991 } }]);
});

test("the stored how-we-met text is kept by default", async () => {
  await createTestPerson(services, { name: "Lena", howWeMet: "Met at school" });

  await saveExtraction(LENA);

  expect(await readRows(people)).toMatchObject([{ howWeMet: "Met at school" }]);
});

test("an accepted change replaces the stored how-we-met text", async () => {
  await createTestPerson(services, { name: "Lena", howWeMet: "Met at school" });
  const draftId = await createReviewDraft(services, LENA);

  await editReview(services, draftId, { type: "chooseReplacement", kind: "howWeMet", isAccepted: true });
  await saveNote(services, draftId);

  expect(await readRows(people)).toMatchObject([{ howWeMet: LENA.howWeMet }]);
});

test("a story that was already added by hand is not saved again", async () => {
  const { id: personId } = await createTestPerson(services, { name: "Lena" });
  await addFact(services, { personId, noteId: null, kind: "detail", text: "night nurse" });

  await saveNote(services, await createReviewDraft(services, { facts: ["Night nurse"] }, personId));

  expect(await readRows(facts)).toMatchObject([{ text: "night nurse" }]);
});
