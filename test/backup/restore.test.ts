import { getErrorMessage } from "@/domain/errors";
import { getAudioFileName } from "@/domain/records/mediaFiles";
import { listUnassignedNotes } from "@/services/notes/unassignedNotes";
import { deletePerson } from "@/services/people/deletePerson";
import { getPersonDetail } from "@/services/people/personDetail";
import { type PersonFields, updatePersonFields } from "@/services/people/personWrites";
import { writeRecords } from "@/services/records/writeRecords";
import { getSettings, updateSettings } from "@/services/settings/settings";
import { deleteAllData } from "@/services/sync/deleteAllData";

import {
  createBackupFiles,
  createPopulatedServices,
  listRecords,
  previewFiles,
  readContent,
  removeRecords,
  restoreFiles,
} from "./backupTestSupport";
import { createTestAdapters } from "../support/createTestAdapters";
import { createTestServices, startTestServices, type TestServices } from "../support/createTestServices";
import { createTestNote, createTestPerson } from "../support/testRecords";

async function createBackedUpServices() {
  const populated = await createPopulatedServices();
  return { ...populated, files: await createBackupFiles(populated.services) };
}

function updatePerson(services: TestServices, personId: string, changes: Partial<PersonFields>) {
  return writeRecords(services, (transaction) => updatePersonFields(transaction, personId, changes));
}

async function findPerson(services: TestServices, name: string) {
  return (await listRecords(services, "person")).find((person) => person.name === name);
}

describe("merging", () => {
  test("3 people, 5 notes and 4 recordings restored twice equal the original", async () => {
    const { services, files } = await createBackedUpServices();
    const target = await createTestServices();

    await restoreFiles(target, files);
    await restoreFiles(target, files);

    expect(await readContent(target)).toEqual(await readContent(services));
  });

  test("a repeated restore writes nothing", async () => {
    const { services, files } = await createBackedUpServices();

    expect(await restoreFiles(services, files)).toMatchObject({
      storedRecordsText: null,
      writtenFileCount: 0,
    });
  });

  test("a preview stores nothing", async () => {
    const { files } = await createBackedUpServices();
    const target = await createTestServices();

    await previewFiles(target, files);

    expect(await readContent(target)).toEqual({ records: [], files: {} });
  });

  test("a person who is not in the backup stays", async () => {
    const { services, files } = await createBackedUpServices();
    await createTestPerson(services, { name: "Piet" });

    await restoreFiles(services, files);

    expect(await findPerson(services, "Piet")).toBeDefined();
  });

  test("each field of a person keeps its newer value", async () => {
    const { services, files, tomas } = await createBackedUpServices();
    const target = await createTestServices();
    await restoreFiles(target, files);
    await updatePerson(services, tomas.id, { nickname: "Tom" });
    await updatePerson(target, tomas.id, { howWeMet: "At work" });

    await restoreFiles(target, await createBackupFiles(services));

    expect(await findPerson(target, "Tomás")).toMatchObject({ nickname: "Tom", howWeMet: "At work" });
  });

  test("audio that was removed from a note after the backup stays removed", async () => {
    const { services, files, note } = await createBackedUpServices();
    await writeRecords(services, (transaction) =>
      transaction.update("note", note.id, { audioSizeBytes: null }),
    );
    await services.fileStore.remove(getAudioFileName(note.id));

    await restoreFiles(services, files);

    expect(await services.fileStore.listNames()).not.toContain(getAudioFileName(note.id));
  });

  test("a restore that a full disk interrupted completes when it is repeated", async () => {
    const { services, files } = await createBackedUpServices();
    const target = await createTestServices();
    const { writeBytes } = target.fileStore;
    target.fileStore.writeBytes = async (name, bytes) => {
      await writeBytes(name, bytes);
      target.fileStore.isFull = true;
    };
    expect(await restoreFiles(target, files).catch(getErrorMessage)).toContain("storage is full");

    Object.assign(target.fileStore, { writeBytes, isFull: false });
    await restoreFiles(target, files);

    expect(await readContent(target)).toEqual(await readContent(services));
  });
});

describe("deleted records", () => {
  test("stay deleted without confirmation", async () => {
    const { services, files } = await createBackedUpServices();
    await deleteAllData(services, "DELETE");

    await restoreFiles(services, files);

    expect(await readContent(services)).toEqual({ records: [], files: {} });
  });

  test("are named in the preview", async () => {
    const { services, files, tomas, note } = await createBackedUpServices();
    await removeRecords(services, [tomas.id, note.id]);

    expect(await previewFiles(services, files)).toMatchObject({ deletedRecordsText: "Tomás and 1 note" });
  });

  test("return under new ids with their references remapped", async () => {
    const { services, files, lena, note } = await createBackedUpServices();
    await deleteAllData(services, "DELETE");

    await restoreFiles(services, files, { includeDeleted: true });

    const person = await findPerson(services, lena.name);
    const noteId = (await listRecords(services, "note")).find((copy) => copy.restoredFromId === note.id)?.id;
    const [group] = await listRecords(services, "group");
    const [followUp] = await listRecords(services, "followUp");
    expect(person).toMatchObject({ restoredFromId: lena.id, groupIds: [group?.id] });
    expect(await listRecords(services, "reminder")).toContainEqual(
      expect.objectContaining({ personId: person?.id, noteId, followUpId: followUp?.id }),
    );
  });

  test("return with their audio under the new id", async () => {
    const { services, files, note } = await createBackedUpServices();
    await removeRecords(services, [note.id]);

    await restoreFiles(services, files, { includeDeleted: true });

    const copy = (await listRecords(services, "note")).find(
      ({ restoredFromId }) => restoredFromId === note.id,
    );
    expect((await readContent(services)).files[`${copy?.id}.m4a`]).toEqual([0, 255, 13, 10]);
  });

  test("are not duplicated by a second restore", async () => {
    const { services, files } = await createBackedUpServices();
    await deleteAllData(services, "DELETE");
    await restoreFiles(services, files, { includeDeleted: true });
    const expectedContent = await readContent(services);

    await restoreFiles(services, files, { includeDeleted: true });

    expect(await readContent(services)).toEqual(expectedContent);
  });

  test("return again after their restored copies were deleted", async () => {
    const { services, files } = await createBackedUpServices();
    await deleteAllData(services, "DELETE");
    await restoreFiles(services, files, { includeDeleted: true });
    await deleteAllData(services, "DELETE");

    await restoreFiles(services, files, { includeDeleted: true });

    expect(await listRecords(services, "note")).toHaveLength(5);
  });

  test("are not duplicated by backups from before and after an earlier restore", async () => {
    const { services, files } = await createBackedUpServices();
    await deleteAllData(services, "DELETE");
    await restoreFiles(services, files, { includeDeleted: true });
    const laterFiles = await createBackupFiles(services);
    await deleteAllData(services, "DELETE");

    await restoreFiles(services, laterFiles, { includeDeleted: true });
    await restoreFiles(services, files, { includeDeleted: true });

    expect(await listRecords(services, "note")).toHaveLength(5);
  });

  test("survive a delete-all that finishes after the restore", async () => {
    const { services, files } = await createBackedUpServices();
    services.cloudStore.setMode("available");
    await services.sync.syncNow();
    services.network.setOnline(false);
    await deleteAllData(services, "DELETE");
    await restoreFiles(services, files, { includeDeleted: true });
    const expectedContent = await readContent(services);

    services.network.setOnline(true);
    await services.sync.syncNow();
    const otherDevice = await createTestServices();
    otherDevice.cloudStore.files = services.cloudStore.files;
    await otherDevice.sync.syncNow();

    expect(await readContent(otherDevice)).toEqual(expectedContent);
  });

  test("are known to a new device, because the preview syncs first", async () => {
    const { services, files } = await createBackedUpServices();
    await deleteAllData(services, "DELETE");
    services.cloudStore.setMode("available");
    await services.sync.syncNow();
    const target = await createTestServices();
    await target.sync.syncNow();
    target.cloudStore.files = services.cloudStore.files;

    expect(await previewFiles(target, files)).toMatchObject({ isEverythingDeleted: true });
  });

  test("include the children of a deleted person that the device never held", async () => {
    const { files, tomas } = await createBackedUpServices();
    const target = await createTestServices();
    await removeRecords(target, [tomas.id]);

    await restoreFiles(target, files);

    expect(await listRecords(target, "note")).toHaveLength(3);
  });

  test("a restored person gets their unassigned notes back", async () => {
    const { services, files, lena, note } = await createBackedUpServices();
    await removeRecords(services, [lena.id]);

    await restoreFiles(services, files, { includeDeleted: true });

    const personId = (await findPerson(services, lena.name))?.id;
    expect(await listRecords(services, "note")).toContainEqual({
      ...note,
      personId,
      updatedAt: note.updatedAt + 1,
    });
  });

  test("a restored group gets back a member who joined after the backup", async () => {
    const { services, files, tomas } = await createBackedUpServices();
    await createTestPerson(services, { name: "Piet", groupIds: tomas.groupIds });
    await removeRecords(services, tomas.groupIds);

    await restoreFiles(services, files, { includeDeleted: true });

    const [group] = await listRecords(services, "group");
    expect(await findPerson(services, "Piet")).toMatchObject({ groupIds: [group?.id] });
  });

  test("a restored person has their group, photo and birthday reminder", async () => {
    const { services, files, lena } = await createBackedUpServices();
    await deletePerson(services, lena.id);

    await restoreFiles(services, files, { includeDeleted: true });

    expect(await getPersonDetail(services, (await findPerson(services, lena.name))!.id)).toMatchObject({
      groups: [{ name: "Climbing" }],
      photos: [{ sizeBytes: 3 }],
      scheduledReminders: [{ kind: "followup" }, { kind: "birthday" }],
    });
  });

  test("a restored group gets its members back", async () => {
    const { services, files, tomas } = await createBackedUpServices();
    await removeRecords(services, tomas.groupIds);
    await updatePerson(services, tomas.id, { groupIds: [] });

    await restoreFiles(services, files, { includeDeleted: true });

    const [group] = await listRecords(services, "group");
    expect(await findPerson(services, "Tomás")).toMatchObject({ groupIds: [group?.id] });
  });
});

describe("a new device", () => {
  test("offers a note whose person was deleted for reassignment", async () => {
    const { services, lena } = await createPopulatedServices();
    await deletePerson(services, lena.id);
    const note = await createTestNote(services, { personId: lena.id });
    const target = await createTestServices();

    await restoreFiles(target, await createBackupFiles(services));

    expect(await listUnassignedNotes(target)).toEqual([note]);
  });

  test("keeps its copy of a person whom the backup lists as deleted", async () => {
    const { services, files, lena } = await createBackedUpServices();
    const target = await createTestServices();
    await restoreFiles(target, files);
    await removeRecords(services, [lena.id]);

    await restoreFiles(target, await createBackupFiles(services));

    expect(await findPerson(target, lena.name)).toEqual(lena);
  });

  test("that restores and deletes all data before its first sync does not empty the drive", async () => {
    const { services, files } = await createBackedUpServices();
    services.cloudStore.setMode("available");
    await services.sync.syncNow();
    const adapters = createTestAdapters();
    Object.assign(adapters.cloudStore, { files: services.cloudStore.files, mode: "unavailable" });
    const target = await startTestServices(adapters);
    await restoreFiles(target, files);
    await deleteAllData(target, "DELETE");

    target.cloudStore.setMode("available");
    await target.sync.syncNow();

    expect(await readContent(target)).toEqual(await readContent(services));
  });
});

describe("settings", () => {
  test.each([
    ["the reminder time is restored", { reminderTime: "07:30" }, {}, { reminderTime: "07:30" }],
    ["the app lock is not turned on", { appLockEnabled: true }, {}, { appLockEnabled: false }],
    ["the app lock is not turned off", {}, { appLockEnabled: true }, { appLockEnabled: true }],
    ["an installed language is restored", { dictationLocale: "de-DE" }, {}, { dictationLocale: "de-DE" }],
    [
      "a missing language is ignored",
      { dictationLocale: "ja-JP" },
      { dictationLocale: "es-ES" },
      { dictationLocale: "es-ES" },
    ],
  ])("%s", async (_title, backupSettings, localSettings, expectedSettings) => {
    const source = await createTestServices();
    const target = await createTestServices();
    await updateSettings(source, backupSettings);
    await updateSettings(target, localSettings);

    await restoreFiles(target, await createBackupFiles(source));

    expect(await getSettings(target)).toMatchObject(expectedSettings);
  });

  test("nothing changes without includeSettings", async () => {
    const { services, files } = await createBackedUpServices();
    await updateSettings(services, { reminderTime: "07:30" });

    await restoreFiles(services, files, { includeSettings: false });

    expect(await getSettings(services)).toMatchObject({ reminderTime: "07:30" });
  });
});
