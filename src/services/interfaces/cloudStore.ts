export class QuotaError extends Error {
  override name = "QuotaError";
}

export interface CloudFile {
  name: string;
  sizeBytes: number;
  modifiedAt: number;
}

/** A flat directory in the user's own cloud drive. */
export interface CloudStore {
  available(): Promise<boolean>;
  /** Includes placeholders under their real names, omits foreign files, and throws until metadata has arrived. */
  list(): Promise<CloudFile[]>;
  /** Returns bytes at least as new as the last listing, or throws. */
  read(name: string): Promise<Uint8Array>;
  /** Creates or truncates the file. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
}
