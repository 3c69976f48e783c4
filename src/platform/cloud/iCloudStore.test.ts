import { Directory, Paths } from "expo-file-system";
import { NativeModules, Platform } from "react-native";

import { CloudAccessError, DownloadPendingError } from "@/services/interfaces/cloudStore";

import { createICloudStore } from "./iCloudStore";
import {
  BINARY_CONTENT,
  describeCloudStoreContract,
  RECORD_FILE_NAME,
} from "../../../test/support/cloud/cloudStoreContract";
import { createICloudDouble } from "../../../test/support/cloud/iCloudDouble";

// The library's own JavaScript runs. It looks its native module up when it is imported.
jest.mock("react-native-cloud-storage", () => {
  jest.requireActual("react-native").NativeModules.CloudStorageCloudKit = {};
  return jest.requireActual("react-native-cloud-storage");
});

// Under the Android preset, the library would choose Google Drive.
beforeAll(() => {
  jest.replaceProperty(Platform, "OS", "ios");
});

async function createSubject() {
  const double = createICloudDouble();
  Object.assign(NativeModules.CloudStorageCloudKit, double.nativeStorage);
  const store = createICloudStore(double.metadata);
  await store.list();
  return { ...double, store, makeUnavailable: () => Object.assign(double.state, { accountId: null }) };
}

describeCloudStoreContract(createSubject);

test("list fails until the metadata query has gathered", async () => {
  const { store, state } = await createSubject();

  state.isLoading = true;

  await expect(store.list()).rejects.toBeInstanceOf(DownloadPendingError);
});

test.each([
  [{ isUploaded: false }, "uploading"],
  [{ isUploaded: true }, "uploaded"],
  [{ uploadErrorCode: 4354 }, "quotaExceeded"],
  [{ uploadErrorCode: 4355 }, "uploading"],
])("the metadata %j gives the upload state %s", async (metadata, expectedState) => {
  const { store, items } = await createSubject();
  await store.write(RECORD_FILE_NAME, BINARY_CONTENT);

  Object.assign(items.get(RECORD_FILE_NAME)!, metadata);

  expect(await store.list()).toMatchObject([{ uploadState: expectedState }]);
});

test("a file is uploading while its metadata still describes the replaced version", async () => {
  const { store, items, addRemoteFile } = await createSubject();
  addRemoteFile(RECORD_FILE_NAME, BINARY_CONTENT);
  const outdatedItem = items.get(RECORD_FILE_NAME)!;
  await store.list();

  await store.write(RECORD_FILE_NAME, BINARY_CONTENT);
  items.set(RECORD_FILE_NAME, outdatedItem);

  expect(await store.list()).toMatchObject([{ uploadState: "uploading" }]);
});

test("a write is refused when the account changed after the listing", async () => {
  const { store, state } = await createSubject();

  state.accountId = "second";

  await expect(store.write(RECORD_FILE_NAME, BINARY_CONTENT)).rejects.toBeInstanceOf(CloudAccessError);
});

test("another account is another location", async () => {
  const { store, state } = await createSubject();
  const firstLocation = await store.getLocation();

  state.accountId = "second";

  expect((await store.getLocation()).id).not.toBe(firstLocation.id);
});

test("a metadata change reaches the subscriber", async () => {
  const { store, events } = await createSubject();
  const listener = jest.fn();
  store.subscribe?.(listener);

  events.emit("onChange");

  expect(listener).toHaveBeenCalledTimes(1);
});

test("a transfer leaves no temporary file", async () => {
  const { store } = await createSubject();

  await store.write(RECORD_FILE_NAME, BINARY_CONTENT);
  await store.read(RECORD_FILE_NAME);

  expect(new Directory(Paths.cache, "icloud-transfers").list()).toEqual([]);
});
