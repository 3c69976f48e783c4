import type { LockController } from "./lockController";

export function waitUntilUnlocked(appLock: LockController): Promise<void> {
  if (appLock.getStatus() === "unlocked") return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = appLock.subscribe(() => {
      if (appLock.getStatus() !== "unlocked") return;
      unsubscribe();
      resolve();
    });
  });
}
