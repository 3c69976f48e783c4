/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { createDateFormatter } from "@/domain/dates/dateFormatter";
import { computeAge } from "@/domain/people/birthday";
import { createReminderRows } from "@/domain/reminders/reminderList";
import { formatReminderTitle } from "@/domain/reminders/reminderText";
import { updatePerson } from "@/services/people/savePerson";
import { getToday } from "@/services/serviceContext";
import { updateSettings } from "@/services/settings/settings";

import {
  addDatedReminder,
  createServicesWithPerson,
  getDeliveredTimes,
  getFirstReminder,
  getListedReminders,
  getNextNotification,
  getScheduledTimes,
  openAppAt,
} from "./reminderTestSupport";
import { restartTestServices, type TestServices } from "../support/createTestServices";
import { createTestPerson } from "../support/testRecords";
import { setTimeZone } from "../support/timeZone";

const MARCH_4 = { day: 4, month: 3 };
const LEAP_DAY_1996 = { day: 29, month: 2, year: 1996 };

describe.each([
  { timeZone: "America/Los_Angeles", springDate: "2027-03-14", autumnDate: "2027-11-07" },
  { timeZone: "Europe/Berlin", springDate: "2027-03-28", autumnDate: "2027-10-31" },
  { timeZone: "Pacific/Auckland", springDate: "2027-09-26", autumnDate: "2027-04-04" },
])("in $timeZone", ({ timeZone, springDate, autumnDate }) => {
  beforeEach(() => setTimeZone(timeZone));

  test("a 29 February birthday is observed on 28 February in a common year", async () => {
    const { services } = await createServicesWithPerson({ birthday: LEAP_DAY_1996 });

    expect(await getScheduledTimes(services)).toEqual(["2027-02-27 09:00"]);
    expect(await getNextNotification(services)).toMatchObject({ title: "Lena turns 31 tomorrow" });
  });

  test("a 29 February birthday is observed on its own day in a leap year", async () => {
    const { services } = await createServicesWithPerson({ birthday: LEAP_DAY_1996 });

    await openAppAt(services, "2027-03-01T12:00");

    expect(await getFirstReminder(services)).toMatchObject({ occurrenceDate: "2028-02-29" });
    expect(await getScheduledTimes(services)).toEqual(["2028-02-28 09:00"]);
  });

  test("a notification gives the age that the person is about to reach", async () => {
    const birthday = { day: 10, month: 3, year: 1990 };
    const { services } = await createServicesWithPerson({ birthday });

    expect(computeAge(birthday, getToday(services))).toBe(36);
    expect(await getNextNotification(services)).toMatchObject({ title: "Lena turns 37 tomorrow" });
  });

  test("removing the birth year removes the age from the list and the pending notification", async () => {
    const { services, personId } = await createServicesWithPerson({
      birthday: { day: 5, month: 6, year: 1988 },
    });

    await updatePerson(services, { personId, birthday: { day: 5, month: 6 } });

    expect(formatReminderTitle(await getFirstReminder(services), getToday(services))).toBe("Birthday");
    expect(await getNextNotification(services)).toMatchObject({ title: "Lena’s birthday tomorrow" });
  });

  test("a birthday is shown on the day that was entered", async () => {
    const { services } = await createServicesWithPerson({ birthday: { day: 9, month: 12, year: 1991 } });
    const { occurrenceDate } = await getFirstReminder(services);

    expect(createDateFormatter("en-GB", true, getToday(services)).formatDate(occurrenceDate)).toBe("9 Dec");
  });

  test.each([springDate, autumnDate])("a reminder on the clock change of %s fires at 09:00", async (date) => {
    const { services, personId } = await createServicesWithPerson();

    await addDatedReminder(services, { personId, date });

    expect(await getScheduledTimes(services)).toEqual([`${date} 09:00`]);
  });

  test("a reminder time that daylight saving skips fires an hour later", async () => {
    const { services, personId } = await createServicesWithPerson();
    await updateSettings(services, { reminderTime: "02:30" });

    await addDatedReminder(services, { personId, date: springDate });

    expect(await getScheduledTimes(services)).toEqual([`${springDate} 03:30`]);
  });

  test("a lead time that crosses the year's end gives next year's age", async () => {
    const { services } = await createServicesWithPerson({ birthday: { day: 3, month: 1, year: 2000 } });

    await updateSettings(services, { birthdayLeadDays: 7 });

    expect(await getScheduledTimes(services)).toEqual(["2027-12-27 09:00"]);
    expect(await getNextNotification(services)).toMatchObject({ title: "Lena turns 28 in 7 days" });
  });

  test("a birthday stays under Today late on its day", async () => {
    const { services } = await createServicesWithPerson({ birthday: MARCH_4 });
    await updateSettings(services, { birthdayLeadDays: 7 });

    await openAppAt(services, "2027-03-04T22:45");

    const rows = createReminderRows(await getListedReminders(services), getToday(services));
    expect(rows).toMatchObject([{ sectionTitle: "Today" }]);
  });

  test("a birthday moves to next year at midnight", async () => {
    const { services } = await createServicesWithPerson({ birthday: MARCH_4, now: "2027-03-04T23:59" });

    await openAppAt(services, "2027-03-05T00:00");

    expect(await getFirstReminder(services)).toMatchObject({ occurrenceDate: "2028-03-04" });
  });

  test("a trip saved the evening before fires on its day", async () => {
    const { services, personId } = await createServicesWithPerson({ now: "2027-01-09T18:00" });

    await addDatedReminder(services, { personId, kind: "trip", date: "2027-01-10" });

    expect(await getScheduledTimes(services)).toEqual(["2027-01-10 09:00"]);
  });

  test("birthdays that fired do not fire again in that year after a restart", async () => {
    const birthday = { day: 9, month: 1 };
    const { services } = await createServicesWithPerson({ birthday, now: "2026-12-30T12:00" });
    await createTestPerson(services, { name: "Noor", birthday: { day: 12, month: 1 } });
    await updateSettings(services, { birthdayLeadDays: 7 });

    await openAppAt(services, "2027-01-08T08:00");
    const restartedServices = await restartTestServices(services);

    expect(getDeliveredTimes(services)).toEqual(["2027-01-02 09:00", "2027-01-05 09:00"]);
    expect(await getScheduledTimes(restartedServices)).toEqual(["2028-01-02 09:00", "2028-01-05 09:00"]);
  });
});

describe("after a flight from Berlin to Los Angeles", () => {
  beforeEach(() => setTimeZone("Europe/Berlin"));

  async function openAppInLosAngeles(services: TestServices, localTime: string) {
    setTimeZone("America/Los_Angeles");
    services.localization.setLocaleInfo({ timeZone: "America/Los_Angeles" });
    await openAppAt(services, localTime);
  }

  test("a reminder fires at 09:00 local time", async () => {
    const { services } = await createServicesWithPerson({ birthday: MARCH_4 });

    await openAppInLosAngeles(services, "2027-01-10T12:00");

    expect(await getNextNotification(services)).toMatchObject({
      fireAt: Date.parse("2027-03-03T09:00-08:00"),
    });
  });

  test("a reminder that fired in Berlin does not fire again", async () => {
    const { services, personId } = await createServicesWithPerson();
    await addDatedReminder(services, { personId, date: "2027-01-10" });

    await openAppInLosAngeles(services, "2027-01-10T08:00");

    expect(await getScheduledTimes(services)).toEqual([]);
  });
});

test.each([
  { kind: "trip", expectedTime: "2027-01-19 09:00" },
  { kind: "milestone", expectedTime: "2027-01-19 09:00" },
  { kind: "followup", expectedTime: "2027-01-20 09:00" },
  { kind: "custom", expectedTime: "2027-01-20 09:00" },
] as const)("a $kind reminder for 20 January fires at $expectedTime", async ({ kind, expectedTime }) => {
  const { services, personId } = await createServicesWithPerson();

  await addDatedReminder(services, { personId, kind, date: "2027-01-20" });

  expect(await getScheduledTimes(services)).toEqual([expectedTime]);
});

test("a reminder whose last reminder time has passed is listed but not scheduled", async () => {
  const { services, personId } = await createServicesWithPerson();

  await addDatedReminder(services, { personId, date: "2027-01-09" });

  expect(await getListedReminders(services)).toHaveLength(1);
  expect(await getScheduledTimes(services)).toEqual([]);
});

test("moving the reminder time later does not repeat today's notification", async () => {
  const { services, personId } = await createServicesWithPerson();
  await addDatedReminder(services, { personId, date: "2027-01-10" });
  await openAppAt(services, "2027-01-10T12:00");

  await updateSettings(services, { reminderTime: "18:00" });

  expect(await getScheduledTimes(services)).toEqual([]);
});

test("a trip leaves the list when its day is over", async () => {
  const { services, personId } = await createServicesWithPerson();
  await addDatedReminder(services, { personId, kind: "trip", date: "2027-01-20" });

  await openAppAt(services, "2027-01-21T00:00");

  expect(await getListedReminders(services)).toEqual([]);
});

test("a trip returns when a clock that was set too far ahead is corrected", async () => {
  const { services, personId } = await createServicesWithPerson();
  await addDatedReminder(services, { personId, kind: "trip", date: "2027-01-20" });
  await openAppAt(services, "2028-01-09T12:00");

  await openAppAt(services, "2027-01-09T13:00");

  expect(await getScheduledTimes(services)).toEqual(["2027-01-19 09:00"]);
});
