import { sumBy, uniq } from "es-toolkit";

import { ArchiveError, MAX_ARCHIVE_BYTES } from "@/domain/backup/archiveError";
import { type Manifest, MANIFEST_PATH, parseManifest, parseRecordBatch } from "@/domain/backup/archiveFormat";
import type { ZipEntry } from "@/domain/backup/centralDirectory";
import type { TypedRecord } from "@/domain/records/records";

import { createByteCounter, type ProgressReporter } from "./progress";
import { openZip, readVerifiedEntry, type ZipReader } from "./zipReader";
import type { PickedArchive } from "../interfaces/archiveStore";

export interface OpenArchive {
  zip: ZipReader;
  manifest: Manifest;
  /** `path` is relative to the manifest. Throws when the archive lacks it. */
  getEntry(path: string): ZipEntry;
}

export interface VerifiedArchive {
  file: PickedArchive;
  manifest: Manifest;
  records: TypedRecord[];
}

/** A backup that was unzipped and zipped again has its manifest in a subdirectory. */
function findRootDirectory(zip: ZipReader): string {
  const [manifestPath, ...otherPaths] = [...zip.entries.keys()].filter((path) =>
    `/${path}`.endsWith(`/${MANIFEST_PATH}`),
  );
  if (manifestPath === undefined || otherPaths.length > 0) throw new ArchiveError("foreign");
  return manifestPath.slice(0, -MANIFEST_PATH.length);
}

/** The result holds the whole archive in memory. */
export async function openArchive(file: PickedArchive): Promise<OpenArchive> {
  if (file.sizeBytes > MAX_ARCHIVE_BYTES) throw new ArchiveError("tooLarge");
  const zip = await openZip(await file.readBytes());
  const rootDirectory = findRootDirectory(zip);

  function getEntry(path: string): ZipEntry {
    const entry = zip.entries.get(rootDirectory + path);
    if (!entry) throw new ArchiveError("corrupt");
    return entry;
  }

  return { zip, getEntry, manifest: parseManifest(await readVerifiedEntry(zip, getEntry(MANIFEST_PATH))) };
}

/** Checks every entry that the manifest lists, and throws an `ArchiveError` for the first invalid one. */
export async function verifyArchive(
  file: PickedArchive,
  reportProgress: ProgressReporter,
): Promise<VerifiedArchive> {
  const { zip, manifest, getEntry } = await openArchive(file);
  const recordEntries = uniq(manifest.recordPaths).map(getEntry);
  const mediaEntries = uniq(manifest.mediaPaths).map(getEntry);
  const totalBytes = sumBy([...recordEntries, ...mediaEntries], (entry) => entry.unpackedBytes);
  const countBytes = createByteCounter(totalBytes, reportProgress);

  const batches: TypedRecord[][] = [];
  for (const entry of recordEntries) {
    batches.push(parseRecordBatch(await readVerifiedEntry(zip, entry)));
    await countBytes(entry.unpackedBytes);
  }
  for (const entry of mediaEntries) {
    await readVerifiedEntry(zip, entry);
    await countBytes(entry.unpackedBytes);
  }
  return { file, manifest, records: batches.flat() };
}
