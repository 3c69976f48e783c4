import { sortBy } from "es-toolkit";

import { isStorageFullError } from "@/domain/errors";
import { type CloudFile, type CloudLocation, isAppFileName } from "@/domain/sync/cloudFiles";
import {
  CloudAccessError,
  type CloudStore,
  DownloadPendingError,
  QuotaError,
} from "@/services/interfaces/cloudStore";

import { createDirectoryChooser, readChosenDirectory } from "./chosenDirectory";
import { hasErrorCode } from "./hasErrorCode";
import type { DocumentTreeModule } from "../../../modules/cloud-files";

/** With any other type, a provider may append that type's extension to the name. */
const MIME_TYPE = "application/octet-stream";

async function getLocation(): Promise<CloudLocation> {
  const location = await readChosenDirectory();
  if (!location) throw new CloudAccessError("No sync directory is chosen");
  return location;
}

function throwListError(cause: unknown): never {
  if (!hasErrorCode(cause, "ERR_DIRECTORY_ACCESS")) throw cause;
  throw new CloudAccessError("The sync directory is inaccessible", { cause });
}

/** The Storage Access Framework defines no quota error, so only the provider's message identifies one. */
function throwWriteError(cause: unknown): never {
  if (!isStorageFullError(cause) && !/quota/i.test(String(cause))) throw cause;
  throw new QuotaError("The sync directory's storage is full", { cause });
}

/** Stores files in a directory that the user chose through Android's Storage Access Framework. */
export function createDirectoryStore(documentTree: DocumentTreeModule): CloudStore {
  /** Some providers allow several documents with one name. The newest comes first, and stands for the name. */
  let urisByName = new Map<string, string[]>();

  async function createDocument(name: string): Promise<string> {
    const uri = await documentTree.createFile((await getLocation()).id, name, MIME_TYPE);
    urisByName.set(name, [uri]);
    return uri;
  }

  async function writeDocument(name: string, bytes: Uint8Array): Promise<void> {
    const [listedUri, ...duplicateUris] = urisByName.get(name) ?? [];
    const uri = listedUri ?? (await createDocument(name));
    // Duplicates go first: after a successful write, nothing would prompt another attempt to delete them.
    for (const duplicateUri of duplicateUris) await documentTree.deleteFile(duplicateUri);
    urisByName.set(name, [uri]);
    await documentTree.writeFile(uri, bytes);
  }

  return {
    directoryChooser: createDirectoryChooser(documentTree),
    available: async () => (await readChosenDirectory()) !== null,
    getLocation,

    async list() {
      const { files, isLoading } = await documentTree
        .listFiles((await getLocation()).id)
        .catch(throwListError);
      if (isLoading) throw new DownloadPendingError("The provider is still loading the directory");

      const documents = files.filter(({ name }) => isAppFileName(name));
      const filesByName = new Map<string, CloudFile>();
      urisByName = new Map();
      for (const { uri, name, sizeBytes, modifiedAt } of sortBy(documents, ["modifiedAt"])) {
        urisByName.set(name, [uri, ...(urisByName.get(name) ?? [])]);
        filesByName.set(name, { name, sizeBytes, modifiedAt, uploadState: "uploaded" });
      }
      return [...filesByName.values()];
    },

    async read(name) {
      const uri = urisByName.get(name)?.[0];
      if (uri === undefined) throw new Error(`File not in the last listing: name=${name}`);
      return documentTree.readFile(uri);
    },

    write: (name, bytes) => writeDocument(name, bytes).catch(throwWriteError),

    async remove(name) {
      for (const uri of urisByName.get(name) ?? []) await documentTree.deleteFile(uri);
      urisByName.delete(name);
    },
  };
}
