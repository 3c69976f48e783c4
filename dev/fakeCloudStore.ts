import { type CloudFile, type CloudLocation, isAppFileName } from "@/domain/sync/cloudFiles";
import { createEmitter } from "@/services/emitter";
import {
  CloudAccessError,
  type CloudStore,
  type DirectoryChooser,
  QuotaError,
} from "@/services/interfaces/cloudStore";
import type { Clock, Network } from "@/services/interfaces/system";

export interface FakeCloudFile {
  bytes: Uint8Array;
  modifiedAt: number;
}

/** In `timeout` mode no file call ever settles. In `uploading` mode every file is listed as still uploading. */
export type FakeCloudMode = "available" | "uploading" | "full" | "timeout" | "accessLost" | "unavailable";

export const FAKE_CLOUD_LOCATIONS = {
  iCloud: { id: "first-account", kind: "iCloud", name: "iCloud Drive" },
  otherICloud: { id: "second-account", kind: "iCloud", name: "iCloud Drive" },
  cloudDirectory: { id: "cloud-directory", kind: "cloudDirectory", name: "Afterword" },
  localDirectory: { id: "local-directory", kind: "localDirectory", name: "Documents" },
} satisfies Record<string, CloudLocation>;

export interface FakeCloudStore extends CloudStore {
  /** Assign one map to several stores to let their devices share a drive. */
  files: Map<string, FakeCloudFile>;
  callCounts: Record<"list" | "read" | "write" | "remove", number>;
  mode: FakeCloudMode;
  location: CloudLocation;
  setMode(mode: FakeCloudMode): void;
  /** With a directory as its location the store behaves as on Android, and has a `directoryChooser`. */
  setLocation(location: CloudLocation): void;
}

export function createFakeCloudStore(
  files: Map<string, FakeCloudFile>,
  network: Network,
  clock: Clock,
): FakeCloudStore {
  const changes = createEmitter();

  const directoryChooser: DirectoryChooser = {
    async chooseDirectory() {
      store.setMode("available");
      return true;
    },
    disconnect: async () => store.setMode("unavailable"),
  };

  async function beginCall(method: keyof FakeCloudStore["callCounts"]): Promise<void> {
    store.callCounts[method]++;
    if (store.mode === "timeout") await new Promise(() => undefined);
    if (store.mode === "accessLost") throw new CloudAccessError(`Access revoked: method=${method}`);
    if (store.mode === "unavailable" || !(await network.isOnline())) {
      throw new Error(`Cloud unreachable: method=${method}`);
    }
  }

  function describeFile([name, { bytes, modifiedAt }]: [string, FakeCloudFile]): CloudFile {
    const uploadState = store.mode === "uploading" ? "uploading" : "uploaded";
    return { name, sizeBytes: bytes.byteLength, modifiedAt, uploadState };
  }

  const store: FakeCloudStore = {
    files,
    callCounts: { list: 0, read: 0, write: 0, remove: 0 },
    mode: "available",
    location: FAKE_CLOUD_LOCATIONS.iCloud,
    directoryChooser: null,

    setMode(mode) {
      store.mode = mode;
      changes.emit();
    },
    setLocation(location) {
      store.location = location;
      store.directoryChooser = location.kind === "iCloud" ? null : directoryChooser;
      changes.emit();
    },

    subscribe: changes.subscribe,
    available: async () => store.mode !== "unavailable",
    getLocation: async () => store.location,
    async list() {
      await beginCall("list");
      return [...store.files].filter(([name]) => isAppFileName(name)).map(describeFile);
    },
    async read(name) {
      await beginCall("read");
      const file = store.files.get(name);
      if (!file) throw new Error(`Cloud file not found: name=${name}`);
      return file.bytes;
    },
    async write(name, bytes) {
      await beginCall("write");
      if (store.mode === "full") throw new QuotaError(`Quota exceeded: sizeBytes=${bytes.byteLength}`);
      // A test's clock stands still, but an overwritten file needs a new modification time.
      const modifiedAt = Math.max(clock.now().getTime(), (store.files.get(name)?.modifiedAt ?? 0) + 1);
      store.files.set(name, { bytes, modifiedAt });
    },
    async remove(name) {
      await beginCall("remove");
      store.files.delete(name);
    },
  };
  return store;
}
