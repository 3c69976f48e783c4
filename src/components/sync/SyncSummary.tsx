import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { describeSyncStatus } from "@/domain/sync/describeSyncStatus";
import type { SyncProgress, SyncStatus } from "@/domain/sync/syncStatus";
import { formatCount } from "@/domain/text/formatText";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { spacing } from "@/theme/layout";

import { SyncStateIcon } from "./SyncStateIcon";
import { Card } from "../ui/Card";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";

function FileProgress({ completedCount, totalCount }: SyncProgress): ReactElement {
  return (
    <View style={styles.progress}>
      <ProgressBar label="Sync progress" fraction={completedCount / totalCount} />
      <Text variant="caption" color="textSecondary" align="center">
        {formatCount(totalCount - completedCount, "file")} to go
      </Text>
    </View>
  );
}

export function SyncSummary({ status }: { status: SyncStatus }): ReactElement {
  const { state, progress } = status;
  const { title, caption, explanation } = describeSyncStatus(status);
  useAnnouncement(state === "error" ? caption : title);
  return (
    <Card style={styles.card}>
      <SyncStateIcon state={state} diameter={72} />
      <View style={styles.titles}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        {state !== "synced" && (
          <Text variant="label" color={state === "error" ? "danger" : "textPrimary"} align="center">
            {caption}
          </Text>
        )}
      </View>
      <Text color="textSecondary" align="center">
        {explanation}
      </Text>
      {progress && progress.completedCount > 0 && <FileProgress {...progress} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 6, padding: spacing.screenMargin },
  titles: { alignSelf: "stretch", gap: 2, marginTop: 6 },
  progress: { alignSelf: "stretch", gap: spacing.smallGap, marginTop: spacing.smallGap },
});
