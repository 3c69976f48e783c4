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

async function deleteFile(file: File): Promise<void> {
  if (file.exists) file.delete();
}

function scheduleDeletion(file: File): void {
  setTimeout(() => {
    deleteFile(file).catch((error: unknown) => logger.logError("deleteSharedArchive", error));
  }, ANDROID_SHARE_RETENTION_MS);
}

function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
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
  // iOS returns a copy in the app's inbox. Android returns the user's own document, which may not be seekable.
  const isInboxCopy = Platform.OS === "ios";
  const createCopy = once(() => (isInboxCopy ? source.move(copy) : source.copy(copy)));
  // A document with a known size is copied on the first read, so an oversized one is never copied.
  if (isInboxCopy || !asset.size) await createCopy();

  return {
    name: asset.name,
    sizeBytes: asset.size || copy.size,
    async readBytes(offset, length) {
      await createCopy();
      return readRange(copy, offset, length);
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
