import { splitIntoParts } from "@/domain/backup/splitIntoParts";
import type { TypedRecord } from "@/domain/records/records";
import { prepareBackup } from "@/services/backup/prepareBackup";
import { shareBackupPart } from "@/services/backup/shareBackupPart";
import { deleteAllData } from "@/services/sync/deleteAllData";

import {
  createBackupFiles,
  createPopulatedServices,
  listRecords,
  readContent,
  restoreFiles,
} from "./backupTestSupport";
import type { ArchiveFile } from "../../dev/fakeArchiveStore";
import { createTestServices } from "../support/createTestServices";

/** Fits one of the test's larger recordings. */
const MAX_MEDIA_BYTES = 150;

async function createThreePartBackup() {
  const { services } = await createPopulatedServices();
  const snapshot = await prepareBackup(services, { includeRecordings: true });
  if (!snapshot?.parts[0]) throw new Error("prepareBackup returned no part");
  const parts = splitIntoParts(snapshot.parts[0].records, snapshot.parts[0].mediaOwners, MAX_MEDIA_BYTES);
  for (const index of parts.keys()) await shareBackupPart(services, { ...snapshot, parts }, index + 1);
  return {
    services,
    files: services.archiveStore.sharedFiles.splice(0) as [ArchiveFile, ArchiveFile, ArchiveFile],
  };
}

test("media beyond 250 MB continues in a further part", async () => {
  const { note } = await createPopulatedServices();
  const records = [125_000_000, 125_000_000, 1].map((audioSizeBytes): TypedRecord => ({
    type: "note",
    record: { ...note, audioSizeBytes },
  }));

  expect(splitIntoParts(records, records).map(({ mediaOwners }) => mediaOwners.length)).toEqual([2, 1]);
});

test("the parts are numbered in their file names", async () => {
  const { files } = await createThreePartBackup();

  expect(files.map(({ name }) => name)).toEqual(
    [1, 2, 3].map((number) => `Afterword-2027-01-09-${number}-of-3.zip`),
  );
});

test("parts that are picked together, one of them twice, restore everything", async () => {
  const { services, files } = await createThreePartBackup();
  const target = await createTestServices();

  await restoreFiles(target, [files[2], ...files]);

  expect(await readContent(target)).toEqual(await readContent(services));
});

test("parts that are restored one at a time in reverse restore everything", async () => {
  const { services, files } = await createThreePartBackup();
  const target = await createTestServices();

  for (const file of files.reverse()) await restoreFiles(target, [file]);

  expect(await readContent(target)).toEqual(await readContent(services));
});

test("separate restores of deleted records agree on the new ids", async () => {
  const { services, files } = await createThreePartBackup();
  await deleteAllData(services, "DELETE");

  for (const file of files.reverse()) await restoreFiles(services, [file], { includeDeleted: true });

  const personIds = (await listRecords(services, "person")).map(({ id }) => id);
  const ownerIds = (await listRecords(services, "note")).map(({ personId }) => personId);
  expect(personIds).toHaveLength(3);
  expect(new Set(ownerIds)).toEqual(new Set(personIds));
});

test("the result names the parts that remain", async () => {
  const { files } = await createThreePartBackup();
  const target = await createTestServices();
  await restoreFiles(target, [files[2]]);

  expect(await restoreFiles(target, [files[0]])).toMatchObject({ remainingPartNumbers: [2] });
});

test("files of two backups are refused together", async () => {
  const { services, files } = await createThreePartBackup();

  await expect(restoreFiles(services, [files[0], ...(await createBackupFiles(services))])).rejects.toThrow(
    "different backups",
  );
});
