import { range } from "es-toolkit";

import { addCalendarDays } from "@/domain/dates/calendarDate";
import { OPEN_APP_REQUEST, PRIVATE_NOTIFICATION_TEXT } from "@/domain/reminders/notificationText";
import { setAppLockEnabled } from "@/services/appLock/setAppLockEnabled";
import { notificationLog } from "@/services/database/schema/reminderTables";
import { deletePerson } from "@/services/people/deletePerson";
import { updatePerson } from "@/services/people/savePerson";
import { requestPermission } from "@/services/permissions/permissions";
import { completeReminder } from "@/services/reminders/reminderActions";
import { updateSettings } from "@/services/settings/settings";

import {
  addDatedReminder,
  addRemindersOnDates,
  createServicesWithPerson,
  getFirstReminder,
  getListedReminders,
  getNextNotification,
  getScheduledNotifications,
  getScheduledTimes,
  openAppAt,
} from "./reminderTestSupport";
import { createTestServices, restartTestServices, stopTestServices } from "../support/createTestServices";
import { createTestPerson } from "../support/testRecords";

const birthday = { day: 4, month: 3 };

async function createServicesWithDailyReminders(reminderCount: number) {
  const { services, personId } = await createServicesWithPerson();
  const dates = range(reminderCount).map((index) => addCalendarDays("2027-02-01", index));
  await addRemindersOnDates(services, personId, dates);
  return { services, personId };
}

describe("text", () => {
  test("a birthday notification gives the age and the interests", async () => {
    const services = await createTestServices();

    await createTestPerson(services, {
      name: "Tomás Reyes",
      birthday: { ...birthday, year: 1993 },
      interests: ["vinyl", "trail running"],
    });

    expect(await getScheduledNotifications(services)).toMatchObject([
      { title: "Tomás turns 34 tomorrow", body: "Into vinyl and trail running" },
    ]);
  });

  test("a rename leaves one notification, with the new name", async () => {
    const services = await createTestServices();
    const person = await createTestPerson(services, { name: "Jon", birthday });

    await updatePerson(services, { personId: person.id, name: "John" });

    expect(await getScheduledNotifications(services)).toMatchObject([{ title: "John’s birthday tomorrow" }]);
  });

  test("turning the app lock on removes names and details from pending notifications", async () => {
    const { services } = await createServicesWithPerson({ birthday });

    await updateSettings(services, { appLockEnabled: true });

    expect(await getScheduledNotifications(services)).toMatchObject([
      { title: "You have a reminder", body: "Unlock Afterword to see it." },
    ]);
  });
});

describe("the limit of 60", () => {
  test("a nearer reminder displaces the farthest, without exceeding the limit in between", async () => {
    const { services, personId } = await createServicesWithDailyReminders(100);

    await addDatedReminder(services, { personId, date: "2027-01-10" });

    expect(await getScheduledTimes(services)).toContain("2027-01-10 09:00");
    expect(services.scheduler.maxScheduledCount).toBe(60);
  });

  test.each([
    { reminderCount: 60, expectedTitles: [] },
    { reminderCount: 61, expectedTitles: ["Task 59"] },
  ])(
    "of $reminderCount reminders, $expectedTitles ask to open the app",
    async ({ reminderCount, expectedTitles }) => {
      const { services } = await createServicesWithDailyReminders(reminderCount);

      const notifications = await getScheduledNotifications(services);

      const requests = notifications.filter(({ body }) => body.includes(OPEN_APP_REQUEST));
      expect(requests.map(({ title }) => title)).toEqual(expectedTitles);
    },
  );

  test("opening the app schedules the reminders that did not fit before", async () => {
    const { services } = await createServicesWithDailyReminders(61);

    await openAppAt(services, "2027-02-01T12:00");

    expect((await getScheduledNotifications(services)).at(-1)).toMatchObject({ title: "Task 60" });
  });
});

describe("runs", () => {
  test("a run without changes neither schedules nor cancels", async () => {
    const { services } = await createServicesWithPerson({ birthday });
    services.scheduler.calls.length = 0;

    await openAppAt(services, "2027-01-10T12:00");

    expect(services.scheduler.calls).toEqual([]);
  });

  test("opening the app after five months moves a missed birthday to next year", async () => {
    const { services } = await createServicesWithPerson({ birthday });

    await openAppAt(services, "2027-06-09T12:00");

    expect(await getScheduledTimes(services)).toEqual(["2028-03-03 09:00"]);
  });

  test("opening the app after five months lists the missed tasks without firing them", async () => {
    const { services } = await createServicesWithDailyReminders(70);

    await openAppAt(services, "2027-06-09T12:00");

    expect(await getListedReminders(services)).toHaveLength(70);
    expect(await getScheduledTimes(services)).toEqual([]);
  });

  test("a cold start schedules an id again although the system still lists it", async () => {
    const { services } = await createServicesWithPerson({ birthday });
    services.scheduler.calls.length = 0;

    const { id } = await getNextNotification(await restartTestServices(services));

    expect(services.scheduler.calls).toEqual([{ method: "schedule", id }]);
  });

  test("concurrent saves schedule each notification once", async () => {
    const { services, personId } = await createServicesWithPerson();
    const dates = ["2027-02-01", "2027-02-02", "2027-02-03"];

    await Promise.all(dates.map((date) => addDatedReminder(services, { personId, date })));

    expect(services.scheduler.calls).toHaveLength(3);
  });

  test("deleting a person cancels their notification", async () => {
    const { services, personId } = await createServicesWithPerson({ birthday });

    await deletePerson(services, personId);

    expect(await getScheduledTimes(services)).toEqual([]);
  });

  test("pausing a person cancels their notification", async () => {
    const { services, personId } = await createServicesWithPerson({ birthday });

    await updatePerson(services, { personId, remindersPaused: true });

    expect(await getScheduledTimes(services)).toEqual([]);
  });

  test("log rows are pruned after 30 days", async () => {
    const { services } = await createServicesWithDailyReminders(1);

    await openAppAt(services, "2027-03-04T12:00");

    expect(await services.database.read((db) => db.select().from(notificationLog))).toEqual([]);
  });
});

describe("scheduling errors", () => {
  test("an error on one notification neither fails the save nor blocks the others", async () => {
    const { services, personId } = await createServicesWithPerson();
    services.scheduler.failingTitle = "Task 0";

    await addRemindersOnDates(services, personId, ["2027-02-01", "2027-02-02"]);

    expect(await getListedReminders(services)).toHaveLength(2);
    expect(await getScheduledNotifications(services)).toMatchObject([{ title: "Task 1" }]);
    expect(services.logger.entries).toMatchObject([{ operation: "scheduleNotification" }]);
  });

  test("a notification that failed to schedule does not count as fired", async () => {
    const { services, personId } = await createServicesWithPerson();
    services.scheduler.failingTitle = "Lena’s birthday tomorrow";
    await updatePerson(services, { personId, birthday });

    await openAppAt(services, "2027-03-03T12:00");

    expect(await getScheduledTimes(services)).toEqual(["2027-03-04 09:00"]);
  });

  test("a notification whose text cannot be replaced is cancelled", async () => {
    const { services } = await createServicesWithPerson({ birthday });
    services.scheduler.failingTitle = "You have a reminder";

    await updateSettings(services, { appLockEnabled: true });

    expect(await getScheduledTimes(services)).toEqual([]);
  });

  test("a run that fails does not prevent the next one", async () => {
    const { services, personId } = await createServicesWithPerson();
    jest.spyOn(services.scheduler, "listScheduledIds").mockRejectedValueOnce(new Error("Simulated failure"));
    await addDatedReminder(services, { personId, date: "2027-02-01" });

    await openAppAt(services, "2027-01-09T13:00");

    expect(await getScheduledTimes(services)).toEqual(["2027-02-01 09:00"]);
  });
});

describe("permission", () => {
  test("without permission a reminder is listed but not scheduled", async () => {
    const { services } = await createServicesWithPerson({ birthday, permissionStatus: "blocked" });

    expect(await getListedReminders(services)).toHaveLength(1);
    expect(await getScheduledTimes(services)).toEqual([]);
  });

  test("granting permission schedules the existing reminders", async () => {
    const { services } = await createServicesWithPerson({ birthday, permissionStatus: "requestable" });

    await requestPermission(services, "notifications");

    expect(await getScheduledTimes(services)).toEqual(["2027-03-03 09:00"]);
  });

  test("a time that passed after permission was revoked does not count as fired", async () => {
    const { services } = await createServicesWithPerson({ birthday });
    services.scheduler.permission.setStatus("blocked");
    await openAppAt(services, "2027-03-03T12:00");

    services.scheduler.permission.setStatus("granted");
    await openAppAt(services, "2027-03-03T12:01");

    expect(await getScheduledTimes(services)).toEqual(["2027-03-04 09:00"]);
  });
});

describe("around the fire time", () => {
  test("a time that is seconds away is not newly scheduled", async () => {
    const { services } = await createServicesWithPerson({ birthday, now: "2027-03-03T08:59:58" });

    expect(await getScheduledTimes(services)).toEqual([]);
  });

  test("a reminder that was too near to schedule fires at the next reminder time", async () => {
    const { services } = await createServicesWithPerson({ birthday, now: "2027-03-03T08:59:58" });

    await openAppAt(services, "2027-03-03T09:00");

    expect(await getScheduledTimes(services)).toEqual(["2027-03-04 09:00"]);
  });

  test("a cold start keeps a scheduled notification that is seconds away", async () => {
    const { services } = await createServicesWithPerson({ birthday });

    await openAppAt(services, "2027-03-03T08:59:58");

    expect(await getScheduledTimes(await restartTestServices(services))).toEqual(["2027-03-03 09:00"]);
  });

  test("a notification that the system is delivering late is kept", async () => {
    const { services } = await createServicesWithPerson({ birthday });
    services.scheduler.deliveryDelayMs = 15 * 60 * 1000;

    await openAppAt(services, "2027-03-03T09:05");

    expect(await getScheduledTimes(services)).toEqual(["2027-03-03 09:00", "2028-03-03 09:00"]);
  });

  test("a notification that the system is delivering late shows no name after the lock is turned on", async () => {
    const { services } = await createServicesWithPerson({ birthday });
    services.scheduler.deliveryDelayMs = 15 * 60 * 1000;
    await openAppAt(services, "2027-03-03T09:05");

    await setAppLockEnabled(services, true);

    expect(await getScheduledNotifications(services)).toMatchObject([PRIVATE_NOTIFICATION_TEXT]);
  });

  test("a notification that the system is delivering late is cancelled by Done", async () => {
    const { services } = await createServicesWithPerson({ birthday });
    services.scheduler.deliveryDelayMs = 15 * 60 * 1000;
    await openAppAt(services, "2027-03-03T09:05");

    await completeReminder(services, await getFirstReminder(services));

    expect(await getScheduledTimes(services)).toEqual(["2028-03-03 09:00"]);
  });
});

describe("while the app stays open", () => {
  beforeAll(() => void jest.useFakeTimers());
  afterAll(() => void jest.useRealTimers());

  test("the next occurrence is scheduled once the current one has fired", async () => {
    const { services } = await createServicesWithPerson({ birthday, now: "2027-03-03T08:59" });

    services.clock.setTime(new Date("2027-03-03T09:00"));
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await getScheduledTimes(services)).toEqual(["2028-03-03 09:00"]);
  });

  test("stopping the services clears the timer", async () => {
    const { services } = await createServicesWithPerson({ birthday });

    await stopTestServices(services);

    expect(jest.getTimerCount()).toBe(0);
  });
});
