import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { DETAIL_KIND_NAMES } from "@/domain/review/detailText";
import type { DetailKind } from "@/domain/review/reviewDetail";
import { durationsMs, sizes, spacing } from "@/theme/layout";

import { ChipList } from "../ui/Chip";
import { DETAIL_KINDS } from "../ui/detailKinds";
import { IconTile } from "../ui/IconTile";

const ENTRANCE_INTERVAL_MS = 60;

/** The icon of one kind of detail, beside its chips. */
export function DetailKindRow({
  kind,
  rowIndex,
  children,
}: PropsWithChildren<{ kind: DetailKind; rowIndex: number }>): ReactElement {
  const entrance = FadeIn.duration(durationsMs.medium).delay(rowIndex * ENTRANCE_INTERVAL_MS);
  return (
    <Animated.View entering={entrance} style={styles.row}>
      <View accessible role="img" aria-label={DETAIL_KIND_NAMES[kind]} style={styles.icon}>
        <IconTile {...DETAIL_KINDS[kind]} />
      </View>
      <ChipList style={styles.chips}>{children}</ChipList>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.gap, paddingVertical: 5 },
  icon: { height: sizes.touchTarget, justifyContent: "center" },
  chips: { flex: 1, alignItems: "flex-start" },
});
