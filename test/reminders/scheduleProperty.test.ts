import { omit, range } from "es-toolkit";
import fc from "fast-check";

import { addCalendarDays } from "@/domain/dates/calendarDate";
import { createReminderFields } from "@/domain/reminders/createReminderFields";
import { insertFollowUp } from "@/services/followUps/followUpWrites";
import { insertPerson } from "@/services/people/personWrites";
import { writeRecords } from "@/services/records/writeRecords";

import { computeExpectedSchedule } from "./expectedSchedule";
import { getScheduledNotifications } from "./reminderTestSupport";
import { applyOperation, operationArbitrary } from "./scheduleOperations";
import { createTestAdapters } from "../support/createTestAdapters";
import { startTestServices, stopTestServices } from "../support/createTestServices";

/** With three reminders each, operations move the total across the limit of 60. */
const PERSON_COUNT = 22;

/** Ids break ties between equal fire times, so random ones would make a seed irreproducible. */
function createSequentialIdGenerator() {
  let idCount = 0;
  return { generateId: () => `00000000-0000-4000-8000-${String(idCount++).padStart(12, "0")}` };
}

async function createPopulatedServices() {
  const services = await startTestServices({
    ...createTestAdapters(),
    idGenerator: createSequentialIdGenerator(),
  });
  // Sync would only slow the test down.
  await services.sync.stop();
  await writeRecords(services, async (transaction) => {
    for (const index of range(PERSON_COUNT)) {
      const birthday = { day: 9 + index, month: 1, year: 1990 };
      const { id: personId } = await insertPerson(transaction, { name: `Friend${index}`, birthday });
      const date = addCalendarDays(transaction.today, 2 * index);
      await insertFollowUp(transaction, { personId, noteId: null, text: "Call back", dueDate: date });
      await transaction.insert(
        "reminder",
        createReminderFields({ personId, kind: "trip", title: "Off to Oslo", eventDate: date }),
      );
    }
  });
  return services;
}

test("after every operation the system holds exactly the nearest 60 reminders, with current text", async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 40, size: "max" });

  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const services = await createPopulatedServices();
    for (const operation of operations) {
      await applyOperation(services, operation);

      const notifications = await getScheduledNotifications(services);
      const schedule = notifications.map((notification) => omit(notification, ["id"]));
      expect(schedule).toEqual(await computeExpectedSchedule(services));
    }
    expect(services.scheduler.maxScheduledCount).toBeLessThanOrEqual(60);
    expect(services.logger.entries).toEqual([]);
    await stopTestServices(services);
  });

  await fc.assert(property, { seed: 20270109, numRuns: 12, unbiased: true, endOnFailure: true });
});
