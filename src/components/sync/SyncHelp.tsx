import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListCard } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { LinkRow } from "../ui/LinkRow";
import { ListRow } from "../ui/ListRow";
import { SectionLabel } from "../ui/SectionLabel";

export function SyncHelp({ canChooseDirectory }: { canChooseDirectory: boolean }): ReactElement {
  return (
    <>
      <SectionLabel title="Good to know" />
      <ListCard>
        <ListRow
          title="Only your own drive"
          caption="Afterword has no server and no account."
          leading={<IconTile icon="lock-closed-outline" />}
        />
        {canChooseDirectory && (
          <ListRow
            title="Can’t find your drive?"
            caption="Not every cloud app lets you pick a folder. A backup works with all of them."
            leading={<IconTile icon="help-circle-outline" />}
          />
        )}
        <LinkRow
          icon="archive-outline"
          title={canChooseDirectory ? "Moving to an iPhone?" : "Moving to Android?"}
          caption="Take everything along in a backup."

          onPress={() => router.navigate("/backup")}
        />
      </ListCard>
    </>
  );
}
