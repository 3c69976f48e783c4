import { useMemo } from "react";

import { createReminderRows, type ReminderList, type ReminderListRow } from "@/domain/reminders/reminderList";
import { useGrowingLimit } from "@/hooks/useGrowingLimit";
import { useToday } from "@/state/dates";
import { useReminderList } from "@/state/reminders";

export interface ReminderPages extends Pick<ReminderList, "week" | "hasMore"> {
  rows: ReminderListRow[];
  loadMore(): void;
}

/** Returns undefined until the first page has loaded. */
export function useReminderPages(): ReminderPages | undefined {
  const today = useToday();
  const { limit, extendLimit } = useGrowingLimit();
  const list = useReminderList(limit);
  const rows = useMemo(() => createReminderRows(list?.reminders ?? [], today), [list, today]);
  return list && { rows, week: list.week, hasMore: list.hasMore, loadMore: () => extendLimit(rows.length) };
}
