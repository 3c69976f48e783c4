import { getRecordFileName } from "@/domain/sync/recordFile";
import { people } from "@/services/database/schema/recordTables";
import { insertPerson, type PersonFields, updatePersonFields } from "@/services/people/personWrites";
import { writeRecords } from "@/services/records/writeRecords";

import { createTestAdapters } from "../support/createTestAdapters";
import { startTestServices, type TestServices } from "../support/createTestServices";
import { createTestPerson } from "../support/testRecords";

export const TEST_AUDIO = Uint8Array.from([1, 2, 3, 4, 5, 6]);

/** Starts a device and awaits its launch pass. With `otherDevice`, the two share one drive. */
export async function startDevice(otherDevice?: TestServices) {
  const adapters = createTestAdapters();
  if (otherDevice) adapters.cloudStore.files = otherDevice.cloudStore.files;
  const device = await startTestServices(adapters);
  await device.sync.syncNow();
  return device;
}

export async function startDevicesWithPiet() {
  const deviceA = await startDevice();
  const piet = await createTestPerson(deviceA, { name: "Piet" });
  await deviceA.sync.syncNow();
  return { deviceA, deviceB: await startDevice(deviceA), piet };
}

export async function syncInOrder(...devices: TestServices[]) {
  for (const device of devices) await device.sync.syncNow();
}

export function createPeople(device: TestServices, personCount: number) {
  return writeRecords(device, async (transaction) => {
    for (let index = 0; index < personCount; index++)
      await insertPerson(transaction, { name: `Guest ${index}` });
  });
}

export function editPerson(device: TestServices, personId: string, changes: Partial<PersonFields>) {
  return writeRecords(device, (transaction) => updatePersonFields(transaction, personId, changes));
}

export function deleteRecord(device: TestServices, id: string) {
  return writeRecords(device, (transaction) => transaction.remove([id]));
}

export function listPeople({ database }: TestServices) {
  return database.read((db) => db.select().from(people));
}

export async function listPersonNames(device: TestServices) {
  return (await listPeople(device)).map(({ name }) => name).sort();
}

/** Returns the content of all cloud files as one text. */
export function readCloudText({ cloudStore }: TestServices) {
  return Buffer.concat([...cloudStore.files.values()].map(({ bytes }) => bytes)).toString();
}

export function editCloudFile({ cloudStore }: TestServices, id: string, editText: (text: string) => string) {
  const name = getRecordFileName(id);
  const { bytes, modifiedAt } = cloudStore.files.get(name)!;
  const text = editText(new TextDecoder().decode(bytes));
  cloudStore.files.set(name, { bytes: new TextEncoder().encode(text), modifiedAt: modifiedAt + 1 });
}

export function resetCallCounts({ cloudStore }: TestServices) {
  cloudStore.callCounts = { list: 0, read: 0, write: 0, remove: 0 };
}

export function advanceClock({ clock }: TestServices, durationMs: number) {
  clock.setTime(new Date(clock.now().getTime() + durationMs));
}
