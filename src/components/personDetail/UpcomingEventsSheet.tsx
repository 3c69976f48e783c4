import { type ReactElement, useState } from "react";

import { formatDayDistance } from "@/domain/dates/dateFormatter";
import { type PersonDetail, selectUpcomingEvents } from "@/domain/people/personDetail";
import type { ScheduledReminder } from "@/domain/reminders/scheduledReminder";
import { joinCaptionParts } from "@/domain/text/formatText";
import { useReminderActions } from "@/hooks/reminders/useReminderActions";
import { useDateFormatter, useToday } from "@/state/dates";

import { ReminderMenu } from "../reminders/ReminderMenu";
import { Button } from "../ui/Button";
import { ListCard } from "../ui/Card";
import { DETAIL_KINDS } from "../ui/detailKinds";
import { Chevron } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/sheets/Sheet";

interface UpcomingEventsSheetProps {
  detail: PersonDetail;
  isOpen: boolean;
  onAdd(): void;
  onClose(): void;
}

/** Must stay mounted after it closes, because it also shows the menu of the selected event. */
export function UpcomingEventsSheet({
  detail,
  isOpen,
  onAdd,
  onClose,
}: UpcomingEventsSheetProps): ReactElement {
  const today = useToday();
  const { formatWeekdayDate } = useDateFormatter();
  const reminderActions = useReminderActions();
  const [selectedEvent, setSelectedEvent] = useState<ScheduledReminder | null>(null);

  function selectEvent(event: ScheduledReminder): void {
    onClose();
    setSelectedEvent(event);
  }

  return (
    <>
      {isOpen && (
        <Sheet title="Coming up" onClose={onClose}>
          <ListCard>
            {selectUpcomingEvents(detail, today).map((event) => (
              <ListRow
                key={event.id}
                title={event.title}
                caption={joinCaptionParts([
                  formatWeekdayDate(event.occurrenceDate),
                  formatDayDistance(event.occurrenceDate, today),
                ])}
                leading={<IconTile {...DETAIL_KINDS[event.kind]} />}
                trailing={<Chevron />}
                onPress={() => selectEvent(event)}
              />
            ))}
          </ListCard>
          <Button variant="secondary" icon="add" label="Add reminder" onPress={onAdd} />
        </Sheet>
      )}
      <ReminderMenu
        reminder={selectedEvent}
        actions={reminderActions}
        onClose={() => setSelectedEvent(null)}
      />
    </>
  );
}
