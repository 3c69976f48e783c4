import { describeRecords } from "@/domain/backup/backupContents";
import { matchRecords } from "@/domain/backup/planRestore";

import { readLocalState } from "./localRecords";
import { compareSettings, type SettingsComparison } from "./restoreSettings";
import type { VerifiedBackup } from "./verifyBackup";
import type { Services } from "../startServices";

export interface RestorePreview {
  backup: VerifiedBackup;
  /** Describes the records that this device lacks, or is null when it lacks none. */
  newRecordsText: string | null;
  /** Describes the records that were deleted after the backup, or is null when none were. */
  deletedRecordsText: string | null;
  /** True when every record was deleted, as after "Delete all data". */
  isEverythingDeleted: boolean;
  settingsComparison: SettingsComparison;
  /** True when sync is on but the device is offline, so it may not know of every deletion. */
  isSyncOffline: boolean;
}

/** Syncs first: a tombstone that arrived after the restore would delete its record again. */
export async function previewRestore(services: Services, backup: VerifiedBackup): Promise<RestorePreview> {
  await services.sync.syncNow();
  const { state, isOnline } = await services.sync.getStatus();
  const local = await services.database.read(readLocalState);
  const { targetIds, deletedRecords } = matchRecords(backup.records, local);
  const newRecords = backup.records.filter(
    ({ record: { id } }) => targetIds.get(id) === id && !local.recordsById.has(id),
  );
  return {
    backup,
    newRecordsText: describeRecords(newRecords),
    deletedRecordsText: describeRecords(deletedRecords),
    isEverythingDeleted: targetIds.size === 0 && deletedRecords.length > 0,
    settingsComparison: await compareSettings(services, backup.settings),
    isSyncOffline: state !== "off" && !isOnline,
  };
}
