import { screen } from "@testing-library/react-native";

import { completeOnboarding } from "@/services/settings/onboarding";

import { createTestServices } from "../support/createTestServices";
import { pressButton, renderApp, renderAppRoot, user } from "../support/renderApp";

async function renderAppWithOneFailedStart() {
  const services = await createTestServices();
  await completeOnboarding(services);
  const startServices = jest
    .fn()
    .mockRejectedValueOnce(new Error("database is locked"))
    .mockResolvedValue(services);
  await renderAppRoot(services, startServices);
}

test("a database that fails to open is explained", async () => {
  await renderAppWithOneFailedStart();

  expect(await screen.findByText(/Nothing was deleted/)).toBeOnTheScreen();
});

test("Try again opens the app after a failed start", async () => {
  await renderAppWithOneFailedStart();

  await pressButton("Try again");

  expect(await screen.findByRole("heading", { name: "People" })).toBeOnTheScreen();
});

test("a failed read shows the error screen", async () => {
  const services = await createTestServices();
  jest.spyOn(services.flagStore, "getItem").mockRejectedValue(new Error("Simulated read failure"));
  // React reports each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementationOnce(() => undefined);

  await renderApp(services);

  expect(await screen.findByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
});

test("a tab opens its screen", async () => {
  await renderApp(await createTestServices());

  await user.press(await screen.findByRole("tab", { name: "Groups" }));

  expect(await screen.findByRole("heading", { name: "Groups" })).toBeOnTheScreen();
});
