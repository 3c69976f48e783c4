import { Directory, File, Paths } from "expo-file-system";

import type { FileStore } from "@/services/interfaces/fileStore";

import { getPendingWritesDirectory } from "./temporaryFiles";

/** One path segment. Names also come from backups and the cloud directory. */
const FILE_NAME_PATTERN = /^\w[\w.-]*$/;

/** Leaves `destination` unchanged unless every byte was written. */
function writeAtomically(destination: File, bytes: Uint8Array): void {
  const pendingDirectory = getPendingWritesDirectory();
  pendingDirectory.create({ idempotent: true });
  destination.parentDirectory.create({ idempotent: true });
  const pendingFile = new File(pendingDirectory, destination.name);
  try {
    pendingFile.write(bytes);
    // Android calls `FileChannel.write` once, and that returns early without an error when the disk fills up.
    if (pendingFile.size !== bytes.byteLength) {
      throw new Error(`ENOSPC: writtenBytes=${pendingFile.size}, expectedBytes=${bytes.byteLength}`);
    }
    pendingFile.moveSync(destination, { overwrite: true });
  } catch (error) {
    if (pendingFile.exists) pendingFile.delete();
    throw error;
  }
}

export function createFileStore(): FileStore {
  const directory = new Directory(Paths.document, "media");

  function getFile(name: string): File {
    if (!FILE_NAME_PATTERN.test(name)) throw new Error(`Invalid file name: name=${name}`);
    return new File(directory, name);
  }

  return {
    getUri: (name) => getFile(name).uri,
    async getSizeBytes(name) {
      const file = getFile(name);
      return file.exists ? file.size : null;
    },
    listNames: async () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
    readBytes: async (name) => getFile(name).bytes(),
    writeBytes: async (name, bytes) => writeAtomically(getFile(name), bytes),
    async remove(name) {
      const file = getFile(name);
      if (file.exists) file.delete();
    },
    getAvailableBytes: async () => Paths.availableDiskSpace,
  };
}
