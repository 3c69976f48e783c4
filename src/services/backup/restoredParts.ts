import { intersection } from "es-toolkit";
import { z } from "zod";

import type { VerifiedBackup } from "./verifyBackup";
import { readDeviceState, writeDeviceState } from "../database/deviceState";
import type { ServiceContext } from "../serviceContext";

const LAST_RESTORE_KEY = "lastRestore";
const lastRestoreSchema = z.object({ backupId: z.string(), remainingPartNumbers: z.array(z.int()) });

/** Returns the parts of `backup` that neither this restore nor the ones directly before it included. */
export function markPartsRestored(
  { database }: ServiceContext,
  { backupId, missingPartNumbers }: VerifiedBackup,
): Promise<number[]> {
  return database.transaction(async (db) => {
    const lastRestore = await readDeviceState(db, LAST_RESTORE_KEY, lastRestoreSchema.optional());
    const isContinuation = lastRestore?.backupId === backupId && lastRestore.remainingPartNumbers.length > 0;
    const remainingPartNumbers = isContinuation
      ? intersection(lastRestore.remainingPartNumbers, missingPartNumbers)
      : missingPartNumbers;
    await writeDeviceState(db, LAST_RESTORE_KEY, { backupId, remainingPartNumbers });
    return remainingPartNumbers;
  });
}
