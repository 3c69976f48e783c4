import JSZip from "jszip";

/** Streams a zip file of `files`, by path. jszip is paused while `writeChunk` is pending. */
export function writeZip(
  files: ReadonlyMap<string, Uint8Array>,
  modifiedAt: Date,
  writeChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const zip = new JSZip();
  for (const [path, bytes] of files) zip.file(path, bytes, { date: modifiedAt, createFolders: false });
  // Audio and photos are already compressed, and without a JIT deflating the text would take most of the time.
  const stream = zip.generateInternalStream({ type: "uint8array", compression: "STORE" });

  return new Promise((resolve, reject) => {
    // jszip emits all chunks of one entry at once, even when it is paused after the first.
    const queuedChunks: Uint8Array[] = [];
    let pendingWrites = Promise.resolve();

    async function writeQueuedChunks(): Promise<void> {
      stream.pause();
      for (const chunk of queuedChunks) await writeChunk(chunk);
      queuedChunks.length = 0;
      stream.resume();
    }

    stream
      .on("data", (chunk) => {
        queuedChunks.push(chunk);
        if (queuedChunks.length === 1) pendingWrites = writeQueuedChunks().catch(reject);
      })
      .on("error", reject)
      .on("end", () => pendingWrites.then(resolve))
      .resume();
  });
}
