import type { ReactElement } from "react";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";

interface RestoreStartScreenProps {
  /** Why the last file was refused. */
  errorMessage: string | null;
  onPickFiles(): void;
}

export function RestoreStartScreen({ errorMessage, onPickFiles }: RestoreStartScreenProps): ReactElement {
  useAnnouncement(errorMessage);
  return (
    <ScrollScreen
      header={<ScreenHeader title="Restore" hasBackButton />}
      footer={
        <Button label={errorMessage ? "Choose another file" : "Choose a backup"} onPress={onPickFiles} />
      }
    >
      {errorMessage ? (
        <EmptyState icon="alert-outline" title="Nothing was changed" message={errorMessage} />
      ) : (
        <EmptyState
          icon="folder-open-outline"
          title="Bring everyone with you"
          message="Choose your Afterword backup, or all its files if there are several. You’ll see what it holds before anything changes."
        />
      )}
    </ScrollScreen>
  );
}
