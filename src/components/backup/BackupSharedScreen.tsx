import type { ReactElement } from "react";

import { navigateBack } from "@/hooks/navigation";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ErrorText } from "../ui/ErrorText";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";

interface BackupSharedScreenProps {
  partNumber: number;
  partCount: number;
  errorMessage: string | null;
  onSharePart(partNumber: number): void;
}

/** The share sheet reports no outcome, so this screen never claims that the file was saved. */
export function BackupSharedScreen({
  partNumber,
  partCount,
  errorMessage,
  onSharePart,
}: BackupSharedScreenProps): ReactElement {
  const isLastPart = partNumber === partCount;
  const title = isLastPart ? "Backup created" : `File ${partNumber} of ${partCount} created`;
  useAnnouncement(title);

  const footer = (
    <>
      <ErrorText message={errorMessage} />
      {isLastPart ? (
        <Button label="Done" onPress={navigateBack} />
      ) : (
        <Button
          label={`Save file ${partNumber + 1} of ${partCount}`}
          onPress={() => onSharePart(partNumber + 1)}
        />
      )}
      <Button
        variant="link"
        label={partCount === 1 ? "Save it again" : `Save file ${partNumber} again`}
        onPress={() => onSharePart(partNumber)}
      />
    </>
  );
  return (
    <ScrollScreen header={<ScreenHeader title="Backup" hasBackButton />} footer={footer}>
      {isLastPart ? (
        <EmptyState
          icon="checkmark"
          tint="followUp"
          title={title}
          message={`Afterword can’t see where you sent it, so check that ${partCount === 1 ? "the file" : "every file"} arrived.`}
        />
      ) : (
        <EmptyState
          icon="albums-outline"
          title={title}
          message="Your recordings don’t fit in one file. Save the next one in the same place."
        />
      )}
    </ScrollScreen>
  );
}
