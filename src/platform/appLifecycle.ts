import { AppState, type AppStateStatus } from "react-native";

import type { AppLifecycle, AppLifecycleState } from "@/services/interfaces/system";

/** iOS reports `unknown` until the launch completes. */
function toLifecycleState(status: AppStateStatus): AppLifecycleState {
  return status === "active" || status === "background" ? status : "inactive";
}

export const appLifecycle: AppLifecycle = {
  getState: () => toLifecycleState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (status) => listener(toLifecycleState(status)));
    return () => subscription.remove();
  },
};
