import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EmptyGroup } from "@/components/groups/EmptyGroup";
import { GroupMenuButton } from "@/components/groups/GroupMenuButton";
import { MissingGroupScreen } from "@/components/groups/MissingGroupScreen";
import { PersonList } from "@/components/people/list/PersonList";
import { Button } from "@/components/ui/Button";
import { Screen, ScreenFooter } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { formatMemberCount } from "@/domain/groups/groupText";
import { navigateBack } from "@/hooks/navigation";
import { useGroupSummary } from "@/state/groups";

export default function GroupRoute(): ReactElement {
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const group = useGroupSummary(groupId);

  if (group === undefined) return <Screen />;
  if (group === null) return <MissingGroupScreen />;
  return (
    <Screen>
      <ScreenHeader hasBackButton overline={formatMemberCount(group.memberCount)} title={group.name}>
        <GroupMenuButton group={group} variant="glass" onDelete={navigateBack} />
      </ScreenHeader>
      <PersonList group={group} emptyState={<EmptyGroup />} />
      <ScreenFooter>
        <Button
          icon="people"
          label={group.memberCount === 0 ? "Add people" : "Add or remove people"}
          onPress={() => router.navigate(`/groups/${group.id}/members`)}
        />
      </ScreenFooter>
    </Screen>
  );
}
