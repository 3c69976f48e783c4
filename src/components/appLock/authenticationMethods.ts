import type { AuthenticationMethod } from "@/services/interfaces/authenticator";

import type { IconName } from "../ui/Icon";

interface MethodLabels {
  lockLabel: string;
  unlockLabel: string;
  icon: IconName;
}

export const AUTHENTICATION_METHODS: Record<AuthenticationMethod, MethodLabels> = {
  faceId: { lockLabel: "Lock with Face ID", unlockLabel: "Unlock with Face ID", icon: "scan-outline" },
  touchId: { lockLabel: "Lock with Touch ID", unlockLabel: "Unlock with Touch ID", icon: "finger-print" },
  biometrics: { lockLabel: "Lock with fingerprint or face", unlockLabel: "Unlock", icon: "finger-print" },
  passcode: { lockLabel: "Lock with passcode", unlockLabel: "Unlock with passcode", icon: "keypad-outline" },
  none: { lockLabel: "App lock", unlockLabel: "Unlock", icon: "lock-open-outline" },
};
