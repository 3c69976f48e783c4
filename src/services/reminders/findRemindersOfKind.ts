import { and, eq } from "drizzle-orm";

import type { Reminder } from "@/domain/records/records";

import type { QueryRunner } from "../database/database";
import { reminders } from "../database/schema/recordTables";

export function findRemindersOfKind(
  db: QueryRunner,
  personId: string,
  kind: Reminder["kind"],
): Promise<Reminder[]> {
  return db
    .select()
    .from(reminders)
    .where(and(eq(reminders.personId, personId), eq(reminders.kind, kind)));
}
