import { noop } from "es-toolkit";
import type JSZip from "jszip";

import { type ArchiveErrorReason, MAX_ARCHIVE_BYTES } from "@/domain/backup/archiveError";
import { verifyBackup } from "@/services/backup/verifyBackup";

import {
  createBackupFiles,
  createPopulatedServices,
  editArchive,
  readContent,
  readEntryText,
  restoreFiles,
} from "./backupTestSupport";
import type { ArchiveFile } from "../../dev/fakeArchiveStore";
import { createTestServices } from "../support/createTestServices";

type Transform = (file: ArchiveFile) => Promise<ArchiveFile>;

const RECORDS_PATH = "records/0001.json";
/** The distance from a central directory header's uncompressed size to its file name. */
const SIZE_TO_NAME_BYTES = 22;

function editZip(edit: (zip: JSZip) => unknown): Transform {
  return (file) => editArchive(file, edit);
}

function editBytes(edit: (bytes: Buffer) => Uint8Array): Transform {
  return async ({ name, bytes }) => ({ name, bytes: new Uint8Array(edit(Buffer.from(bytes))) });
}

function replaceText(path: string, pattern: string | RegExp, replacement: string) {
  return editZip(async (zip) =>
    zip.file(path, (await readEntryText(zip, path)).replace(pattern, replacement)),
  );
}

function overwriteByte(content: string | Uint8Array) {
  return editBytes((bytes) => bytes.fill("X", bytes.lastIndexOf(content), bytes.lastIndexOf(content) + 1));
}

function declareUnpackedSize(path: string, sizeBytes: number) {
  return editBytes((bytes) => {
    bytes.writeUInt32LE(sizeBytes, bytes.lastIndexOf(path) - SIZE_TO_NAME_BYTES);
    return bytes;
  });
}

function renameEntries(zip: JSZip, getNewPath: (path: string) => string) {
  for (const entry of Object.values(zip.files)) {
    zip.remove(entry.name).file(getNewPath(entry.name), entry.async("uint8array"));
  }
  return zip;
}

test.each<[string, ArchiveErrorReason, Transform]>([
  ["an empty file", "corrupt", editBytes(() => new Uint8Array())],
  ["a truncated file", "corrupt", editBytes((bytes) => bytes.subarray(0, -40))],
  [
    "a file with a gap",
    "corrupt",
    editBytes((bytes) => Buffer.concat([bytes.subarray(0, 900), bytes.subarray(999)])),
  ],
  ["a changed byte in a record", "corrupt", overwriteByte("She lent me")],
  ["a changed byte in a recording", "corrupt", overwriteByte(new Uint8Array(50).fill(2))],
  ["a missing record file", "corrupt", editZip((zip) => zip.remove(RECORDS_PATH))],
  ["missing media", "corrupt", editZip((zip) => zip.remove("media"))],
  ["an invalid record", "corrupt", replaceText(RECORDS_PATH, /"id":"/, '"id":"../')],
  ["a stored entry that understates its size", "corrupt", declareUnpackedSize(RECORDS_PATH, 10)],
  [
    "a deflated entry that understates its size",
    "corrupt",
    (file) => editArchive(file, noop).then(declareUnpackedSize(RECORDS_PATH, 10)),
  ],
  ["a file that is not a zip", "foreign", editBytes(() => Buffer.from("Name,Birthday\nLena,4 March\n"))],
  ["a zip without a manifest", "foreign", editZip((zip) => zip.remove("manifest.json"))],
  ["another app's manifest", "foreign", editZip((zip) => zip.file("manifest.json", '{"name":"Other"}'))],
  [
    "a newer archive format",
    "newerVersion",
    replaceText("manifest.json", '"formatVersion": 1', '"formatVersion": 2'),
  ],
  [
    "a newer record schema",
    "newerVersion",
    replaceText(RECORDS_PATH, '"schemaVersion":1', '"schemaVersion":2'),
  ],
  [
    "an entry with ../",
    "unsafePath",
    editZip((zip) => zip.file("media/../../a.txt", "text", { createFolders: false })),
  ],
  ["an entry with ..\\", "unsafePath", editZip((zip) => zip.file("..\\a.txt", "text"))],
  ["an absolute path", "unsafePath", editZip((zip) => zip.file("/a.txt", "text"))],
  ["over 500 MB unpacked", "tooLarge", declareUnpackedSize("People and notes.txt", MAX_ARCHIVE_BYTES)],
])("%s is refused as %s and changes nothing", async (_description, reason, transform) => {
  const { services } = await createPopulatedServices();
  const [file] = await createBackupFiles(services);
  const target = await createTestServices();

  await expect(restoreFiles(target, [await transform(file)])).rejects.toMatchObject({ cause: { reason } });

  expect(await readContent(target)).toEqual({ records: [], files: {} });
});

test("a file over 500 MB is refused by name without being read", async () => {
  const file = {
    name: "Film.mov",
    sizeBytes: MAX_ARCHIVE_BYTES + 1,
    readBytes: jest.fn(),
    dispose: jest.fn(),
  };

  await expect(verifyBackup([file])).rejects.toThrow(/“Film.mov”.*more than 500 MB/);

  expect(file.readBytes).not.toHaveBeenCalled();
});

test.each<[string, Transform]>([
  [
    "a top directory and __MACOSX",
    editZip((zip) =>
      renameEntries(zip, (path) => `Cópia/${path}`).file("__MACOSX/Cópia/._manifest.json", "x"),
    ),
  ],
  [
    "Windows separators",
    editZip((zip) => renameEntries(zip, (path) => `Backup/${path}`.replaceAll("/", "\\"))),
  ],
  ["a ./ prefix", editZip((zip) => renameEntries(zip, (path) => `./${path}`))],
  ["a byte order mark", replaceText("manifest.json", /^/, "\uFEFF")],
  ["CRLF line endings", replaceText(RECORDS_PATH, /\n/g, "\r\n")],
  ["no text copy", editZip((zip) => zip.remove("People and notes.txt"))],
])("a backup that was zipped again with %s restores the same", async (_description, transform) => {
  const { services } = await createPopulatedServices();
  const [file] = await createBackupFiles(services);
  const target = await createTestServices();

  await restoreFiles(target, [await transform(file)]);

  expect(await readContent(target)).toEqual(await readContent(services));
});
