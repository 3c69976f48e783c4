import * as Haptics from "expo-haptics";
import * as SplashScreen from "expo-splash-screen";
import { requestReview } from "expo-store-review";
import { Linking, Platform } from "react-native";

import type { HapticFeedback, SystemUi } from "@/services/interfaces/system";

/** Every API level has these constants. `Confirm` and `Segment_Tick` reject on older ones. */
const ANDROID_HAPTICS: Record<HapticFeedback, Haptics.AndroidHaptics> = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  impact: Haptics.AndroidHaptics.Virtual_Key,
  success: Haptics.AndroidHaptics.Long_Press,
};

/** The library's other functions drive Android's vibrator directly, instead of the system's touch feedback. */
function playAndroidHaptic(feedback: HapticFeedback): Promise<void> {
  return Haptics.performAndroidHapticsAsync(ANDROID_HAPTICS[feedback]);
}

function playIosHaptic(feedback: HapticFeedback): Promise<void> {
  switch (feedback) {
    case "selection":
      return Haptics.selectionAsync();
    case "impact":
      return Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    case "success":
      return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }
}

export const systemUi: SystemUi = {
  hideSplashScreen: SplashScreen.hide,
  openSettings: () => Linking.openSettings(),
  playHaptic: Platform.OS === "ios" ? playIosHaptic : playAndroidHaptic,
  requestStoreReview: requestReview,
};
