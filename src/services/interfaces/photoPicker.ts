import type { Permission } from "./permission";

export type PhotoSource = "library" | "camera";

export interface PhotoPicker {
  /** The system's library picker needs no permission. */
  cameraPermission: Permission;
  /** Returns a JPEG of at most 512 × 512 px without metadata, or null when the user cancels. */
  pickPhoto(source: PhotoSource): Promise<Uint8Array | null>;
}
