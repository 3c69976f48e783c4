import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatDraftOrigin, formatDraftPreview } from "@/domain/notes/draftText";
import type { NoteDraft } from "@/domain/notes/noteDraft";
import { useDateFormatter } from "@/state/dates";
import { spacing } from "@/theme/layout";

import { TouchableCard } from "../ui/Card";
import { Chevron } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { Text } from "../ui/Text";

export function DraftSummaryCard({ draft }: { draft: NoteDraft }): ReactElement {
  const origin = formatDraftOrigin(draft, useDateFormatter());
  const preview = formatDraftPreview(draft);
  return (
    <TouchableCard
      label={`${preview}, ${origin}`}
      onPress={() => router.navigate(`/drafts/${draft.id}`)}
      style={styles.card}
    >
      <IconTile icon={draft.audioSizeBytes === null ? "create-outline" : "mic-outline"} tint="interest" />
      <View style={styles.texts}>
        <Text variant="overline" color="textSecondary">
          {origin}
        </Text>
        <Text numberOfLines={2}>{preview}</Text>
      </View>
      <Chevron />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  texts: { flex: 1, gap: 4 },
});
