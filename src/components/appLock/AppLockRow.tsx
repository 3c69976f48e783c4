import type { ReactElement } from "react";

import { useAuthenticationMethod, useSetAppLockEnabled } from "@/state/appLock";

import { AUTHENTICATION_METHODS } from "./authenticationMethods";
import { IconTile } from "../ui/IconTile";
import { SwitchRow } from "../ui/SwitchRow";

export function AppLockRow({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const method = useAuthenticationMethod();
  const setAppLockEnabled = useSetAppLockEnabled();
  return (
    <SwitchRow
      title={AUTHENTICATION_METHODS[method ?? "none"].lockLabel}
      caption={method === "none" ? "Works only while your phone has a passcode" : null}
      leading={<IconTile icon="lock-closed-outline" />}
      isOn={isEnabled}
      disabled={setAppLockEnabled.isPending}
      onChange={setAppLockEnabled.mutate}
    />
  );
}
