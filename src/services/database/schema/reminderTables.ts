import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** One row per active reminder, derived by `updateReminderSchedule`. See `ReminderTiming` for the columns. */
export const reminderSchedule = sqliteTable(
  "reminder_schedule",
  {
    reminderId: text().primaryKey(),
    personId: text().notNull(),
    title: text().notNull(),
    occurrenceDate: text().notNull(),
    reminderDate: text().notNull(),
    fireAt: integer(),
    fireOccurrenceDate: text(),
    computedAt: integer().notNull(),
    expiresAt: integer(),
  },
  (table) => [
    index("reminder_schedule_by_person").on(table.personId, table.reminderDate),
    index("reminder_schedule_by_reminder_date").on(
      table.reminderDate,
      table.occurrenceDate,
      table.reminderId,
    ),
    index("reminder_schedule_by_occurrence_date").on(table.occurrenceDate, table.reminderId),
    index("reminder_schedule_by_fire_time").on(table.fireAt, table.reminderId),
    index("reminder_schedule_by_computation_time").on(table.computedAt),
    index("reminder_schedule_by_expiry").on(table.expiresAt),
  ],
);

/** The notifications that this device handed to the system. A row whose `fireAt` has passed has fired. */
export const notificationLog = sqliteTable(
  "notification_log",
  {
    reminderId: text().notNull(),
    fireAt: integer().notNull(),
    fireDate: text().notNull(),
    occurrenceDate: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.reminderId, table.fireAt] }),
    index("notification_log_by_fire_time").on(table.fireAt),
  ],
);
