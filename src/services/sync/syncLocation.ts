import { readSyncState, updateSyncState } from "./syncState";
import { clearVerifiedFiles } from "./verifiedFiles";
import type { ServiceContext } from "../serviceContext";

/** Makes the store's current location the one that this device syncs with. No pass may be transferring files. */
export async function acceptSyncLocation({ cloudStore, database }: ServiceContext): Promise<void> {
  const location = await cloudStore.getLocation();
  await database.transaction(async (db) => {
    const state = await readSyncState(db);
    if (state.location?.id === location.id) return;
    await clearVerifiedFiles(db);
    // A pending "Delete all data" was meant for the previous location, and must not empty this one.
    await updateSyncState(db, {
      location,
      isUpToDate: false,
      lastSyncedAt: null,
      deleteAllRequestedAt: null,
    });
  });
}

/** Accepts a device's first location. Any other one is `changed` until the user confirms it. */
export async function checkSyncLocation(
  context: ServiceContext,
): Promise<"accepted" | "changed" | "unavailable"> {
  if (!(await context.cloudStore.available())) return "unavailable";
  const { location } = await context.database.read(readSyncState);
  if (location === null) {
    await acceptSyncLocation(context);
    return "accepted";
  }
  return location.id === (await context.cloudStore.getLocation()).id ? "accepted" : "changed";
}
