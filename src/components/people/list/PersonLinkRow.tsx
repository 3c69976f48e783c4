import { router } from "expo-router";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { PersonSummary } from "@/domain/people/personSummary";
import { spacing } from "@/theme/layout";

import { ListCardSegment, type SegmentPosition } from "../../ui/Card";
import { Touchable } from "../../ui/Touchable";
import { Avatar } from "../Avatar";

interface PersonLinkRowProps extends SegmentPosition {
  person: PersonSummary;
  /** What a screen reader speaks after the name. */
  descriptions: readonly string[];
  trailing?: ReactNode;
}

/** A list row that opens Person detail. The children are its lines of text. */
export function PersonLinkRow({
  person,
  descriptions,
  trailing,
  children,
  ...position
}: PropsWithChildren<PersonLinkRowProps>): ReactElement {
  return (
    <ListCardSegment {...position}>
      <Touchable
        label={[person.name, ...descriptions].filter(Boolean).join(", ")}
        onPress={() => router.navigate(`/people/${person.id}`)}
        style={styles.row}
      >
        <Avatar person={person} />
        <View style={styles.texts}>{children}</View>
        {trailing}
      </Touchable>
    </ListCardSegment>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.gap, paddingVertical: 11 },
  texts: { flex: 1, gap: 3 },
});
