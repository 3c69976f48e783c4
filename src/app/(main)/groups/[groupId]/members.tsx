import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { MemberEditor } from "@/components/groups/MemberEditor";
import { MissingGroupScreen } from "@/components/groups/MissingGroupScreen";
import { Screen } from "@/components/ui/Screen";
import { useGroupSummary } from "@/state/groups";

export default function GroupMembersRoute(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const group = useGroupSummary(groupId);

  if (group === undefined) return <Screen />;
  return group ? <MemberEditor group={group} /> : <MissingGroupScreen />;
}
