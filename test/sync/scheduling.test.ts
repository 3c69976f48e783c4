import { FILE_TIMEOUT_MS, LIST_TIMEOUT_MS } from "@/services/sync/cloudSession";
import { COMMIT_DELAY_MS, FIRST_RETRY_DELAY_MS } from "@/services/sync/syncEngine";

import { createPeople, readCloudText, resetCallCounts, startDevice } from "./syncTestSupport";
import { createTestServices, stopTestServices } from "../support/createTestServices";
import { createTestPerson } from "../support/testRecords";

jest.useFakeTimers();

test("a pass runs on launch", async () => {
  const device = await createTestServices();

  await jest.advanceTimersByTimeAsync(0);

  expect(device.cloudStore.callCounts.list).toBe(1);
});

test("a pass runs on foreground", async () => {
  const device = await startDevice();
  resetCallCounts(device);

  device.appLifecycle.setState("active");
  await jest.advanceTimersByTimeAsync(0);

  expect(device.cloudStore.callCounts.list).toBe(1);
});

test("a commit is uploaded after a short delay", async () => {
  const device = await startDevice();

  await createTestPerson(device, { name: "Lena" });
  await jest.advanceTimersByTimeAsync(COMMIT_DELAY_MS);

  expect(readCloudText(device)).toContain("Lena");
});

test("an offline commit is uploaded when the network returns", async () => {
  const device = await startDevice();
  device.network.setOnline(false);
  await createTestPerson(device, { name: "Lena" });
  await jest.advanceTimersByTimeAsync(COMMIT_DELAY_MS);

  device.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(readCloudText(device)).toContain("Lena");
});

test("no pass starts while another is running", async () => {
  const device = await startDevice();
  device.cloudStore.mode = "timeout";
  resetCallCounts(device);

  void device.sync.syncNow();
  await jest.advanceTimersByTimeAsync(0);
  void device.sync.syncNow();
  await jest.advanceTimersByTimeAsync(0);

  expect(device.cloudStore.callCounts.list).toBe(1);
});

test("a save completes while a cloud call is pending", async () => {
  const device = await startDevice();
  device.cloudStore.mode = "timeout";
  void device.sync.syncNow();
  await jest.advanceTimersByTimeAsync(0);

  await expect(createTestPerson(device, { name: "Lena" })).resolves.toMatchObject({ name: "Lena" });
});

test("a call that timed out is retried", async () => {
  const device = await startDevice();
  device.cloudStore.mode = "timeout";
  await createTestPerson(device, { name: "Lena" });
  await jest.advanceTimersByTimeAsync(COMMIT_DELAY_MS);

  device.cloudStore.mode = "available";
  await jest.advanceTimersByTimeAsync(LIST_TIMEOUT_MS + FIRST_RETRY_DELAY_MS);

  expect(readCloudText(device)).toContain("Lena");
});

test("the retry delay doubles up to five minutes", async () => {
  const device = await startDevice();
  const callTimesSec: number[] = [];
  const startTime = Date.now();
  device.cloudStore.list = async () => {
    callTimesSec.push((Date.now() - startTime) / 1000);
    throw new Error("Provider failure");
  };

  await device.sync.syncNow();
  await jest.advanceTimersByTimeAsync(1_110_000);

  expect(callTimesSec).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

test("an unresponsive drive does not cost one timeout per file", async () => {
  const device = await startDevice();
  await createPeople(device, 100);
  device.cloudStore.write = () => new Promise(() => undefined);
  const onPassEnd = jest.fn();

  void device.sync.syncNow().then(onPassEnd);
  await jest.advanceTimersByTimeAsync(3 * FILE_TIMEOUT_MS);

  expect(onPassEnd).toHaveBeenCalled();
});

test("stop cancels a pending call and leaves no timer", async () => {
  const device = await startDevice();
  device.cloudStore.mode = "timeout";
  void device.sync.syncNow();
  await jest.advanceTimersByTimeAsync(0);
  await createTestPerson(device, { name: "Lena" });

  await stopTestServices(device);

  expect(jest.getTimerCount()).toBe(0);
});
