import * as Haptics from "expo-haptics";
import * as SplashScreen from "expo-splash-screen";
import { requestReview } from "expo-store-review";
import { Linking } from "react-native";

import { systemUi } from "./systemUi";
import { testOnPlatform } from "../../test/support/platformTests";

jest.mock("expo-haptics");
jest.mock("expo-splash-screen");
jest.mock("expo-store-review");

/** The constants that HapticsRecord.kt accepts on every API level. */
const PORTABLE_ANDROID_HAPTICS = ["clock-tick", "context-click", "keyboard-tap", "long-press", "virtual-key"];

describe.each([
  ["selection", Haptics.selectionAsync, []],
  ["impact", Haptics.impactAsync, ["light"]],
  ["success", Haptics.notificationAsync, ["success"]],
] as const)("the %s haptic", (feedback, iosFunction, expectedArguments) => {
  testOnPlatform("ios", "uses its feedback generator", async () => {
    await systemUi.playHaptic(feedback);

    expect(jest.mocked(iosFunction).mock.calls).toEqual([expectedArguments]);
  });

  testOnPlatform("android", "is a touch feedback that every API level has", async () => {
    await systemUi.playHaptic(feedback);

    expect(PORTABLE_ANDROID_HAPTICS).toContain(
      jest.mocked(Haptics.performAndroidHapticsAsync).mock.lastCall?.[0],
    );
  });
});

test("hideSplashScreen hides the native splash screen", () => {
  systemUi.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test("requestStoreReview requests the system's prompt", async () => {
  await systemUi.requestStoreReview();

  expect(requestReview).toHaveBeenCalledTimes(1);
});

test("openSettings opens the app's system settings", async () => {
  await systemUi.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
