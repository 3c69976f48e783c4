import { type CalendarDate, toCalendarDate } from "@/domain/dates/calendarDate";

import { type Database, openDatabase } from "./database/database";
import { createEmitter, type Emitter } from "./emitter";
import type { Adapters } from "./interfaces/adapters";

/**
 * What was committed. `deviceState` (drafts, the reminder schedule, downloaded files) only refreshes screens:
 * reconciliation and sync write it themselves, so reacting to it would loop.
 */
export type ChangeKind = "localRecords" | "syncedRecords" | "settings" | "deviceState";

export type AuthenticationEvent = "started" | "succeeded" | "failed";

/** The first parameter of every use case. */
export interface ServiceContext extends Adapters {
  database: Database;
  changes: Emitter<ChangeKind>;
  /** Lets the app lock follow every authentication prompt, whichever use case opened it. */
  authenticationEvents: Emitter<AuthenticationEvent>;
}

/** Opens the database. It starts no background work. */
export async function createServiceContext(adapters: Adapters): Promise<ServiceContext> {
  const database = await openDatabase(await adapters.openSqlConnection());
  return { ...adapters, database, changes: createEmitter(), authenticationEvents: createEmitter() };
}

export function getToday({ clock }: ServiceContext): CalendarDate {
  return toCalendarDate(clock.now());
}

/** Awaits work whose failure must not fail its caller, and logs that failure. The result never rejects. */
export async function logFailure(
  { logger }: Pick<Adapters, "logger">,
  operation: string,
  work: Promise<unknown>,
): Promise<void> {
  try {
    await work;
  } catch (error) {
    logger.logError(operation, error);
  }
}
