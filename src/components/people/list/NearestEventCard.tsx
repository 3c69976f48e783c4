import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatInterests, formatReminderHeadline } from "@/domain/reminders/reminderText";
import { useDateFormatter, useToday } from "@/state/dates";
import { useNearestEvent } from "@/state/peopleList";
import { spacing } from "@/theme/layout";

import { TouchableCard } from "../../ui/Card";
import { DETAIL_KINDS } from "../../ui/detailKinds";
import { IconTile } from "../../ui/IconTile";
import { Text } from "../../ui/Text";

export function NearestEventCard(): ReactElement | null {
  const today = useToday();
  const { formatRelativeDate } = useDateFormatter();
  const event = useNearestEvent();
  if (!event) return null;

  const { reminder, interests } = event;
  const isBirthday = reminder.kind === "birthday";
  const date = formatRelativeDate(reminder.occurrenceDate);
  const title = isBirthday ? formatReminderHeadline(reminder, today) : reminder.title;
  const caption = isBirthday ? formatInterests(interests) : reminder.person.name;

  return (
    <TouchableCard
      label={[date, title, caption].filter(Boolean).join(", ")}
      onPress={() => router.navigate(`/people/${reminder.person.id}`)}
      style={styles.card}
    >
      <View style={styles.texts}>
        <Text variant="overline" color="textSecondary">
          {date}
        </Text>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {caption !== null && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </View>
      <IconTile {...DETAIL_KINDS[reminder.kind]} diameter={52} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.gap, paddingLeft: spacing.screenMargin },
  texts: { flex: 1, gap: 3 },
});
