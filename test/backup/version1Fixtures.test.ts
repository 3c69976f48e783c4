import { omit } from "es-toolkit";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { readLocalState } from "@/services/backup/localRecords";
import { listDrafts } from "@/services/notes/drafts";
import { getSettings } from "@/services/settings/settings";

import { readContent, restoreFiles } from "./backupTestSupport";
import { createTestServices } from "../support/createTestServices";

// Every later release must open these files. When a format changes, add a directory and leave this one unchanged.
const FIXTURE_DIRECTORY = path.join(__dirname, "../fixtures/v1");
const EXPECTED_SETTINGS = { birthdayLeadDays: 3, reminderTime: "08:30" };

const readFixture = (...segments: string[]) => fs.readFileSync(path.join(FIXTURE_DIRECTORY, ...segments));

// The database and the archive hold the same records as the cloud fixture, whose files are readable JSON.
const cloudFileNames = fs.readdirSync(path.join(FIXTURE_DIRECTORY, "cloud")).sort();
const recordValues = cloudFileNames
  .filter((name) => name.endsWith(".json"))
  .map((name) => JSON.parse(readFixture("cloud", name).toString()));
const expectedRecords = recordValues
  .filter(({ deleted }) => !deleted)
  .map((value) => ({ type: value.type, record: omit(value, ["type", "deleted", "schemaVersion"]) }));

describe("the version 1 archive", () => {
  async function restoreFixture() {
    const services = await createTestServices();
    await restoreFiles(services, [{ name: "backup.zip", bytes: new Uint8Array(readFixture("backup.zip")) }]);
    return services;
  }

  test("restores every field of every record", async () => {
    expect((await readContent(await restoreFixture())).records).toMatchObject(expectedRecords);
  });

  test("restores the audio and the photo", async () => {
    const expectedEntries = cloudFileNames
      .filter((name) => !name.endsWith(".json"))
      .map((name) => [name, [...readFixture("cloud", name)]]);

    expect((await readContent(await restoreFixture())).files).toEqual(Object.fromEntries(expectedEntries));
  });

  test("restores the settings", async () => {
    expect(await getSettings(await restoreFixture())).toMatchObject(EXPECTED_SETTINGS);
  });
});

describe("the version 1 database", () => {
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "afterword-"));
  let copyCount = 0;

  afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true }));

  function openFixtureCopy() {
    const databasePath = path.join(temporaryDirectory, `${copyCount++}.db`);
    fs.writeFileSync(databasePath, readFixture("afterword.db"));
    return createTestServices({ databasePath });
  }

  test("keeps every field of every record", async () => {
    expect((await readContent(await openFixtureCopy())).records).toMatchObject(expectedRecords);
  });

  test("keeps the deleted ids", async () => {
    const { database } = await openFixtureCopy();
    const expectedIds = recordValues.filter(({ deleted }) => deleted).map(({ id }) => id);

    expect([...(await database.read(readLocalState)).deletedIds]).toEqual(expectedIds);
  });

  test("keeps the settings", async () => {
    expect(await getSettings(await openFixtureCopy())).toMatchObject(EXPECTED_SETTINGS);
  });

  test("keeps an unfinished draft", async () => {
    expect(await listDrafts(await openFixtureCopy())).toMatchObject([
      { transcript: "Met Piet at the market" },
    ]);
  });
});
