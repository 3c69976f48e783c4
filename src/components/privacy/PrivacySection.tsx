import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/layout";

import type { PrivacySectionContent } from "./privacySections";
import { ListCard } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { SectionLabel } from "../ui/SectionLabel";
import { Text } from "../ui/Text";

export function PrivacySection({ title, tint, statements }: PrivacySectionContent): ReactElement {
  return (
    <>
      <SectionLabel title={title} />
      <ListCard>
        {statements.map((statement) => (
          <View key={statement.title} accessible style={styles.statement}>
            <IconTile icon={statement.icon} tint={tint} />
            <View style={styles.texts}>
              <Text variant="rowTitle">{statement.title}</Text>
              <Text color="textSecondary">{statement.text}</Text>
            </View>
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  statement: { flexDirection: "row", gap: spacing.gap, paddingVertical: 14 },
  texts: { flex: 1, gap: 2 },
});
