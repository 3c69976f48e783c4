import { sumBy } from "es-toolkit";

import type { ArchiveStore } from "@/services/interfaces/archiveStore";

import type { FakeFileStore } from "./fakeFileStore";

export interface ArchiveFile {
  name: string;
  bytes: Uint8Array;
}

export interface FakeArchiveStore extends ArchiveStore {
  /** What the default `onShare` has received. */
  sharedFiles: ArchiveFile[];
  /** The number of archives that were created or picked, and not yet disposed. */
  countTemporaryFiles(): number;
  /** Replaces the share sheet. */
  onShare(file: ArchiveFile): void;
  /** Replaces the document picker. The default cancels it. */
  onPick(): Promise<ArchiveFile[]>;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.byteLength));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.byteLength;
  }
  return bytes;
}

export function createFakeArchiveStore(fileStore: FakeFileStore): FakeArchiveStore {
  const temporaryFiles = new Set<object>();

  const archiveStore: FakeArchiveStore = {
    sharedFiles: [],
    countTemporaryFiles: () => temporaryFiles.size,
    onShare: (file) => void archiveStore.sharedFiles.push(file),
    onPick: async () => [],

    async createArchive(name) {
      const chunks: Uint8Array[] = [];
      temporaryFiles.add(chunks);
      return {
        async append(chunk) {
          if (fileStore.isFull) throw new Error(`ENOSPC: no space left on device, name=${name}`);
          chunks.push(chunk);
        },
        share: async () => archiveStore.onShare({ name, bytes: concatenateChunks(chunks) }),
        dispose: async () => void temporaryFiles.delete(chunks),
      };
    },

    async pickArchives() {
      const files = await archiveStore.onPick();
      for (const file of files) temporaryFiles.add(file);
      return files.map((file) => ({
        name: file.name,
        sizeBytes: file.bytes.byteLength,
        readBytes: async (offset, length) => file.bytes.slice(offset, offset + length),
        dispose: async () => void temporaryFiles.delete(file),
      }));
    },
  };
  return archiveStore;
}
