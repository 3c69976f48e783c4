import type { CloudStore } from "../interfaces/cloudStore";

export const LIST_TIMEOUT_MS = 60_000;
export const FILE_TIMEOUT_MS = 30_000;
/** After this many timeouts in a row the drive counts as unresponsive, and further calls fail at once. */
const MAX_CONSECUTIVE_TIMEOUT_COUNT = 16;

/** A call timed out, or its pass was cancelled. The drive may still complete the call. */
export class CloudInterruptedError extends Error {
  override name = "CloudInterruptedError";
}

export type CloudSession = Pick<CloudStore, "list" | "read" | "write" | "remove">;

/** Wraps `cloudStore` for one pass. Every call settles at its timeout, or as soon as `signal` aborts. */
export function createCloudSession(cloudStore: CloudStore, signal: AbortSignal): CloudSession {
  let consecutiveTimeoutCount = 0;

  function runCall<Result>(timeoutMs: number, call: () => Promise<Result>): Promise<Result> {
    if (signal.aborted || consecutiveTimeoutCount >= MAX_CONSECUTIVE_TIMEOUT_COUNT) {
      return Promise.reject(new CloudInterruptedError(`Cloud call skipped: aborted=${signal.aborted}`));
    }
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        consecutiveTimeoutCount++;
        interruptCall();
      }, timeoutMs);

      function releaseResources(): void {
        clearTimeout(timer);
        signal.removeEventListener("abort", interruptCall);
      }

      function interruptCall(): void {
        releaseResources();
        reject(new CloudInterruptedError(`Cloud call interrupted: aborted=${signal.aborted}`));
      }

      function completeCall(result: Result): void {
        consecutiveTimeoutCount = 0;
        resolve(result);
      }

      signal.addEventListener("abort", interruptCall);
      call().finally(releaseResources).then(completeCall, reject);
    });
  }

  return {
    list: () => runCall(LIST_TIMEOUT_MS, () => cloudStore.list()),
    read: (name) => runCall(FILE_TIMEOUT_MS, () => cloudStore.read(name)),
    write: (name, bytes) => runCall(FILE_TIMEOUT_MS, () => cloudStore.write(name, bytes)),
    remove: (name) => runCall(FILE_TIMEOUT_MS, () => cloudStore.remove(name)),
  };
}
