import { upperFirst } from "es-toolkit";
import type { ReactElement } from "react";

import type { CloudLocation } from "@/domain/sync/cloudFiles";
import { formatElapsedTime } from "@/domain/sync/describeSyncStatus";
import { hasSyncProblem, type SyncStatus } from "@/domain/sync/syncStatus";

import { SyncDirectoryActions } from "./SyncDirectoryActions";
import { Banner } from "../ui/Banner";
import { ListCard } from "../ui/Card";
import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";

const LOCATION_KINDS: Record<CloudLocation["kind"], { icon: IconName; caption: string }> = {
  iCloud: { icon: "cloud-outline", caption: "Shared by every iPhone on your account" },
  cloudDirectory: { icon: "folder-outline", caption: "Pick it on your other phones too" },
  localDirectory: { icon: "folder-outline", caption: "In this phone’s storage" },
};

export function SyncLocationDetails({ status }: { status: SyncStatus }): ReactElement | null {
  const { location, lastSyncedAt, checkedAt } = status;
  if (status.state === "off" || !location) return null;

  const { icon, caption } = LOCATION_KINDS[location.kind];
  return (
    <>
      {location.kind === "localDirectory" && (
        <Banner
          icon="phone-portrait-outline"
          tint="birthday"
          title="This folder is on your phone"
          message="Unless another app copies it to the cloud, losing this phone loses the folder too."
        />
      )}
      <ListCard>
        <ListRow
          title={location.name}
          caption={hasSyncProblem(status, "locationChanged") ? "Where you synced before" : caption}
          leading={<IconTile icon={icon} />}
        />
        <ListRow
          title="Last sync"
          caption={lastSyncedAt === null ? "Not yet" : upperFirst(formatElapsedTime(lastSyncedAt, checkedAt))}
          leading={<IconTile icon="time-outline" />}
        />
      </ListCard>
      {status.canChooseDirectory && <SyncDirectoryActions />}
    </>
  );
}
