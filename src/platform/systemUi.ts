import * as Haptics from "expo-haptics";
import * as SplashScreen from "expo-splash-screen";
import { requestReview } from "expo-store-review";
import { Linking } from "react-native";

import type { HapticFeedback, SystemUi } from "@/services/interfaces/system";

function playHaptic(feedback: HapticFeedback): Promise<void> {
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
  playHaptic,
  requestStoreReview: requestReview,
};
