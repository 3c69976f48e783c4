import { router } from "expo-router";
import type { ReactElement } from "react";

import { describeParts, describeRestoreResult } from "@/domain/backup/backupText";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { RestoreResult } from "@/services/backup/restoreBackup";
import { useIsOnboardingDone } from "@/state/settings";

import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";

interface RestoreDoneScreenProps {
  result: RestoreResult;
  onPickFiles(): void;
}

export function RestoreDoneScreen({ result, onPickFiles }: RestoreDoneScreenProps): ReactElement {
  const { storedRecordsText, writtenFileCount, remainingPartNumbers } = result;
  const isOnboardingDone = useIsOnboardingDone();
  const title = remainingPartNumbers.length > 0 ? "Part of the backup restored" : "Backup restored";
  const message = describeRestoreResult(storedRecordsText, writtenFileCount);
  useAnnouncement(`${title}. ${message}`);

  // Onboarding must still ask for the permissions.
  const footer = isOnboardingDone ? (
    <Button label="See your people" onPress={() => router.dismissTo("/")} />
  ) : (
    <Button label="Finish setting up" onPress={() => router.dismissTo("/onboarding")} />
  );
  return (
    <ScrollScreen header={<ScreenHeader title="Restore" hasBackButton />} footer={footer}>
      <EmptyState icon="checkmark" tint="followUp" title={title} message={message} />
      {remainingPartNumbers.length > 0 && (
        <Banner
          icon="albums-outline"
          tint="birthday"
          title={`The rest is in ${describeParts(remainingPartNumbers)}`}
          message="Restore it now, or at any time later."
          action={{ label: "Choose the next file", onPress: onPickFiles }}
        />
      )}
    </ScrollScreen>
  );
}
