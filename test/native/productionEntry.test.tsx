import "./setupNativeModules";
import "../../index";

import { screen, waitFor } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import * as SplashScreen from "expo-splash-screen";

import { AppRoot } from "@/components/root/AppRoot";
import { registerApp } from "@/registerApp";
import { completeOnboarding } from "@/services/settings/onboarding";
import { startServices } from "@/services/startServices";

// registerApp calls `require.context`, which only Metro provides. These tests use the arguments that it receives.
jest.mock("@/registerApp", () => ({ registerApp: jest.fn() }));

// These two connect to the development server.
jest.mock("@expo/metro-runtime", () => ({}));
jest.mock("expo/devtools", () => ({ getDevToolsPluginClientAsync: async () => null }));

jest.mock("expo-splash-screen");
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const [createAdapters, DateTimePicker] = jest.mocked(registerApp).mock.lastCall as Parameters<
  typeof registerApp
>;

test("the entry keeps the splash screen visible", () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
});

test("the device adapters open People and hide the splash screen, without a logged error", async () => {
  const adapters = createAdapters();
  const logError = jest.spyOn(adapters.logger, "logError");
  const services = await startServices(adapters);
  await completeOnboarding(services);

  renderRouter("src/app", {
    wrapper: ({ children }) => (
      <AppRoot adapters={adapters} startServices={async () => services} DateTimePicker={DateTimePicker}>
        {children}
      </AppRoot>
    ),
  });

  expect(await screen.findByRole("heading", { name: "People" })).toBeOnTheScreen();
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
  screen.unmount();
  await services.stop();
  expect(logError).not.toHaveBeenCalled();
});

test("the SQL connection returns every row, with timestamps intact", async () => {
  const connection = await createAdapters().openSqlConnection();

  const rows = await connection.executeStatement("SELECT value, ? FROM json_each(?)", [
    1804064400000,
    '["a","b"]',
  ]);

  expect(rows).toEqual([
    ["a", 1804064400000],
    ["b", 1804064400000],
  ]);
});

test("the SQL connection returns no row for a statement without a result", async () => {
  const connection = await createAdapters().openSqlConnection();

  expect(await connection.executeStatement("SELECT 1 WHERE FALSE", [])).toEqual([]);
});

test("the entry uses the on-device extractor", async () => {
  const { extractor } = createAdapters();

  const extraction = await extractor.extract({ transcript: "Met Lena today", recordedOn: "2027-01-09" });

  expect(extraction.candidateName).toBe("Lena");
});
