import { type PropsWithChildren, type ReactElement, useEffect, useState } from "react";

import { createLockController } from "@/services/appLock/lockController";

import { LockControllerContext } from "./appLock";
import { useServices } from "./services";

/** The lock lives as long as the view tree, so a recreated Android activity starts locked and protected. */
export function LockControllerProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [appLock] = useState(() => createLockController(services));
  useEffect(() => appLock.start(), [appLock]);
  return <LockControllerContext value={appLock}>{children}</LockControllerContext>;
}
