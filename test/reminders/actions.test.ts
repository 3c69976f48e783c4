import { createBirthdayReminderFields } from "@/domain/reminders/createReminderFields";
import { createReminderRows, isOverdue } from "@/domain/reminders/reminderList";
import { computeSnoozeDate, type SnoozeOption } from "@/domain/reminders/snoozeOptions";
import { followUps, people } from "@/services/database/schema/recordTables";
import { deletePerson } from "@/services/people/deletePerson";
import { mergePeople } from "@/services/people/mergePeople";
import { handleNotificationResponse } from "@/services/reminders/handleNotificationResponse";
import { setKeepInTouchInterval } from "@/services/reminders/keepInTouch";
import { listReminders } from "@/services/reminders/listReminders";
import {
  completeReminder,
  deleteReminder,
  restoreReminder,
  snoozeReminder,
} from "@/services/reminders/reminderActions";
import { addReminder, editReminder } from "@/services/reminders/saveReminder";
import { getToday } from "@/services/serviceContext";
import { updateSettings } from "@/services/settings/settings";

import {
  addDatedReminder,
  addRemindersOnDates,
  createServicesWithPerson,
  getDeliveredTimes,
  getFirstReminder,
  getListedReminders,
  getNextNotification,
  getScheduledNotifications,
  getScheduledTimes,
  openAppAt,
} from "./reminderTestSupport";
import type { TestServices } from "../support/createTestServices";
import { createTestNote, createTestPerson, createTestReminder } from "../support/testRecords";

const birthday = { day: 4, month: 3 };

function readFollowUps({ database }: TestServices) {
  return database.read((db) => db.select().from(followUps));
}

function readPeople({ database }: TestServices) {
  return database.read((db) => db.select().from(people));
}

async function createServicesWithFollowUp() {
  const { services, personId } = await createServicesWithPerson();
  await addDatedReminder(services, { personId, kind: "followup", date: "2027-01-15" });
  return { services, personId };
}

async function snoozeFirstReminder(services: TestServices, option: SnoozeOption) {
  const reminder = await getFirstReminder(services);
  const snoozeDate = computeSnoozeDate(reminder, option, getToday(services));
  return snoozeReminder(services, { ...reminder, snoozeDate });
}

describe("list", () => {
  test("This week holds the next six days", async () => {
    const { services, personId } = await createServicesWithPerson();
    await addRemindersOnDates(services, personId, ["2027-01-09", "2027-01-10", "2027-01-15", "2027-01-16"]);

    const rows = createReminderRows(await getListedReminders(services), getToday(services));

    expect(rows.map((row) => row.sectionTitle)).toEqual(["Today", "This week", "This week", "Later"]);
  });

  test("an overdue reminder precedes a birthday that became due earlier", async () => {
    const { services, personId } = await createServicesWithPerson({ birthday: { day: 10, month: 1 } });
    await updateSettings(services, { birthdayLeadDays: 7 });
    await addRemindersOnDates(services, personId, ["2027-01-08"]);

    expect(await listReminders(services, 1)).toMatchObject({
      reminders: [{ kind: "custom" }],
      hasMore: true,
    });
  });

  test("the week's counts include overdue reminders and those beyond the first page", async () => {
    const { services, personId } = await createServicesWithPerson();
    await addRemindersOnDates(services, personId, ["2027-01-02", "2027-01-09", "2027-01-15", "2027-01-16"]);

    const { week } = await listReminders(services, 1);

    expect(week.map((day) => day.reminderCount)).toEqual([2, 0, 0, 0, 0, 0, 1]);
  });
});

describe("add", () => {
  test("the birthday kind sets the person's birthday", async () => {
    const { services, personId } = await createServicesWithPerson();

    await addReminder(services, { kind: "birthday", personId, birthday });

    expect(await readPeople(services)).toMatchObject([{ birthday }]);
    expect(await getScheduledTimes(services)).toEqual(["2027-03-03 09:00"]);
  });

  test("the birthday kind restores a deleted birthday reminder", async () => {
    const { services, personId } = await createServicesWithPerson({ birthday });
    await deleteReminder(services, (await getFirstReminder(services)).id);

    await addReminder(services, { kind: "birthday", personId, birthday });

    expect(await getScheduledTimes(services)).toEqual(["2027-03-03 09:00"]);
  });

  test("the follow-up kind creates a follow-up", async () => {
    const { services } = await createServicesWithFollowUp();

    expect(await readFollowUps(services)).toMatchObject([{ dueDate: "2027-01-15", done: false }]);
  });

  test("a past date is rejected", async () => {
    const { services, personId } = await createServicesWithPerson();

    await expect(addDatedReminder(services, { personId, date: "2027-01-08" })).rejects.toThrow(
      "Choose today or a later day.",
    );
  });

  test("a yearly reminder with a past date fires on its next anniversary", async () => {
    const { services, personId } = await createServicesWithPerson();

    await addDatedReminder(services, { personId, date: "2019-06-01", recurring: true });

    expect(await getScheduledTimes(services)).toEqual(["2027-06-01 09:00"]);
  });

  test("a reminder for a deleted person is rejected", async () => {
    const { services, personId } = await createServicesWithPerson();
    await deletePerson(services, personId);

    await expect(addDatedReminder(services, { personId, date: "2027-02-01" })).rejects.toThrow(/was deleted/);
  });
});

describe("edit", () => {
  test("a follow-up is re-dated with its reminder", async () => {
    const { services, personId } = await createServicesWithFollowUp();

    await editReminder(services, {
      reminder: await getFirstReminder(services),
      input: { personId, kind: "followup", title: "Send the book", date: "2027-01-20", recurring: false },
    });

    expect(await readFollowUps(services)).toMatchObject([{ text: "Send the book", dueDate: "2027-01-20" }]);
    expect(await getScheduledTimes(services)).toEqual(["2027-01-20 09:00"]);
  });

  test("a new title keeps the snooze", async () => {
    const { services, personId } = await createServicesWithFollowUp();
    await snoozeFirstReminder(services, "week");

    await editReminder(services, {
      reminder: await getFirstReminder(services),
      input: { personId, kind: "followup", title: "Send the book", date: "2027-01-15", recurring: false },
    });

    expect(await getScheduledTimes(services)).toEqual(["2027-01-22 09:00"]);
  });

  test("a new title keeps a yearly reminder on 29 February", async () => {
    const { services, personId } = await createServicesWithPerson();
    await addDatedReminder(services, { personId, date: "2024-02-29", recurring: true });

    await editReminder(services, {
      reminder: await getFirstReminder(services),
      input: { personId, kind: "custom", title: "Anniversary", date: "2027-02-28", recurring: true },
    });
    await openAppAt(services, "2027-03-01T12:00");

    expect(await getScheduledTimes(services)).toEqual(["2028-02-29 09:00"]);
  });
});

describe("Done", () => {
  test("a birthday is scheduled for next year", async () => {
    const { services } = await createServicesWithPerson({ birthday });

    await completeReminder(services, await getFirstReminder(services));

    expect(await getScheduledTimes(services)).toEqual(["2028-03-03 09:00"]);
  });

  test("a follow-up is completed with its reminder", async () => {
    const { services } = await createServicesWithFollowUp();

    await completeReminder(services, await getFirstReminder(services));

    expect(await readFollowUps(services)).toMatchObject([{ done: true }]);
    expect(await getScheduledTimes(services)).toEqual([]);
  });

  test("Undo reopens a follow-up with its reminder", async () => {
    const { services } = await createServicesWithFollowUp();
    const previous = await completeReminder(services, await getFirstReminder(services));

    await restoreReminder(services, previous);

    expect(await readFollowUps(services)).toMatchObject([{ done: false }]);
    expect(await getScheduledTimes(services)).toEqual(["2027-01-15 09:00"]);
  });

  test("Undo does not repeat a notification that has fired", async () => {
    const { services } = await createServicesWithPerson({ birthday });
    await openAppAt(services, "2027-03-03T12:00");
    const previous = await completeReminder(services, await getFirstReminder(services));

    await restoreReminder(services, previous);

    expect(await getFirstReminder(services)).toMatchObject({ occurrenceDate: "2027-03-04" });
    expect(await getScheduledTimes(services)).toEqual(["2028-03-03 09:00"]);
  });
});

describe("snooze", () => {
  test.each([
    { now: "2027-01-09T12:00", option: "day", expectedTime: "2027-01-16 09:00" },
    { now: "2027-01-09T12:00", option: "week", expectedTime: "2027-01-22 09:00" },
    { now: "2027-01-20T12:00", option: "day", expectedTime: "2027-01-21 09:00" },
    { now: "2027-01-20T12:00", option: "week", expectedTime: "2027-01-27 09:00" },
  ] as const)(
    "15 January snoozed by a $option at $now fires at $expectedTime",
    async ({ now, option, expectedTime }) => {
      const { services } = await createServicesWithFollowUp();
      await openAppAt(services, now);

      await snoozeFirstReminder(services, option);

      expect(await getScheduledTimes(services)).toEqual([expectedTime]);
    },
  );

  test("On the day fires once more, on the day of the event", async () => {
    const { services } = await createServicesWithPerson({ birthday });
    await updateSettings(services, { birthdayLeadDays: 7 });
    await openAppAt(services, "2027-02-25T12:00");

    await snoozeFirstReminder(services, "eventDay");
    await openAppAt(services, "2027-03-10T12:00");

    expect(getDeliveredTimes(services)).toEqual(["2027-02-25 09:00", "2027-03-04 09:00"]);
  });

  test("a birthday snoozed past its day keeps that year's age", async () => {
    const { services } = await createServicesWithPerson({ birthday: { ...birthday, year: 1993 } });

    await snoozeFirstReminder(services, "week");
    await openAppAt(services, "2027-03-08T12:00");

    expect(await getNextNotification(services)).toMatchObject({ title: "Lena turned 34 (6 days ago)" });
  });

  test("Undo restores the earlier time", async () => {
    const { services } = await createServicesWithFollowUp();

    await restoreReminder(services, await snoozeFirstReminder(services, "week"));

    expect(await getScheduledTimes(services)).toEqual(["2027-01-15 09:00"]);
  });
});

describe("delete", () => {
  test("a follow-up stays, without its due date", async () => {
    const { services } = await createServicesWithFollowUp();

    await deleteReminder(services, (await getFirstReminder(services)).id);

    expect(await readFollowUps(services)).toMatchObject([{ dueDate: null, done: false }]);
    expect(await getScheduledTimes(services)).toEqual([]);
  });

  test("a birthday stays on the person", async () => {
    const { services } = await createServicesWithPerson({ birthday });

    await deleteReminder(services, (await getFirstReminder(services)).id);

    expect(await readPeople(services)).toMatchObject([{ birthday }]);
    expect(await getScheduledTimes(services)).toEqual([]);
  });

  test("a duplicate from another device is deleted too", async () => {
    const { services, personId } = await createServicesWithPerson({ birthday });
    await createTestReminder(services, createBirthdayReminderFields(personId, birthday, getToday(services)));

    await deleteReminder(services, (await getFirstReminder(services)).id);

    expect(await getListedReminders(services)).toEqual([]);
  });

  test("the person's other reminders of that kind stay", async () => {
    const { services, personId } = await createServicesWithPerson();
    await addRemindersOnDates(services, personId, ["2027-02-01", "2027-02-02"]);

    await deleteReminder(services, (await getFirstReminder(services)).id);

    expect(await getListedReminders(services)).toMatchObject([{ title: "Task 1" }]);
  });
});

describe("keep in touch", () => {
  async function createServicesWithTwoWeekInterval() {
    const { services, personId } = await createServicesWithPerson();
    await setKeepInTouchInterval(services, { personId, interval: "twoWeeks" });
    await openAppAt(services, "2027-01-15T12:00");
    return { services, personId };
  }

  test.each([
    { interval: "twoWeeks", expectedTime: "2027-01-23 09:00" },
    { interval: "month", expectedTime: "2027-02-09 09:00" },
    { interval: "threeMonths", expectedTime: "2027-04-09 09:00" },
    { interval: "sixMonths", expectedTime: "2027-07-09 09:00" },
  ] as const)("the interval $interval first fires at $expectedTime", async ({ interval, expectedTime }) => {
    const { services, personId } = await createServicesWithPerson();

    await setKeepInTouchInterval(services, { personId, interval });

    expect(await getScheduledTimes(services)).toEqual([expectedTime]);
  });

  test("a new note restarts the interval", async () => {
    const { services, personId } = await createServicesWithTwoWeekInterval();

    await createTestNote(services, { personId });

    expect(await getScheduledTimes(services)).toEqual(["2027-01-29 09:00"]);
  });

  test("Done restarts the interval", async () => {
    const { services } = await createServicesWithTwoWeekInterval();

    await completeReminder(services, await getFirstReminder(services));

    expect(await getScheduledTimes(services)).toEqual(["2027-01-29 09:00"]);
  });

  test("choosing the current interval again does not restart it", async () => {
    const { services, personId } = await createServicesWithTwoWeekInterval();

    await setKeepInTouchInterval(services, { personId, interval: "twoWeeks" });

    expect(await getScheduledTimes(services)).toEqual(["2027-01-23 09:00"]);
  });

  test("an ignored reminder fires again one interval later", async () => {
    const { services } = await createServicesWithTwoWeekInterval();

    await openAppAt(services, "2027-01-30T12:00");

    expect(await getScheduledTimes(services)).toEqual(["2027-02-06 09:00"]);
  });

  test("an ignored reminder is not overdue", async () => {
    const { services } = await createServicesWithTwoWeekInterval();

    await openAppAt(services, "2027-01-30T12:00");

    expect(isOverdue(await getFirstReminder(services), getToday(services))).toBe(false);
  });

  test("Done on a repeated notification restarts the interval", async () => {
    const { services } = await createServicesWithTwoWeekInterval();
    await openAppAt(services, "2027-01-30T12:00");
    const { payload } = await getNextNotification(services);
    await openAppAt(services, "2027-02-07T12:00");

    await handleNotificationResponse(services, { action: "done", payload });

    expect(await getScheduledTimes(services)).toEqual(["2027-02-21 09:00"]);
  });

  test("turning it off cancels the notification", async () => {
    const { services, personId } = await createServicesWithTwoWeekInterval();

    await setKeepInTouchInterval(services, { personId, interval: null });

    expect(await getScheduledTimes(services)).toEqual([]);
  });
});

describe("notification responses", () => {
  async function createServicesWithDeliveredBirthday() {
    const { services } = await createServicesWithPerson({ birthday });
    const { payload } = await getNextNotification(services);
    await openAppAt(services, "2027-03-03T12:00");
    return { services, payload };
  }

  test("Snooze fires again the next day", async () => {
    const { services, payload } = await createServicesWithDeliveredBirthday();

    await handleNotificationResponse(services, { action: "snooze", payload });

    expect(await getScheduledTimes(services)).toEqual(["2027-03-04 09:00"]);
  });

  test("Snooze keeps a longer snooze that was chosen in the app", async () => {
    const { services, payload } = await createServicesWithDeliveredBirthday();
    await snoozeFirstReminder(services, "week");

    await handleNotificationResponse(services, { action: "snooze", payload });

    expect(await getScheduledTimes(services)).toEqual(["2027-03-10 09:00"]);
  });

  test.each(["done", "snooze"] as const)(
    "a late %s action leaves the next occurrence alone",
    async (action) => {
      const { services, payload } = await createServicesWithDeliveredBirthday();
      services.clock.setTime(new Date("2027-03-06T12:00"));

      const result = await handleNotificationResponse(services, { action, payload });

      expect(result).toEqual({ type: "outdated" });
      expect(await getScheduledTimes(services)).toEqual(["2028-03-03 09:00"]);
    },
  );

  test("after a merge, a tap on either person's notification opens the merged person", async () => {
    const { services, personId } = await createServicesWithFollowUp();
    const otherPerson = await createTestPerson(services, { name: "Lena", birthday });
    const notifications = await getScheduledNotifications(services);
    const mergedId = await mergePeople(services, { personId, otherPersonId: otherPerson.id, choices: {} });

    const results = await Promise.all(
      notifications.map(({ payload }) => handleNotificationResponse(services, { action: "open", payload })),
    );

    expect(results).toEqual(Array(2).fill({ type: "opened", personId: mergedId }));
  });
});
