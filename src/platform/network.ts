import {
  addNetworkStateListener,
  getNetworkStateAsync,
  isAirplaneModeEnabledAsync,
  type NetworkState,
} from "expo-network";
import { Platform } from "react-native";

import type { Network } from "@/services/interfaces/system";

import { logger } from "./logger";

const ANDROID_15_API_LEVEL = 35;

/**
 * Android 15 and later report no active network to an app without the INTERNET permission, which release builds
 * lack. The cloud provider's app can still be online, so only airplane mode counts as offline there.
 */
async function isOnlineState({ isConnected }: NetworkState): Promise<boolean> {
  if (isConnected) return true;
  const isNetworkHidden = Platform.OS === "android" && Platform.Version >= ANDROID_15_API_LEVEL;
  return isNetworkHidden && !(await isAirplaneModeEnabledAsync());
}

export const network: Network = {
  isOnline: async () => isOnlineState(await getNetworkStateAsync()),
  subscribe(listener) {
    let wasOnline: boolean | undefined;

    async function handleState(state: NetworkState): Promise<void> {
      const isOnline = await isOnlineState(state);
      // Android also emits for every capability change, such as a new signal strength.
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      listener(isOnline);
    }

    const subscription = addNetworkStateListener((state) => {
      handleState(state).catch((error) => logger.logError("handleNetworkState", error));
    });
    return () => subscription.remove();
  },
};
