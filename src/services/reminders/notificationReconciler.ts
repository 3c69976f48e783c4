import type { ServiceContext } from "../serviceContext";

export interface NotificationReconciler {
  /** Runs the launch reconciliation, and subscribes to foreground changes. */
  start(): void;
  requestReconciliation(): void;
  /** Resolves when no reconciliation is running or requested. */
  waitUntilIdle(): Promise<void>;
  stop(): Promise<void>;
}

export function createNotificationReconciler(_context: ServiceContext): NotificationReconciler {
  // Not implemented.
  return {
    start: () => undefined,
    requestReconciliation: () => undefined,
    waitUntilIdle: () => Promise.resolve(),
    stop: () => Promise.resolve(),
  };
}
