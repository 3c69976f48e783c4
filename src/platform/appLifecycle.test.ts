import { AppState } from "react-native";

import { appLifecycle } from "./appLifecycle";

const addEventListener = jest.mocked(AppState.addEventListener);

describe.each([
  ["active", "active"],
  ["background", "background"],
  ["inactive", "inactive"],
  ["unknown", "inactive"],
] as const)("the native status %s", (status, expectedState) => {
  test(`is read as ${expectedState}`, () => {
    AppState.currentState = status;

    expect(appLifecycle.getState()).toBe(expectedState);
  });

  test(`reaches a subscriber as ${expectedState}`, () => {
    const listener = jest.fn();
    appLifecycle.subscribe(listener);

    addEventListener.mock.lastCall?.[1](status);

    expect(listener.mock.calls).toEqual([[expectedState]]);
  });
});

test("unsubscribing removes the native listener", () => {
  const subscription = { remove: jest.fn() };
  addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = appLifecycle.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
