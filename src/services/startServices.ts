import { removeUncommittedContactPhotos } from "./contacts/contactPhotos";
import type { Adapters } from "./interfaces/adapters";
import { recoverDrafts } from "./notes/recoverDrafts";
import { removeMediaFilesOfDeletedIds } from "./records/mediaCleanup";
import {
  createNotificationReconciler,
  type NotificationReconciler,
} from "./reminders/notificationReconciler";
import { createServiceContext, logFailure, type ServiceContext } from "./serviceContext";
import { createSyncEngine, type SyncEngine } from "./sync/syncEngine";

export interface Services extends ServiceContext {
  notifications: NotificationReconciler;
  sync: SyncEngine;
  stop(): Promise<void>;
}

/** Opens the database and starts the background work. It resolves without waiting for that work. */
export async function startServices(adapters: Adapters): Promise<Services> {
  const context = await createServiceContext(adapters);
  const notifications = createNotificationReconciler(context);
  const sync = createSyncEngine(context);

  const unsubscribe = context.changes.subscribe((kind) => {
    if (kind !== "deviceState") notifications.requestReconciliation();
    if (kind === "localRecords") sync.requestSync();
  });
  notifications.start();
  sync.start();
  const mediaCleanup = logFailure(
    context,
    "removeMediaFilesOfDeletedIds",
    removeMediaFilesOfDeletedIds(context),
  );
  const draftRecovery = logFailure(context, "recoverDrafts", recoverDrafts(context));
  const contactPhotoCleanup = logFailure(
    context,
    "removeUncommittedContactPhotos",
    removeUncommittedContactPhotos(context),
  );

  async function stop(): Promise<void> {
    unsubscribe();
    await Promise.all([notifications.stop(), sync.stop(), mediaCleanup, draftRecovery, contactPhotoCleanup]);
    await context.database.close();
  }

  return { ...context, notifications, sync, stop };
}
