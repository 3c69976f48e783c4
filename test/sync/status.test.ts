import { millisecondsInHour } from "date-fns/constants";

import { advanceClock, listPersonNames, startDevice, syncInOrder } from "./syncTestSupport";
import type { FakeCloudMode } from "../../dev/fakeCloudStore";
import { restartTestServices } from "../support/createTestServices";
import { createTestPerson } from "../support/testRecords";

jest.useFakeTimers();

/** Saves a person while the drive is in `mode`, and lets an hour of retries elapse. */
async function savePersonInMode(mode: FakeCloudMode) {
  const device = await startDevice();
  device.cloudStore.mode = mode;
  await createTestPerson(device, { name: "Lena" });
  await jest.advanceTimersByTimeAsync(millisecondsInHour);
  return device;
}

test.each([
  ["available", { state: "synced" }],
  ["uploading", { state: "syncing" }],
  ["timeout", { state: "syncing" }],
  ["unavailable", { state: "off" }],
  ["full", { state: "error", problem: "cloudFull" }],
  ["accessLost", { state: "error", problem: "accessLost" }],
] as const)("a drive in %s mode gives the status %j", async (mode, expectedStatus) => {
  const device = await savePersonInMode(mode);

  expect(await device.sync.getStatus()).toMatchObject(expectedStatus);
});

test("the status is syncing from the moment of a commit", async () => {
  const device = await startDevice();

  await createTestPerson(device, { name: "Lena" });

  expect(await device.sync.getStatus()).toMatchObject({ state: "syncing" });
});

test("an offline device with nothing waiting is synced", async () => {
  const device = await savePersonInMode("available");
  device.network.setOnline(false);

  const restartedDevice = await restartTestServices(device);

  expect(await restartedDevice.sync.getStatus()).toMatchObject({ state: "synced", isOnline: false });
});

test("an unfinished upload is still syncing after an offline restart", async () => {
  const device = await savePersonInMode("uploading");
  device.network.setOnline(false);

  const restartedDevice = await restartTestServices(device);

  expect(await restartedDevice.sync.getStatus()).toMatchObject({ state: "syncing" });
});

test("a quota error that iCloud reports after the write is shown", async () => {
  const device = await savePersonInMode("available");
  const files = await device.cloudStore.list();
  device.cloudStore.list = async () => files.map((file) => ({ ...file, uploadState: "quotaExceeded" }));

  await device.sync.syncNow();

  expect(await device.sync.getStatus()).toMatchObject({ state: "error", problem: "cloudFull" });
});

test("the error ends by itself once the drive has space", async () => {
  const device = await savePersonInMode("full");

  device.cloudStore.mode = "available";
  await jest.advanceTimersByTimeAsync(millisecondsInHour);

  expect(await device.sync.getStatus()).toMatchObject({ state: "synced" });
});

test("downloads continue while the drive is full", async () => {
  const device = await savePersonInMode("full");
  const otherDevice = await startDevice(device);
  await createTestPerson(otherDevice, { name: "Piet" });

  await syncInOrder(otherDevice, device);

  expect(await listPersonNames(device)).toEqual(["Lena", "Piet"]);
});

test("an unexpected failure becomes an error only when it repeats", async () => {
  const device = await startDevice();
  device.cloudStore.list = () => Promise.reject(new Error("Provider failure"));

  await device.sync.syncNow();
  expect(await device.sync.getStatus()).toMatchObject({ state: "syncing" });

  await jest.advanceTimersByTimeAsync(millisecondsInHour);
  expect(await device.sync.getStatus()).toMatchObject({ state: "error", problem: "repeatedFailure" });
});

test("a pass that leaves files waiting does not advance the time of the last sync", async () => {
  const device = await savePersonInMode("full");
  const expectedTime = device.clock.now().getTime();

  advanceClock(device, millisecondsInHour);
  await device.sync.syncNow();

  expect(await device.sync.getStatus()).toMatchObject({ lastSyncedAt: expectedTime });
});
