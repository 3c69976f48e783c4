import { millisecondsInHour } from "date-fns/constants";
import { once } from "es-toolkit";
import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { ArchiveStore, ArchiveWriter, PickedArchive } from "@/services/interfaces/archiveStore";

import { getArchivesDirectory } from "./files/temporaryFiles";
import { logger } from "./logger";

/** On Android `shareAsync` resolves when the receiving activity closes, which can precede its upload. */
export const ANDROID_SHARE_RETENTION_MS = millisecondsInHour;
const READ_CHUNK_BYTES = 1024 ** 2;

async function deleteFile(file: File): Promise<void> {
  if (file.exists) file.delete();
}

function scheduleDeletion(file: File): void {
  setTimeout(() => {
    deleteFile(file).catch((error: unknown) => logger.logError("deleteSharedArchive", error));
  }, ANDROID_SHARE_RETENTION_MS);
}

/** `File.bytes()` would hold the whole archive in Android's Java heap, whose limit can be under 250 MB. */
function readInChunks(file: File): Uint8Array {
  const bytes = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < bytes.byteLength; offset += READ_CHUNK_BYTES) {
      bytes.set(handle.readBytes(READ_CHUNK_BYTES), offset);
    }
    return bytes;
  } finally {
    handle.close();
  }
}

function createArchiveWriter(file: File): ArchiveWriter {
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  const closeHandle = once(() => handle.close());
  let wasShared = false;

  return {
    append: async (chunk) => handle.writeBytes(chunk),
    async share() {
      closeHandle();
      await shareAsync(file.uri, { mimeType: "application/zip" });
      wasShared = true;
    },
    async dispose() {
      closeHandle();
      if (wasShared && Platform.OS === "android") scheduleDeletion(file);
      else await deleteFile(file);
    },
  };
}

async function createPickedArchive(asset: DocumentPickerAsset, copy: File): Promise<PickedArchive> {
  const source = new File(asset.uri);
  const sizeBytes = asset.size ?? source.size;
  // iOS returns a copy in the app's inbox. Android returns the user's own document, which may not be seekable.
  const isInboxCopy = Platform.OS === "ios";
  if (isInboxCopy) await source.move(copy, { overwrite: true });

  return {
    name: asset.name,
    sizeBytes,
    async readBytes() {
      if (!isInboxCopy && !copy.exists) await source.copy(copy);
      return readInChunks(copy);
    },
    dispose: () => deleteFile(copy),
  };
}

/** `removeTemporaryFiles` deletes the archives that remain when the app is killed. */
export function createArchiveStore(): ArchiveStore {
  let fileCount = 0;

  /** Each file has its own directory, so a new archive never replaces one that another app is reading. */
  function createTemporaryPath(fileName: string): File {
    const file = new File(getArchivesDirectory(), `${Date.now()}-${fileCount++}`, fileName);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    createArchive: async (fileName) => createArchiveWriter(createTemporaryPath(fileName)),
    async pickArchives() {
      // Providers disagree on a zip file's MIME type, so every type is offered.
      // `copyToCacheDirectory` would copy before the size check, and leave a second copy on iOS.
      const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
      return Promise.all(
        (assets ?? []).map((asset) => createPickedArchive(asset, createTemporaryPath("picked.zip"))),
      );
    },
  };
}
