import { isStorageFullError } from "@/domain/errors";
import type { SyncProblem } from "@/domain/sync/syncStatus";

import { CloudInterruptedError } from "./cloudSession";
import { CloudAccessError, DownloadPendingError, QuotaError } from "../interfaces/cloudStore";

export interface PassResult {
  /** Files written or removed. The next pass confirms them. */
  changedFileCount: number;
  verifiedFileCount: number;
  /** Files that failed, or that the drive is still transferring. */
  waitingFileCount: number;
  problem: SyncProblem | null;
  /** The first error that is neither a `problem` nor a delay. */
  unexpectedError: unknown;
}

export function createPassResult(): PassResult {
  return {
    changedFileCount: 0,
    verifiedFileCount: 0,
    waitingFileCount: 0,
    problem: null,
    unexpectedError: null,
  };
}

export function recordFailure(result: PassResult, error: unknown): void {
  result.waitingFileCount++;
  if (error instanceof CloudInterruptedError || error instanceof DownloadPendingError) return;

  if (error instanceof QuotaError) result.problem = "cloudFull";
  else if (error instanceof CloudAccessError) result.problem = "accessLost";
  else if (isStorageFullError(error)) result.problem = "deviceFull";
  else result.unexpectedError ??= error;
}

export function isPassComplete({ changedFileCount, waitingFileCount }: PassResult): boolean {
  return changedFileCount === 0 && waitingFileCount === 0;
}
