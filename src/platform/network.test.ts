import { addNetworkStateListener, getNetworkStateAsync, isAirplaneModeEnabledAsync } from "expo-network";
import { setImmediate } from "node:timers/promises";
import { Platform } from "react-native";

import { network } from "./network";
import { testOnPlatform } from "../../test/support/platformTests";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
  isAirplaneModeEnabledAsync: jest.fn(),
}));

function setApiLevel(apiLevel: number) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
}

function setAirplaneMode(isEnabled: boolean) {
  jest.mocked(isAirplaneModeEnabledAsync).mockResolvedValue(isEnabled);
}

async function emitState(isConnected: boolean) {
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected });
  await setImmediate();
}

beforeEach(() => {
  setApiLevel(34);
  setAirplaneMode(false);
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });
});

test("a phone without an active network is offline", async () => {
  expect(await network.isOnline()).toBe(false);
});

test("a subscriber is called only when connectivity changes", async () => {
  const listener = jest.fn();
  network.subscribe(listener);

  for (const isConnected of [true, true, false, true]) await emitState(isConnected);

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

testOnPlatform("android", "Android 15 is online although it hides the active network", async () => {
  setApiLevel(35);

  expect(await network.isOnline()).toBe(true);
});

testOnPlatform("android", "a subscriber on Android 15 follows airplane mode", async () => {
  setApiLevel(35);
  const listener = jest.fn();
  network.subscribe(listener);

  for (const isEnabled of [true, false]) {
    setAirplaneMode(isEnabled);
    await emitState(false);
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
