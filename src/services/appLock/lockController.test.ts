import { setImmediate as flushPromises } from "node:timers/promises";

import { confirmOwner } from "./confirmOwner";
import { createLockController } from "./lockController";
import { setAppLockEnabled } from "./setAppLockEnabled";
import { createTestServices, type TestServices } from "../../../test/support/createTestServices";
import { writeDeviceState } from "../database/deviceState";
import type { AppLifecycleState } from "../interfaces/system";
import { getSettings, updateSettings } from "../settings/settings";

async function createServicesWithLock() {
  const services = await createTestServices();
  await updateSettings(services, { appLockEnabled: true });
  return services;
}

async function startAppLock(services: TestServices) {
  const appLock = createLockController(services);
  appLock.start();
  await flushPromises();
  return appLock;
}

async function setLifecycleStates(services: TestServices, ...states: AppLifecycleState[]) {
  for (const state of states) services.appLifecycle.setState(state);
  await flushPromises();
}

/** Makes each prompt pass through `states` before it resolves with `result`. */
function simulatePrompts(services: TestServices, states: AppLifecycleState[], result: boolean) {
  return jest.spyOn(services.authenticator, "authenticate").mockImplementation(async () => {
    for (const state of states) services.appLifecycle.setState(state);
    return result;
  });
}

describe("at launch", () => {
  test("the content is hidden until the preference is read", async () => {
    const appLock = createLockController(await createTestServices());

    appLock.start();

    expect(appLock.getStatus()).toBe("checking");
  });

  test("the lock is off by default", async () => {
    const services = await createTestServices();

    const appLock = await startAppLock(services);

    expect(appLock.getStatus()).toBe("unlocked");
    expect(services.authenticator.promptMessages).toEqual([]);
  });

  test("a failed prompt leaves the app locked", async () => {
    const services = await createServicesWithLock();
    services.authenticator.isAuthenticationSuccessful = false;

    expect((await startAppLock(services)).getStatus()).toBe("locked");
  });

  test("a prompt that throws can be retried", async () => {
    const services = await createServicesWithLock();
    jest.spyOn(services.authenticator, "authenticate").mockRejectedValueOnce(new Error("Missing activity"));
    const appLock = await startAppLock(services);
    expect(appLock.getStatus()).toBe("locked");

    appLock.requestUnlock();
    await flushPromises();

    expect(appLock.getStatus()).toBe("unlocked");
  });

  test("the app stays locked when the preference cannot be read", async () => {
    const services = await createTestServices();
    services.authenticator.isAuthenticationSuccessful = false;
    await services.database.transaction((db) => writeDeviceState(db, "settings", "corrupt"));

    expect((await startAppLock(services)).getStatus()).toBe("locked");
  });

  test("the prompt waits until the app is active", async () => {
    const services = await createServicesWithLock();
    await setLifecycleStates(services, "inactive");
    await startAppLock(services);
    expect(services.authenticator.promptMessages).toEqual([]);

    await setLifecycleStates(services, "active");

    expect(services.authenticator.promptMessages).toEqual(["Unlock Afterword"]);
  });
});

describe("after unlocking", () => {
  test("the background locks the app again", async () => {
    const services = await createServicesWithLock();
    const appLock = await startAppLock(services);
    services.authenticator.isAuthenticationSuccessful = false;

    await setLifecycleStates(services, "background", "active");

    expect(appLock.getStatus()).toBe("locked");
  });

  test("locking stops playback", async () => {
    const services = await createServicesWithLock();
    await startAppLock(services);
    await services.audioPlayer.play("note.m4a");

    await setLifecycleStates(services, "background");

    expect(services.audioPlayer.getStatus().isPlaying).toBe(false);
  });

  test("an inactive app is covered, and returns without a prompt", async () => {
    const services = await createServicesWithLock();
    const appLock = await startAppLock(services);
    services.authenticator.isAuthenticationSuccessful = false;

    await setLifecycleStates(services, "inactive");
    expect(appLock.getStatus()).toBe("covered");

    await setLifecycleStates(services, "active");
    expect(appLock.getStatus()).toBe("unlocked");
  });
});

describe.each<[string, AppLifecycleState[]]>([
  ["the iOS prompt", ["inactive"]],
  ["Android's passcode screen, resolving in the background", ["background"]],
  ["Android's passcode screen, resolving in the foreground", ["background", "active"]],
])("when biometrics fail over to %s", (_description, promptStates) => {
  test("the device passcode unlocks the app with one prompt", async () => {
    const services = await createServicesWithLock();
    const authenticate = simulatePrompts(services, promptStates, true);

    const appLock = await startAppLock(services);
    await setLifecycleStates(services, "active");

    expect(appLock.getStatus()).toBe("unlocked");
    expect(authenticate).toHaveBeenCalledTimes(1);
  });

  test("cancelling does not reopen the prompt", async () => {
    const services = await createServicesWithLock();
    const authenticate = simulatePrompts(services, promptStates, false);

    await startAppLock(services);
    await setLifecycleStates(services, "active");

    expect(authenticate).toHaveBeenCalledTimes(1);
  });

  test("confirmOwner leaves the app unlocked with one prompt", async () => {
    const services = await createServicesWithLock();
    const appLock = await startAppLock(services);
    const authenticate = simulatePrompts(services, promptStates, true);

    await confirmOwner(services, "Back up");
    await setLifecycleStates(services, "active");

    expect(appLock.getStatus()).toBe("unlocked");
    expect(authenticate).toHaveBeenCalledTimes(1);
  });
});

describe("after the device passcode is removed", () => {
  async function createServicesWithoutPasscode() {
    const services = await createServicesWithLock();
    services.authenticator.method = "none";
    return services;
  }

  test("the app opens", async () => {
    expect((await startAppLock(await createServicesWithoutPasscode())).getStatus()).toBe("unlocked");
  });

  test("confirmOwner succeeds", async () => {
    expect(await confirmOwner(await createServicesWithoutPasscode(), "Back up")).toBe(true);
  });

  test("the lock can be turned off", async () => {
    const services = await createServicesWithoutPasscode();

    await setAppLockEnabled(services, false);

    expect(await getSettings(services)).toMatchObject({ appLockEnabled: false });
  });
});

describe("setAppLockEnabled", () => {
  test.each([true, false])("a failed prompt does not change the setting to %s", async (isEnabled) => {
    const services = await createTestServices();
    await updateSettings(services, { appLockEnabled: !isEnabled });
    services.authenticator.isAuthenticationSuccessful = false;

    await setAppLockEnabled(services, isEnabled);

    expect(await getSettings(services)).toMatchObject({ appLockEnabled: !isEnabled });
  });

  test("enabling requires an enrolled method", async () => {
    const services = await createTestServices();
    services.authenticator.method = "none";

    await expect(setAppLockEnabled(services, true)).rejects.toThrow(/Set a passcode/);
  });

  test("enabling dismisses delivered notifications", async () => {
    const services = await createTestServices();
    const dismissDelivered = jest.spyOn(services.scheduler, "dismissDelivered");

    await setAppLockEnabled(services, true);

    expect(dismissDelivered).toHaveBeenCalled();
  });

  test.each([true, false])("the app switcher protection follows the setting to %s", async (isEnabled) => {
    const services = await createTestServices();
    await updateSettings(services, { appLockEnabled: !isEnabled });
    await startAppLock(services);

    await setAppLockEnabled(services, isEnabled);
    await flushPromises();

    expect(services.authenticator.isContentProtected).toBe(isEnabled);
  });
});
