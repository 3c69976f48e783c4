import { router } from "expo-router";
import { type ReactElement, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withDelay, withTiming } from "react-native-reanimated";

import { isOverdue } from "@/domain/reminders/reminderList";
import {
  formatReminderDates,
  formatReminderHeadline,
  formatReminderTitle,
} from "@/domain/reminders/reminderText";
import type { ScheduledReminder } from "@/domain/reminders/scheduledReminder";
import { joinCaptionParts, truncateText } from "@/domain/text/formatText";
import { COMPLETION_DELAY_MS, type ReminderActions } from "@/hooks/reminders/useReminderActions";
import { useDateFormatter, useToday } from "@/state/dates";
import { durationsMs, radii, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { ReminderSwipeActions } from "./ReminderSwipeActions";
import { Checkbox } from "../ui/Checkbox";
import { DETAIL_KINDS } from "../ui/detailKinds";
import { IconButton } from "../ui/IconButton";
import { IconTile } from "../ui/IconTile";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface ReminderRowProps {
  reminder: ScheduledReminder;
  actions: ReminderActions;
  isHighlighted: boolean;
  onOpenMenu(): void;
}

interface ReminderSummaryProps {
  reminder: ScheduledReminder;
  isDone: boolean;
  onPress(): void;
}

const MAX_NAME_LENGTH = 28;
const FADE_DELAY_MS = COMPLETION_DELAY_MS - durationsMs.short;

function ReminderSummary({ reminder, isDone, onPress }: ReminderSummaryProps): ReactElement {
  const today = useToday();
  const formatter = useDateFormatter();
  const title = formatReminderTitle(reminder, today);
  const caption = joinCaptionParts([
    truncateText(reminder.person.name, MAX_NAME_LENGTH),
    formatReminderDates(reminder, today, formatter),
  ]);
  const hasOverdueMark = isOverdue(reminder, today);
  return (
    <Touchable
      label={joinCaptionParts([hasOverdueMark && "Overdue", title, caption])}
      onPress={onPress}
      style={styles.summary}
    >
      <IconTile {...DETAIL_KINDS[reminder.kind]} />
      <View style={styles.texts}>
        {hasOverdueMark && (
          <Text variant="tag" color="danger">
            Overdue
          </Text>
        )}
        <Text
          variant="rowTitle"
          color={isDone ? "textSecondary" : "textPrimary"}
          numberOfLines={3}
          style={isDone && styles.doneTitle}
        >
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}

export function ReminderRow({
  reminder,
  actions,
  isHighlighted,
  onOpenMenu,
}: ReminderRowProps): ReactElement {
  const { colors } = useTheme();
  const headline = formatReminderHeadline(reminder, useToday());
  const isDone = actions.completingIds.includes(reminder.id);
  const fade = useAnimatedStyle(() => ({
    opacity: isDone ? withDelay(FADE_DELAY_MS, withTiming(0, { duration: durationsMs.short })) : 1,
  }));
  const isSwipingRef = useRef(false);

  function handleSwipingChange(isSwiping: boolean): void {
    isSwipingRef.current = isSwiping;
  }

  function openPerson(): void {
    // The row follows the pointer, so the release that ends a swipe lands on it too.
    if (!isSwipingRef.current) router.navigate(`/people/${reminder.person.id}`);
  }

  return (
    <ReminderSwipeActions
      onComplete={() => actions.completeReminder(reminder)}
      onSnooze={() => actions.snoozeReminder(reminder, "day")}
      onSwipingChange={handleSwipingChange}
    >
      <Animated.View style={[styles.row, fade]}>
        {isHighlighted && <View style={[styles.highlight, { backgroundColor: colors.selectedFill }]} />}
        <ReminderSummary reminder={reminder} isDone={isDone} onPress={openPerson} />
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={`Options for ${headline}`}
          onPress={onOpenMenu}
        />
        <Checkbox
          key={reminder.id}
          label={headline}
          isChecked={isDone}
          onChange={() => actions.completeReminder(reminder)}
        />
      </Animated.View>
    </ReminderSwipeActions>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.cardPadding, paddingRight: 6 },
  highlight: { position: "absolute", inset: 3, marginHorizontal: 2, borderRadius: radii.tile },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.gap, paddingVertical: 12 },
  // The text may extend into the empty edge of the options button.
  texts: { flex: 1, marginRight: -spacing.smallGap },
  doneTitle: { textDecorationLine: "line-through" },
});
