import { type ReactElement, useState } from "react";

import { BackupOverviewScreen } from "@/components/backup/BackupOverviewScreen";
import { BackupSharedScreen } from "@/components/backup/BackupSharedScreen";
import { ProgressScreen } from "@/components/backup/ProgressScreen";
import { useBackupFlow } from "@/hooks/backup/useBackupFlow";

export default function BackupRoute(): ReactElement {
  const { fraction, lastSharedPart, errorMessage, startBackup, sharePart, cancelBackup } = useBackupFlow();
  const [includeRecordings, setIncludeRecordings] = useState(true);

  if (fraction !== null) {
    return (
      <ProgressScreen
        title="Backup"
        status="Preparing your backup"
        fraction={fraction}
        onCancel={cancelBackup}
      />
    );
  }
  if (lastSharedPart) {
    return (
      <BackupSharedScreen
        partNumber={lastSharedPart.partNumber}
        partCount={lastSharedPart.snapshot.parts.length}
        errorMessage={errorMessage}
        onSharePart={(partNumber) => sharePart({ ...lastSharedPart, partNumber })}
      />
    );
  }
  return (
    <BackupOverviewScreen
      includeRecordings={includeRecordings}
      errorMessage={errorMessage}
      onChangeIncludeRecordings={setIncludeRecordings}
      onSave={() => startBackup({ includeRecordings })}
    />
  );
}
