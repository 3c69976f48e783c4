import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatDraftPreview } from "@/domain/notes/draftText";
import { formatCount } from "@/domain/text/formatText";
import { useDrafts } from "@/state/drafts";
import { radii, spacing } from "@/theme/layout";

import { TouchableCard } from "../ui/Card";
import { Chevron } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { Text } from "../ui/Text";

/** Opens the only draft, or the list of several. Renders nothing without drafts. */
export function DraftsCard(): ReactElement | null {
  const drafts = useDrafts() ?? [];
  const [newestDraft] = drafts;
  if (!newestDraft) return null;

  const title = `${formatCount(drafts.length, "note")} to review`;
  return (
    <TouchableCard
      label={title}
      onPress={() => router.navigate(drafts.length === 1 ? `/drafts/${newestDraft.id}` : "/drafts")}
      style={styles.card}
    >
      <IconTile icon="mic-outline" tint="interest" />
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {formatDraftPreview(newestDraft)}
        </Text>
      </View>
      <Chevron />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingVertical: spacing.gap,
    borderRadius: radii.tile,
  },
  texts: { flex: 1 },
});
