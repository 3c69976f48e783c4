import { difference, isEqual } from "es-toolkit";
import assert from "node:assert/strict";

import { getMediaFile } from "@/domain/records/mediaFiles";
import type { TypedRecord } from "@/domain/records/records";

import type { Environment } from "./environment";
import { type ExpectedRecord, getContentMarker, type ReferenceModel } from "./referenceModel";
import type { SimulatedDevice } from "./simulatedDevice";

async function assertNewestVersion(
  device: SimulatedDevice,
  typedRecord: TypedRecord,
  expected: ExpectedRecord,
) {
  const actualFields: Record<string, unknown> = typedRecord.record;
  for (const [name, { values }] of expected.fields) {
    const isNewest = values.some((value) => isEqual(value, actualFields[name]));
    assert.ok(isNewest, `Lost edit: id=${typedRecord.record.id}, field=${name}`);
  }
  const mediaFile = getMediaFile(typedRecord);
  if (!mediaFile) return;
  const bytes = await device.fakes.fileStore.readBytes(mediaFile.name);
  assert.ok(isEqual(bytes, expected.mediaBytes), `Incomplete media: name=${mediaFile.name}`);
}

/** Every record that was not deleted is present in its newest version, and every deleted one is absent. */
export async function assertMatchesModel(device: SimulatedDevice, model: ReferenceModel) {
  const typedRecords = await device.readRecords();
  for (const [id, expected] of model.records) {
    const typedRecord = typedRecords.get(id);
    if (expected.isDeleted) assert.ok(!typedRecord, `Deleted record is present: id=${id}`);
    else if (typedRecord) await assertNewestVersion(device, typedRecord, expected);
    else assert.ok(model.isDeletionAllowed(expected), `Lost record: id=${id}`);
  }
}

export async function assertEqualRecords(device: SimulatedDevice, otherDevice: SimulatedDevice) {
  assert.ok(isEqual(await device.readRecords(), await otherDevice.readRecords()), "Devices diverged");
}

async function dumpDatabase({ connection }: SimulatedDevice) {
  const tables = await connection.executeStatement("SELECT name FROM sqlite_master WHERE type = 'table'", []);
  const rows = await Promise.all(
    tables.map(([name]) => connection.executeStatement(`SELECT * FROM "${name}"`, [])),
  );
  return JSON.stringify(rows);
}

export async function assertNoDeletedContent(
  device: SimulatedDevice,
  model: ReferenceModel,
  { serverFiles }: Environment,
) {
  const typedRecords = await device.readRecords();
  const cloudText = Buffer.concat([...serverFiles.values()].map(({ bytes }) => bytes)).toString();
  const text = cloudText + (await dumpDatabase(device));
  const fileNames = [...serverFiles.keys(), ...(await device.fakes.fileStore.listNames())];

  for (const id of model.records.keys()) {
    if (typedRecords.has(id)) continue;
    assert.ok(!text.includes(getContentMarker(id)), `Deleted text remains: id=${id}`);
    const hasMedia = fileNames.some((name) => name.startsWith(id) && !name.endsWith(".json"));
    assert.ok(!hasMedia, `Deleted media remains: id=${id}`);
  }
}

export async function assertIdlePass({ replica, services }: SimulatedDevice) {
  replica.state.calls = [];
  await services.sync.syncNow();
  assert.equal(
    replica.state.calls.join(),
    "list",
    `Idle pass made further calls: calls=${replica.state.calls}`,
  );
  const { state } = await services.sync.getStatus();
  assert.equal(state, "synced", `Idle device is not synced: state=${state}`);
}

/** Returns a check that fails when a record is on `device` again after it had disappeared from there. */
export function createReappearanceCheck({ connection }: SimulatedDevice) {
  const query = ["people", "groups", "notes", "photos"]
    .map((table) => `SELECT id FROM "${table}"`)
    .join(" UNION ALL ");
  const removedIds = new Set<unknown>();
  let previousIds: unknown[] = [];
  return async () => {
    const ids: unknown[] = (await connection.executeStatement(query, [])).flat();
    for (const id of ids) assert.ok(!removedIds.has(id), `Deleted record reappeared: id=${id}`);
    for (const id of difference(previousIds, ids)) removedIds.add(id);
    previousIds = ids;
  };
}
