import { omit } from "es-toolkit";

import { getAudioFileName, getPhotoFileName } from "@/domain/records/mediaFiles";
import { recordTables } from "@/services/database/schema/recordTables";
import type { RecordTransaction } from "@/services/records/recordTransaction";
import { writeRecords } from "@/services/records/writeRecords";
import { deleteAllData } from "@/services/sync/deleteAllData";

import type { Environment } from "./environment";
import type { Random } from "./random";
import { getContentMarker, type ReferenceModel } from "./referenceModel";
import type { SimulatedDevice } from "./simulatedDevice";

export interface ActionContext {
  environment: Environment;
  model: ReferenceModel;
  device: SimulatedDevice;
}

const TEXT_FIELDS = { person: ["name", "nickname", "howWeMet"], group: ["name"], note: ["transcript"] };
const METADATA_FIELDS = ["updatedAt", "fieldUpdatedAt"];

/** All texts of one record have the same length, so a file's size never reveals an edit. */
function drawText(random: Random, id: string) {
  return `${getContentMarker(id)} ${random.drawInteger(100_000, 999_999)}`;
}

function drawBytes(random: Random) {
  return Uint8Array.from({ length: random.drawInteger(8, 40) }, () => random.drawInteger(0, 255));
}

async function drawRecord(random: Random, { db }: RecordTransaction, type: keyof typeof recordTables) {
  const rows = await db.select().from(recordTables[type]);
  return rows.length === 0 ? null : random.drawItem(rows);
}

export async function createRecord({ environment, model, device: { services } }: ActionContext) {
  const { random } = environment;
  const id = environment.generateId();
  const type = random.drawItem(["person", "person", "group", "note", "note", "photo"] as const);
  const text = drawText(random, id);
  const bytes = drawBytes(random);
  if (type === "note") await services.fileStore.writeBytes(getAudioFileName(id), bytes);
  if (type === "photo") await services.fileStore.writeBytes(getPhotoFileName(id), bytes);

  const record: Record<string, unknown> = await writeRecords(services, async (transaction) => {
    const personId = (await drawRecord(random, transaction, "person"))?.id ?? id;
    const fieldsByType = {
      person: {
        name: text,
        nickname: text,
        howWeMet: null,
        birthday: null,
        groupIds: [],
        remindersPaused: false,
      },
      group: { name: text },
      photo: { personId, sizeBytes: bytes.length },
      note: {
        personId,
        transcript: text,
        recordedAt: transaction.now.getTime(),
        recordedOn: transaction.today,
        durationSec: 5,
        waveformLevels: [0.5],
        audioSizeBytes: bytes.length,
      },
    };
    return transaction.insert(type, fieldsByType[type], id);
  });
  model.addRecord(id, type, type === "note" || type === "photo" ? bytes : null);
  model.addEdit(id, omit(record, METADATA_FIELDS), Number(record.createdAt));
}

export async function editRecord({ environment: { random }, model, device }: ActionContext) {
  const type = random.drawItem(["person", "person", "group", "note"] as const);
  const edit = await writeRecords(device.services, async (transaction) => {
    const record = await drawRecord(random, transaction, type);
    if (!record) return null;
    const changes = { [random.drawItem(TEXT_FIELDS[type])]: drawText(random, record.id) };
    await transaction.update(type, record.id, changes);
    return { id: record.id, changes, timestamp: Math.max(transaction.now.getTime(), record.updatedAt + 1) };
  });
  if (edit) model.addEdit(edit.id, edit.changes, edit.timestamp);
}

export async function deleteRecord({ environment: { random }, model, device }: ActionContext) {
  const type = random.drawItem(["person", "group", "note", "photo"] as const);
  const id = await writeRecords(device.services, async (transaction) => {
    const record = await drawRecord(random, transaction, type);
    if (record) await transaction.remove([record.id]);
    return record?.id;
  });
  if (id) model.addDeletion(id);
}

export async function deleteAllRecords({ model, device }: ActionContext) {
  const ids = [...(await device.readRecords()).keys()];
  const unsubscribe = device.services.changes.subscribe((kind) => {
    // A crash can follow the commit, so the commit counts, and not the result of the call.
    if (kind === "localRecords") ids.forEach(model.addDeletion);
  });
  model.addDeleteAll();
  await deleteAllData(device.services, "DELETE").finally(unsubscribe);
}
