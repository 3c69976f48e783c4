import { buf as computeCrc32 } from "crc-32";
import { sumBy } from "es-toolkit";
import JSZip from "jszip";

import { ArchiveError, MAX_ARCHIVE_BYTES } from "@/domain/backup/archiveError";
import { readCentralDirectory, type ZipEntry } from "@/domain/backup/centralDirectory";

declare module "jszip" {
  // jszip documents this method, but its type declarations omit it.
  interface JSZipObject {
    internalStream(type: "uint8array"): JSZipStreamHelper<Uint8Array>;
  }
}

export interface ZipReader {
  /** By path, with `/` as the separator. */
  entries: ReadonlyMap<string, ZipEntry>;
  readEntry(entry: ZipEntry): Promise<Uint8Array>;
}

function splitPath({ name }: ZipEntry): string[] {
  return name.split(/[/\\]/).filter((segment) => segment !== ".");
}

function hasUnsafePath(entry: ZipEntry): boolean {
  const segments = splitPath(entry);
  return segments.includes("..") || (segments[0] === "" && entry.unpackedBytes > 0);
}

/** Stops at `expectedBytes`, so an entry that understates its size cannot exhaust the memory. */
function unpackFile(file: JSZip.JSZipObject, expectedBytes: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(expectedBytes);
  const stream = file.internalStream("uint8array");
  let offset = 0;
  return new Promise((resolve, reject) => {
    stream
      .on("data", (chunk) => {
        if (offset + chunk.byteLength > expectedBytes) {
          stream.pause();
          reject(new ArchiveError("corrupt"));
          return;
        }
        bytes.set(chunk, offset);
        offset += chunk.byteLength;
      })
      .on("error", (cause) => reject(new ArchiveError("corrupt", { cause })))
      .on("end", () => resolve(bytes))
      .resume();
  });
}

export async function readVerifiedEntry(zip: ZipReader, entry: ZipEntry): Promise<Uint8Array> {
  const bytes = await zip.readEntry(entry);
  if (computeCrc32(bytes) !== entry.crc32) throw new ArchiveError("corrupt");
  return bytes;
}

/** Throws an `ArchiveError` for an invalid, unsafe or oversized zip file, without unpacking any entry. */
export async function openZip(bytes: Uint8Array): Promise<ZipReader> {
  const entries = readCentralDirectory(bytes);
  if (entries.some(hasUnsafePath)) throw new ArchiveError("unsafePath");
  if (sumBy(entries, (entry) => entry.unpackedBytes) > MAX_ARCHIVE_BYTES) throw new ArchiveError("tooLarge");

  const zip = await JSZip.loadAsync(bytes).catch((cause: unknown) => {
    throw new ArchiveError("corrupt", { cause });
  });
  const filesByName = new Map(Object.values(zip.files).map((file) => [file.unsafeOriginalName, file]));

  return {
    entries: new Map(entries.map((entry) => [splitPath(entry).join("/"), entry])),
    async readEntry({ name, unpackedBytes }) {
      const file = filesByName.get(name);
      if (!file) throw new ArchiveError("corrupt");
      return unpackFile(file, unpackedBytes);
    },
  };
}
