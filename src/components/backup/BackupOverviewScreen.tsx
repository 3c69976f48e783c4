import { router } from "expo-router";
import type { ReactElement } from "react";

import { formatByteCount } from "@/domain/backup/backupContents";
import { describeMissingMedia } from "@/domain/backup/backupText";
import { formatCount, joinCaptionParts } from "@/domain/text/formatText";
import type { BackupSummary } from "@/services/backup/backupSummary";
import { useBackupSummary } from "@/state/backup";

import { BackupContentsCard } from "./BackupContentsCard";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ErrorText } from "../ui/ErrorText";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";
import { SectionLabel } from "../ui/SectionLabel";
import { SwitchRow } from "../ui/SwitchRow";
import { Text } from "../ui/Text";

interface BackupOverviewScreenProps {
  includeRecordings: boolean;
  errorMessage: string | null;
  onChangeIncludeRecordings(includeRecordings: boolean): void;
  onSave(): void;
}

function openRestore(): void {
  router.navigate("/restore");
}

function Omissions({ summary }: { summary: BackupSummary }): ReactElement | null {
  const missingMediaText = describeMissingMedia(summary.missingRecordingCount, summary.missingPhotoCount);
  if (missingMediaText === null && summary.draftCount === 0) return null;
  return (
    <>
      <SectionLabel title="Not in this backup" />
      {summary.draftCount > 0 && (
        <Banner
          icon="create-outline"
          tint="birthday"
          title={`${formatCount(summary.draftCount, "note")} to review`}
          message="A note is included once you review and save it."
        />
      )}
      {missingMediaText !== null && (
        <Banner
          icon="cloud-download-outline"
          tint="trip"
          title={missingMediaText}
          message="The text of every saved note is included."
        />
      )}
    </>
  );
}

export function BackupOverviewScreen({
  includeRecordings,
  errorMessage,
  onChangeIncludeRecordings,
  onSave,
}: BackupOverviewScreenProps): ReactElement {
  const summary = useBackupSummary();
  const header = <ScreenHeader title="Backup" hasBackButton />;
  if (!summary) return <ScrollScreen header={header} />;

  if (summary.personCount + summary.noteCount === 0) {
    return (
      <ScrollScreen header={header} footer={<Button label="Restore a backup" onPress={openRestore} />}>
        <EmptyState
          icon="archive-outline"
          title="Nothing to back up yet"
          message="Coming from another phone? Restore its backup to bring everyone with you."
        />
      </ScrollScreen>
    );
  }

  const footer = (
    <>
      <ErrorText message={errorMessage} />
      <Button label="Save a backup" icon="share-outline" onPress={onSave} />
      <Button variant="link" label="Restore a backup" onPress={openRestore} />
    </>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <Text color="textSecondary">
        A copy to keep somewhere safe, or to take to any iPhone or Android phone.
      </Text>
      <BackupContentsCard contents={summary}>
        {summary.recordingCount > 0 && (
          <SwitchRow
            title="Include recordings"
            caption={joinCaptionParts([
              formatCount(summary.recordingCount, "recording"),
              formatByteCount(summary.recordingBytes),
            ])}
            leading={<IconTile icon="mic-outline" />}
            isOn={includeRecordings}
            onChange={onChangeIncludeRecordings}
          />
        )}
        {summary.photoCount > 0 && (
          <ListRow
            title={formatCount(summary.photoCount, "photo")}
            leading={<IconTile icon="image-outline" />}
          />
        )}
        <ListRow
          title="Readable without the app"
          caption="It has a plain text copy and no password, so keep it private."
          leading={<IconTile icon="reader-outline" />}
        />
      </BackupContentsCard>
      <Omissions summary={summary} />
    </ScrollScreen>
  );
}
