import type { ReactElement } from "react";

import { describeParts } from "@/domain/backup/backupText";
import { toCalendarDate } from "@/domain/dates/calendarDate";
import { formatCount, joinCaptionParts } from "@/domain/text/formatText";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { RestorePreview } from "@/services/backup/previewRestore";
import type { RestoreChoices } from "@/services/backup/restoreBackup";
import type { VerifiedBackup } from "@/services/backup/verifyBackup";
import { useDateFormatter } from "@/state/dates";

import { BackupContentsCard } from "./BackupContentsCard";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ListCard } from "../ui/Card";
import { ErrorText } from "../ui/ErrorText";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";
import { SectionLabel } from "../ui/SectionLabel";
import { SwitchRow } from "../ui/SwitchRow";

interface ChangesCardProps {
  preview: RestorePreview;
  choices: RestoreChoices;
  onChangeChoices(choices: RestoreChoices): void;
}

interface RestorePreviewScreenProps extends ChangesCardProps {
  errorMessage: string | null;
  onRestore(): void;
  onPickFiles(): void;
}

function ContentsSection({ backup: { createdAt, contents } }: { backup: VerifiedBackup }): ReactElement {
  const { formatDate, formatTime } = useDateFormatter();
  const title = `Backup from ${formatDate(toCalendarDate(createdAt))}, ${formatTime(createdAt)}`;
  useAnnouncement(title);
  const mediaText = joinCaptionParts([
    contents.recordingCount > 0 ? formatCount(contents.recordingCount, "recording") : "No recordings",
    contents.photoCount > 0 && formatCount(contents.photoCount, "photo"),
  ]);
  return (
    <>
      <SectionLabel title={title} />
      <BackupContentsCard contents={contents}>
        <ListRow title={mediaText} leading={<IconTile icon="mic-outline" />} />
      </BackupContentsCard>
    </>
  );
}

function ChangesCard({ preview, choices, onChangeChoices }: ChangesCardProps): ReactElement {
  const { newRecordsText, deletedRecordsText, isEverythingDeleted, settingsComparison } = preview;
  const deletedRowProps = { caption: deletedRecordsText, leading: <IconTile icon="arrow-undo-outline" /> };
  return (
    <ListCard>
      {newRecordsText !== null && (
        <ListRow title="New to this phone" caption={newRecordsText} leading={<IconTile icon="add" />} />
      )}
      {isEverythingDeleted && <ListRow title="What you deleted comes back" {...deletedRowProps} />}
      {!isEverythingDeleted && deletedRecordsText !== null && (
        <SwitchRow
          title="Bring back what you deleted"
          isOn={choices.includeDeleted}
          onChange={(includeDeleted) => onChangeChoices({ ...choices, includeDeleted })}
          {...deletedRowProps}
        />
      )}
      {settingsComparison !== "equal" && (
        <SwitchRow
          title="Use the backup’s settings"
          caption="The app lock stays as it is."
          leading={<IconTile icon="settings-outline" />}
          isOn={choices.includeSettings}
          onChange={(includeSettings) => onChangeChoices({ ...choices, includeSettings })}
        />
      )}
      <ListRow
        title="Nothing is removed"
        caption="Your newer changes are kept."
        leading={<IconTile icon="shield-checkmark-outline" />}
      />
    </ListCard>
  );
}

export function RestorePreviewScreen({
  errorMessage,
  onRestore,
  onPickFiles,
  ...changesProps
}: RestorePreviewScreenProps): ReactElement {
  const { backup, isEverythingDeleted, isSyncOffline } = changesProps.preview;
  const footer = (
    <>
      <ErrorText message={errorMessage} />
      <Button label={isEverythingDeleted ? "Bring everything back" : "Restore"} onPress={onRestore} />
    </>
  );
  return (
    <ScrollScreen header={<ScreenHeader title="Restore" hasBackButton />} footer={footer}>
      {backup.missingPartNumbers.length > 0 && (
        <Banner
          icon="albums-outline"
          tint="birthday"
          title={`This backup has ${backup.partCount} files`}
          message={`The rest is in ${describeParts(backup.missingPartNumbers)}. You can restore them in any order.`}
        />
      )}
      {isSyncOffline && !isEverythingDeleted && (
        <Banner
          icon="cloud-offline-outline"
          tint="trip"
          title="You’re offline"
          message="Anything you deleted on another phone will go again at the next sync. Restore once more then to keep it."
        />
      )}
      <ContentsSection backup={backup} />
      <SectionLabel title="When you restore" />
      <ChangesCard {...changesProps} />
      <Button variant="link" label="Choose another file" onPress={onPickFiles} />
    </ScrollScreen>
  );
}
