import { act, screen } from "@testing-library/react-native";
import { millisecondsInMinute } from "date-fns/constants";

import { FAKE_CLOUD_LOCATIONS } from "../../dev/fakeCloudStore";
import { advanceTimers, pressButton, renderApp, user } from "../support/renderApp";
import { createTestPerson } from "../support/testRecords";
import { advanceClock, listPersonNames, readCloudText, startDevice } from "../sync/syncTestSupport";

jest.useFakeTimers();

/** Lena is not uploaded yet. */
async function startDeviceWithLena() {
  const device = await startDevice();
  await createTestPerson(device, { name: "Lena" });
  return device;
}

describe("the sync screen", () => {
  test("Sync now uploads what is waiting", async () => {
    const device = await startDeviceWithLena();
    await renderApp(device, { initialUrl: "/sync" });

    await pressButton("Sync now");

    expect(await screen.findByText("Everything is up to date")).toBeOnTheScreen();
    expect(readCloudText(device)).toContain("Lena");
  });

  test("the time since the last sync stays current", async () => {
    const device = await startDevice();
    await renderApp(device, { initialUrl: "/sync" });
    await screen.findByText("Just now");

    advanceClock(device, 2 * millisecondsInMinute);
    await advanceTimers(millisecondsInMinute);

    expect(await screen.findByText("2 minutes ago")).toBeOnTheScreen();
  });

  test.each([
    ["full", "Error", "Cloud storage full"],
    ["unavailable", "Off", "Data stays on this device only"],
  ] as const)("a drive that is %s shows %s with its cause", async (mode, expectedTitle, expectedCaption) => {
    const device = await startDeviceWithLena();
    device.cloudStore.mode = mode;
    await device.sync.syncNow();

    await renderApp(device, { initialUrl: "/sync" });

    expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  });

  test("a new iCloud account is used after a confirmation", async () => {
    const device = await startDeviceWithLena();
    device.cloudStore.setLocation(FAKE_CLOUD_LOCATIONS.otherICloud);
    await renderApp(device, { initialUrl: "/sync" });

    await pressButton("Use the new account");
    await pressButton("Copy and sync");

    expect(await screen.findByRole("heading", { name: "Synced" })).toBeOnTheScreen();
  });

  test("a directory can be chosen and disconnected", async () => {
    const device = await startDeviceWithLena();
    device.cloudStore.setLocation(FAKE_CLOUD_LOCATIONS.cloudDirectory);
    device.cloudStore.mode = "unavailable";
    await renderApp(device, { initialUrl: "/sync" });

    await pressButton("Choose a folder");
    await screen.findByRole("heading", { name: "Synced" });
    await pressButton("Disconnect folder");
    await pressButton("Disconnect");

    expect(await screen.findByRole("heading", { name: "Off" })).toBeOnTheScreen();
  });
});

describe("the Delete all screen", () => {
  async function submitConfirmation(text: string) {
    await user.paste(await screen.findByLabelText("Type DELETE to confirm"), text);
    await pressButton("Delete everything");
  }

  test("a wrong word shows an error and deletes nothing", async () => {
    const device = await startDeviceWithLena();
    await renderApp(device, { initialUrl: "/delete-data" });

    await submitConfirmation("yes");

    expect(await screen.findByRole("alert")).toHaveTextContent("Type the word DELETE first.");
    expect(await listPersonNames(device)).toEqual(["Lena"]);
  });

  test("the typed word deletes everything and leads to People", async () => {
    const device = await startDeviceWithLena();
    await renderApp(device, { initialUrl: "/delete-data" });

    await submitConfirmation("delete ");
    await pressButton("Done");

    expect(await screen.findByRole("heading", { name: "People" })).toBeOnTheScreen();
    expect(await listPersonNames(device)).toEqual([]);
  });

  test("offline, the cloud copy is reported as pending until the network returns", async () => {
    const device = await startDeviceWithLena();
    device.network.setOnline(false);
    await renderApp(device, { initialUrl: "/delete-data" });

    await submitConfirmation("DELETE");
    await screen.findByRole("heading", { name: "Deleted from this phone" });
    expect(screen.getByText(/will go when this phone is back online/)).toBeOnTheScreen();

    act(() => device.network.setOnline(true));
    expect(await screen.findByRole("heading", { name: "Everything is deleted" })).toBeOnTheScreen();
  });
});
