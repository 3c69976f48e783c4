import type { CloudStore } from "@/services/interfaces/cloudStore";
import type { Network } from "@/services/interfaces/system";

export interface FakeCloudFile {
  bytes: Uint8Array;
  modifiedAt: number;
}

export type FakeCloudStore = CloudStore;

export function createFakeCloudStore(files: Map<string, FakeCloudFile>, network: Network): FakeCloudStore {
  return {
    available: () => network.isOnline(),
    list: async () =>
      [...files].map(([name, { bytes, modifiedAt }]) => ({ name, sizeBytes: bytes.length, modifiedAt })),
    async read(name) {
      const file = files.get(name);
      if (!file) throw new Error(`Cloud file not found: name=${name}`);
      return file.bytes;
    },
    write: async (name, bytes) => void files.set(name, { bytes, modifiedAt: Date.now() }),
    remove: async (name) => void files.delete(name),
  };
}
