import { fromByteArray } from "base64-js";

import type { FileStore } from "@/services/interfaces/fileStore";

const AVAILABLE_BYTES = 8 * 1024 ** 3;

export interface FakeFileStore extends FileStore {
  isFull: boolean;
}

export function createFakeFileStore(files: Map<string, Uint8Array>): FakeFileStore {
  const fileStore: FakeFileStore = {
    isFull: false,
    // Only photos are loaded by URI here: the fake player and transcriber take a name.
    getUri: (name) => `data:image/jpeg;base64,${fromByteArray(files.get(name) ?? new Uint8Array())}`,
    getSizeBytes: async (name) => files.get(name)?.byteLength ?? null,
    listNames: async () => [...files.keys()],
    async readBytes(name) {
      const bytes = files.get(name);
      if (!bytes) throw new Error(`ENOENT: no such file, name=${name}`);
      return bytes;
    },
    async writeBytes(name, bytes) {
      if (fileStore.isFull) throw new Error(`ENOSPC: no space left on device, name=${name}`);
      files.set(name, bytes);
    },
    remove: async (name) => void files.delete(name),
    getAvailableBytes: async () => (fileStore.isFull ? 0 : AVAILABLE_BYTES),
  };
  return fileStore;
}
