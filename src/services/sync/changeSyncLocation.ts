import { acceptSyncLocation } from "./syncLocation";
import type { Services } from "../startServices";

/** Starts syncing with the iCloud account or directory that replaced the previous one. */
export function confirmSyncLocation(services: Services): Promise<void> {
  return services.sync.runExclusive(() => acceptSyncLocation(services));
}

export function chooseSyncDirectory(services: Services): Promise<void> {
  return services.sync.runExclusive(async () => {
    if (await services.cloudStore.directoryChooser?.chooseDirectory()) await acceptSyncLocation(services);
  });
}

export function disconnectSyncDirectory({ sync, cloudStore }: Services): Promise<void> {
  return sync.runExclusive(async () => cloudStore.directoryChooser?.disconnect());
}
