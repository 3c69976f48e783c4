import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ProfileChange } from "@/domain/review/profileChanges";
import type { ProfileDetail } from "@/domain/review/reviewDetail";
import { useDateFormatter } from "@/state/dates";
import { spacing } from "@/theme/layout";

import { Card } from "../ui/Card";
import { ChipList, ChoiceChip } from "../ui/Chip";
import { DETAIL_KINDS } from "../ui/detailKinds";
import { IconTile } from "../ui/IconTile";
import { Text } from "../ui/Text";

interface ProfileChangeCardProps {
  change: ProfileChange;
  onChoose(isAccepted: boolean): void;
}

const TITLES: Record<ProfileDetail["kind"], string> = {
  birthday: "Change the birthday?",
  nickname: "Change the nickname?",
  howWeMet: "Change how you met?",
};

export function ProfileChangeCard({
  change: { stored, proposed, isAccepted },
  onChoose,
}: ProfileChangeCardProps): ReactElement {
  const formatter = useDateFormatter();

  function formatOption(detail: ProfileDetail): string {
    return detail.kind === "birthday" ? formatter.formatBirthday(detail.birthday) : `“${detail.text}”`;
  }

  return (
    <Card style={styles.card}>
      <IconTile {...DETAIL_KINDS[stored.kind]} />
      <View role="radiogroup" aria-label={TITLES[stored.kind]} style={styles.content}>
        <Text variant="rowTitle">{TITLES[stored.kind]}</Text>
        <ChipList>
          <ChoiceChip
            label={`Keep ${formatOption(stored)}`}
            isSelected={!isAccepted}
            onPress={() => onChoose(false)}
          />
          <ChoiceChip
            label={`Change to ${formatOption(proposed)}`}
            isSelected={isAccepted}
            onPress={() => onChoose(true)}
          />
        </ChipList>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: spacing.gap, paddingBottom: 10 },
  content: { flex: 1, gap: 4 },
});
