import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { VisibleGroup } from "@/domain/groups/mergeSameNamedGroups";
import { getGroupColor } from "@/theme/colors";
import { radii } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { Text } from "../ui/Text";

/** Without `groupId` the dot is grey, for a group that does not exist yet. */
export function GroupDot({ groupId }: { groupId?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.dot, { backgroundColor: groupId ? getGroupColor(groupId) : colors.iconMuted }]} />
  );
}

/** The small, non-interactive chip under a person's name. */
export function GroupTag({ group }: { group: Pick<VisibleGroup, "id" | "name"> }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors.controlFill }]}>
      <GroupDot groupId={group.id} />
      <Text variant="tag" color="textSecondary" numberOfLines={1} style={styles.name}>
        {group.name}
      </Text>
    </View>
  );
}

/** Renders nothing without groups. */
export function GroupTagList({ groups }: { groups: readonly VisibleGroup[] }): ReactElement | null {
  if (groups.length === 0) return null;
  return (
    <View style={styles.list}>
      {groups.map((group) => (
        <GroupTag key={group.id} group={group} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: "row", flexWrap: "wrap", gap: 5 },
  dot: { width: 7, height: 7, borderRadius: radii.round },
  tag: {
    maxWidth: "100%",
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.round,
  },
  name: { flexShrink: 1 },
});
