import { sumBy } from "es-toolkit";

import { ArchiveError } from "@/domain/backup/archiveError";
import { type Manifest, MANIFEST_PATH, parseManifest, parseRecordBatch } from "@/domain/backup/archiveFormat";
import type { TypedRecord } from "@/domain/records/records";

import { createByteCounter, type ProgressReporter } from "./progress";
import type { ZipEntry } from "./zipEntries";
import { readVerifiedEntry, readZipIndex } from "./zipReader";
import type { PickedArchive } from "../interfaces/archiveStore";

type EntriesByPath = ReadonlyMap<string, ZipEntry>;

export interface VerifiedArchive {
  file: PickedArchive;
  manifest: Manifest;
  records: TypedRecord[];
  /** By the path in the manifest. */
  mediaEntries: EntriesByPath;
}

/** A backup that was unzipped and zipped again has its manifest in a subdirectory. */
function findManifest(entries: EntriesByPath): { manifestEntry: ZipEntry; rootDirectory: string } {
  const [match, ...otherMatches] = [...entries].filter(([path]) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (!match || otherMatches.length > 0) throw new ArchiveError("foreign");
  const [path, manifestEntry] = match;
  return { manifestEntry, rootDirectory: path.slice(0, -MANIFEST_PATH.length) };
}

function selectEntries(entries: EntriesByPath, rootDirectory: string, paths: string[]): EntriesByPath {
  return new Map(
    paths.map((path) => {
      const entry = entries.get(rootDirectory + path);
      if (!entry) throw new ArchiveError("corrupt");
      return [path, entry];
    }),
  );
}

/** Checks every entry that the manifest lists, and throws an `ArchiveError` for the first invalid one. */
export async function verifyArchive(
  file: PickedArchive,
  reportProgress: ProgressReporter,
): Promise<VerifiedArchive> {
  const entries = await readZipIndex(file);
  const { manifestEntry, rootDirectory } = findManifest(entries);
  const manifest = parseManifest(await readVerifiedEntry(file, manifestEntry));
  const recordEntries = selectEntries(entries, rootDirectory, manifest.recordPaths);
  const mediaEntries = selectEntries(entries, rootDirectory, manifest.mediaPaths);
  const totalBytes = sumBy([...entries.values()], (entry) => entry.unpackedBytes);
  const countBytes = createByteCounter(totalBytes, reportProgress);

  const batches: TypedRecord[][] = [];
  for (const entry of recordEntries.values()) {
    batches.push(parseRecordBatch(await readVerifiedEntry(file, entry)));
    await countBytes(entry.unpackedBytes);
  }
  for (const entry of mediaEntries.values()) {
    await readVerifiedEntry(file, entry);
    await countBytes(entry.unpackedBytes);
  }
  return { file, manifest, records: batches.flat(), mediaEntries };
}
