import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import { getSettings, updateSettings } from "@/services/settings/settings";

import { SAMPLE_CONTACTS } from "../../dev/sampleData/sampleContacts";
import { createTestServices, type TestServices } from "../support/createTestServices";
import { advanceTimers, pressButton, renderApp, user } from "../support/renderApp";
import { createTestPerson } from "../support/testRecords";

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

describe("Settings", () => {
  beforeEach(() => renderApp(services, { initialUrl: "/settings" }));

  test("the birthday lead time is saved", async () => {
    await pressButton("Birthday lead time, 1 day");

    await user.press(await screen.findByRole("radio", { name: "7 days before" }));

    expect(await screen.findByRole("button", { name: "Birthday lead time, 7 days" })).toBeOnTheScreen();
  });

  test("the time of day is saved", async () => {
    await pressButton("Time of day, 09:00");

    await user.paste(await screen.findByLabelText("Time of day picker"), "18:30");
    if (Platform.OS === "ios") await pressButton("Save time");

    expect(await screen.findByRole("button", { name: "Time of day, 18:30" })).toBeOnTheScreen();
  });

  test("the dictation language is saved", async () => {
    await pressButton("Dictation language, English (United Kingdom)");

    await user.press(await screen.findByRole("radio", { name: "German (Germany)" }));

    expect(
      await screen.findByRole("button", { name: "Dictation language, German (Germany)" }),
    ).toBeOnTheScreen();
  });

  test.each([
    ["keepAudio", /^Keep audio/, false],
    ["diagnostics", /^Anonymous diagnostics, Nothing is sent anywhere/, false],
    ["appLockEnabled", /^Lock with Face ID/, true],
  ])("a switch changes %s from its default", async (key, name, expectedValue) => {
    await user.press(await screen.findByRole("switch", { name }));

    await screen.findByRole("switch", { name, checked: expectedValue });
    expect(await getSettings(services)).toMatchObject({ [key]: expectedValue });
  });

  test("the privacy screen shows the version", async () => {
    await pressButton("What’s stored where");

    expect(await screen.findByText(`Version ${services.appVersion}`)).toBeOnTheScreen();
  });

  test("the privacy screen leads to each license text", async () => {
    await pressButton("What’s stored where");
    await pressButton("Open-source licences");
    await pressButton(/golos-text/);

    expect(await screen.findByText(/SIL Open Font License/)).toBeOnTheScreen();
  });
});

describe("the app lock", () => {
  async function lockAppOverSheet() {
    await updateSettings(services, { appLockEnabled: true });
    await renderApp(services, { initialUrl: "/settings" });
    await pressButton(/^Birthday lead time/);
    await screen.findByRole("radio", { name: "On the day" });
    services.authenticator.isAuthenticationSuccessful = false;
    await act(async () => services.appLifecycle.setState("background"));
    await act(async () => services.appLifecycle.setState("active"));
    await advanceTimers(0);
  }

  test("it hides the screen and its sheet from screen readers", async () => {
    await lockAppOverSheet();

    expect(screen.getByRole("heading")).toHaveTextContent("Afterword is locked");
    expect(screen.queryByRole("radio")).toBeNull();
  });

  test("Android's back action does not reach the sheet behind it", async () => {
    await lockAppOverSheet();

    await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

    expect(screen.getByText("On the day", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test("an open sheet survives it", async () => {
    await lockAppOverSheet();
    services.authenticator.isAuthenticationSuccessful = true;

    await pressButton("Unlock with Face ID");

    expect(await screen.findByRole("radio", { name: "On the day" })).toBeOnTheScreen();
  });
});

describe("Bring in contacts", () => {
  async function openContacts() {
    services.contactSource.contacts = SAMPLE_CONTACTS.slice(0, 6);
    await renderApp(services, { initialUrl: "/settings" });
    await pressButton("Bring in contacts");
  }

  test("Select all imports the contacts that pass the birthday filter", async () => {
    await openContacts();

    await user.press(await screen.findByRole("checkbox", { name: "Only with birthdays" }));
    await pressButton("Select all");
    await pressButton("Bring in 3 people");
    await pressButton("Bring them in");

    expect(await screen.findByRole("heading", { name: "3 people added" })).toBeOnTheScreen();
  });

  test("a contact found by nickname appears in People with a new group", async () => {
    await openContacts();

    await user.paste(await screen.findByLabelText("Search contacts"), "bia");
    await pressButton("Select all");
    await pressButton("Bring in 1 person");
    await pressButton("New group");
    await user.paste(await screen.findByLabelText("Group name"), "Choir");
    await pressButton("Add group");
    await pressButton("Bring them in");
    await pressButton("See your people");

    expect(await screen.findByRole("button", { name: /Beatriz Nogueira.*Choir/ })).toBeOnTheScreen();
  });

  test("a contact that is already a person is marked", async () => {
    await createTestPerson(services, { name: "Amara Okafor" });

    await openContacts();

    expect(
      await screen.findByRole("checkbox", { name: /^Amara Okafor.*Already here, adds nickname/ }),
    ).toBeOnTheScreen();
  });

  test("denied access offers the system's settings", async () => {
    services.contactSource.permission.setStatus("blocked");
    await openContacts();

    await pressButton("Open Settings");

    expect(services.systemUi.calls).toContain("openSettings");
  });

  test("limited access can be extended", async () => {
    services.contactSource.isAccessLimited = true;
    await openContacts();

    await pressButton("Share more contacts");

    expect(await screen.findByRole("checkbox", { name: "Dentist" })).toBeOnTheScreen();
  });

  test("an unreadable contact is reported beside the rest", async () => {
    services.contactSource.unreadableCount = 1;

    await openContacts();

    expect(await screen.findByRole("checkbox", { name: "Dentist" })).toBeOnTheScreen();
    expect(screen.getByText("1 contact couldn’t be read")).toBeOnTheScreen();
  });

  test("a failed read can be retried", async () => {
    services.contactSource.isListingFailing = true;
    await openContacts();
    await screen.findByText("Your contacts couldn’t be read");
    services.contactSource.isListingFailing = false;

    await pressButton("Try again");

    expect(await screen.findByRole("checkbox", { name: "Dentist" })).toBeOnTheScreen();
  });
});
