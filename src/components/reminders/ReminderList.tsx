import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { ReminderListRow } from "@/domain/reminders/reminderList";
import type { ScheduledReminder } from "@/domain/reminders/scheduledReminder";
import { useDaySelection } from "@/hooks/reminders/useDaySelection";
import { useReminderActions } from "@/hooks/reminders/useReminderActions";
import type { ReminderPages } from "@/hooks/reminders/useReminderPages";
import { useToday } from "@/state/dates";
import { spacing } from "@/theme/layout";

import { NotificationPermissionBanner } from "./NotificationPermissionBanner";
import { ReminderMenu } from "./ReminderMenu";
import { ReminderRow } from "./ReminderRow";
import { WeekStrip } from "./WeekStrip";
import { Button } from "../ui/Button";
import { ListCardSegment } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { ScreenList } from "../ui/ScreenList";
import { SectionLabel } from "../ui/SectionLabel";

function NoReminders({ onAdd }: { onAdd(): void }): ReactElement {
  return (
    <EmptyState
      icon="notifications-outline"
      title="Nothing coming up"
      message="Mention a birthday, a trip or a promise in a note, and it shows up here."
    >
      <Button variant="link" label="Add one yourself" onPress={onAdd} />
    </EmptyState>
  );
}

export function ReminderList({ pages, onAdd }: { pages: ReminderPages; onAdd(): void }): ReactElement {
  const today = useToday();
  const actions = useReminderActions();
  const listRef = useRef<FlashListRef<ReminderListRow>>(null);
  const [selectedDate, selectDate] = useDaySelection(pages, listRef);
  const [menuReminder, setMenuReminder] = useState<ScheduledReminder | null>(null);

  function renderRow({ reminder, sectionTitle, isFirst, isLast }: ReminderListRow): ReactElement {
    return (
      <View style={isLast && styles.sectionEnd}>
        {isFirst && <SectionLabel title={sectionTitle} style={styles.sectionLabel} />}
        <ListCardSegment isFirst={isFirst} isLast={isLast}>
          <ReminderRow
            reminder={reminder}
            actions={actions}
            isHighlighted={selectedDate !== today && reminder.reminderDate === selectedDate}
            onOpenMenu={() => setMenuReminder(reminder)}
          />
        </ListCardSegment>
      </View>
    );
  }

  return (
    <>
      {pages.rows.length > 0 && (
        <WeekStrip week={pages.week} selectedDate={selectedDate} onSelect={selectDate} />
      )}
      <ScreenList
        ref={listRef}
        hasTabBar
        data={pages.rows}
        keyExtractor={({ reminder }) => reminder.id}
        renderItem={({ item }) => renderRow(item)}
        onEndReached={pages.loadMore}
        ListHeaderComponent={NotificationPermissionBanner}
        ListEmptyComponent={<NoReminders onAdd={onAdd} />}
      />
      <ReminderMenu reminder={menuReminder} actions={actions} onClose={() => setMenuReminder(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  sectionLabel: { paddingBottom: 10 },
  sectionEnd: { paddingBottom: spacing.gap },
});
