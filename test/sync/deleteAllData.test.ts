import { millisecondsInDay } from "date-fns/constants";
import { sql } from "drizzle-orm";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { getAudioFileName } from "@/domain/records/mediaFiles";
import { NO_REVIEW_EDITS } from "@/domain/review/reviewEdits";
import { noteDrafts } from "@/services/database/schema/deviceTables";
import { getSettings, updateSettings } from "@/services/settings/settings";
import { confirmSyncLocation } from "@/services/sync/changeSyncLocation";
import { deleteAllData } from "@/services/sync/deleteAllData";

import {
  advanceClock,
  editPerson,
  listPersonNames,
  readCloudText,
  startDevice,
  syncInOrder,
  TEST_AUDIO,
} from "./syncTestSupport";
import { FAKE_CLOUD_LOCATIONS } from "../../dev/fakeCloudStore";
import { createTestAdapters } from "../support/createTestAdapters";
import {
  createTestServices,
  restartTestServices,
  startTestServices,
  type TestServices,
} from "../support/createTestServices";
import { createTestFollowUp, createTestNote, createTestPerson } from "../support/testRecords";

const databaseDirectory = mkdtempSync(join(tmpdir(), "afterword-"));
afterAll(() => rmSync(databaseDirectory, { recursive: true }));

async function createDraft({ database, fileStore, idGenerator }: TestServices) {
  const id = idGenerator.generateId();
  await fileStore.writeBytes(getAudioFileName(id), TEST_AUDIO);
  await database.transaction((db) =>
    db.insert(noteDrafts).values({
      id,
      status: "review",
      transcript: "Lena is moving",
      recordedAt: 0,
      recordedOn: "2027-01-09",
      durationSec: 3,
      waveformLevels: [],
      edits: NO_REVIEW_EDITS,
    }),
  );
}

/** Every text that this stores contains "Lena". */
async function createSyncedData(device: TestServices) {
  const { id: personId } = await createTestPerson(device, {
    name: "Lena",
    birthday: { day: 4, month: 3 },
    facts: ["Lena runs a pottery"],
    groupNames: ["Friends of Lena"],
  });
  await createTestNote(device, { personId, transcript: "Met Lena", audio: TEST_AUDIO });
  await createTestFollowUp(device, { personId, text: "Call Lena", dueDate: "2027-02-01" });
  await createDraft(device);
  await device.sync.syncNow();
  await device.notifications.waitUntilIdle();
  return device;
}

function listNonEmptyTables({ database }: TestServices) {
  return database.read(async (db) => {
    const names: string[] = [];
    for (const [name] of await db.values<[string]>(
      sql`SELECT name FROM sqlite_master WHERE type = 'table'`,
    )) {
      if ((await db.values(sql`SELECT 1 FROM ${sql.identifier(name)}`)).length > 0) names.push(name);
    }
    return names.sort();
  });
}

async function deleteAllAndSync(device: TestServices) {
  await deleteAllData(device, "DELETE");
  await device.sync.syncNow();
}

test("only ids and device state remain in the database", async () => {
  const device = await createSyncedData(await startDevice());

  await deleteAllAndSync(device);

  expect(await listNonEmptyTables(device)).toEqual(["deleted_ids", "device_state", "verified_files"]);
});

test("no deleted text remains in the database file or its journal", async () => {
  const device = await createTestServices({ databasePath: join(databaseDirectory, "afterword.db") });
  await createSyncedData(device);

  await deleteAllData(device, "DELETE");

  const files = readdirSync(databaseDirectory).map((name) => readFileSync(join(databaseDirectory, name)));
  expect(/lena/i.test(Buffer.concat(files).toString())).toBe(false);
});

test("every local file is removed", async () => {
  const device = await createSyncedData(await startDevice());

  await deleteAllData(device, "DELETE");

  expect(await device.fileStore.listNames()).toEqual([]);
});

test("scheduled and delivered notifications are removed", async () => {
  const device = await createSyncedData(await startDevice());
  const dismissDelivered = jest.spyOn(device.scheduler, "dismissDelivered");

  await deleteAllData(device, "DELETE");

  expect(device.scheduler.getScheduledNotifications()).toEqual([]);
  expect(dismissDelivered).toHaveBeenCalled();
});

test("only tombstones remain in the cloud", async () => {
  const device = await createSyncedData(await startDevice());

  await deleteAllAndSync(device);

  const texts = [...device.cloudStore.files.values()].map(({ bytes }) => new TextDecoder().decode(bytes));
  expect(new Set(texts.map((text) => JSON.parse(text).type))).toEqual(new Set(["tombstone"]));
});

test("the settings are kept", async () => {
  const device = await startDevice();
  await updateSettings(device, { reminderTime: "18:30" });

  await deleteAllData(device, "DELETE");

  expect(await getSettings(device)).toMatchObject({ reminderTime: "18:30" });
});

test("a wrong confirmation deletes nothing", async () => {
  const device = await createSyncedData(await startDevice());

  await expect(deleteAllData(device, "DELET")).rejects.toThrow("Type the word DELETE first.");

  expect(await listPersonNames(device)).toEqual(["Lena"]);
});

test("a failed app lock prompt deletes nothing", async () => {
  const device = await createSyncedData(await startDevice());
  await updateSettings(device, { appLockEnabled: true });
  device.authenticator.isAuthenticationSuccessful = false;

  expect(await deleteAllData(device, "DELETE")).toBe(false);

  expect(await listPersonNames(device)).toEqual(["Lena"]);
});

test("a record that was never downloaded is deleted although its device's clock is ahead", async () => {
  const device = await startDevice();
  const otherDevice = await startDevice(device);
  advanceClock(otherDevice, millisecondsInDay);
  await createSyncedData(otherDevice);

  await deleteAllAndSync(device);
  await otherDevice.sync.syncNow();

  expect(await listPersonNames(otherDevice)).toEqual([]);
});

test("a record that another device creates while the tombstones are uploading is spared", async () => {
  const device = await createSyncedData(await startDevice());
  const otherDevice = await startDevice(device);
  device.cloudStore.mode = "uploading";
  await deleteAllAndSync(device);
  advanceClock(device, 20_000);
  advanceClock(otherDevice, 20_000);

  await createTestPerson(otherDevice, { name: "Noor" });
  await syncInOrder(otherDevice, device, otherDevice);

  expect(await listPersonNames(otherDevice)).toEqual(["Noor"]);
});

test("local data is deleted without waiting for an unresponsive drive", async () => {
  const device = await createSyncedData(await startDevice());
  device.cloudStore.mode = "timeout";
  void device.sync.syncNow();

  await deleteAllData(device, "DELETE");

  expect(await listPersonNames(device)).toEqual([]);
});

test("a device that never synced does not empty a drive that it connects later", async () => {
  const otherDevice = await createSyncedData(await startDevice());
  const adapters = createTestAdapters();
  Object.assign(adapters.cloudStore, { files: otherDevice.cloudStore.files, mode: "unavailable" });
  const device = await startTestServices(adapters);
  await deleteAllAndSync(device);

  device.cloudStore.mode = "available";
  await device.sync.syncNow();

  expect(await listPersonNames(device)).toEqual(["Lena"]);
});

describe("offline", () => {
  /** The other device holds Piet, whom the deleting device never downloaded. A day has passed since. */
  async function deleteAllOffline() {
    const device = await createSyncedData(await startDevice());
    device.network.setOnline(false);
    const otherDevice = await startDevice(device);
    const piet = await createTestPerson(otherDevice, { name: "Piet" });
    await otherDevice.sync.syncNow();
    await deleteAllAndSync(device);
    advanceClock(device, millisecondsInDay);
    advanceClock(otherDevice, millisecondsInDay);
    return { device, otherDevice, piet };
  }

  test("the cloud deletion is pending until the network returns", async () => {
    const { device } = await deleteAllOffline();
    expect(await device.sync.getStatus()).toMatchObject({ state: "syncing", isDeleteAllPending: true });

    device.network.setOnline(true);
    await device.sync.syncNow();

    expect(await device.sync.getStatus()).toMatchObject({ state: "synced", isDeleteAllPending: false });
  });

  test("the cloud deletion finishes after a restart", async () => {
    const device = await restartTestServices((await deleteAllOffline()).device);

    device.network.setOnline(true);
    await device.sync.syncNow();

    expect(readCloudText(device)).not.toMatch(/Lena|Piet/);
  });

  test("records created after the request are spared", async () => {
    const { device, otherDevice } = await deleteAllOffline();
    await createTestPerson(device, { name: "Ines" });
    await createTestPerson(otherDevice, { name: "Noor" });
    await otherDevice.sync.syncNow();

    device.network.setOnline(true);
    await device.sync.syncNow();

    expect(await listPersonNames(device)).toEqual(["Ines", "Noor"]);
  });

  test("a later record is spared although its modification time was rounded down", async () => {
    const { device, otherDevice, piet } = await deleteAllOffline();
    const noor = await createTestPerson(otherDevice, { name: "Noor" });
    await otherDevice.sync.syncNow();
    device.cloudStore.files.get(`${noor.id}.json`)!.modifiedAt = piet.createdAt - 1_000;

    device.network.setOnline(true);
    await device.sync.syncNow();

    expect(await listPersonNames(device)).toEqual(["Noor"]);
  });

  test("an older record is deleted although it was edited after the request", async () => {
    const { device, otherDevice, piet } = await deleteAllOffline();
    await editPerson(otherDevice, piet.id, { nickname: "Pietje" });
    await otherDevice.sync.syncNow();

    device.network.setOnline(true);
    await syncInOrder(device, otherDevice);

    expect(await listPersonNames(otherDevice)).toEqual([]);
  });

  test("the pending deletion does not empty another account", async () => {
    const { device } = await deleteAllOffline();
    const otherAccountDevice = await createSyncedData(await startDevice());
    device.cloudStore.files = otherAccountDevice.cloudStore.files;
    device.cloudStore.setLocation(FAKE_CLOUD_LOCATIONS.otherICloud);

    device.network.setOnline(true);
    await confirmSyncLocation(device);
    await device.sync.syncNow();

    expect(readCloudText(otherAccountDevice)).toContain("Lena");
  });
});
