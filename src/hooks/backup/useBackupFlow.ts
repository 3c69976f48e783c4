import { useState } from "react";

import { getErrorMessage } from "@/domain/errors";
import type { BackupOptions } from "@/services/backup/prepareBackup";
import { type SnapshotPart, usePrepareBackup, useShareBackupPart } from "@/state/backup";

interface BackupFlow {
  /** From 0 to 1 while a file is being prepared, and otherwise null. */
  fraction: number | null;
  lastSharedPart: SnapshotPart | null;
  errorMessage: string | null;
  startBackup(options: BackupOptions): void;
  sharePart(part: SnapshotPart): void;
  cancelBackup(): void;
}

export function useBackupFlow(): BackupFlow {
  const preparation = usePrepareBackup();
  const sharing = useShareBackupPart();
  const [lastSharedPart, setLastSharedPart] = useState<SnapshotPart | null>(null);

  function sharePart(part: SnapshotPart): void {
    sharing.mutate(part, { onSuccess: () => setLastSharedPart(part) });
  }

  function startBackup(options: BackupOptions): void {
    preparation.mutate(options, {
      onSuccess(snapshot) {
        if (snapshot) sharePart({ snapshot, partNumber: 1 });
      },
    });
  }

  function cancelBackup(): void {
    preparation.reset();
    sharing.cancel();
  }

  const sharingFraction = sharing.isPending ? sharing.fraction : null;
  return {
    fraction: preparation.isPending ? 0 : sharingFraction,
    lastSharedPart,
    errorMessage: sharing.error && getErrorMessage(sharing.error),
    startBackup,
    sharePart,
    cancelBackup,
  };
}
