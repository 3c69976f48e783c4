import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

import type { AuthenticationMethod, Authenticator } from "@/services/interfaces/authenticator";

const MAX_BLUR_INTENSITY = 1;

async function getMethod(): Promise<AuthenticationMethod> {
  const level = await getEnrolledLevelAsync();
  if (level === SecurityLevel.NONE) return "none";
  if (level === SecurityLevel.SECRET) return "passcode";
  if (Platform.OS === "android") return "biometrics";
  const types = await supportedAuthenticationTypesAsync();
  return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? "faceId" : "touchId";
}

function setAppSwitcherBlur(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
}

/** `FLAG_SECURE` blanks the preview in Android's recent apps. It also blocks screenshots. */
async function setSecureWindowFlag(isEnabled: boolean): Promise<void> {
  // The library ignores a repeated `preventScreenCaptureAsync`, although a recreated activity has lost the flag.
  await allowScreenCaptureAsync();
  if (isEnabled) await preventScreenCaptureAsync();
}

export const authenticator: Authenticator = {
  getMethod,
  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
  setContentProtected: Platform.OS === "ios" ? setAppSwitcherBlur : setSecureWindowFlag,
};
