import { format } from "date-fns/format";

import type { Birthday } from "@/domain/people/birthday";
import { createReminderFields } from "@/domain/reminders/createReminderFields";
import type { DatedReminderInput } from "@/domain/reminders/reminderInput";
import type { ScheduledNotification } from "@/services/interfaces/scheduler";
import { writeRecords } from "@/services/records/writeRecords";
import { listReminders } from "@/services/reminders/listReminders";
import { addReminder } from "@/services/reminders/saveReminder";

import type { TestAdapterOptions } from "../support/createTestAdapters";
import { createTestServices, type TestServices } from "../support/createTestServices";
import { createTestPerson } from "../support/testRecords";

/** Starts the services with one person, Lena. */
export async function createServicesWithPerson({
  birthday,
  ...options
}: TestAdapterOptions & { birthday?: Birthday } = {}) {
  const services = await createTestServices(options);
  const person = await createTestPerson(services, { name: "Lena", birthday });
  await services.notifications.waitUntilIdle();
  return { services, personId: person.id };
}

export async function addDatedReminder(
  services: TestServices,
  input: Partial<DatedReminderInput> & Pick<DatedReminderInput, "personId" | "date">,
) {
  await addReminder(services, { kind: "custom", title: "Book a table", recurring: false, ...input });
  await services.notifications.waitUntilIdle();
}

/** Adds one reminder per date in a single transaction, titled "Task 0", "Task 1" and so on. */
export async function addRemindersOnDates(services: TestServices, personId: string, dates: string[]) {
  await writeRecords(services, async (transaction) => {
    for (const [index, eventDate] of dates.entries()) {
      const fields = createReminderFields({ personId, kind: "custom", title: `Task ${index}`, eventDate });
      await transaction.insert("reminder", fields);
    }
  });
  await services.notifications.waitUntilIdle();
}

export async function openAppAt(services: TestServices, time: string | number) {
  await services.notifications.waitUntilIdle();
  services.clock.setTime(new Date(time));
  services.appLifecycle.setState("active");
  await services.notifications.waitUntilIdle();
}

export async function getScheduledNotifications(services: TestServices) {
  await services.notifications.waitUntilIdle();
  return services.scheduler.getScheduledNotifications();
}

function formatFireTime({ fireAt }: ScheduledNotification) {
  return format(fireAt, "yyyy-MM-dd HH:mm");
}

/** Returns local times, such as "2027-03-03 09:00". */
export async function getScheduledTimes(services: TestServices) {
  return (await getScheduledNotifications(services)).map(formatFireTime);
}

export function getDeliveredTimes({ scheduler }: TestServices) {
  return scheduler.getDeliveredNotifications().map(formatFireTime);
}

export async function getNextNotification(services: TestServices) {
  const [notification] = await getScheduledNotifications(services);
  if (!notification) throw new Error("Expected at least one scheduled notification");
  return notification;
}

export async function getListedReminders(services: TestServices) {
  await services.notifications.waitUntilIdle();
  return (await listReminders(services, 200)).reminders;
}

export async function getFirstReminder(services: TestServices) {
  const [reminder] = await getListedReminders(services);
  if (!reminder) throw new Error("Expected at least one listed reminder");
  return reminder;
}
