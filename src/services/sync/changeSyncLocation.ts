import type { SyncServices } from "./syncEngine";
import { acceptSyncLocation } from "./syncLocation";

/** Starts syncing with the iCloud account or directory that replaced the previous one. */
export function confirmSyncLocation(services: SyncServices): Promise<void> {
  return services.sync.runExclusive(() => acceptSyncLocation(services));
}

export function chooseSyncDirectory(services: SyncServices): Promise<void> {
  return services.sync.runExclusive(async () => {
    if (await services.cloudStore.directoryChooser?.chooseDirectory()) await acceptSyncLocation(services);
  });
}

export function disconnectSyncDirectory({ sync, cloudStore }: SyncServices): Promise<void> {
  return sync.runExclusive(async () => cloudStore.directoryChooser?.disconnect());
}
