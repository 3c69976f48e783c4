import type { Permission } from "./permission";

export interface RecorderStatus {
  /** Turns false without an event when the system interrupts the recording, so callers poll it. */
  isRecording: boolean;
  durationMs: number;
  /** The current amplitude, from 0 to 1. */
  level: number;
}

/** Makes one recording at a time, and keeps the screen awake during it. */
export interface Recorder {
  permission: Permission;
  /** `fileName` is the `FileStore` name that holds the audio once `stopRecording` resolves. */
  startRecording(fileName: string): Promise<void>;
  getStatus(): RecorderStatus;
  /** Finalizes the file. It must also be called after an interruption. */
  stopRecording(): Promise<void>;
}
