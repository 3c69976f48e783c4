import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatMemberCount } from "@/domain/groups/groupText";
import type { GroupSummary } from "@/services/groups/listGroupSummaries";
import { radii, spacing } from "@/theme/layout";

import { GroupMenuButton } from "./GroupMenuButton";
import { GroupDot } from "./GroupTag";
import { Avatar } from "../people/Avatar";
import { TouchableCard } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { Text } from "../ui/Text";

const AVATAR_SIZE = 40;

export function GroupTile({ group }: { group: GroupSummary }): ReactElement {
  const memberCount = formatMemberCount(group.memberCount);
  return (
    <>
      <TouchableCard
        label={`${group.name}, ${memberCount}`}
        onPress={() => router.navigate(`/groups/${group.id}`)}
        style={styles.tile}
      >
        <View style={styles.avatars}>
          {group.recentMembers.map((person) => (
            <View key={person.id} style={styles.avatarSlot}>
              <Avatar person={person} size={AVATAR_SIZE} />
            </View>
          ))}
          {group.memberCount === 0 && <IconTile icon="people-outline" diameter={AVATAR_SIZE} />}
        </View>
        <Text variant="heading" numberOfLines={2}>
          {group.name}
        </Text>
        <View style={styles.count}>
          <GroupDot groupId={group.id} />
          <Text variant="caption" color="textSecondary">
            {memberCount}
          </Text>
        </View>
      </TouchableCard>
      <View style={styles.menuButton}>
        <GroupMenuButton group={group} variant="plain" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, borderRadius: radii.tile },
  // An avatar that does not fit beside the menu button wraps to a second line, which is clipped.
  avatars: {
    flexDirection: "row",
    flexWrap: "wrap",
    height: AVATAR_SIZE,
    paddingRight: 32,
    marginBottom: spacing.screenMargin,
    overflow: "hidden",
  },
  avatarSlot: { width: AVATAR_SIZE - 7 },
  count: { flexDirection: "row", alignItems: "center", gap: 6 },
  menuButton: { position: "absolute", top: 15, right: 4 },
});
