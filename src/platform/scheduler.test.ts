import * as Notifications from "expo-notifications";

import { createScheduler } from "./scheduler";
import { testOnPlatform } from "../../test/support/platformTests";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: "granted" })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const TAP_ACTION = "expo.modules.notifications.actions.DEFAULT";
const PAYLOAD = { reminderId: "reminder-1", personId: "person-1", occurrenceDate: "2027-03-04" };
const NOTIFICATION = {
  id: "id-1",
  title: "Lena's birthday",
  body: "Into ceramics",
  fireAt: 1804064400000,
  payload: PAYLOAD,
};

function createResponse(actionIdentifier: string, date = NOTIFICATION.fireAt) {
  const request = { identifier: NOTIFICATION.id, content: { data: PAYLOAD } };
  return {
    actionIdentifier,
    notification: { date, request },
  } as unknown as Notifications.NotificationResponse;
}

/** Follows EmitterModule.swift and NotificationsEmitter.kt, which store a response and then emit it. */
function emitResponse(response: Notifications.NotificationResponse) {
  library.getLastNotificationResponse.mockReturnValue(response);
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

function subscribeToResponses() {
  const listener = jest.fn();
  createScheduler().subscribeToResponses(listener);
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getLastNotificationResponse.mockReturnValue(null);
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
});

test("a notification is scheduled under its id, at its time, on the reminders channel", async () => {
  await createScheduler().schedule(NOTIFICATION);

  expect(library.scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
    identifier: "id-1",
    content: {
      title: "Lena's birthday",
      body: "Into ceramics",
      data: PAYLOAD,
      categoryIdentifier: "reminder",
    },
    trigger: { type: "date", date: NOTIFICATION.fireAt, channelId: "reminders" },
  });
});

test("Done and Snooze open the app, so that they work after it was killed", async () => {
  await createScheduler().schedule(NOTIFICATION);

  expect(library.setNotificationCategoryAsync.mock.lastCall).toMatchObject([
    "reminder",
    [
      { identifier: "done", options: { opensAppToForeground: true } },
      { identifier: "snooze", options: { opensAppToForeground: true } },
    ],
  ]);
});

test("a failed registration of the actions does not block the next notification", async () => {
  const scheduler = createScheduler();
  library.setNotificationCategoryAsync.mockRejectedValueOnce(new Error("ERR_CATEGORY_SET_FAILED"));
  await expect(scheduler.schedule(NOTIFICATION)).rejects.toThrow();

  await scheduler.schedule(NOTIFICATION);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

testOnPlatform("android", "the channel is created before the permission prompt", async () => {
  await createScheduler().permission.request();

  const [channelCallIndex] = library.setNotificationChannelAsync.mock.invocationCallOrder;
  const [promptCallIndex = 0] = library.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallIndex).toBeLessThan(promptCallIndex);
});

test("a notification that fires while the app is open is shown", async () => {
  createScheduler();
  const handler = library.setNotificationHandler.mock.lastCall?.[0];

  const behavior = await handler?.handleNotification(createResponse(TAP_ACTION).notification);

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "requestable"],
  [{ status: "denied", granted: false, canAskAgain: true }, "requestable"],
  [{ status: "denied", granted: false, canAskAgain: false }, "blocked"],
  [{ status: "denied", granted: true, canAskAgain: true }, "blocked"],
])("the permission response %j is %s", async (response, expectedStatus) => {
  library.getPermissionsAsync.mockResolvedValue(response as Notifications.NotificationPermissionsStatus);

  expect(await createScheduler().permission.getStatus()).toBe(expectedStatus);
});

test.each([
  [TAP_ACTION, "open"],
  ["done", "done"],
  ["snooze", "snooze"],
])("the action %s is delivered as %s", (actionIdentifier, expectedAction) => {
  const listener = subscribeToResponses();

  emitResponse(createResponse(actionIdentifier));

  expect(listener.mock.calls).toEqual([[{ action: expectedAction, payload: PAYLOAD }]]);
});

test("the response that launched the app reaches that launch and not the next", () => {
  emitResponse(createResponse(TAP_ACTION));

  const firstLaunchListener = subscribeToResponses();
  const secondLaunchListener = subscribeToResponses();

  expect(firstLaunchListener).toHaveBeenCalledTimes(1);
  expect(secondLaunchListener).not.toHaveBeenCalled();
});

test("a launch response that also arrives as an event is delivered once", () => {
  emitResponse(createResponse("snooze"));
  const listener = subscribeToResponses();

  emitResponse(createResponse("snooze"));

  expect(listener).toHaveBeenCalledTimes(1);
});

test("a snoozed notification can be snoozed again when it fires the next day", () => {
  const listener = subscribeToResponses();

  emitResponse(createResponse("snooze"));
  emitResponse(createResponse("snooze", NOTIFICATION.fireAt + 86_400_000));

  expect(listener).toHaveBeenCalledTimes(2);
});

test("every response that arrives between two subscriptions reaches the second, in order", () => {
  const scheduler = createScheduler();
  const unsubscribe = scheduler.subscribeToResponses(jest.fn());
  unsubscribe();
  emitResponse(createResponse("done"));
  emitResponse(createResponse(TAP_ACTION));
  const listener = jest.fn();

  scheduler.subscribeToResponses(listener);

  expect(listener.mock.calls).toMatchObject([[{ action: "done" }], [{ action: "open" }]]);
});

test("an action dismisses its notification", () => {
  subscribeToResponses();

  emitResponse(createResponse("done"));

  expect(library.dismissNotificationAsync).toHaveBeenCalledWith(NOTIFICATION.id);
});
