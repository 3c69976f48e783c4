import { Mutex } from "async-mutex";

import type { SyncProgress, SyncStatus } from "@/domain/sync/syncStatus";

import { isPassComplete, type PassResult } from "./passResult";
import { readSyncStatus, type SyncActivity } from "./readSyncStatus";
import { runSyncPass } from "./runSyncPass";
import { createEmitter } from "../emitter";
import type { Unsubscribe } from "../interfaces/subscription";
import type { ServiceContext } from "../serviceContext";

export const COMMIT_DELAY_MS = 1_500;
export const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;
/** An unexpected error is shown once this many retries have made no progress. */
const RETRY_COUNT_BEFORE_ERROR = 3;

const IDLE_ACTIVITY: SyncActivity = { problem: null, progress: null, isRetrying: false };

export interface SyncEngine {
  /** Runs the launch pass, and subscribes to foreground, network and cloud changes. */
  start(): void;
  /** Schedules a pass shortly after a local commit. */
  requestSync(): void;
  /** Runs a pass. It never rejects, and resolves at once when the device is offline or sync is off. */
  syncNow(): Promise<void>;
  /** Cancels the running pass, runs `task` while no pass can start, then starts one without awaiting it. */
  runExclusive(task: () => Promise<void>): Promise<void>;
  getStatus(): Promise<SyncStatus>;
  /** Calls `listener` when a pass or the network may have changed the status. */
  subscribe(listener: () => void): Unsubscribe;
  stop(): Promise<void>;
}

export interface SyncServices extends ServiceContext {
  sync: SyncEngine;
}

/** Decides when passes run: one at a time, and with exponential backoff while anything waits. */
export function createSyncEngine(context: ServiceContext): SyncEngine {
  const mutex = new Mutex();
  const statusChanges = createEmitter();
  let subscriptions: (Unsubscribe | undefined)[] = [];
  let abortController = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let queuedSync: Promise<void> | null = null;
  let activity = IDLE_ACTIVITY;
  let retryCount = 0;
  let isStopped = false;

  function updateActivity(changes: Partial<SyncActivity>): void {
    activity = { ...activity, ...changes };
    if (!isStopped) statusChanges.emit();
  }

  function cancelScheduledSync(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function scheduleSync(delayMs: number): void {
    cancelScheduledSync();
    if (!isStopped) timer = setTimeout(syncNow, delayMs);
  }

  function requestSync(): void {
    scheduleSync(COMMIT_DELAY_MS);
  }

  function handleResult(result: PassResult): void {
    const isRetrying = !isPassComplete(result);
    if (!isRetrying || result.verifiedFileCount > 0) retryCount = 0;
    if (result.unexpectedError) context.logger.logError("runSyncPass", result.unexpectedError);

    const isFailing = Boolean(result.unexpectedError) && retryCount >= RETRY_COUNT_BEFORE_ERROR;
    const problem = result.problem ?? (isFailing ? "repeatedFailure" : null);
    updateActivity({ problem, isRetrying, progress: null });

    // A commit during the pass has already scheduled an earlier one.
    if (!isRetrying || timer !== undefined) return;
    scheduleSync(Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS));
    retryCount++;
  }

  async function runSync(): Promise<void> {
    queuedSync = null;
    const { signal } = abortController;
    if (signal.aborted) return;
    cancelScheduledSync();

    const options = { signal, onProgress: (progress: SyncProgress) => updateActivity({ progress }) };
    let result = await runSyncPass(context, options);
    // A write counts only when a second pass has read it back.
    if (result && result.changedFileCount > 0) result = await runSyncPass(context, options);

    if (result && !signal.aborted) handleResult(result);
    else updateActivity({ progress: null });
  }

  function syncNow(): Promise<void> {
    queuedSync ??= mutex.runExclusive(runSync);
    return queuedSync;
  }

  function runExclusive(task: () => Promise<void>): Promise<void> {
    abortController.abort();
    return mutex.runExclusive(async () => {
      try {
        await task();
      } finally {
        if (!isStopped) abortController = new AbortController();
        retryCount = 0;
        updateActivity(IDLE_ACTIVITY);
        void syncNow();
      }
    });
  }

  function start(): void {
    subscriptions = [
      context.appLifecycle.subscribe((state) => {
        if (state === "active") void syncNow();
      }),
      context.network.subscribe((isOnline) => {
        statusChanges.emit();
        if (isOnline) void syncNow();
      }),
      context.cloudStore.subscribe?.(requestSync),
    ];
    void syncNow();
  }

  async function stop(): Promise<void> {
    isStopped = true;
    for (const unsubscribe of subscriptions) unsubscribe?.();
    cancelScheduledSync();
    abortController.abort();
    await mutex.waitForUnlock();
  }

  return {
    start,
    requestSync,
    syncNow,
    runExclusive,
    getStatus: () => readSyncStatus(context, activity),
    subscribe: statusChanges.subscribe,
    stop,
  };
}
