import { noop } from "es-toolkit";
import { type ReactElement, useEffect } from "react";
import { Keyboard } from "react-native";

import { useAndroidBackHandler } from "@/hooks/useAndroidBackHandler";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppLock, useAuthenticationMethod } from "@/state/appLock";

import { AUTHENTICATION_METHODS } from "./authenticationMethods";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ScrollScreen } from "../ui/ScrollScreen";

const TITLE = "Afterword is locked";

export function LockScreen(): ReactElement {
  const { requestUnlock } = useAppLock();
  const { unlockLabel, icon } = AUTHENTICATION_METHODS[useAuthenticationMethod() ?? "none"];

  useAndroidBackHandler(noop);
  useAnnouncement(TITLE);
  useEffect(() => Keyboard.dismiss(), []);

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
