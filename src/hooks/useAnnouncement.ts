import { useContext, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { LockControllerContext } from "@/state/appLock";

/** Has the screen reader speak `message` whenever it changes. It is silent while the app is locked. */
export function useAnnouncement(message: string | null | undefined): void {
  const appLock = useContext(LockControllerContext);
  useEffect(() => {
    if (message && appLock?.getStatus() !== "locked") AccessibilityInfo.announceForAccessibility(message);
  }, [appLock, message]);
}
