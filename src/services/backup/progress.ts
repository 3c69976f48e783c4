import { delay } from "es-toolkit";

export interface TaskOptions {
  /** `fraction` is 0 to 1. */
  onProgress?(fraction: number): void;
  /** Makes the task reject with an `AbortError` at its next progress report. */
  signal?: AbortSignal;
}

/** Reports that a step of a task has reached `fraction`, from 0 to 1. */
export type ProgressReporter = (fraction: number) => Promise<void>;

/** Without a JIT, the checksum of this many bytes takes about 100 ms. */
const REPORT_INTERVAL_BYTES = 2_000_000;

export function createProgressReporter({ onProgress, signal }: TaskOptions): ProgressReporter {
  return (fraction) => {
    onProgress?.(fraction);
    // jszip continues with `setImmediate`, a microtask in React Native. Only a timer lets a frame render.
    return delay(0, { signal });
  };
}

/** Returns the reporter of a step that covers `start` to `end` of its task. */
export function scaleProgress(
  reportProgress: ProgressReporter,
  start: number,
  end: number,
): ProgressReporter {
  return (fraction) => reportProgress(start + fraction * (end - start));
}

/** Returns a function that counts processed bytes, and reports their share of `totalBytes` at intervals. */
export function createByteCounter(
  totalBytes: number,
  reportProgress: ProgressReporter,
): (byteCount: number) => Promise<void> {
  let processedBytes = 0;
  let reportedBytes = 0;
  return async (byteCount) => {
    processedBytes += byteCount;
    if (processedBytes - reportedBytes < REPORT_INTERVAL_BYTES) return;
    reportedBytes = processedBytes;
    await reportProgress(Math.min(processedBytes / totalBytes, 1));
  };
}
