import type { Permission } from "./permission";
import type { Unsubscribe } from "./subscription";

export interface NotificationPayload {
  reminderId: string;
  personId: string;
  /** The `CalendarDate` of the occurrence, so that a late action cannot affect the next one. */
  occurrenceDate: string;
}

export interface ScheduledNotification {
  /** Scheduling an existing `id` replaces that notification. */
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the Unix epoch. */
  fireAt: number;
  payload: NotificationPayload;
}

export interface NotificationResponse {
  action: "open" | "done" | "snooze";
  payload: NotificationPayload;
}

/** Local notifications. */
export interface Scheduler {
  permission: Permission;
  listScheduledIds(): Promise<string[]>;
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes the notifications that were already delivered from the notification centre. */
  dismissDelivered(): Promise<void>;
  /** Calls `listener` once per response, including those that arrived while nothing was subscribed. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
}
