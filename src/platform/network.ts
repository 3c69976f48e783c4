import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import type { Network } from "@/services/interfaces/system";

export const network: Network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected === true,
  subscribe(listener) {
    let wasOnline: boolean | undefined;
    // Android also emits for every capability change, such as a new signal strength.
    const subscription = addNetworkStateListener(({ isConnected = false }) => {
      if (isConnected === wasOnline) return;
      wasOnline = isConnected;
      listener(isConnected);
    });
    return () => subscription.remove();
  },
};
