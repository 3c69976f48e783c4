import { ArchiveError } from "./archiveError";

// jszip has no public API for an entry's size or checksum. Both are needed to refuse an oversized archive
// before inflating it, and to verify entries one at a time. The offsets are from PKWARE's APPNOTE, section 4.3.

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const ENTRY_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const ENTRY_HEADER_BYTES = 46;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;

export interface ZipEntry {
  /** As stored, without jszip's removal of `..` segments. */
  name: string;
  unpackedBytes: number;
  /** A signed 32-bit integer. */
  crc32: number;
}

function hasSignature(view: DataView, offset: number, signature: number): boolean {
  return offset + 4 <= view.byteLength && view.getUint32(offset, true) === signature;
}

function findEndRecordOffset(view: DataView): number {
  const lastOffset = view.byteLength - END_RECORD_BYTES;
  for (let offset = lastOffset; offset >= Math.max(0, lastOffset - MAX_COMMENT_BYTES); offset--) {
    if (hasSignature(view, offset, END_RECORD_SIGNATURE)) return offset;
  }
  const isTruncated = view.byteLength === 0 || hasSignature(view, 0, LOCAL_HEADER_SIGNATURE);
  throw new ArchiveError(isTruncated ? "corrupt" : "foreign");
}

/** Lists a zip file's entries without reading their content. ZIP64 is not supported. */
export function readCentralDirectory(bytes: Uint8Array): ZipEntry[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const decoder = new TextDecoder();
  const endRecordOffset = findEndRecordOffset(view);
  const entries: ZipEntry[] = [];

  let offset = view.getUint32(endRecordOffset + 16, true);
  while (offset + ENTRY_HEADER_BYTES <= endRecordOffset && hasSignature(view, offset, ENTRY_SIGNATURE)) {
    const nameOffset = offset + ENTRY_HEADER_BYTES;
    const nameLength = view.getUint16(offset + 28, true);
    const extraFieldLength = view.getUint16(offset + 30, true);
    const commentLength = view.getUint16(offset + 32, true);
    entries.push({
      name: decoder.decode(bytes.subarray(nameOffset, nameOffset + nameLength)),
      unpackedBytes: view.getUint32(offset + 24, true),
      crc32: view.getInt32(offset + 16, true),
    });
    offset = nameOffset + nameLength + extraFieldLength + commentLength;
  }

  const declaredEntryCount = view.getUint16(endRecordOffset + 10, true);
  if (entries.length !== declaredEntryCount) throw new ArchiveError("corrupt");
  return entries;
}
