import { Directory, Paths } from "expo-file-system";

import { logger } from "../logger";

/** On the same volume as the stored files, so that a move out of it is an atomic rename. */
export function getPendingWritesDirectory(): Directory {
  return new Directory(Paths.document, "pending-writes");
}

export function getArchivesDirectory(): Directory {
  return new Directory(Paths.cache, "archives");
}

/** The libraries have no option for these names. test/native/librarySources.test.ts checks them. */
function listTemporaryDirectories(): Directory[] {
  return [
    getPendingWritesDirectory(),
    getArchivesDirectory(),
    new Directory(Paths.document, "ExpoAudio"), // expo-audio on iOS
    new Directory(Paths.document, "Audio"), // expo-audio on Android
    new Directory(Paths.cache, "Contacts"),
    new Directory(Paths.cache, "ImageManipulator"),
    new Directory(Paths.cache, "ImagePicker"),
  ];
}

/**
 * Deletes what an earlier launch left behind: partial writes, copies of photos, and any recording during which
 * the app was killed. Such an m4a file has no sample table, so it cannot be played or transcribed.
 */
export function removeTemporaryFiles(): void {
  for (const directory of listTemporaryDirectories()) {
    try {
      if (directory.exists) directory.delete();
    } catch (error) {
      logger.logError("removeTemporaryFiles", error);
    }
  }
}
