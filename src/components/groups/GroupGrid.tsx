import { chunk } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getSuggestedGroupNames } from "@/domain/groups/groupText";
import type { GroupSummary } from "@/services/groups/listGroupSummaries";
import { useCreateGroup } from "@/state/groups";
import { spacing } from "@/theme/layout";

import { GroupTile } from "./GroupTile";
import { AddChip, ChipList } from "../ui/Chip";
import { EmptyState } from "../ui/EmptyState";
import { ScreenList } from "../ui/ScreenList";
import { SectionLabel } from "../ui/SectionLabel";

function TileRow({ groups: [leftGroup, rightGroup] }: { groups: GroupSummary[] }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.cell}>{leftGroup && <GroupTile key={leftGroup.id} group={leftGroup} />}</View>
      <View style={styles.cell}>{rightGroup && <GroupTile key={rightGroup.id} group={rightGroup} />}</View>
    </View>
  );
}

export function GroupGrid({ groups }: { groups: GroupSummary[] }): ReactElement {
  const createGroup = useCreateGroup();

  function createSuggestedGroup(name: string): void {
    if (!createGroup.isPending) createGroup.mutate(name);
  }

  const suggestions = getSuggestedGroupNames(groups).map((name) => (
    <AddChip
      key={name}
      label={name}
      accessibilityLabel={`Create ${name}`}
      onPress={() => createSuggestedGroup(name)}
    />
  ));

  return (
    <ScreenList
      hasTabBar
      data={chunk(groups, 2)}
      renderItem={({ item }) => <TileRow groups={item} />}
      ListEmptyComponent={
        <EmptyState
          icon="albums-outline"
          tint="interest"
          title="Group people by how you met"
          message="Start with one of these, or tap + for a wedding, a club or a trip."
        >
          <ChipList style={styles.centeredChips}>{suggestions}</ChipList>
        </EmptyState>
      }
      ListFooterComponent={
        groups.length > 0 && suggestions.length > 0 ? (
          <View style={styles.suggestions}>
            <SectionLabel title="Suggestions" />
            <ChipList>{suggestions}</ChipList>
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.gap, paddingBottom: spacing.gap },
  cell: { flex: 1 },
  centeredChips: { justifyContent: "center" },
  suggestions: { gap: 4 },
});
