import { once } from "es-toolkit";
import { Directory, File, Paths } from "expo-file-system";
import { CloudStorage, CloudStorageScope } from "react-native-cloud-storage";

// The library copies binary content only between files, so each transfer goes through a temporary one.

let transferCount = 0;

/** Starts empty, because the app may have been killed during an earlier transfer. */
const getTransferDirectory = once(() => {
  const directory = new Directory(Paths.cache, "icloud-transfers");
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
});

async function withTemporaryFile<Result>(
  task: (file: File, path: string) => Promise<Result>,
): Promise<Result> {
  const file = new File(getTransferDirectory(), String(transferCount++));
  try {
    return await task(file, decodeURIComponent(file.uri.replace("file://", "")));
  } finally {
    if (file.exists) file.delete();
  }
}

export function copyFromContainer(name: string): Promise<Uint8Array> {
  return withTemporaryFile(async (file, path) => {
    // Without `scope`, the library calls `triggerSync` instead, and copies nothing.
    await CloudStorage.downloadFile(name, path, CloudStorageScope.AppData);
    return file.bytes();
  });
}

export function copyToContainer(name: string, bytes: Uint8Array): Promise<void> {
  return withTemporaryFile((file, path) => {
    file.write(bytes);
    return CloudStorage.uploadFile(name, path, { mimeType: "application/octet-stream" });
  });
}
