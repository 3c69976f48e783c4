import type { ServiceContext } from "../serviceContext";

export interface SyncEngine {
  /** Runs the launch pass, and subscribes to foreground and network changes. */
  start(): void;
  /** Schedules a pass shortly after a local commit. */
  requestSync(): void;
  stop(): Promise<void>;
}

export function createSyncEngine(_context: ServiceContext): SyncEngine {
  // Not implemented.
  return { start: () => undefined, requestSync: () => undefined, stop: () => Promise.resolve() };
}
