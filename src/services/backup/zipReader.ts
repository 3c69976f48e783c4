import { buf as computeCrc32 } from "crc-32";
import { sumBy } from "es-toolkit";
import { Inflate } from "fflate";

import { ArchiveError, MAX_ARCHIVE_BYTES } from "@/domain/backup/archiveError";

import { listZipEntries, readPackedBytes, type ZipEntry } from "./zipEntries";
import type { PickedArchive } from "../interfaces/archiveStore";

const INFLATE_CHUNK_BYTES = 16 * 1024;

function splitPath({ name }: ZipEntry): string[] {
  return name.split(/[/\\]/).filter((segment) => segment !== ".");
}

function hasUnsafePath(entry: ZipEntry): boolean {
  const segments = splitPath(entry);
  const isAbsolute = segments[0] === "";
  // Some tools add an empty entry named "/".
  return segments.includes("..") || (isAbsolute && entry.unpackedBytes > 0);
}

/** Stops at `expectedLength`, so an entry that understates its size cannot exhaust the memory. */
function inflateBytes(packedBytes: Uint8Array, expectedLength: number): Uint8Array {
  const bytes = new Uint8Array(expectedLength);
  let length = 0;
  const inflater = new Inflate((chunk) => {
    // Throws a RangeError when the chunk does not fit.
    bytes.set(chunk, length);
    length += chunk.byteLength;
  });
  try {
    for (let start = 0; start < packedBytes.byteLength; start += INFLATE_CHUNK_BYTES) {
      const end = start + INFLATE_CHUNK_BYTES;
      inflater.push(packedBytes.subarray(start, end), end >= packedBytes.byteLength);
    }
  } catch (cause) {
    throw new ArchiveError("corrupt", { cause });
  }
  return bytes;
}

/** Returns the entries by path, with `/` as the separator. It refuses an unsafe or oversized file unread. */
export async function readZipIndex(file: PickedArchive): Promise<Map<string, ZipEntry>> {
  if (file.sizeBytes > MAX_ARCHIVE_BYTES) throw new ArchiveError("tooLarge");
  const entries = await listZipEntries(file);
  if (entries.some(hasUnsafePath)) throw new ArchiveError("unsafePath");
  if (sumBy(entries, (entry) => entry.unpackedBytes) > MAX_ARCHIVE_BYTES) throw new ArchiveError("tooLarge");
  return new Map(entries.map((entry) => [splitPath(entry).join("/"), entry]));
}

export async function readEntry(file: PickedArchive, entry: ZipEntry): Promise<Uint8Array> {
  const packedBytes = await readPackedBytes(file, entry);
  return entry.isCompressed ? inflateBytes(packedBytes, entry.unpackedBytes) : packedBytes;
}

export async function readVerifiedEntry(file: PickedArchive, entry: ZipEntry): Promise<Uint8Array> {
  const bytes = await readEntry(file, entry);
  if (bytes.byteLength !== entry.unpackedBytes || computeCrc32(bytes) !== entry.crc32)
    throw new ArchiveError("corrupt");
  return bytes;
}
