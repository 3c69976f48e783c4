/** Audio and photo files in the app's document directory, addressed by a relative name. */
export interface FileStore {
  /** The result is valid for this launch only: the iOS container path changes when the app updates. */
  getUri(name: string): string;
  /** Returns null when the file does not exist. */
  getSizeBytes(name: string): Promise<number | null>;
  listNames(): Promise<string[]>;
  readBytes(name: string): Promise<Uint8Array>;
  /** Creates or replaces the file. */
  writeBytes(name: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file does not exist. */
  remove(name: string): Promise<void>;
  getAvailableBytes(): Promise<number>;
}
