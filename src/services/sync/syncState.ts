import { z } from "zod";

import { cloudLocationSchema } from "@/domain/sync/cloudFiles";

import type { QueryRunner } from "../database/database";
import { readDeviceState, writeDeviceState } from "../database/deviceState";

const SYNC_STATE_KEY = "sync";

const syncStateSchema = z.object({
  /** The location that the other fields and the verified files refer to. */
  location: cloudLocationSchema.nullable().default(null),
  /** Whether the last pass left nothing waiting. */
  isUpToDate: z.boolean().default(false),
  lastSyncedAt: z.int().nullable().default(null),
  verifiedFilesClearedAt: z.int().default(0),
  deleteAllRequestedAt: z.int().nullable().default(null),
  /** Whether a pass has listed the drive since `deleteAllRequestedAt`. */
  hasListedSinceDeleteAll: z.boolean().default(false),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export function readSyncState(db: QueryRunner): Promise<SyncState> {
  return readDeviceState(db, SYNC_STATE_KEY, syncStateSchema.prefault({}));
}

export async function updateSyncState(db: QueryRunner, changes: Partial<SyncState>): Promise<void> {
  await writeDeviceState(db, SYNC_STATE_KEY, { ...(await readSyncState(db)), ...changes });
}
