import { File } from "expo-file-system";

import type { ICloudItem, ICloudMetadataModule } from "../../../modules/cloud-files";
import { NativeEventSource } from "../nativeEventSource";

function createLibraryError(code: string) {
  return Object.assign(new Error(code), { code });
}

/** Stands in for CloudStorageCloudKit.swift and ICloudMetadataModule.swift, with the checks that they make. */
export function createICloudDouble() {
  /** The container's directory on this device. A file that is not downloaded is there as `.<name>.icloud`. */
  const localFiles = new Map<string, Uint8Array>();
  const remoteFiles = new Map<string, Uint8Array>();
  const items = new Map<string, ICloudItem>();
  const events = new NativeEventSource();
  const state = { accountId: "first" as string | null, isLoading: false };
  let timeSec = 1_800_000_000;

  function setItem(name: string, bytes: Uint8Array, source: "local" | "remote") {
    timeSec += 0.0123;
    const flags = { isDownloaded: source === "local", isUploaded: source === "remote", uploadErrorCode: 0 };
    items.set(name, { name, sizeBytes: bytes.length, modifiedAtSec: timeSec, ...flags });
  }

  const nativeStorage = {
    isCloudAvailable: async () => state.accountId !== null,
    fileExists: async (name: string) => localFiles.has(name),
    async deleteFile(name: string) {
      if (!localFiles.delete(name)) throw createLibraryError("ERR_DELETE_ERROR");
      items.delete(name.replace(/^\.(.*)\.icloud$/, "$1"));
    },
    async triggerSync(name: string) {
      const bytes = remoteFiles.get(name);
      if (!bytes) throw createLibraryError("ERR_FILE_NOT_DOWNLOADABLE");
      localFiles.delete(`.${name}.icloud`);
      localFiles.set(name, bytes);
      items.set(name, { ...items.get(name)!, isDownloaded: true });
    },
    async downloadFile(name: string, localPath: string) {
      const bytes = localFiles.get(name);
      const destination = new File(`file://${localPath}`);
      if (!bytes) throw createLibraryError("ERR_FILE_NOT_FOUND");
      if (!destination.parentDirectory.exists) throw createLibraryError("ERR_DIRECTORY_NOT_FOUND");
      if (destination.exists) throw createLibraryError("ERR_FILE_EXISTS");
      destination.write(bytes);
    },
    async uploadFile(name: string, localPath: string) {
      const bytes = await new File(`file://${localPath}`).bytes();
      localFiles.set(name, bytes);
      setItem(name, bytes, "local");
    },
  };

  const metadata: ICloudMetadataModule = {
    getAccountId: async () => state.accountId,
    openContainer: async () => state.accountId !== null,
    listFiles: async () => ({
      files: state.isLoading ? [] : [...items.values()],
      isLoading: state.isLoading,
    }),
    addListener: (eventName, listener) => events.addListener(eventName, listener),
  };

  /** Only the metadata of another device's write arrives. An older local copy keeps its content. */
  function addRemoteFile(name: string, bytes: Uint8Array) {
    remoteFiles.set(name, bytes);
    if (!localFiles.has(name)) localFiles.set(`.${name}.icloud`, new Uint8Array());
    setItem(name, bytes, "remote");
  }

  return { nativeStorage, metadata, state, items, events, addRemoteFile };
}
