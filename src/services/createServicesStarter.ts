import type { Adapters } from "./interfaces/adapters";
import { type Services, startServices } from "./startServices";

/**
 * Returns a function that starts the services once, and again only after a failure.
 * A recreated Android activity mounts the app again in the same JavaScript runtime. A second start would share
 * the native SQLite connection with the first, but not its mutex.
 */
export function createServicesStarter(adapters: Adapters): () => Promise<Services> {
  let startup: Promise<Services> | null = null;
  return () => {
    startup ??= startServices(adapters).catch((error: unknown) => {
      startup = null;
      throw error;
    });
    return startup;
  };
}
