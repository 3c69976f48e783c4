import type { DocumentTreeModule } from "../../../modules/cloud-files";

/** Stands in for the Kotlin module over a provider whose URIs hold no name, and that allows duplicate names. */
export function createDocumentTreeDouble() {
  const documents = new Map<string, { name: string; bytes: Uint8Array; modifiedAt: number }>();
  const state = { isLoading: false };
  let changeCount = 0;

  function getDocument(uri: string) {
    const document = documents.get(uri);
    if (!document) throw new Error(`java.io.FileNotFoundException: ${uri}`);
    return document;
  }

  function addRemoteFile(name: string, bytes: Uint8Array) {
    const uri = `content://cloud.example/tree/1/document/${++changeCount}`;
    documents.set(uri, { name, bytes, modifiedAt: changeCount });
    return uri;
  }

  const documentTree: DocumentTreeModule = {
    getDirectoryName: async () => "Afterword",
    listFiles: async () => ({
      files: [...documents].map(([uri, { name, bytes, modifiedAt }]) => ({
        uri,
        name,
        sizeBytes: bytes.length,
        modifiedAt,
      })),
      isLoading: state.isLoading,
    }),
    createFile: async (_treeUri, name) => addRemoteFile(name, new Uint8Array()),
    readFile: async (uri) => getDocument(uri).bytes,
    async writeFile(uri, bytes) {
      Object.assign(getDocument(uri), { bytes, modifiedAt: ++changeCount });
    },
    async deleteFile(uri) {
      if (!documents.delete(uri)) throw new Error(`java.io.FileNotFoundException: ${uri}`);
    },
  };

  return { documentTree, documents, state, addRemoteFile };
}
