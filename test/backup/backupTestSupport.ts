import { sortBy } from "es-toolkit";
import JSZip from "jszip";

import { getPhotoFileName } from "@/domain/records/mediaFiles";
import type { RecordByType, RecordType } from "@/domain/records/records";
import { readAllRecords } from "@/services/backup/localRecords";
import { prepareBackup } from "@/services/backup/prepareBackup";
import { previewRestore } from "@/services/backup/previewRestore";
import { restoreBackup, type RestoreChoices } from "@/services/backup/restoreBackup";
import { shareBackupPart } from "@/services/backup/shareBackupPart";
import { verifyBackup } from "@/services/backup/verifyBackup";
import { writeRecords } from "@/services/records/writeRecords";

import type { ArchiveFile } from "../../dev/fakeArchiveStore";
import { createTestServices, type TestServices } from "../support/createTestServices";
import { createTestFollowUp, createTestNote, createTestPerson } from "../support/testRecords";

/** Creates 3 people, 5 notes with 4 recordings, and a record of every other type. Sync is off. */
export async function createPopulatedServices() {
  const services = await createTestServices();
  services.cloudStore.setMode("unavailable");
  const lena = await createTestPerson(services, {
    name: "Lena Fischer",
    nickname: "Leni",
    birthday: { day: 4, month: 3, year: 1991 },
    howWeMet: "At the climbing gym",
    interests: ["ceramics"],
    groupNames: ["Climbing"],
  });
  const tomas = await createTestPerson(services, { name: "Tomás", groupNames: ["Climbing"] });
  const xiaoming = await createTestPerson(services, { name: "王小明", facts: ["Has a cat 🐈"] });
  const note = await createTestNote(services, {
    personId: lena.id,
    transcript: "She lent me a rope",
    audio: Uint8Array.of(0, 255, 13, 10),
  });
  for (const [index, { id }] of [lena, tomas, xiaoming].entries()) {
    await createTestNote(services, { personId: id, audio: new Uint8Array(100 + index).fill(index) });
  }
  await createTestNote(services, { personId: tomas.id, transcript: "A typed note" });
  await createTestFollowUp(services, {
    personId: lena.id,
    noteId: note.id,
    text: "Return the rope",
    dueDate: "2027-01-15",
  });
  const photo = await writeRecords(services, (transaction) =>
    transaction.insert("photo", { personId: lena.id, sizeBytes: 3 }),
  );
  await services.fileStore.writeBytes(getPhotoFileName(photo.id), Uint8Array.of(255, 216, 255));
  return { services, lena, tomas, note };
}

export async function createBackupFiles(services: TestServices, { includeRecordings = true } = {}) {
  const snapshot = await prepareBackup(services, { includeRecordings });
  if (!snapshot) throw new Error("prepareBackup returned null");
  for (const index of snapshot.parts.keys()) await shareBackupPart(services, snapshot, index + 1);
  return services.archiveStore.sharedFiles.splice(0) as [ArchiveFile, ...ArchiveFile[]];
}

export async function previewFiles(services: TestServices, files: ArchiveFile[]) {
  services.archiveStore.onPick = async () => files;
  return previewRestore(services, await verifyBackup(await services.archiveStore.pickArchives()));
}

export async function restoreFiles(
  services: TestServices,
  files: ArchiveFile[],
  choices?: Partial<RestoreChoices>,
) {
  const { backup } = await previewFiles(services, files);
  return restoreBackup(services, backup, { includeDeleted: false, includeSettings: true, ...choices });
}

/** Returns every record and media file, in a form that can be compared between devices. */
export async function readContent({ database, fileStore }: TestServices) {
  const files: Record<string, number[]> = {};
  for (const name of await fileStore.listNames()) files[name] = [...(await fileStore.readBytes(name))];
  return { records: sortBy(await database.read(readAllRecords), [({ record }) => record.id]), files };
}

export async function listRecords<Type extends RecordType>({ database }: TestServices, type: Type) {
  const records = await database.read(readAllRecords);
  return records.filter((typed) => typed.type === type).map(({ record }) => record as RecordByType[Type]);
}

export function removeRecords(services: TestServices, ids: string[]) {
  return writeRecords(services, (transaction) => transaction.remove(ids));
}

export async function readEntryText(zip: JSZip, path: string) {
  return (await zip.file(path)?.async("string")) ?? "";
}

/** Returns a deflated copy of `file` with the changes that `editZip` makes. */
export async function editArchive(file: ArchiveFile, editZip: (zip: JSZip) => unknown) {
  const zip = await JSZip.loadAsync(file.bytes);
  await editZip(zip);
  return { name: file.name, bytes: await zip.generateAsync({ type: "uint8array", compression: "DEFLATE" }) };
}
