import { type ReactElement, useState } from "react";

import { hasSyncProblem, type SyncStatus } from "@/domain/sync/syncStatus";
import { useChooseSyncDirectory, useConfirmSyncLocation, useSyncNow } from "@/state/sync";
import { useOpenSystemSettings } from "@/state/system";
import { useShowToast } from "@/state/toasts";

import { Button } from "../ui/Button";
import { ConfirmSheet } from "../ui/sheets/ConfirmSheet";

function SyncNowButton({ isOnline }: { isOnline: boolean }): ReactElement {
  const syncNow = useSyncNow();
  const showToast = useShowToast();

  function showResult({ state }: SyncStatus): void {
    if (state === "synced") showToast({ message: "Everything is up to date" });
  }

  return (
    <Button
      label={syncNow.isPending ? "Syncing…" : "Sync now"}
      icon="sync-outline"
      disabled={syncNow.isPending || !isOnline}
      onPress={() => syncNow.mutate(undefined, { onSuccess: showResult })}
    />
  );
}

function ConfirmLocationButton({ locationNoun }: { locationNoun: string }): ReactElement {
  const confirmLocation = useConfirmSyncLocation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label={`Use the new ${locationNoun}`} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={`Use the new ${locationNoun}?`}
          message={`All your people, notes and recordings will be copied into it, and anything it already holds is added to this phone. The old ${locationNoun} keeps its copy.`}
          confirmLabel="Copy and sync"
          onConfirm={() => confirmLocation.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** The one action that moves the current status towards "Synced". */
export function SyncActionButton({ status }: { status: SyncStatus }): ReactElement {
  const chooseDirectory = useChooseSyncDirectory();
  const openSystemSettings = useOpenSystemSettings();

  if (hasSyncProblem(status, "locationChanged")) {
    return <ConfirmLocationButton locationNoun={status.canChooseDirectory ? "folder" : "account"} />;
  }
  if (status.state !== "off" && !hasSyncProblem(status, "accessLost")) {
    return <SyncNowButton isOnline={status.isOnline} />;
  }
  if (!status.canChooseDirectory) {
    return <Button label="Open Settings" onPress={() => openSystemSettings.mutate()} />;
  }
  return (
    <Button
      label="Choose a folder"
      icon="folder-outline"
      disabled={chooseDirectory.isPending}
      onPress={() => chooseDirectory.mutate()}
    />
  );
}
