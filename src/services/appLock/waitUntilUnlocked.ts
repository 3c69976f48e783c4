import type { AppLock } from "./appLock";

export function waitUntilUnlocked(appLock: AppLock): Promise<void> {
  if (appLock.getStatus() === "unlocked") return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = appLock.subscribe(() => {
      if (appLock.getStatus() !== "unlocked") return;
      unsubscribe();
      resolve();
    });
  });
}
