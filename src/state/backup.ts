import { useQuery } from "@tanstack/react-query";

import { waitUntilUnlocked } from "@/services/appLock/waitUntilUnlocked";
import { type BackupSummary, getBackupSummary } from "@/services/backup/backupSummary";
import { type BackupOptions, type BackupSnapshot, prepareBackup } from "@/services/backup/prepareBackup";
import { previewRestore, type RestorePreview } from "@/services/backup/previewRestore";
import { restoreBackup, type RestoreChoices, type RestoreResult } from "@/services/backup/restoreBackup";
import { shareBackupPart } from "@/services/backup/shareBackupPart";
import { type VerifiedBackup, verifyBackup } from "@/services/backup/verifyBackup";
import type { PickedArchive } from "@/services/interfaces/archiveStore";

import { useLockController } from "./appLock";
import { useServices } from "./services";
import { type ProgressMutation, useProgressMutation } from "./useProgressMutation";
import { type ServiceMutation, useServiceMutation } from "./useServiceMutation";

export interface SnapshotPart {
  snapshot: BackupSnapshot;
  partNumber: number;
}

interface RestoreRequest {
  backup: VerifiedBackup;
  choices: RestoreChoices;
}

export function useBackupSummary(): BackupSummary | undefined {
  const services = useServices();
  return useQuery({ queryKey: ["backupSummary"], queryFn: () => getBackupSummary(services) }).data;
}

export function usePrepareBackup(): ServiceMutation<BackupOptions, BackupSnapshot | null> {
  return useServiceMutation(prepareBackup);
}

export function useShareBackupPart(): ProgressMutation<SnapshotPart, void> {
  const appLock = useLockController();
  // The system would present its share sheet above the lock screen.
  const beforeShare = (): Promise<void> => waitUntilUnlocked(appLock);
  return useProgressMutation((services, { snapshot, partNumber }: SnapshotPart, options) =>
    shareBackupPart(services, snapshot, partNumber, { ...options, beforeShare }),
  );
}

export function usePickArchives(): ServiceMutation<void, PickedArchive[]> {
  return useServiceMutation(({ archiveStore }) => archiveStore.pickArchives());
}

export function usePreviewRestore(): ProgressMutation<PickedArchive[], RestorePreview> {
  return useProgressMutation(async (services, files: PickedArchive[], options) =>
    previewRestore(services, await verifyBackup(files, options)),
  );
}

export function useRestoreBackup(): ProgressMutation<RestoreRequest, RestoreResult> {
  return useProgressMutation((services, { backup, choices }: RestoreRequest, options) =>
    restoreBackup(services, backup, choices, options),
  );
}
