import * as LocalAuthentication from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import { authenticator } from "./authenticator";
import { testOnPlatform } from "../../test/support/platformTests";

jest.mock("expo-local-authentication", () => ({
  ...jest.requireActual("expo-local-authentication"),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));
jest.mock("expo-screen-capture");

const library = jest.mocked(LocalAuthentication);
const { NONE, SECRET, BIOMETRIC_STRONG } = LocalAuthentication.SecurityLevel;
const { FACIAL_RECOGNITION, FINGERPRINT } = LocalAuthentication.AuthenticationType;

test.each([
  ["none", NONE, FACIAL_RECOGNITION],
  ["passcode", SECRET, FACIAL_RECOGNITION],
  [Platform.OS === "ios" ? "faceId" : "biometrics", BIOMETRIC_STRONG, FACIAL_RECOGNITION],
  [Platform.OS === "ios" ? "touchId" : "biometrics", BIOMETRIC_STRONG, FINGERPRINT],
])("the method is %s for enrolled level %d and sensor type %d", async (expectedMethod, level, type) => {
  library.getEnrolledLevelAsync.mockResolvedValue(level);
  library.supportedAuthenticationTypesAsync.mockResolvedValue([type]);

  expect(await authenticator.getMethod()).toBe(expectedMethod);
});

test("the prompt keeps the library's passcode fallback", async () => {
  library.authenticateAsync.mockResolvedValue({ success: true });

  expect(await authenticator.authenticate("Unlock")).toBe(true);
  expect(library.authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: "Unlock" });
});

test("a cancelled prompt resolves false", async () => {
  library.authenticateAsync.mockResolvedValue({ success: false, error: "user_cancel" });

  expect(await authenticator.authenticate("Unlock")).toBe(false);
});

testOnPlatform("ios", "protected content is fully blurred in the app switcher", async () => {
  await authenticator.setContentProtected(true);

  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

testOnPlatform("android", "protected content gets a secure window", async () => {
  await authenticator.setContentProtected(true);

  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalled();
});
