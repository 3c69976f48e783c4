import type { TranscriptionFailureReason } from "@/domain/notes/noteDraft";

import type { Permission } from "./permission";

export class TranscriptionError extends Error {
  override name = "TranscriptionError";
  readonly reason: TranscriptionFailureReason;

  constructor(reason: TranscriptionFailureReason, options?: ErrorOptions) {
    super(`Transcription failed: reason=${reason}`, options);
    this.reason = reason;
  }
}

export interface TranscriptionRequest {
  /** A `FileStore` name. */
  fileName: string;
  durationSec: number;
  /** A BCP 47 tag. Another installed variant of the same language is used when this one is not installed. */
  locale: string;
  /** Names that the recognizer should prefer, most relevant first. */
  knownNames: readonly string[];
  /** Receives all text recognized so far. */
  onPartialTranscript(text: string): void;
}

/** Speech recognition that never leaves the device. */
export interface Transcriber {
  permission: Permission;
  /** Returns the locales that have an on-device model. */
  listInstalledLocales(): Promise<string[]>;
  /** Returns the locales whose model `downloadModel` can install. Always empty on iOS. */
  listDownloadableLocales(): Promise<string[]>;
  /**
   * Starts the system's download, which reports no progress: call `listInstalledLocales` again later.
   * On Android 14 and later, the promise can stay pending for the whole download.
   */
  downloadModel(locale: string): Promise<void>;
  /** Resolves with non-empty text, or rejects with a `TranscriptionError`. Concurrent calls are queued. */
  transcribe(request: TranscriptionRequest): Promise<string>;
}
