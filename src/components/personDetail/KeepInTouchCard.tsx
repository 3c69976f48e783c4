import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { PersonDetail } from "@/domain/people/personDetail";
import { KEEP_IN_TOUCH_LABELS } from "@/domain/reminders/reminderText";
import { joinCaptionParts } from "@/domain/text/formatText";
import { useDateFormatter, useToday } from "@/state/dates";
import { radii } from "@/theme/layout";

import { ListCard } from "../ui/Card";
import { DETAIL_KINDS } from "../ui/detailKinds";
import { Chevron } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";

interface KeepInTouchCardProps {
  detail: PersonDetail;
  onPress(): void;
}

/** Renders nothing while keep-in-touch is off or the person's reminders are paused. */
export function KeepInTouchCard({ detail, onPress }: KeepInTouchCardProps): ReactElement | null {
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const reminder = detail.scheduledReminders.find(({ kind }) => kind === "keepInTouch");

  if (!reminder?.keepInTouchInterval) return null;
  const dueText =
    reminder.reminderDate <= today ? "it’s about time" : `next on ${formatDate(reminder.reminderDate)}`;
  return (
    <ListCard style={styles.card}>
      <ListRow
        title="Keep in touch"
        caption={joinCaptionParts([KEEP_IN_TOUCH_LABELS[reminder.keepInTouchInterval], dueText])}
        leading={<IconTile {...DETAIL_KINDS.keepInTouch} />}
        trailing={<Chevron />}
        onPress={onPress}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.tile },
});
