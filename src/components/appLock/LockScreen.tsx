import { noop } from "es-toolkit";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { useAndroidBackHandler } from "@/hooks/useAndroidBackHandler";
import { useLockController, useAuthenticationMethod } from "@/state/appLock";

import { AUTHENTICATION_METHODS } from "./authenticationMethods";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ScrollScreen } from "../ui/ScrollScreen";

const TITLE = "Afterword is locked";

export function LockScreen(): ReactElement {
  const { requestUnlock } = useLockController();
  const { unlockLabel, icon } = AUTHENTICATION_METHODS[useAuthenticationMethod() ?? "none"];
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  useAndroidBackHandler(noop);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(TITLE);
  }, []);
  // Runs again when a field behind the overlay focuses itself.
  useEffect(() => Keyboard.dismiss(), [isKeyboardVisible]);

  return (
    <ScrollScreen footer={<Button label={unlockLabel} icon={icon} onPress={requestUnlock} />}>
      <EmptyState
        icon="lock-closed-outline"
        tint="interest"
        title={TITLE}
        message="Your people and notes are just as you left them."
      />
    </ScrollScreen>
  );
}
