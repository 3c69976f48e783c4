import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type CalendarDate, getDateParts } from "@/domain/dates/calendarDate";
import type { ReminderDay } from "@/domain/reminders/reminderList";
import { formatCount } from "@/domain/text/formatText";
import { useDateFormatter } from "@/state/dates";
import { radii, spacing } from "@/theme/layout";
import { useTheme } from "@/theme/theme";

import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface WeekStripProps {
  week: readonly ReminderDay[];
  selectedDate: CalendarDate;
  onSelect(date: CalendarDate): void;
}

/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.25;

export function WeekStrip({ week, selectedDate, onSelect }: WeekStripProps): ReactElement {
  const { colors } = useTheme();
  const { formatLongDate, formatWeekday } = useDateFormatter();
  const selectedStyle = { backgroundColor: colors.selectedFill, boxShadow: `0 2px 6px ${colors.shadow}` };
  return (
    <Card style={styles.strip}>
      {week.map(({ date, reminderCount }) => (
        <Touchable
          key={date}
          role="radio"
          aria-checked={date === selectedDate}
          label={`${formatLongDate(date)}, ${formatCount(reminderCount, "reminder")}`}
          onPress={() => onSelect(date)}
          style={[styles.day, date === selectedDate && selectedStyle]}
        >
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatWeekday(date)}
          </Text>
          <Text variant="rowTitle" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {getDateParts(date).day}
          </Text>
          <View style={[styles.dot, reminderCount > 0 && { backgroundColor: colors.textSecondary }]} />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    marginHorizontal: spacing.screenMargin,
    marginTop: spacing.gap,
    padding: 4,
    borderRadius: radii.tile,
  },
  day: { flex: 1, alignItems: "center", paddingVertical: 9, borderRadius: radii.tile - 4 },
  dot: { width: 5, height: 5, marginTop: 1, borderRadius: radii.round },
});
