import type { CloudFile, CloudLocation } from "@/domain/sync/cloudFiles";

import type { Unsubscribe } from "./subscription";

export class QuotaError extends Error {
  override name = "QuotaError";
}

/** The directory was deleted, or the permission to use it was revoked. */
export class CloudAccessError extends Error {
  override name = "CloudAccessError";
}

/** The drive is still downloading the requested file or listing. A later call will succeed. */
export class DownloadPendingError extends Error {
  override name = "DownloadPendingError";
}

export interface DirectoryChooser {
  /** Opens the system's picker and switches to the picked directory. Returns false when the user cancels. */
  chooseDirectory(): Promise<boolean>;
  /** Makes the store unavailable. The directory keeps its content. */
  disconnect(): Promise<void>;
}

/** A flat directory in the user's own cloud drive. */
export interface CloudStore {
  /** Whether an account or directory is set up. It does not depend on the network. */
  available(): Promise<boolean>;
  /** Includes placeholders under their real names, omits foreign files, and throws until metadata has arrived. */
  list(): Promise<CloudFile[]>;
  /** Returns bytes at least as new as the last listing, or throws. */
  read(name: string): Promise<Uint8Array>;
  /** Creates or truncates the file. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file does not exist. */
  remove(name: string): Promise<void>;
  /** Throws when the store is not available. */
  getLocation(): Promise<CloudLocation>;
  /** Reports changes to the files or the account, on a drive that announces them. */
  subscribe?(listener: () => void): Unsubscribe;
  /** Null where the system determines the location, as with iCloud. */
  directoryChooser: DirectoryChooser | null;
}
