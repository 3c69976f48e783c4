import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { ScrollView } from "react-native";

import { ScreenList } from "@/components/ui/ScreenList";
import { FIRST_PAGE_SIZE } from "@/hooks/useGrowingLimit";
import type { NotificationResponse } from "@/services/interfaces/scheduler";
import { deletePerson } from "@/services/people/deletePerson";
import { setKeepInTouchInterval } from "@/services/reminders/keepInTouch";
import { updateSettings } from "@/services/settings/settings";

import {
  addDatedReminder,
  addRemindersOnDates,
  createServicesWithPerson,
  getListedReminders,
  getNextNotification,
  getScheduledTimes,
} from "../reminders/reminderTestSupport";
import type { TestAdapterOptions } from "../support/createTestAdapters";
import type { TestServices } from "../support/createTestServices";
import { advanceTimers, pressButton, relaunchApp, renderApp, user } from "../support/renderApp";

async function createServicesWithTrip(options?: TestAdapterOptions) {
  const { services, personId } = await createServicesWithPerson(options);
  await addDatedReminder(services, { personId, kind: "trip", title: "Flying to Lisbon", date: "2027-01-20" });
  return { services, personId };
}

async function renderReminders(options?: TestAdapterOptions) {
  const { services } = await createServicesWithTrip(options);
  await renderApp(services, { initialUrl: "/reminders" });
  await screen.findByText("Flying to Lisbon");
  return services;
}

describe("Reminders", () => {
  test("a row shows the person, the event's date and the reminder's", async () => {
    await renderReminders();

    expect(screen.getByText("Lena · 20 Jan · reminder 19 Jan")).toBeOnTheScreen();
  });

  test("Undo brings a ticked reminder back", async () => {
    await renderReminders();
    await user.press(screen.getByRole("checkbox"));
    await screen.findByText("Nothing coming up");

    await pressButton("Undo");

    expect(await screen.findByRole("checkbox", { name: "Lena: Flying to Lisbon" })).not.toBeChecked();
  });

  test("the menu snoozes a reminder", async () => {
    await renderReminders();

    await pressButton(/^Options/);
    await pressButton(/^Snooze 1 week/);

    expect(await screen.findByText("Lena · 20 Jan · reminder 26 Jan")).toBeOnTheScreen();
  });

  test("the menu deletes a reminder after a confirmation", async () => {
    await renderReminders();

    await pressButton(/^Options/);
    await pressButton("Delete");
    await pressButton("Delete reminder");

    expect(await screen.findByText("Nothing coming up")).toBeOnTheScreen();
  });

  test("Edit changes the date", async () => {
    await renderReminders();

    await pressButton(/^Options/);
    await pressButton("Edit");
    await user.press(await screen.findByRole("radio", { name: "Tomorrow" }));
    await pressButton("Save reminder");

    expect(await screen.findByText("Lena · tomorrow")).toBeOnTheScreen();
  });

  test("Edit changes the interval of keep in touch", async () => {
    const { services, personId } = await createServicesWithPerson();
    await setKeepInTouchInterval(services, { personId, interval: "twoWeeks" });
    await renderApp(services, { initialUrl: "/reminders" });

    await pressButton(/^Options/);
    await pressButton("Edit");
    await user.press(await screen.findByRole("radio", { name: "Every month" }));

    expect(await screen.findByText("Lena · Tue 9 Feb")).toBeOnTheScreen();
  });

  test("Add reminder saves a reminder for the chosen person", async () => {
    await renderReminders();

    await pressButton("Add reminder");
    await pressButton(/^Person/);
    await user.press(await screen.findByText("Lena"));
    await user.paste(screen.getByLabelText("Title"), "Send the podcast");
    await user.press(screen.getByRole("radio", { name: "Tomorrow" }));
    await pressButton("Save reminder");

    expect(await screen.findByRole("checkbox", { name: "Lena: Send the podcast" })).toBeOnTheScreen();
  });

  test("Add reminder names each missing field", async () => {
    await renderReminders();

    await pressButton("Add reminder");
    await pressButton("Save reminder");

    expect(await screen.findByText("Choose who it’s about.")).toBeOnTheScreen();
    expect(screen.getByText(/^Enter what/)).toBeOnTheScreen();
    expect(screen.getByText("Choose a day.")).toBeOnTheScreen();
  });

  test("the banner requests permission while the system will still ask", async () => {
    const services = await renderReminders({ permissionStatus: "requestable" });

    await pressButton("Allow notifications");

    await waitFor(() => expect(screen.queryByText("Notifications are off")).not.toBeOnTheScreen());
    expect(await getScheduledTimes(services)).toEqual(["2027-01-19 09:00"]);
  });

  test("the banner opens Settings when the system will not ask again", async () => {
    const services = await renderReminders({ permissionStatus: "blocked" });

    await pressButton("Open Settings");

    expect(services.systemUi.calls).toContain("openSettings");
  });
});

describe("more reminders than one page", () => {
  const SUNDAY_REMINDER_COUNT = 2 * FIRST_PAGE_SIZE + 5;
  /** What setupNativeLibraries.js reports for every row. */
  const ROW_HEIGHT = 64;

  async function renderLongList() {
    const { services, personId } = await createServicesWithPerson();
    const sundayDates = Array.from({ length: SUNDAY_REMINDER_COUNT }, () => "2027-01-10");
    const tuesdayDates = Array.from({ length: FIRST_PAGE_SIZE }, () => "2027-01-12");
    await addRemindersOnDates(services, personId, [...sundayDates, ...tuesdayDates]);
    await renderApp(services, { initialUrl: "/reminders" });
    await screen.findAllByText(/^Task/);
  }

  // The list renders only the rows near its viewport, so the loaded rows are counted in its props.
  function getListProps() {
    return screen.UNSAFE_getByType(ScreenList).props;
  }

  test("the end of the list loads the next page", async () => {
    await renderLongList();

    await act(async () => getListProps().onEndReached());

    await waitFor(() => expect(getListProps().data).toHaveLength(2 * FIRST_PAGE_SIZE));
  });

  test("the week strip scrolls to a day that is beyond the loaded pages", async () => {
    await renderLongList();

    await user.press(screen.getByLabelText(/^Tuesday, 12 January/));
    await advanceTimers(1000);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
      expect.objectContaining({ y: SUNDAY_REMINDER_COUNT * ROW_HEIGHT }),
    );
  });
});

describe("a notification", () => {
  async function sendResponse(services: TestServices, action: NotificationResponse["action"]) {
    const { payload } = await getNextNotification(services);
    await act(async () => services.scheduler.sendResponse({ action, payload }));
  }

  async function launchFromNotification() {
    const { services } = await createServicesWithTrip();
    await sendResponse(services, "open");
    await renderApp(services);
    await screen.findByRole("heading", { name: "Lena" });
    return services;
  }

  test("opens the person while the app is running", async () => {
    const services = await renderReminders();

    await sendResponse(services, "open");

    expect(await screen.findByRole("heading", { name: "Lena" })).toBeOnTheScreen();
  });

  test("closes the sheet that would cover the person", async () => {
    const services = await renderReminders();
    await pressButton(/^Options/);

    await sendResponse(services, "open");

    expect(await screen.findByRole("heading", { name: "Lena" })).toBeOnTheScreen();
  });

  test("keeps a sheet that holds typed text", async () => {
    const services = await renderReminders();
    await pressButton("Add reminder");
    await user.paste(await screen.findByLabelText("Title"), "Send the podcast");

    await sendResponse(services, "open");
    await advanceTimers(1000);

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Send the podcast");
  });

  test("that launched the app leaves a way back to People", async () => {
    await launchFromNotification();

    await pressButton("Back");

    expect(await screen.findByRole("heading", { name: "People" })).toBeOnTheScreen();
  });

  test("that launched the app does not affect the next launch", async () => {
    await relaunchApp(await launchFromNotification());
    await advanceTimers(1000);

    expect(screen.getByRole("heading", { name: "People" })).toBeOnTheScreen();
  });

  test("about a deleted person shows a message", async () => {
    const { services, personId } = await createServicesWithTrip();
    await sendResponse(services, "open");
    await deletePerson(services, personId);

    await renderApp(services);

    expect(await screen.findByText(/no longer in Afterword/)).toBeOnTheScreen();
  });

  test("does not cover a running recording", async () => {
    const services = await renderReminders();
    await act(async () => router.push("/record"));

    await sendResponse(services, "open");
    await advanceTimers(1000);

    expect(screen.queryByRole("heading", { name: "Lena" })).not.toBeOnTheScreen();
  });

  test("applies Done only after the app is unlocked", async () => {
    const { services } = await createServicesWithTrip();
    await updateSettings(services, { appLockEnabled: true });
    await renderApp(services);
    await screen.findByRole("heading", { name: "People" });
    await act(async () => services.appLifecycle.setState("background"));

    await sendResponse(services, "done");
    await advanceTimers(1000);
    expect(await getListedReminders(services)).toHaveLength(1);

    await act(async () => services.appLifecycle.setState("active"));
    expect(await screen.findByText("Done: Flying to Lisbon")).toBeOnTheScreen();
  });
});
