import { millisecondsInDay, millisecondsInWeek } from "date-fns/constants";
import { sql } from "drizzle-orm";

import { facts } from "@/services/database/schema/recordTables";
import { insertMissingFacts } from "@/services/facts/factWrites";
import { findOrInsertGroups } from "@/services/groups/groupWrites";
import { listUnassignedNotes } from "@/services/notes/unassignedNotes";
import { writeRecords } from "@/services/records/writeRecords";

import {
  advanceClock,
  createPeople,
  deleteRecord,
  editCloudFile,
  editPerson,
  listPeople,
  listPersonNames,
  readCloudText,
  resetCallCounts,
  startDevice,
  startDevicesWithPiet,
  syncInOrder,
  TEST_AUDIO,
} from "./syncTestSupport";
import { createTestNote } from "../support/testRecords";

function upgradeSchemaVersion(text: string) {
  return text.replace('"schemaVersion":1', '"schemaVersion":2');
}

test("a new device receives a record unchanged", async () => {
  const { deviceB, piet } = await startDevicesWithPiet();

  expect(await listPeople(deviceB)).toEqual([piet]);
});

test("an idle pass is one listing", async () => {
  const { deviceA, piet } = await startDevicesWithPiet();
  await createTestNote(deviceA, { personId: piet.id, audio: TEST_AUDIO });
  await deviceA.sync.syncNow();
  resetCallCounts(deviceA);

  await deviceA.sync.syncNow();

  expect(deviceA.cloudStore.callCounts).toEqual({ list: 1, read: 0, write: 0, remove: 0 });
});

test("a first sync of several batches reads each file once", async () => {
  const deviceA = await startDevice();
  await createPeople(deviceA, 300);
  await deviceA.sync.syncNow();

  const deviceB = await startDevice(deviceA);

  expect(await listPeople(deviceB)).toHaveLength(300);
  expect(deviceB.cloudStore.callCounts).toMatchObject({ read: 300, write: 0 });
});

test("an emptied directory deletes nothing and is filled again", async () => {
  const device = await startDevice();
  await createPeople(device, 40);
  await device.sync.syncNow();

  device.cloudStore.files.clear();
  await device.sync.syncNow();

  expect(await listPeople(device)).toHaveLength(40);
  expect(device.cloudStore.files.size).toBe(40);
});

test("a deletion reaches a device that was offline for five months", async () => {
  const { deviceA, deviceB, piet } = await startDevicesWithPiet();
  await deleteRecord(deviceA, piet.id);
  await deviceA.sync.syncNow();
  for (const device of [deviceA, deviceB]) advanceClock(device, 152 * millisecondsInDay);

  await syncInOrder(deviceA, deviceB, deviceA);

  expect(await listPeople(deviceA)).toEqual([]);
  expect(await listPeople(deviceB)).toEqual([]);
});

test("a deletion wins over a later edit", async () => {
  const { deviceA, deviceB, piet } = await startDevicesWithPiet();
  await deleteRecord(deviceA, piet.id);
  advanceClock(deviceB, millisecondsInDay);
  await editPerson(deviceB, piet.id, { nickname: "Pietje" });

  await syncInOrder(deviceB, deviceA, deviceB);

  expect(await listPeople(deviceB)).toEqual([]);
  expect(readCloudText(deviceB)).not.toContain("Piet");
});

test("a note added offline for a deleted person is offered for reassignment", async () => {
  const { deviceA, deviceB, piet } = await startDevicesWithPiet();
  await deleteRecord(deviceA, piet.id);
  advanceClock(deviceB, millisecondsInDay);
  const note = await createTestNote(deviceB, { personId: piet.id });

  await syncInOrder(deviceA, deviceB, deviceA);

  expect(await listUnassignedNotes(deviceA)).toEqual([note]);
});

test("a birthday survives a stale device that adds a group and an interest", async () => {
  const { deviceA, deviceB, piet } = await startDevicesWithPiet();
  await editPerson(deviceA, piet.id, { birthday: { day: 4, month: 3 } });
  advanceClock(deviceB, millisecondsInDay);
  const groupIds = await writeRecords(deviceB, async (transaction) => {
    await insertMissingFacts(transaction, { personId: piet.id, noteId: null, kind: "interest" }, ["chess"]);
    return findOrInsertGroups(transaction, ["Work"]);
  });
  await editPerson(deviceB, piet.id, { groupIds });

  await syncInOrder(deviceA, deviceB, deviceA);

  for (const device of [deviceA, deviceB]) {
    expect(await listPeople(device)).toMatchObject([{ birthday: { day: 4, month: 3 }, groupIds }]);
    expect(await device.database.read((db) => db.select().from(facts))).toMatchObject([{ text: "chess" }]);
  }
});

test("an edit made while its file is being read is kept", async () => {
  const { deviceA, deviceB, piet } = await startDevicesWithPiet();
  await editPerson(deviceA, piet.id, { howWeMet: "At school" });
  await deviceA.sync.syncNow();
  const { read } = deviceB.cloudStore;
  jest.spyOn(deviceB.cloudStore, "read").mockImplementationOnce(async (name) => {
    await editPerson(deviceB, piet.id, { nickname: "Pietje" });
    return read(name);
  });

  await deviceB.sync.syncNow();

  expect(await listPeople(deviceB)).toMatchObject([{ howWeMet: "At school", nickname: "Pietje" }]);
});

describe("with 1 of 50 files truncated", () => {
  async function startDeviceWithTruncatedFile() {
    const { deviceA, piet } = await startDevicesWithPiet();
    await createPeople(deviceA, 49);
    await deviceA.sync.syncNow();
    editCloudFile(deviceA, piet.id, (text) => text.slice(0, 40));
    return deviceA;
  }

  test("a new device applies the other 49", async () => {
    const newDevice = await startDevice(await startDeviceWithTruncatedFile());

    expect(await listPeople(newDevice)).toHaveLength(49);
  });

  test("a device that holds the record keeps it and repairs the file", async () => {
    const device = await startDeviceWithTruncatedFile();
    const newDevice = await startDevice(device);

    await syncInOrder(device, newDevice);

    expect(await listPeople(device)).toHaveLength(50);
    expect(await listPeople(newDevice)).toHaveLength(50);
  });
});

test("a record that cannot be stored does not block its batch", async () => {
  const { deviceA, deviceB } = await startDevicesWithPiet();
  await createPeople(deviceA, 2);
  await deviceB.database.transaction((db) =>
    db.run(sql`CREATE TRIGGER reject_guest BEFORE INSERT ON people WHEN NEW.name = 'Guest 0'
               BEGIN SELECT RAISE(ABORT, 'rejected'); END`),
  );

  await syncInOrder(deviceA, deviceB);

  expect(await listPersonNames(deviceB)).toEqual(["Guest 1", "Piet"]);
});

test("a file whose content has another id is not applied", async () => {
  const { deviceA, piet } = await startDevicesWithPiet();
  editCloudFile(deviceA, piet.id, (text) => text.replace(piet.id, deviceA.idGenerator.generateId()));

  expect(await listPeople(await startDevice(deviceA))).toEqual([]);
});

test("the weekly comparison finds a change that kept the size and modification time", async () => {
  const { deviceA, deviceB, piet } = await startDevicesWithPiet();
  const [originalFile] = deviceA.cloudStore.files.values();
  await editPerson(deviceA, piet.id, { name: "Pete" });
  await deviceA.sync.syncNow();
  for (const file of deviceA.cloudStore.files.values()) file.modifiedAt = originalFile!.modifiedAt;

  advanceClock(deviceB, millisecondsInWeek);
  await deviceB.sync.syncNow();

  expect(await listPersonNames(deviceB)).toEqual(["Pete"]);
});

describe("a file with a newer schema version", () => {
  test("is not overwritten by an edit", async () => {
    const { deviceA, piet } = await startDevicesWithPiet();
    editCloudFile(deviceA, piet.id, upgradeSchemaVersion);
    const expectedText = readCloudText(deviceA);

    await editPerson(deviceA, piet.id, { name: "Pieter" });
    await deviceA.sync.syncNow();

    expect(readCloudText(deviceA)).toBe(expectedText);
  });

  test("asks for an app update", async () => {
    const { deviceA, piet } = await startDevicesWithPiet();
    editCloudFile(deviceA, piet.id, upgradeSchemaVersion);

    await deviceA.sync.syncNow();

    expect(await deviceA.sync.getStatus()).toMatchObject({ state: "error", problem: "appOutdated" });
  });

  test("is overwritten by a tombstone", async () => {
    const { deviceA, piet } = await startDevicesWithPiet();
    editCloudFile(deviceA, piet.id, upgradeSchemaVersion);

    await deleteRecord(deviceA, piet.id);
    await deviceA.sync.syncNow();

    expect(readCloudText(deviceA)).not.toContain("Piet");
  });
});

test("a deletion also removes the drive's conflict copy", async () => {
  const { deviceA, piet } = await startDevicesWithPiet();
  const { files } = deviceA.cloudStore;
  files.set(`${piet.id} (1).json`, files.get(`${piet.id}.json`)!);

  await deleteRecord(deviceA, piet.id);
  await deviceA.sync.syncNow();

  expect(readCloudText(deviceA)).not.toContain("Piet");
});
