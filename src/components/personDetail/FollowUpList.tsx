import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { partitionFollowUps } from "@/domain/followUps/partitionFollowUps";
import type { FollowUp } from "@/domain/records/records";
import { useDateFormatter, useToday } from "@/state/dates";
import { spacing } from "@/theme/layout";

import { CompactRow } from "./CompactRow";
import { Checkbox } from "../ui/Checkbox";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface FollowUpHandlers {
  onToggle(followUp: FollowUp): void;
  onEdit(followUp: FollowUp): void;
}

function FollowUpRow({
  followUp,
  onToggle,
  onEdit,
}: FollowUpHandlers & { followUp: FollowUp }): ReactElement {
  const today = useToday();
  const { formatWeekdayDate } = useDateFormatter();
  const { text, dueDate, done } = followUp;
  const dateText = dueDate && (dueDate === today ? "Today" : formatWeekdayDate(dueDate));
  const isOverdue = !done && dueDate !== null && dueDate < today;
  const captionLines = [isOverdue && "Overdue", dateText].filter(Boolean);

  return (
    <View style={styles.row}>
      <Checkbox label={text} isChecked={done} onChange={() => onToggle(followUp)} />
      <Touchable
        label={[`Edit ${text}`, ...captionLines].join(", ")}
        onPress={() => onEdit(followUp)}
        style={styles.body}
      >
        <Text
          variant="label"
          color={done ? "textSecondary" : "textPrimary"}
          numberOfLines={4}
          style={[styles.text, done && styles.doneText]}
        >
          {text}
        </Text>
        {captionLines.length > 0 && (
          <Text
            variant="caption"
            color={isOverdue ? "danger" : "textSecondary"}
            align="right"
            style={styles.caption}
          >
            {captionLines.join("\n")}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

/** The open follow-ups. The done ones are one tap away, so that any tick can be undone later. */
export function FollowUpList({
  followUps,
  ...handlers
}: FollowUpHandlers & { followUps: FollowUp[] }): ReactElement {
  const [isShowingDone, setIsShowingDone] = useState(false);
  const { openFollowUps, doneFollowUps } = partitionFollowUps(followUps);

  function renderRow(followUp: FollowUp): ReactElement {
    return <FollowUpRow key={followUp.id} followUp={followUp} {...handlers} />;
  }

  return (
    <View>
      {openFollowUps.map(renderRow)}
      {doneFollowUps.length > 0 && (
        <CompactRow
          icon={isShowingDone ? "chevron-up" : "chevron-down"}
          text={`${doneFollowUps.length} done`}
          label={`${doneFollowUps.length} done`}
          color="textSecondary"
          aria-expanded={isShowingDone}
          onPress={() => setIsShowingDone(!isShowingDone)}
        />
      )}
      {isShowingDone && doneFollowUps.map(renderRow)}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the checkbox's ring, instead of its touch target, with the card's padding.
  row: { flexDirection: "row", alignItems: "center", gap: 2, marginLeft: -10 },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.smallGap,
    minHeight: 48,
    paddingVertical: spacing.smallGap,
  },
  text: { flex: 1 },
  doneText: { textDecorationLine: "line-through" },
  caption: { maxWidth: "40%" },
});
