import type { ReactElement } from "react";

import { describePlannedCloudDeletion } from "@/domain/sync/describeCloudDeletion";
import type { SyncStatus } from "@/domain/sync/syncStatus";

import { ListCard } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { SectionLabel } from "../ui/SectionLabel";

export function DeleteAllScope({ status }: { status: SyncStatus }): ReactElement {
  const cloudDescription = describePlannedCloudDeletion(status);
  return (
    <>
      <SectionLabel title="What will be deleted" />
      <ListCard>
        <ListRow
          title="People and groups"
          caption="With their details and photos."
          leading={<IconTile icon="people-outline" />}
        />
        <ListRow
          title="Notes"
          caption="Saved or still to review, with their recordings."
          leading={<IconTile icon="mic-outline" />}
        />
        <ListRow
          title="Reminders and follow-ups"
          caption="With their notifications."
          leading={<IconTile icon="notifications-outline" />}
        />
        {cloudDescription !== null && (
          <ListRow
            title="Your cloud copy"
            caption={cloudDescription}
            leading={<IconTile icon="cloud-outline" />}
          />
        )}
      </ListCard>
    </>
  );
}
