import { router } from "expo-router";
import type { ReactElement } from "react";

import { describeDeleteAllResult } from "@/domain/sync/describeCloudDeletion";
import type { SyncStatus } from "@/domain/sync/syncStatus";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ScrollScreen } from "../ui/ScrollScreen";

export function DeleteAllResult({ status }: { status: SyncStatus }): ReactElement {
  const { title, message } = describeDeleteAllResult(status);
  useAnnouncement(`${title}. ${message}`);
  return (
    <ScrollScreen footer={<Button label="Done" onPress={() => router.dismissTo("/")} />}>
      <EmptyState
        icon={status.isDeleteAllPending ? "cloud-outline" : "checkmark"}
        tint={status.isDeleteAllPending ? "trip" : "followUp"}
        title={title}
        message={message}
      />
    </ScrollScreen>
  );
}
