import { getAudioFileName } from "@/domain/records/mediaFiles";
import { saveNote } from "@/services/notes/saveNote";
import { updateSettings } from "@/services/settings/settings";

import { deleteRecord, startDevice, syncInOrder, TEST_AUDIO } from "./syncTestSupport";
import { createReviewDraft } from "../support/testDrafts";
import { createTestNote, createTestPerson } from "../support/testRecords";

/** Device A has uploaded a recording that device B has not downloaded yet. */
async function startDevicesWithRecording() {
  const deviceA = await startDevice();
  const deviceB = await startDevice(deviceA);
  const person = await createTestPerson(deviceA, { name: "Lena" });
  const note = await createTestNote(deviceA, { personId: person.id, audio: TEST_AUDIO });
  await deviceA.sync.syncNow();
  return {
    deviceA,
    deviceB,
    note,
    audioName: getAudioFileName(note.id),
    cloudFiles: deviceA.cloudStore.files,
  };
}

test("a recording arrives with identical bytes", async () => {
  const { deviceB, audioName } = await startDevicesWithRecording();

  await deviceB.sync.syncNow();

  expect(await deviceB.fileStore.readBytes(audioName)).toEqual(TEST_AUDIO);
});

test("a truncated recording is not downloaded", async () => {
  const { deviceB, audioName, cloudFiles } = await startDevicesWithRecording();
  cloudFiles.set(audioName, { bytes: TEST_AUDIO.slice(0, 2), modifiedAt: 1 });

  await deviceB.sync.syncNow();

  expect(await deviceB.fileStore.listNames()).toEqual([]);
});

test("a truncated recording is uploaded again", async () => {
  const { deviceA, audioName, cloudFiles } = await startDevicesWithRecording();
  cloudFiles.set(audioName, { bytes: TEST_AUDIO.slice(0, 2), modifiedAt: 1 });

  await deviceA.sync.syncNow();

  expect(cloudFiles.get(audioName)?.bytes).toEqual(TEST_AUDIO);
});

test("deleting a note removes its recording from the cloud and the other device", async () => {
  const { deviceA, deviceB, note, audioName, cloudFiles } = await startDevicesWithRecording();
  await deviceB.sync.syncNow();

  await deleteRecord(deviceA, note.id);
  await syncInOrder(deviceA, deviceB);

  expect(cloudFiles.has(audioName)).toBe(false);
  expect(await deviceB.fileStore.listNames()).toEqual([]);
});

test("a recording whose note has not arrived stays in the cloud", async () => {
  const { deviceB, note, audioName, cloudFiles } = await startDevicesWithRecording();
  cloudFiles.delete(`${note.id}.json`);

  await deviceB.sync.syncNow();

  expect(cloudFiles.has(audioName)).toBe(true);
});

test("a note deleted during its download leaves no recording", async () => {
  const { deviceB, note, audioName } = await startDevicesWithRecording();
  const { read } = deviceB.cloudStore;
  deviceB.cloudStore.read = async (name) => {
    if (name === audioName) await deleteRecord(deviceB, note.id);
    return read(name);
  };

  await deviceB.sync.syncNow();

  expect(await deviceB.fileStore.listNames()).toEqual([]);
});

test("a recording that only another device holds does not keep this one syncing", async () => {
  const { deviceB, audioName, cloudFiles } = await startDevicesWithRecording();
  cloudFiles.delete(audioName);

  await deviceB.sync.syncNow();

  expect(await deviceB.sync.getStatus()).toMatchObject({ state: "synced" });
});

test("a download onto a full device is reported", async () => {
  const { deviceB } = await startDevicesWithRecording();
  deviceB.fileStore.isFull = true;

  await deviceB.sync.syncNow();

  expect(await deviceB.sync.getStatus()).toMatchObject({ state: "error", problem: "deviceFull" });
});

test("a draft is not uploaded", async () => {
  const device = await startDevice();
  await createReviewDraft(device, { candidateName: "Lena" });

  await device.sync.syncNow();

  expect([...device.cloudStore.files.keys()]).toEqual([]);
});

test("with keepAudio off, a recording that Save could not delete is not uploaded", async () => {
  const device = await startDevice();
  await updateSettings(device, { keepAudio: false });
  const draftId = await createReviewDraft(device, { candidateName: "Lena" });
  jest.spyOn(device.fileStore, "remove").mockRejectedValue(new Error("EBUSY"));
  await saveNote(device, draftId);

  await device.sync.syncNow();

  expect(device.cloudStore.files.has(getAudioFileName(draftId))).toBe(false);
});
