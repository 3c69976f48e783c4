import type { ServiceContext } from "../serviceContext";

export interface SyncEngine {
  /** Runs the launch pass, and subscribes to foreground and network changes. */
  start(): void;
  /** Schedules a pass shortly after a local commit. */
  requestSync(): void;
  /** Runs a pass. It never rejects, and resolves at once when the device is offline or sync is off. */
  syncNow(): Promise<void>;
  stop(): Promise<void>;
}

export function createSyncEngine(_context: ServiceContext): SyncEngine {
  // Not implemented.
  return {
    start: () => undefined,
    requestSync: () => undefined,
    syncNow: () => Promise.resolve(),
    stop: () => Promise.resolve(),
  };
}
