import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListCard } from "../ui/Card";
import { LinkRow } from "../ui/LinkRow";
import { SectionLabel } from "../ui/SectionLabel";

export function DataSettings(): ReactElement {
  return (
    <>
      <SectionLabel title="Your data" />
      <ListCard>
        <LinkRow
          icon="archive-outline"
          title="Back up or restore"
          onPress={() => router.navigate("/backup")}
        />
        <LinkRow
          icon="people-outline"
          title="Bring in contacts"
          onPress={() => router.navigate("/contacts")}
        />
        <LinkRow
          icon="trash-outline"
          title="Delete all data"
          isDestructive
          onPress={() => router.navigate("/delete-data")}
        />
      </ListCard>
    </>
  );
}
