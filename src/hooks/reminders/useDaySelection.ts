import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useEffectEvent, useState } from "react";

import type { CalendarDate } from "@/domain/dates/calendarDate";
import { getLaterDate } from "@/domain/reminders/occurrences";
import { countRemindersBefore, type ReminderListRow } from "@/domain/reminders/reminderList";
import { useToday } from "@/state/dates";

import type { ReminderPages } from "./useReminderPages";

/** The week strip's day. Selecting one loads pages up to its first row, then scrolls to that row. */
export function useDaySelection(
  { rows, week, hasMore, loadMore }: ReminderPages,
  listRef: RefObject<FlashListRef<ReminderListRow> | null>,
): [selectedDate: CalendarDate, selectDate: (date: CalendarDate) => void] {
  const today = useToday();
  const [selection, setSelection] = useState<{ date: CalendarDate; rowIndex: number } | null>(null);
  const isRowPending = selection !== null && selection.rowIndex >= rows.length && hasMore;

  const loadNextPage = useEffectEvent(loadMore);
  useEffect(() => {
    if (isRowPending) loadNextPage();
  }, [isRowPending, rows.length]);

  const scrollToRow = useEffectEvent((rowIndex: number) => {
    void listRef.current?.scrollToIndex({ index: Math.min(rowIndex, rows.length - 1), animated: true });
  });
  useEffect(() => {
    if (selection && !isRowPending) scrollToRow(selection.rowIndex);
  }, [selection, isRowPending]);

  return [
    getLaterDate(today, selection?.date ?? null),
    (date) => setSelection({ date, rowIndex: countRemindersBefore(week, date) }),
  ];
}
