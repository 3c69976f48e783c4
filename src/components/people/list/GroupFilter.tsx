import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import type { VisibleGroup } from "@/domain/groups/mergeSameNamedGroups";
import { spacing } from "@/theme/layout";

import { GroupDot } from "../../groups/GroupTag";
import { ChoiceChip } from "../../ui/Chip";

interface GroupFilterProps {
  groups: readonly VisibleGroup[];
  selectedId: string | null;
  onSelect(groupId: string | null): void;
}

export function GroupFilter({ groups, selectedId, onSelect }: GroupFilterProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter by group"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <ChoiceChip isFilter label="All" isSelected={selectedId === null} onPress={() => onSelect(null)} />
      {groups.map(({ id, name }) => (
        <ChoiceChip
          key={id}
          isFilter
          label={name}
          leading={<GroupDot groupId={id} />}
          isSelected={id === selectedId}
          onPress={() => onSelect(id === selectedId ? null : id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginTop: 7, marginBottom: -5 },
  chips: { gap: spacing.smallGap, paddingHorizontal: spacing.screenMargin },
});
