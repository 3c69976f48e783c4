/** A temporary file that is written in chunks. */
export interface ArchiveWriter {
  append(chunk: Uint8Array): Promise<void>;
  /** Closes the file and opens the share sheet. Resolves when the sheet is dismissed. */
  share(): Promise<void>;
  /** Closes and deletes the file. */
  dispose(): Promise<void>;
}

export interface PickedArchive {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** Moves backup archives out of and into the app. */
export interface ArchiveStore {
  createArchive(fileName: string): Promise<ArchiveWriter>;
  /** Opens the system's document picker. Returns no archive when the user cancels. */
  pickArchives(): Promise<PickedArchive[]>;
}
