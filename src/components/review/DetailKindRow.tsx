import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DETAIL_KIND_NAMES } from "@/domain/review/detailText";
import type { DetailKind } from "@/domain/review/reviewDetail";
import { sizes, spacing } from "@/theme/layout";

import { ChipList } from "../ui/Chip";
import { DETAIL_KINDS } from "../ui/detailKinds";
import { IconTile } from "../ui/IconTile";

/** The icon of one kind of detail, beside its chips. */
export function DetailKindRow({ kind, children }: PropsWithChildren<{ kind: DetailKind }>): ReactElement {
  return (
    <View style={styles.row}>
      <View accessible role="img" aria-label={DETAIL_KIND_NAMES[kind]} style={styles.icon}>
        <IconTile {...DETAIL_KINDS[kind]} />
      </View>
      <ChipList style={styles.chips}>{children}</ChipList>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.gap, paddingVertical: 5 },
  icon: { height: sizes.touchTarget, justifyContent: "center" },
  chips: { flex: 1, alignItems: "flex-start" },
});
