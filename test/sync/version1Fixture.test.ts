import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { getRecordIdOfFile } from "@/domain/records/mediaFiles";
import { deletedIds } from "@/services/database/schema/syncTables";
import { findTypedRecords } from "@/services/records/readRecords";

import { listPeople, startDevice } from "./syncTestSupport";

// These files were written by version 1. Every later release must open them, so they are never regenerated.
const FIXTURE_DIRECTORY = join(__dirname, "../fixtures/v1/cloud");
const FILE_NAMES = readdirSync(FIXTURE_DIRECTORY);

async function syncFixture() {
  const device = await startDevice();
  for (const name of FILE_NAMES) {
    device.cloudStore.files.set(name, { bytes: readFileSync(join(FIXTURE_DIRECTORY, name)), modifiedAt: 1 });
  }
  await device.sync.syncNow();
  return device;
}

test("a version 1 file of each record type is applied", async () => {
  const { database } = await syncFixture();

  const typedRecords = await database.read((db) => findTypedRecords(db, FILE_NAMES.map(getRecordIdOfFile)));

  const expectedTypes = ["fact", "followUp", "group", "note", "person", "photo", "reminder"];
  expect(typedRecords.map(({ type }) => type).sort()).toEqual(expectedTypes);
});

test("a version 1 person keeps their fields", async () => {
  expect(await listPeople(await syncFixture())).toMatchObject([
    { name: "Inês Duarte", nickname: "Nês", birthday: { day: 4, month: 3, year: 1991 } },
  ]);
});

test("a version 1 tombstone is applied", async () => {
  const { database } = await syncFixture();

  expect(await database.read((db) => db.select().from(deletedIds))).toHaveLength(1);
});

test("version 1 audio and photo files are downloaded", async () => {
  const { fileStore } = await syncFixture();

  expect((await fileStore.listNames()).sort()).toEqual(FILE_NAMES.filter((name) => !name.endsWith(".json")));
});
