import type { ReactElement } from "react";

import { GroupGrid } from "@/components/groups/GroupGrid";
import { NewGroupButton } from "@/components/groups/NewGroupButton";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useGroupSummaries } from "@/state/groups";

export default function GroupsRoute(): ReactElement {
  const groups = useGroupSummaries();
  return (
    <Screen>
      <ScreenHeader overline="How you met" title="Groups">
        <NewGroupButton />
      </ScreenHeader>
      {groups && <GroupGrid groups={groups} />}
    </Screen>
  );
}
