import type { ReactElement } from "react";

import { EmptyState } from "../ui/EmptyState";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";

export function MissingGroupScreen(): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader hasBackButton />}>
      <EmptyState
        icon="albums-outline"
        title="This group was deleted"
        message="Its people and their notes are still here."
      />
    </ScrollScreen>
  );
}
