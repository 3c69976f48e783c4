import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { BackupContents } from "@/domain/backup/backupContents";
import { spacing } from "@/theme/layout";

import { ListCard } from "../ui/Card";
import { IconTile, type IconTileProps } from "../ui/IconTile";
import { Text } from "../ui/Text";

interface CountColumnProps extends Pick<IconTileProps, "icon" | "tint"> {
  count: number;
  singular: string;
  plural: string;
}

function CountColumn({ icon, tint, count, singular, plural }: CountColumnProps): ReactElement {
  return (
    <View accessible style={styles.column}>
      <IconTile icon={icon} tint={tint} diameter={46} />
      <Text variant="heading" align="center" style={styles.count}>
        {count.toLocaleString("en")}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {count === 1 ? singular : plural}
      </Text>
    </View>
  );
}

/** The children are rows below the counts. */
export function BackupContentsCard({
  contents: { personCount, noteCount, reminderCount },
  children,
}: PropsWithChildren<{ contents: BackupContents }>): ReactElement {
  return (
    <ListCard>
      <View style={styles.counts}>
        <CountColumn
          icon="people-outline"
          tint="name"
          count={personCount}
          singular="person"
          plural="people"
        />
        <CountColumn
          icon="document-text-outline"
          tint="interest"
          count={noteCount}
          singular="note"
          plural="notes"
        />
        <CountColumn
          icon="notifications-outline"
          tint="trip"
          count={reminderCount}
          singular="reminder"
          plural="reminders"
        />
      </View>
      {children}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.smallGap,
    paddingVertical: spacing.cardPadding,
  },
  column: { flexGrow: 1, minWidth: 72, alignItems: "center" },
  count: { marginTop: spacing.smallGap },
});
