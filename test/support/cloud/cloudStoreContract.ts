import { type CloudStore, DownloadPendingError } from "@/services/interfaces/cloudStore";

export const RECORD_FILE_NAME = "00000000-0000-4000-8000-000000000001.json";
const AUDIO_FILE_NAME = "00000000-0000-4000-8000-000000000001.m4a";
/** Not valid UTF-8. */
export const BINARY_CONTENT = Uint8Array.of(0, 255, 195, 40);

interface ContractSubject {
  store: CloudStore;
  /** Adds a file as another device would. */
  addRemoteFile(name: string, bytes: Uint8Array): unknown;
  makeUnavailable(): unknown;
}

/** Reads as the engine does: after a listing, and again in the next pass while a download is pending. */
async function readFile(store: CloudStore, name: string) {
  await store.list();
  try {
    return await store.read(name);
  } catch (error) {
    if (!(error instanceof DownloadPendingError)) throw error;
    await store.list();
    return store.read(name);
  }
}

function encodeJson(sizeBytes: number) {
  return new TextEncoder().encode(JSON.stringify("x".repeat(sizeBytes - 2)));
}

/** Defines the tests that every `CloudStore` must pass. */
export function describeCloudStoreContract(createSubject: () => Promise<ContractSubject>) {
  describe("CloudStore contract", () => {
    let subject: ContractSubject;
    let store: CloudStore;

    beforeEach(async () => {
      subject = await createSubject();
      store = subject.store;
      await store.list();
    });

    test("a written file is listed with its size and an integer modification time", async () => {
      await store.write(AUDIO_FILE_NAME, BINARY_CONTENT);

      const [file] = await store.list();

      expect(file).toMatchObject({ name: AUDIO_FILE_NAME, sizeBytes: 4 });
      expect(Number.isInteger(file?.modifiedAt)).toBe(true);
    });

    test("binary content reads back unchanged", async () => {
      await store.write(AUDIO_FILE_NAME, BINARY_CONTENT);

      expect(await readFile(store, AUDIO_FILE_NAME)).toEqual(BINARY_CONTENT);
    });

    test("concurrent writes keep their own content", async () => {
      await Promise.all([
        store.write(AUDIO_FILE_NAME, BINARY_CONTENT),
        store.write(RECORD_FILE_NAME, encodeJson(9)),
      ]);

      expect(await readFile(store, AUDIO_FILE_NAME)).toEqual(BINARY_CONTENT);
      expect(await readFile(store, RECORD_FILE_NAME)).toHaveLength(9);
    });

    test("overwriting 900 bytes with 120 leaves 120 bytes of valid JSON", async () => {
      await store.write(RECORD_FILE_NAME, encodeJson(900));

      await store.write(RECORD_FILE_NAME, encodeJson(120));

      expect(await store.list()).toMatchObject([{ sizeBytes: 120 }]);
      expect(JSON.parse(new TextDecoder().decode(await readFile(store, RECORD_FILE_NAME)))).toHaveLength(118);
    });

    test("another device's file is listed under its real name", async () => {
      subject.addRemoteFile(RECORD_FILE_NAME, BINARY_CONTENT);

      expect(await store.list()).toMatchObject([{ name: RECORD_FILE_NAME, sizeBytes: 4 }]);
    });

    test("a read is never older than the listing", async () => {
      await store.write(RECORD_FILE_NAME, encodeJson(9));

      subject.addRemoteFile(RECORD_FILE_NAME, BINARY_CONTENT);

      expect(await readFile(store, RECORD_FILE_NAME)).toEqual(BINARY_CONTENT);
    });

    test("a foreign file is not listed", async () => {
      subject.addRemoteFile("holiday.jpg", BINARY_CONTENT);

      expect(await store.list()).toEqual([]);
    });

    test("reading a missing file fails", async () => {
      await expect(store.read(RECORD_FILE_NAME)).rejects.toThrow();
    });

    test("a file that was never read can be removed", async () => {
      subject.addRemoteFile(AUDIO_FILE_NAME, BINARY_CONTENT);
      await store.list();

      await store.remove(AUDIO_FILE_NAME);

      expect(await store.list()).toEqual([]);
    });

    test("removing a missing file does nothing", async () => {
      await expect(store.remove(AUDIO_FILE_NAME)).resolves.toBeUndefined();
    });

    test("the store is available only while an account or directory is set up", async () => {
      expect(await store.available()).toBe(true);

      await subject.makeUnavailable();

      expect(await store.available()).toBe(false);
    });
  });
}
