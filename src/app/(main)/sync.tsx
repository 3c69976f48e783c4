import type { ReactElement } from "react";

import { SyncActionButton } from "@/components/sync/SyncActionButton";
import { SyncHelp } from "@/components/sync/SyncHelp";
import { SyncLocationDetails } from "@/components/sync/SyncLocationDetails";
import { SyncSummary } from "@/components/sync/SyncSummary";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useSyncStatus } from "@/state/sync";

export default function SyncRoute(): ReactElement {
  const status = useSyncStatus();
  const header = <ScreenHeader title="Cloud sync" hasBackButton />;
  if (!status) return <ScrollScreen header={header} />;
  return (
    <ScrollScreen header={header} footer={<SyncActionButton status={status} />}>
      <SyncSummary status={status} />
      <SyncLocationDetails status={status} />
      <SyncHelp canChooseDirectory={status.canChooseDirectory} />
    </ScrollScreen>
  );
}
