import type { ReactElement } from "react";

import { ProgressScreen } from "@/components/backup/ProgressScreen";
import { RestoreDoneScreen } from "@/components/backup/RestoreDoneScreen";
import { RestorePreviewScreen } from "@/components/backup/RestorePreviewScreen";
import { RestoreStartScreen } from "@/components/backup/RestoreStartScreen";
import { useRestoreFlow } from "@/hooks/backup/useRestoreFlow";

const PROGRESS_STATUSES = {
  verifying: "Checking the backup",
  syncing: "Comparing with what you have",
  restoring: "Restoring your backup",
};

export default function RestoreRoute(): ReactElement {
  const { step, choices, setChoices, pickFiles, cancelVerification, startRestore } = useRestoreFlow();

  switch (step.kind) {
    case "start":
      return <RestoreStartScreen errorMessage={step.errorMessage} onPickFiles={pickFiles} />;
    case "verifying":
    case "syncing":
    case "restoring":
      return (
        <ProgressScreen
          title="Restore"
          status={PROGRESS_STATUSES[step.kind]}
          fraction={step.fraction}
          onCancel={step.kind === "restoring" ? undefined : cancelVerification}
        />
      );
    case "preview":
      return (
        <RestorePreviewScreen
          preview={step.preview}
          choices={choices}
          errorMessage={step.errorMessage}
          onChangeChoices={setChoices}
          onRestore={() => startRestore(step.preview)}
          onPickFiles={pickFiles}
        />
      );
    case "done":
      return <RestoreDoneScreen result={step.result} onPickFiles={pickFiles} />;
  }
}
