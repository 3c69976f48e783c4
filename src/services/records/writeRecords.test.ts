import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { getErrorMessage } from "@/domain/errors";
import { getAudioFileName } from "@/domain/records/mediaFiles";

import { findRecords, getRecord } from "./readRecords";
import { writeRecords } from "./writeRecords";
import { createTestAdapters } from "../../../test/support/createTestAdapters";
import { createTestNote, createTestPerson } from "../../../test/support/testRecords";
import { deletedIds, verifiedFiles } from "../database/schema/syncTables";
import { listGroups } from "../groups/groupReads";
import { editTranscript } from "../notes/savedNotes";
import { createServiceContext } from "../serviceContext";

const createContext = (options?) => createServiceContext(createTestAdapters(options));
const updatePerson = (context, id, changes) =>
  writeRecords(context, (transaction) => transaction.update("person", id, changes));
const removeRecord = (context, id) => writeRecords(context, (transaction) => transaction.remove([id]));

test("a stored record reads back unchanged", async () => {
  const context = await createContext();

  const person = await createTestPerson(context, {
    name: `O'Brien "007" 🧗`,
    nickname: "007",
    birthday: { day: 4, month: 3 },
  });

  expect(await context.database.read((db) => getRecord(db, "person", person.id))).toEqual(person);
});

test("updatedAt increases although the clock moved back", async () => {
  const context = await createContext();
  const person = await createTestPerson(context, { name: "Jon" });
  context.clock.setTime(new Date("2026-01-01T00:00"));

  const updatedPerson = await updatePerson(context, person.id, { name: "John" });

  expect(updatedPerson.updatedAt).toBe(person.updatedAt + 1);
});

test("an edit advances only the timestamps of the changed fields", async () => {
  const context = await createContext();
  const person = await createTestPerson(context, { name: "Jon" });

  const { fieldUpdatedAt, updatedAt } = await updatePerson(context, person.id, {
    name: "John",
    nickname: null,
  });

  expect(fieldUpdatedAt).toEqual({ ...person.fieldUpdatedAt, name: updatedAt });
});

test("an edit that changes nothing announces nothing", async () => {
  const context = await createContext();
  const person = await createTestPerson(context, { name: "Jon" });
  const listener = jest.fn();
  context.changes.subscribe(listener);

  await updatePerson(context, person.id, { name: "Jon" });

  expect(listener).not.toHaveBeenCalled();
});

test("an edit marks the record as waiting to sync", async () => {
  const context = await createContext();
  const { id } = await createTestPerson(context, { name: "Jon" });
  await context.database.transaction((db) =>
    db.insert(verifiedFiles).values({ id, sizeBytes: 1, modifiedAt: 1 }),
  );

  await updatePerson(context, id, { name: "John" });

  expect(await context.database.read((db) => db.select().from(verifiedFiles))).toEqual([]);
});

test("a rollback does not take a concurrent write with it", async () => {
  const context = await createContext();

  const failingWrite = writeRecords(context, async (transaction) => {
    await transaction.insert("group", { name: "Work" });
    throw new Error("Simulated failure");
  });
  const concurrentWrite = writeRecords(context, (transaction) =>
    transaction.insert("group", { name: "Family" }),
  );
  await Promise.allSettled([failingWrite, concurrentWrite]);

  expect(await listGroups(context)).toMatchObject([{ name: "Family" }]);
});

test("a full database is reported as full storage", async () => {
  const context = await createContext();
  const person = await createTestPerson(context, { name: "Lena" });
  await (await context.openSqlConnection()).executeScript("PRAGMA max_page_count = 1");

  const message = await createTestNote(context, { personId: person.id, transcript: "a ".repeat(5000) }).catch(
    getErrorMessage,
  );

  expect(message).toMatch(/storage is full/);
});

test("a deletion leaves only the id", async () => {
  const context = await createContext();
  const { id } = await createTestPerson(context, { name: "Piet" });

  await removeRecord(context, id);

  expect(await context.database.read((db) => findRecords(db, "person", [id]))).toEqual([]);
  expect(await context.database.read((db) => db.select().from(deletedIds))).toEqual([{ id }]);
});

test("deleting a note removes its audio", async () => {
  const context = await createContext();
  const person = await createTestPerson(context, { name: "Piet" });
  const note = await createTestNote(context, { personId: person.id, audio: new Uint8Array([1, 2, 3]) });

  await removeRecord(context, note.id);

  expect(await context.fileStore.getSizeBytes(getAudioFileName(note.id))).toBeNull();
});

describe("the database file and its journal", () => {
  const directory = mkdtempSync(join(tmpdir(), "afterword-"));
  afterAll(() => rmSync(directory, { recursive: true }));

  async function createStoredNote(transcript: string) {
    const context = await createContext({ databasePath: join(directory, `${transcript}.db`) });
    const person = await createTestPerson(context, { name: "Piet" });
    return { context, note: await createTestNote(context, { personId: person.id, transcript }) };
  }

  function isTextOnDisk(text: string) {
    return readdirSync(directory).some((name) => readFileSync(join(directory, name)).includes(text));
  }

  test("hold no text of a deleted record", async () => {
    const { context, note } = await createStoredNote("axolotls");

    await removeRecord(context, note.id);

    expect(isTextOnDisk("axolotls")).toBe(false);
  });

  test("hold no text that was edited out of a transcript", async () => {
    const { context, note } = await createStoredNote("geckos");

    await editTranscript(context, { noteId: note.id, transcript: "pets" });

    expect(isTextOnDisk("geckos")).toBe(false);
  });
});
