import { addHours } from "date-fns/addHours";
import fc from "fast-check";

import { addCalendarDays, getDateParts } from "@/domain/dates/calendarDate";
import type { ScheduledReminder } from "@/domain/reminders/scheduledReminder";
import { computeSnoozeDate } from "@/domain/reminders/snoozeOptions";
import { deletePerson } from "@/services/people/deletePerson";
import { mergePeople } from "@/services/people/mergePeople";
import { updatePerson } from "@/services/people/savePerson";
import { setKeepInTouchInterval } from "@/services/reminders/keepInTouch";
import { completeReminder, deleteReminder, snoozeReminder } from "@/services/reminders/reminderActions";
import { addReminder, editReminder } from "@/services/reminders/saveReminder";
import { getToday } from "@/services/serviceContext";
import { updateSettings } from "@/services/settings/settings";

import { getListedReminders, openAppAt } from "./reminderTestSupport";
import type { TestServices } from "../support/createTestServices";
import { createTestPerson } from "../support/testRecords";

/** Each operation uses the fields that apply to its `type`. */
export const operationArbitrary = fc.record({
  type: fc.constantFrom(
    "addPerson",
    "editPerson",
    "pausePerson",
    "deletePerson",
    "mergePeople",
    "setKeepInTouch",
    "addReminder",
    "editReminder",
    "completeReminder",
    "snoozeReminder",
    "deleteReminder",
    "changeSettings",
    "moveClock",
  ),
  targetIndex: fc.nat(12),
  name: fc.constantFrom("Jon", "Inês", "Noor", "Tomás Reyes"),
  title: fc.constantFrom("Send the book", "Flying to Lisbon", "Moving house"),
  kind: fc.constantFrom("followup", "trip", "milestone", "custom"),
  dayCount: fc.nat(20),
  recurring: fc.boolean(),
  birthYear: fc.constantFrom(undefined, 1992),
  interval: fc.constantFrom(null, "twoWeeks", "month", "threeMonths", "sixMonths"),
  snoozeOption: fc.constantFrom("day", "week"),
  hourCount: fc.constantFrom(-30, -2, 5, 21, 50, 170, 24 * 100),
  settings: fc.record({
    birthdayLeadDays: fc.constantFrom(0, 1, 3, 7),
    reminderTime: fc.constantFrom("00:00", "09:00", "18:30"),
    appLockEnabled: fc.constantFrom(false, false, false, true),
  }),
});

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function runOperation(
  services: TestServices,
  operation: Operation,
  reminder: ScheduledReminder,
  otherPersonId: string,
) {
  const { name, title, kind, recurring, interval } = operation;
  const personId = reminder.person.id;
  const today = getToday(services);
  const date = addCalendarDays(today, operation.dayCount);
  const birthday = { ...getDateParts(date), year: operation.birthYear };
  const snoozeDate = computeSnoozeDate(reminder, operation.snoozeOption, today);

  const useCases: Record<Operation["type"], () => Promise<unknown>> = {
    addPerson: () => createTestPerson(services, { name, birthday }),
    editPerson: () => updatePerson(services, { personId, name, birthday }),
    pausePerson: () => updatePerson(services, { personId, remindersPaused: true }),
    deletePerson: () => deletePerson(services, personId),
    mergePeople: () => mergePeople(services, { personId, otherPersonId, choices: {} }),
    setKeepInTouch: () => setKeepInTouchInterval(services, { personId, interval }),
    addReminder: () => addReminder(services, { personId, kind, title, date, recurring }),
    editReminder: () =>
      reminder.kind === "keepInTouch" || reminder.kind === "birthday"
        ? addReminder(services, { personId, kind: "birthday", birthday })
        : editReminder(services, {
            reminder,
            input: { personId, kind: reminder.kind, title, date, recurring },
          }),
    completeReminder: () => completeReminder(services, reminder),
    snoozeReminder: () => snoozeReminder(services, { ...reminder, snoozeDate }),
    deleteReminder: () => deleteReminder(services, reminder.id),
    changeSettings: () => updateSettings(services, operation.settings),
    moveClock: () => openAppAt(services, addHours(services.clock.now(), operation.hourCount).getTime()),
  };
  return useCases[operation.type]();
}

/** Applies `operation` to one of the first listed reminders, or to its person. */
export async function applyOperation(services: TestServices, operation: Operation) {
  const reminders = await getListedReminders(services);
  const reminder = reminders[operation.targetIndex % reminders.length];
  const otherReminder = reminders.find(({ person }) => person.id !== reminder?.person.id);
  if (reminder && otherReminder) await runOperation(services, operation, reminder, otherReminder.person.id);
}
