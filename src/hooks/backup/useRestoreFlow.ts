import { useEffect, useState } from "react";

import { getErrorMessage } from "@/domain/errors";
import type { RestorePreview } from "@/services/backup/previewRestore";
import type { RestoreChoices, RestoreResult } from "@/services/backup/restoreBackup";
import { logFailure } from "@/services/serviceContext";
import { usePickArchives, usePreviewRestore, useRestoreBackup } from "@/state/backup";
import { useServices } from "@/state/services";
import { usePlayHaptic } from "@/state/system";

type RestoreStep =
  | { kind: "start"; errorMessage: string | null }
  | { kind: "verifying" | "syncing" | "restoring"; fraction: number }
  | { kind: "preview"; preview: RestorePreview; errorMessage: string | null }
  | { kind: "done"; result: RestoreResult };

interface RestoreFlow {
  step: RestoreStep;
  choices: RestoreChoices;
  setChoices(choices: RestoreChoices): void;
  pickFiles(): void;
  cancelVerification(): void;
  startRestore(preview: RestorePreview): void;
}

const UNREADABLE_FILE_MESSAGE = "The file couldn’t be read. Save it to this phone first, then try again.";

export function useRestoreFlow(): RestoreFlow {
  const services = useServices();
  const playHaptic = usePlayHaptic();
  const picking = usePickArchives();
  const verification = usePreviewRestore();
  const restore = useRestoreBackup();
  const [choices, setChoices] = useState<RestoreChoices>({ includeDeleted: false, includeSettings: false });

  const filesInUse = verification.isError || restore.isSuccess ? undefined : verification.variables;
  useEffect(
    () => () => {
      for (const file of filesInUse ?? []) void logFailure(services, "disposeArchive", file.dispose());
    },
    [services, filesInUse],
  );

  function resetChoices(preview: RestorePreview | null): void {
    setChoices({
      // With nothing else to restore, the main button itself is the confirmation.
      includeDeleted: preview?.isEverythingDeleted === true,
      includeSettings: preview?.settingsComparison === "localDefaults",
    });
  }

  function pickFiles(): void {
    if (picking.isPending) return;
    picking.mutate(undefined, {
      onSuccess(files) {
        if (files.length === 0) return;
        restore.reset();
        verification.mutate(files, { onSuccess: resetChoices });
      },
    });
  }

  function startRestore({ backup }: RestorePreview): void {
    restore.mutate({ backup, choices }, { onSuccess: () => playHaptic("success") });
  }

  function getStep(): RestoreStep {
    const { data: preview, fraction, error } = verification;
    if (verification.isPending) return { kind: fraction < 1 ? "verifying" : "syncing", fraction };
    if (!preview)
      return { kind: "start", errorMessage: error && getErrorMessage(error, UNREADABLE_FILE_MESSAGE) };
    if (restore.isPending) return { kind: "restoring", fraction: restore.fraction };
    if (restore.data) return { kind: "done", result: restore.data };
    return { kind: "preview", preview, errorMessage: restore.error && getErrorMessage(restore.error) };
  }

  return {
    step: getStep(),
    choices,
    setChoices,
    pickFiles,
    cancelVerification: verification.cancel,
    startRestore,
  };
}
