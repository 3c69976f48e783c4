import { findNewestRecord } from "@/domain/records/findNewestRecord";
import { createReminderFields } from "@/domain/reminders/createReminderFields";
import type { KeepInTouchInterval } from "@/domain/reminders/occurrences";

import { findRemindersOfKind } from "./findRemindersOfKind";
import { getRecord } from "../records/readRecords";
import { writeRecords } from "../records/writeRecords";
import type { ServiceContext } from "../serviceContext";

export interface KeepInTouchInput {
  personId: string;
  /** Null turns the reminder off. */
  interval: KeepInTouchInterval | null;
}

export async function getKeepInTouchInterval(
  { database }: ServiceContext,
  personId: string,
): Promise<KeepInTouchInterval | null> {
  const reminders = await database.read((db) => findRemindersOfKind(db, personId, "keepInTouch"));
  return findNewestRecord(reminders)?.keepInTouchInterval ?? null;
}

/** A different `interval` starts today. The current one keeps running. */
export function setKeepInTouchInterval(
  context: ServiceContext,
  { personId, interval }: KeepInTouchInput,
): Promise<void> {
  return writeRecords(context, async (transaction) => {
    // Throws when the person was deleted while the sheet was open.
    await getRecord(transaction.db, "person", personId);
    const reminders = await findRemindersOfKind(transaction.db, personId, "keepInTouch");
    if (findNewestRecord(reminders)?.keepInTouchInterval === interval) return;

    await transaction.remove(reminders.map(({ id }) => id));
    if (interval === null) return;
    await transaction.insert(
      "reminder",
      createReminderFields({
        personId,
        kind: "keepInTouch",
        eventDate: transaction.today,
        keepInTouchInterval: interval,
      }),
    );
  });
}
