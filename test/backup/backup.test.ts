import JSZip from "jszip";

import { TEXT_COPY_PATH } from "@/domain/backup/archiveFormat";
import { isStorageFullError } from "@/domain/errors";
import { getAudioFileName } from "@/domain/records/mediaFiles";
import { getBackupSummary } from "@/services/backup/backupSummary";
import { prepareBackup } from "@/services/backup/prepareBackup";
import type { TaskOptions } from "@/services/backup/progress";
import { shareBackupPart } from "@/services/backup/shareBackupPart";
import { writeZip } from "@/services/backup/zipWriter";
import { updateSettings } from "@/services/settings/settings";

import {
  createBackupFiles,
  createPopulatedServices,
  previewFiles,
  readEntryText,
  removeRecords,
} from "./backupTestSupport";
import type { TestServices } from "../support/createTestServices";
import { createReviewDraft } from "../support/testDrafts";
import { createTestNote } from "../support/testRecords";

async function shareFirstPart(services: TestServices, options: TaskOptions) {
  const snapshot = await prepareBackup(services, { includeRecordings: true });
  if (snapshot) await shareBackupPart(services, snapshot, 1, options);
}

async function readTextCopy(services: TestServices) {
  const [file] = await createBackupFiles(services);
  return readEntryText(await JSZip.loadAsync(file.bytes), TEXT_COPY_PATH);
}

test("a backup is one zip file named by its date", async () => {
  const { services } = await createPopulatedServices();

  expect(await createBackupFiles(services)).toMatchObject([{ name: "Afterword-2027-01-09.zip" }]);
});

test("a backup leaves no temporary file", async () => {
  const { services } = await createPopulatedServices();

  await createBackupFiles(services);

  expect(services.archiveStore.countTemporaryFiles()).toBe(0);
});

test("the text copy lists a person's details and notes", async () => {
  const { services } = await createPopulatedServices();

  const lines = (await readTextCopy(services)).split("\n");

  expect(lines).toEqual(
    expect.arrayContaining([
      "Lena Fischer",
      "Birthday: 4 Mar 1991",
      "Groups: Climbing",
      "- ceramics",
      "- Return the rope · 2027-01-15",
      "- 2027-01-09: She lent me a rope",
    ]),
  );
});

test("the text copy includes a note whose person was deleted", async () => {
  const { services, tomas } = await createPopulatedServices();
  await removeRecords(services, [tomas.id]);

  expect(await readTextCopy(services)).toMatch(/Without a person.*A typed note/s);
});

test("a backup without recordings keeps the notes and photos", async () => {
  const { services } = await createPopulatedServices();

  const { backup } = await previewFiles(
    services,
    await createBackupFiles(services, { includeRecordings: false }),
  );

  expect(backup.contents).toMatchObject({ noteCount: 5, photoCount: 1, recordingCount: 0 });
});

test("the summary counts a recording that is not on this device", async () => {
  const { services, note } = await createPopulatedServices();

  await services.fileStore.remove(getAudioFileName(note.id));

  expect(await getBackupSummary(services)).toMatchObject({ recordingCount: 3, missingRecordingCount: 1 });
});

test("the summary counts drafts apart from notes", async () => {
  const { services } = await createPopulatedServices();

  await createReviewDraft(services, {});

  expect(await getBackupSummary(services)).toMatchObject({ noteCount: 5, draftCount: 1 });
});

test("a recording that is deleted after the snapshot leaves a valid archive", async () => {
  const { services, note } = await createPopulatedServices();

  await shareFirstPart(services, { onProgress: () => services.fileStore.remove(getAudioFileName(note.id)) });

  const { backup } = await previewFiles(services, services.archiveStore.sharedFiles);
  expect(backup.contents.recordingCount).toBe(3);
});

test("a failed authentication prevents the backup", async () => {
  const { services } = await createPopulatedServices();
  await updateSettings(services, { appLockEnabled: true });
  services.authenticator.isAuthenticationSuccessful = false;

  expect(await prepareBackup(services, { includeRecordings: true })).toBeNull();
});

test("a record that a restore would refuse fails the backup", async () => {
  const { services, lena } = await createPopulatedServices();
  await createTestNote(services, { personId: lena.id, recordedOn: "not a date" });

  await expect(createBackupFiles(services)).rejects.toThrow("recordedOn");
});

test("too little free space fails the backup with the missing amount", async () => {
  const { services } = await createPopulatedServices();
  services.fileStore.isFull = true;

  await expect(createBackupFiles(services)).rejects.toThrow(/Free up at least \d+ KB/);
});

test("a disk that fills up during the write leaves no archive", async () => {
  const { services } = await createPopulatedServices();
  services.fileStore.isFull = true;
  services.fileStore.getAvailableBytes = async () => Number.MAX_SAFE_INTEGER;

  const error = await createBackupFiles(services).catch((reason) => reason);

  expect(isStorageFullError(error)).toBe(true);
  expect(services.archiveStore.sharedFiles).toEqual([]);
  expect(services.archiveStore.countTemporaryFiles()).toBe(0);
});

test("a cancelled backup never opens the share sheet", async () => {
  const { services } = await createPopulatedServices();
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction === 1 && controller.abort();

  await expect(shareFirstPart(services, { signal: controller.signal, onProgress })).rejects.toBeDefined();

  expect(services.archiveStore.sharedFiles).toEqual([]);
});

test("progress increases in several steps to 1", async () => {
  const { services, lena } = await createPopulatedServices();
  await createTestNote(services, { personId: lena.id, audio: new Uint8Array(5_000_000) });
  const fractions: number[] = [];

  await shareFirstPart(services, { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions.map((fraction) => Math.round(fraction * 100))).toEqual([30, 58, 86, 100]);
});

test("writeZip has one write pending at a time", async () => {
  const files = new Map(["a", "b"].map((path) => [path, new Uint8Array(50_000)]));
  const pendingCounts: number[] = [];
  let pendingCount = 0;

  await writeZip(files, new Date(), async () => {
    pendingCounts.push(++pendingCount);
    await new Promise(setImmediate);
    pendingCount--;
  });

  expect(Math.max(...pendingCounts)).toBe(1);
  expect(pendingCount).toBe(0);
});
