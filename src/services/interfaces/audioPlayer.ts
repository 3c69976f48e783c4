import type { Unsubscribe } from "./subscription";

export interface PlaybackStatus {
  /** The `FileStore` name of the loaded file. Null after `stop`, and after playback reaches the end. */
  fileName: string | null;
  isPlaying: boolean;
  positionSec: number;
}

/** Plays one file at a time. */
export interface AudioPlayer {
  /** Resumes `fileName` if it is the paused file; otherwise plays it from the start. */
  play(fileName: string): Promise<void>;
  pause(): void;
  stop(): void;
  /** Returns the same object until the status changes. */
  getStatus(): PlaybackStatus;
  subscribe(listener: () => void): Unsubscribe;
}
