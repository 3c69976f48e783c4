import type { ArchiveStore } from "@/services/interfaces/archiveStore";

export type FakeArchiveStore = ArchiveStore;

export function createFakeArchiveStore(): FakeArchiveStore {
  return {
    createArchive: (fileName) => Promise.reject(new Error(`Not implemented: fileName=${fileName}`)),
    pickArchives: async () => [],
  };
}
