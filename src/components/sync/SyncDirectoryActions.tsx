import { type ReactElement, useState } from "react";

import { useChooseSyncDirectory, useDisconnectSyncDirectory } from "@/state/sync";

import { ListCard } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { ConfirmSheet } from "../ui/sheets/ConfirmSheet";

export function SyncDirectoryActions(): ReactElement {
  const chooseDirectory = useChooseSyncDirectory();
  const disconnectDirectory = useDisconnectSyncDirectory();
  const [openSheet, setOpenSheet] = useState<"change" | "disconnect" | null>(null);
  return (
    <>
      <ListCard>
        <ListRow
          title="Change folder"
          leading={<IconTile icon="swap-horizontal-outline" />}
          onPress={() => setOpenSheet("change")}
        />
        <ListRow
          title="Disconnect folder"
          isDestructive
          leading={<IconTile icon="unlink-outline" isDestructive />}
          onPress={() => setOpenSheet("disconnect")}
        />
      </ListCard>
      {openSheet === "change" && (
        <ConfirmSheet
          title="Change folder?"
          message="All your people, notes and recordings will be copied into the folder you choose, and anything it already holds is added to this phone. The old folder keeps its copy."
          confirmLabel="Choose a new folder"
          onConfirm={() => chooseDirectory.mutate()}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "disconnect" && (
        <ConfirmSheet
          title="Disconnect folder?"
          message="Nothing is deleted, here or in the folder. New changes stay on this phone until you choose a folder again."
          confirmLabel="Disconnect"
          isDestructive
          onConfirm={() => disconnectDirectory.mutate()}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
