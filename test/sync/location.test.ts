import {
  chooseSyncDirectory,
  confirmSyncLocation,
  disconnectSyncDirectory,
} from "@/services/sync/changeSyncLocation";

import { createPeople, listPeople, listPersonNames, resetCallCounts, startDevice } from "./syncTestSupport";
import { FAKE_CLOUD_LOCATIONS } from "../../dev/fakeCloudStore";
import { createTestPerson } from "../support/testRecords";

/** Syncs 40 people, then points the store at an empty location. */
async function switchLocation(locationName: keyof typeof FAKE_CLOUD_LOCATIONS) {
  const device = await startDevice();
  await createPeople(device, 40);
  await device.sync.syncNow();
  const previousFiles = device.cloudStore.files;
  device.cloudStore.files = new Map();
  device.cloudStore.setLocation(FAKE_CLOUD_LOCATIONS[locationName]);
  resetCallCounts(device);
  await device.sync.syncNow();
  return { device, previousFiles };
}

test("another account is neither read nor written before the user confirms", async () => {
  const { device } = await switchLocation("otherICloud");

  expect(device.cloudStore.callCounts).toEqual({ list: 0, read: 0, write: 0, remove: 0 });
  expect(await device.sync.getStatus()).toMatchObject({ state: "error", problem: "locationChanged" });
});

test("confirming another account copies everything into it", async () => {
  const { device } = await switchLocation("otherICloud");

  await confirmSyncLocation(device);
  await device.sync.syncNow();

  expect(device.cloudStore.files.size).toBe(40);
});

test("confirming another account downloads what it already holds", async () => {
  const { device } = await switchLocation("otherICloud");
  const otherDevice = await startDevice(device);
  await createTestPerson(otherDevice, { name: "Piet" });
  await otherDevice.sync.syncNow();

  await confirmSyncLocation(device);
  await device.sync.syncNow();

  expect(await listPersonNames(device)).toContain("Piet");
});

test("returning to the previous account needs no confirmation", async () => {
  const { device, previousFiles } = await switchLocation("otherICloud");

  device.cloudStore.files = previousFiles;
  device.cloudStore.setLocation(FAKE_CLOUD_LOCATIONS.iCloud);
  await device.sync.syncNow();

  expect(await device.sync.getStatus()).toMatchObject({ state: "synced" });
});

test("a newly chosen directory deletes nothing and receives everything", async () => {
  const { device } = await switchLocation("cloudDirectory");

  await chooseSyncDirectory(device);
  await device.sync.syncNow();

  expect(await listPeople(device)).toHaveLength(40);
  expect(device.cloudStore.files.size).toBe(40);
});

test("disconnecting turns sync off and deletes nothing", async () => {
  const { device } = await switchLocation("cloudDirectory");
  await chooseSyncDirectory(device);
  await device.sync.syncNow();

  await disconnectSyncDirectory(device);

  expect(await device.sync.getStatus()).toMatchObject({ state: "off" });
  expect(await listPeople(device)).toHaveLength(40);
  expect(device.cloudStore.files.size).toBe(40);
});
