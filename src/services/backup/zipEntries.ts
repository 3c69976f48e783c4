import { ArchiveError } from "@/domain/backup/archiveError";

import type { PickedArchive } from "../interfaces/archiveStore";

// jszip writes the archives, but does not read them. `JSZip.loadAsync` needs the whole file in memory and visits
// each of its bytes in one synchronous loop: about 20 s for 200 MB without a JIT. It also hides entry sizes.
// The field offsets below are from PKWARE's APPNOTE.TXT, section 4.3.

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const LOCAL_HEADER_BYTES = 30;
const DIRECTORY_HEADER_BYTES = 46;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;

export interface ZipEntry {
  name: string;
  isCompressed: boolean;
  /** A signed 32-bit integer. */
  crc32: number;
  packedBytes: number;
  unpackedBytes: number;
  localHeaderOffset: number;
}

async function readRange(file: PickedArchive, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > file.sizeBytes) throw new ArchiveError("corrupt");
  return file.readBytes(offset, length);
}

function createView({ buffer, byteOffset, byteLength }: Uint8Array): DataView {
  return new DataView(buffer, byteOffset, byteLength);
}

async function readEndRecord(file: PickedArchive): Promise<DataView> {
  const tailLength = Math.min(file.sizeBytes, END_RECORD_BYTES + MAX_COMMENT_BYTES);
  const tail = await readRange(file, file.sizeBytes - tailLength, tailLength);
  const view = createView(tail);
  for (let offset = tail.byteLength - END_RECORD_BYTES; offset >= 0; offset--) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) return createView(tail.subarray(offset));
  }
  const firstHeader = createView(await readRange(file, 0, 4));
  const isTruncatedZip = firstHeader.getUint32(0, true) === LOCAL_HEADER_SIGNATURE;
  throw new ArchiveError(isTruncatedZip ? "corrupt" : "foreign");
}

/** Parses the central directory header at the start of `bytes`. */
function parseDirectoryHeader(bytes: Uint8Array): { entry: ZipEntry; byteLength: number } {
  const view = createView(bytes);
  if (bytes.byteLength < DIRECTORY_HEADER_BYTES || view.getUint32(0, true) !== DIRECTORY_HEADER_SIGNATURE) {
    throw new ArchiveError("corrupt");
  }
  const nameEnd = DIRECTORY_HEADER_BYTES + view.getUint16(28, true);
  const extraFieldLength = view.getUint16(30, true);
  const commentLength = view.getUint16(32, true);
  const entry = {
    name: new TextDecoder().decode(bytes.subarray(DIRECTORY_HEADER_BYTES, nameEnd)),
    isCompressed: view.getUint16(10, true) !== 0,
    crc32: view.getInt32(16, true),
    packedBytes: view.getUint32(20, true),
    unpackedBytes: view.getUint32(24, true),
    localHeaderOffset: view.getUint32(42, true),
  };
  return { entry, byteLength: nameEnd + extraFieldLength + commentLength };
}

/** Reads only the central directory. ZIP64 is not supported. */
export async function listZipEntries(file: PickedArchive): Promise<ZipEntry[]> {
  const endRecord = await readEndRecord(file);
  const entryCount = endRecord.getUint16(10, true);
  const directoryLength = endRecord.getUint32(12, true);
  const directoryOffset = endRecord.getUint32(16, true);

  const entries: ZipEntry[] = [];
  let remainingBytes = await readRange(file, directoryOffset, directoryLength);
  while (entries.length < entryCount) {
    const { entry, byteLength } = parseDirectoryHeader(remainingBytes);
    entries.push(entry);
    remainingBytes = remainingBytes.subarray(byteLength);
  }
  return entries;
}

export async function readPackedBytes(file: PickedArchive, entry: ZipEntry): Promise<Uint8Array> {
  const header = createView(await readRange(file, entry.localHeaderOffset, LOCAL_HEADER_BYTES));
  const nameLength = header.getUint16(26, true);
  const extraFieldLength = header.getUint16(28, true);
  const contentOffset = entry.localHeaderOffset + LOCAL_HEADER_BYTES + nameLength + extraFieldLength;
  return readRange(file, contentOffset, entry.packedBytes);
}
