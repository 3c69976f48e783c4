import type { Scheduler } from "../interfaces/scheduler";

/** Cancels every pending notification, and dismisses the delivered ones. */
export async function removeAllNotifications(scheduler: Scheduler): Promise<void> {
  for (const id of await scheduler.listScheduledIds()) await scheduler.cancel(id);
  await scheduler.dismissDelivered();
}
