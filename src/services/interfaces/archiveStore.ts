/** A temporary file that is written in chunks. */
export interface ArchiveWriter {
  append(chunk: Uint8Array): Promise<void>;
  /** Opens the share sheet, and resolves when it closes. Neither system reports whether the file was saved. */
  share(): Promise<void>;
  /** Deletes the file as soon as no other app can need it. */
  dispose(): Promise<void>;
}

export interface PickedArchive {
  name: string;
  sizeBytes: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes the app's temporary copy, never the user's file. */
  dispose(): Promise<void>;
}

/** Moves backup archives out of and into the app. */
export interface ArchiveStore {
  createArchive(fileName: string): Promise<ArchiveWriter>;
  /** Opens the system's document picker. Returns no archive when the user cancels. */
  pickArchives(): Promise<PickedArchive[]>;
}
