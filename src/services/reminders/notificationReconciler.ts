import { Mutex } from "async-mutex";
import { min } from "drizzle-orm";
import { clamp } from "es-toolkit";

import { type NotificationCache, reconcileNotifications } from "./reconcileNotifications";
import { reminderSchedule } from "../database/schema/reminderTables";
import type { Unsubscribe } from "../interfaces/subscription";
import { logFailure, type ServiceContext } from "../serviceContext";

export interface NotificationReconciler {
  /** Runs the launch reconciliation, and subscribes to foreground changes. */
  start(): void;
  /** Requests that arrive during a reconciliation share one further run. */
  requestReconciliation(): void;
  /** Resolves when no reconciliation is running or requested. */
  waitUntilIdle(): Promise<void>;
  stop(): Promise<void>;
}

const MIN_TIMER_DELAY_MS = 1_000;
/** Bounds how long a clock or time zone change goes unnoticed while the app stays open. */
const MAX_TIMER_DELAY_MS = 15 * 60 * 1000;

/** Returns the delay until the next `reminder_schedule` row expires, or null when none will. */
async function getExpiryDelayMs({ clock, database }: ServiceContext): Promise<number | null> {
  const [row] = await database.read((db) =>
    db.select({ expiresAt: min(reminderSchedule.expiresAt) }).from(reminderSchedule),
  );
  if (!row?.expiresAt) return null;
  return clamp(row.expiresAt - clock.now().getTime(), MIN_TIMER_DELAY_MS, MAX_TIMER_DELAY_MS);
}

export function createNotificationReconciler(context: ServiceContext): NotificationReconciler {
  const cache: NotificationCache = new Map();
  const mutex = new Mutex();
  let isRequested = false;
  let isStopped = false;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromLifecycle: Unsubscribe | undefined;

  async function runReconciliation(): Promise<void> {
    isRequested = false;
    await reconcileNotifications(context, cache);
    const delayMs = await getExpiryDelayMs(context);
    clearTimeout(expiryTimer);
    if (delayMs !== null) expiryTimer = setTimeout(requestReconciliation, delayMs);
  }

  function requestReconciliation(): void {
    if (isRequested || isStopped) return;
    isRequested = true;
    void mutex.runExclusive(() => logFailure(context, "reconcileNotifications", runReconciliation()));
  }

  return {
    start() {
      unsubscribeFromLifecycle = context.appLifecycle.subscribe((state) => {
        if (state === "active") requestReconciliation();
      });
      requestReconciliation();
    },
    requestReconciliation,
    waitUntilIdle: () => mutex.waitForUnlock(),
    async stop() {
      isStopped = true;
      unsubscribeFromLifecycle?.();
      await mutex.waitForUnlock();
      clearTimeout(expiryTimer);
    },
  };
}
