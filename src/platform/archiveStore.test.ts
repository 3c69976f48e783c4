import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { ANDROID_SHARE_RETENTION_MS, createArchiveStore } from "./archiveStore";
import { getArchivesDirectory, removeTemporaryFiles } from "./files/temporaryFiles";
import { testOnPlatform } from "../../test/support/platformTests";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const archiveStore = createArchiveStore();

function listTemporaryFiles() {
  const directory = getArchivesDirectory();
  const entries = directory.exists ? directory.list() : [];
  return entries.flatMap((entry) => (entry instanceof Directory ? entry.list() : entry));
}

async function writeArchive() {
  const writer = await archiveStore.createArchive("backup.zip");
  await writer.append(Uint8Array.of(1, 2));
  await writer.append(Uint8Array.of(3));
  return writer;
}

async function pickArchive(metadata: { size?: number } = { size: 4 }) {
  const source = new File(Paths.document, "source.zip");
  source.write(Uint8Array.of(1, 2, 3, 4));
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: source.uri, name: "My backup.zip", lastModified: 0, ...metadata }],
  });
  const [archive] = await archiveStore.pickArchives();
  return { archive, source };
}

beforeEach(() => jest.useFakeTimers());
afterEach(removeTemporaryFiles);

test("the share sheet receives every appended chunk", async () => {
  let sharedBytes;
  jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
    sharedBytes = await new File(uri).bytes();
  });

  await (await writeArchive()).share();

  expect(sharedBytes).toEqual(Uint8Array.of(1, 2, 3));
});

test("an archive that was never shared is deleted at once", async () => {
  await (await writeArchive()).dispose();

  expect(listTemporaryFiles()).toEqual([]);
});

testOnPlatform("ios", "a shared archive is deleted at once", async () => {
  const writer = await writeArchive();
  await writer.share();

  await writer.dispose();

  expect(listTemporaryFiles()).toEqual([]);
});

testOnPlatform("android", "a shared archive stays readable until the retention time ends", async () => {
  const writer = await writeArchive();
  await writer.share();
  await writer.dispose();
  expect(listTemporaryFiles()).toHaveLength(1);

  jest.advanceTimersByTime(ANDROID_SHARE_RETENTION_MS);

  expect(listTemporaryFiles()).toEqual([]);
});

test("removeTemporaryFiles deletes the archives that a crash left", async () => {
  await writeArchive();
  await (await pickArchive()).archive?.readBytes(0, 1);

  removeTemporaryFiles();

  expect(listTemporaryFiles()).toEqual([]);
});

test("a cancelled picker returns no archive", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await archiveStore.pickArchives()).toEqual([]);
});

test("readBytes returns the requested range", async () => {
  const { archive } = await pickArchive();

  expect(await archive?.readBytes(1, 2)).toEqual(Uint8Array.of(2, 3));
});

test("a size that the provider omits is taken from the copy", async () => {
  const { archive } = await pickArchive({ size: undefined });

  expect(archive?.sizeBytes).toBe(4);
});

test("disposing a picked archive deletes its copy", async () => {
  const { archive } = await pickArchive();
  await archive?.readBytes(0, 1);

  await archive?.dispose();

  expect(listTemporaryFiles()).toEqual([]);
});

testOnPlatform("ios", "the picker's copy leaves the inbox", async () => {
  const { source } = await pickArchive();

  expect(source.exists).toBe(false);
});

testOnPlatform("android", "the user's own document is never deleted", async () => {
  const { archive, source } = await pickArchive();
  await archive?.readBytes(0, 1);

  await archive?.dispose();

  expect(source.exists).toBe(true);
});
