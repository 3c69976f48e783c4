import { File } from "expo-file-system";

import { isStorageFullError } from "@/domain/errors";

import { createFileStore } from "./fileStore";
import { getPendingWritesDirectory, removeTemporaryFiles } from "./temporaryFiles";

// jest-expo backs expo-file-system with that library's in-memory file system.
const fileStore = createFileStore();
const BYTES = Uint8Array.of(1, 2, 3);

/** Writes one byte and reports no error, as Android does when the disk fills up. */
function truncateNextWrite() {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function (this: File, content) {
    write.call(this, content.slice(0, 1));
  });
}

afterEach(async () => {
  jest.restoreAllMocks();
  for (const name of await fileStore.listNames()) await fileStore.remove(name);
});

test("a written file is listed with its size", async () => {
  await fileStore.writeBytes("photo.jpg", BYTES);

  expect(await fileStore.listNames()).toEqual(["photo.jpg"]);
  expect(await fileStore.getSizeBytes("photo.jpg")).toBe(3);
});

test("writeBytes replaces a longer file", async () => {
  await fileStore.writeBytes("photo.jpg", BYTES);

  await fileStore.writeBytes("photo.jpg", Uint8Array.of(9));

  expect(await fileStore.readBytes("photo.jpg")).toEqual(Uint8Array.of(9));
});

test("a missing file has no size", async () => {
  expect(await fileStore.getSizeBytes("missing.m4a")).toBeNull();
});

test("removing a missing file does nothing", async () => {
  await expect(fileStore.remove("missing.m4a")).resolves.toBeUndefined();
});

test("a truncated write reports a full disk and keeps the previous content", async () => {
  await fileStore.writeBytes("photo.jpg", BYTES);
  truncateNextWrite();

  const error = await fileStore.writeBytes("photo.jpg", Uint8Array.of(7, 8)).catch((reason) => reason);

  expect(isStorageFullError(error)).toBe(true);
  expect(await fileStore.readBytes("photo.jpg")).toEqual(BYTES);
});

test("a truncated write of a new file leaves nothing on disk", async () => {
  truncateNextWrite();

  await expect(fileStore.writeBytes("photo.jpg", BYTES)).rejects.toThrow();

  expect(await fileStore.listNames()).toEqual([]);
  expect(getPendingWritesDirectory().list()).toEqual([]);
});

test("removeTemporaryFiles keeps the stored files", async () => {
  await fileStore.writeBytes("photo.jpg", BYTES);

  removeTemporaryFiles();

  expect(await fileStore.listNames()).toEqual(["photo.jpg"]);
});

test.each(["", "..", "../SQLite/afterword.db", "a/b.m4a"])("the name %j is rejected", async (name) => {
  await expect(fileStore.writeBytes(name, BYTES)).rejects.toThrow("Invalid file name");
});
