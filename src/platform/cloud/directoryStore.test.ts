import { Directory } from "expo-file-system";

import { CloudAccessError, DownloadPendingError, QuotaError } from "@/services/interfaces/cloudStore";

import { createDirectoryStore } from "./directoryStore";
import {
  BINARY_CONTENT,
  describeCloudStoreContract,
  RECORD_FILE_NAME,
} from "../../../test/support/cloud/cloudStoreContract";
import { createDocumentTreeDouble } from "../../../test/support/cloud/documentTreeDouble";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const pickDirectory = jest.spyOn(Directory, "pickDirectoryAsync");

async function createSubject(treeUri = "content://cloud.example/tree/1/document/1/") {
  const double = createDocumentTreeDouble();
  const store = createDirectoryStore(double.documentTree);
  const chooser = store.directoryChooser!;
  pickDirectory.mockResolvedValueOnce({ uri: treeUri } as Directory);
  await chooser.chooseDirectory();
  return { ...double, store, chooser, makeUnavailable: chooser.disconnect };
}

describeCloudStoreContract(createSubject);

test("the chosen directory survives a restart", async () => {
  const { documentTree } = await createSubject();

  const location = await createDirectoryStore(documentTree).getLocation();

  expect(location).toMatchObject({ kind: "cloudDirectory", name: "Afterword" });
});

test("a directory in the phone's own storage is identified", async () => {
  const { store } = await createSubject(
    "content://com.android.externalstorage.documents/tree/primary%3ANotes/",
  );

  expect(await store.getLocation()).toMatchObject({ kind: "localDirectory" });
});

test("cancelling the picker keeps the directory", async () => {
  const { store, chooser } = await createSubject();
  pickDirectory.mockRejectedValueOnce({ code: "ERR_PICKER_CANCELLED" });

  expect(await chooser.chooseDirectory()).toBe(false);

  expect(await store.available()).toBe(true);
});

test("list fails while the provider is loading", async () => {
  const { store, state } = await createSubject();

  state.isLoading = true;

  await expect(store.list()).rejects.toBeInstanceOf(DownloadPendingError);
});

test("a revoked permission is an access error", async () => {
  const { store, documentTree } = await createSubject();

  jest.spyOn(documentTree, "listFiles").mockRejectedValue({ code: "ERR_DIRECTORY_ACCESS" });

  await expect(store.list()).rejects.toBeInstanceOf(CloudAccessError);
});

test.each(["ENOSPC (No space left on device)", "EDQUOT (Quota exceeded)"])(
  "%s is a quota error",
  async (reason) => {
    const { store, documentTree } = await createSubject();

    jest
      .spyOn(documentTree, "writeFile")
      .mockRejectedValue(new Error(`java.io.IOException: write failed: ${reason}`));

    await expect(store.write(RECORD_FILE_NAME, BINARY_CONTENT)).rejects.toBeInstanceOf(QuotaError);
  },
);

describe("with two documents of one name", () => {
  async function createSubjectWithDuplicates() {
    const subject = await createSubject();
    subject.addRemoteFile(RECORD_FILE_NAME, Uint8Array.of(1));
    subject.addRemoteFile(RECORD_FILE_NAME, Uint8Array.of(2));
    await subject.store.list();
    return subject;
  }

  test("a write leaves one", async () => {
    const { store, documents } = await createSubjectWithDuplicates();

    await store.write(RECORD_FILE_NAME, BINARY_CONTENT);

    expect([...documents.values()]).toMatchObject([{ bytes: BINARY_CONTENT }]);
  });

  test("remove deletes both", async () => {
    const { store, documents } = await createSubjectWithDuplicates();

    await store.remove(RECORD_FILE_NAME);

    expect(documents.size).toBe(0);
  });
});
