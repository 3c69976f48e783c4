import type { ReactElement } from "react";

import { formatDayDistance } from "@/domain/dates/dateFormatter";
import { type PersonDetail, selectUpcomingEvents } from "@/domain/people/personDetail";
import { joinCaptionParts } from "@/domain/text/formatText";
import { useDateFormatter, useToday } from "@/state/dates";

import type { PersonSheetName } from "./PersonSheets";
import { SummaryTile } from "./SummaryTile";

interface ComingUpTileProps {
  detail: PersonDetail;
  onOpenSheet(sheetName: PersonSheetName): void;
}

export function ComingUpTile({ detail, onOpenSheet }: ComingUpTileProps): ReactElement {
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const [nextEvent, ...laterEvents] = selectUpcomingEvents(detail, today);

  if (detail.person.remindersPaused) {
    return (
      <SummaryTile
        overline="Reminders"
        icon="notifications-off-outline"
        title="Paused"
        onPress={() => onOpenSheet("pause")}
      />
    );
  }
  if (!nextEvent) {
    return (
      <SummaryTile
        overline="Coming up"
        icon="add-circle-outline"
        title="Add a date"
        caption="A trip or a big day"
        onPress={() => onOpenSheet("addReminder")}
      />
    );
  }
  const { title, occurrenceDate } = nextEvent;
  return (
    <SummaryTile
      overline={joinCaptionParts(["Coming up", laterEvents.length > 0 && `+${laterEvents.length}`])}
      title={title}
      caption={joinCaptionParts([formatDate(occurrenceDate), formatDayDistance(occurrenceDate, today)])}
      onPress={() => onOpenSheet("upcomingEvents")}
    />
  );
}
