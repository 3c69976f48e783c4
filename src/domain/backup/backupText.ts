import { formatCount, formatList } from "../text/formatText";

/** Returns, for example, "2 recordings and 1 photo aren’t on this phone yet", or null when none is missing. */
export function describeMissingMedia(recordingCount: number, photoCount: number): string | null {
  const totalCount = recordingCount + photoCount;
  if (totalCount === 0) return null;
  const phrases = Object.entries({ recording: recordingCount, photo: photoCount })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  return `${formatList(phrases)} ${totalCount === 1 ? "isn’t" : "aren’t"} on this phone yet`;
}

/** Returns "file 2" or "files 1 and 3". */
export function describeParts(partNumbers: readonly number[]): string {
  return `${partNumbers.length === 1 ? "file" : "files"} ${formatList(partNumbers.map(String))}`;
}

export function describeRestoreResult(storedRecordsText: string | null, writtenFileCount: number): string {
  if (storedRecordsText) return `Now on this phone: ${storedRecordsText}.`;
  if (writtenFileCount === 0) return "There was nothing to add or update.";
  return `Now on this phone: ${formatCount(writtenFileCount, "recording or photo", "recordings and photos")}.`;
}
