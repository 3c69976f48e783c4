import type { TypedRecord } from "./records";

export interface MediaFile {
  name: string;
  sizeBytes: number;
}

export function getAudioFileName(noteId: string): string {
  return `${noteId}.m4a`;
}

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

/** Returns the audio or photo file that a record owns, or null when it owns none. */
export function getMediaFile({ type, record }: TypedRecord): MediaFile | null {
  if (type === "photo") return { name: getPhotoFileName(record.id), sizeBytes: record.sizeBytes };
  if (type === "note" && record.audioSizeBytes !== null) {
    return { name: getAudioFileName(record.id), sizeBytes: record.audioSizeBytes };
  }
  return null;
}

/** Every record, audio and photo file is named `<record id>.<extension>`. */
export function getRecordIdOfFile(fileName: string): string {
  return fileName.replace(/\..*$/, "");
}
