import { addNetworkStateListener } from "expo-network";

import { network } from "./network";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));

test("a subscriber is called only when connectivity changes", () => {
  const listener = jest.fn();
  network.subscribe(listener);
  const emitState = jest.mocked(addNetworkStateListener).mock.lastCall?.[0];

  for (const isConnected of [true, true, false, true]) emitState?.({ isConnected });

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
