import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { describeSyncStatus } from "@/domain/sync/describeSyncStatus";
import { useSyncStatus } from "@/state/sync";
import { spacing } from "@/theme/layout";

import { SyncStateIcon } from "./SyncStateIcon";
import { Card, TouchableCard } from "../ui/Card";
import { Chevron } from "../ui/Icon";
import { Text } from "../ui/Text";

export function SyncStatusCard(): ReactElement {
  const status = useSyncStatus();
  // The empty card reserves the height, so the rows below it do not move.
  if (!status) return <Card style={styles.card} />;

  const { title, caption } = describeSyncStatus(status);
  return (
    <TouchableCard
      label={`Cloud sync, ${title}, ${caption}`}
      onPress={() => router.navigate("/sync")}
      style={styles.card}
    >
      <SyncStateIcon state={status.state} diameter={48} />
      <View style={styles.texts}>
        <Text variant="overline" color="textSecondary">
          Cloud sync
        </Text>
        <Text variant="heading">{title}</Text>
        <Text
          variant="caption"
          color={status.state === "error" ? "danger" : "textSecondary"}
          numberOfLines={2}
        >
          {caption}
        </Text>
      </View>
      <Chevron />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.gap, minHeight: 91 },
  texts: { flex: 1 },
});
