import { screen } from "@testing-library/react-native";

import { createTestServices, type TestServices } from "../support/createTestServices";
import { pressButton, relaunchApp, renderApp } from "../support/renderApp";

const EMPTY_TEXT = "No people yet — tap the mic after you meet someone";
const PANEL_TITLES = ["Say it while it’s fresh", "It remembers for you", "Get a gentle nudge"];
const REQUEST_LABELS = ["Allow microphone", "Allow speech recognition", "Allow notifications"];

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ permissionStatus: "requestable" });
});

function getPermissionStatuses() {
  const { recorder, transcriber, scheduler } = services;
  return [recorder, transcriber, scheduler].map(({ permission }) => permission.getCurrentStatus());
}

async function openPermissionSteps() {
  await renderApp(services, { isFreshInstall: true });
  await pressButton("Skip");
}

async function skipPermissions() {
  for (const name of REQUEST_LABELS) {
    await screen.findByRole("button", { name });
    await pressButton("Not now");
  }
}

test("skipping every permission ends on the empty People list", async () => {
  await renderApp(services, { isFreshInstall: true });

  for (const name of PANEL_TITLES) {
    await screen.findByRole("heading", { name });
    await pressButton("Continue");
  }
  await skipPermissions();

  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  expect(getPermissionStatuses()).toEqual(["requestable", "requestable", "requestable"]);
});

test("onboarding does not return on the next launch", async () => {
  await openPermissionSteps();
  await skipPermissions();
  await screen.findByText(EMPTY_TEXT);

  await relaunchApp(services);

  expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
});

test("each step requests its own permission, and a refusal continues", async () => {
  services.transcriber.permission.denyNextRequest();
  await openPermissionSteps();

  for (const name of REQUEST_LABELS) await pressButton(name);

  await screen.findByText(EMPTY_TEXT);
  expect(getPermissionStatuses()).toEqual(["granted", "blocked", "granted"]);
});

test("the speech step downloads the device's language when it is missing", async () => {
  services.transcriber.permission.setStatus("granted");
  Object.assign(services.transcriber, { installedLocales: [], downloadableLocales: ["de-DE", "en-GB"] });
  await openPermissionSteps();
  await pressButton("Not now");

  await pressButton("Download English (United Kingdom)");

  await screen.findByText(/takes care of the download/);
  expect(services.transcriber.installedLocales).toEqual(["en-GB"]);
});

test("a backup can be restored before onboarding is done", async () => {
  await renderApp(services, { isFreshInstall: true });

  await pressButton("Restore from a backup");

  expect(await screen.findByRole("heading", { name: /^Restore/ })).toBeOnTheScreen();
});
