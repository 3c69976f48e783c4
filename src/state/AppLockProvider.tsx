import { type PropsWithChildren, type ReactElement, useEffect, useState } from "react";

import { createAppLock } from "@/services/appLock/appLock";

import { AppLockContext } from "./appLock";
import { useServices } from "./services";

/** The lock lives as long as the view tree, so a recreated Android activity starts locked and protected. */
export function AppLockProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [appLock] = useState(() => createAppLock(services));
  useEffect(() => appLock.start(), [appLock]);
  return <AppLockContext value={appLock}>{children}</AppLockContext>;
}
