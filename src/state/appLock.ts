import { useQuery } from "@tanstack/react-query";
import { createContext, useSyncExternalStore } from "react";

import type { LockStatus } from "@/domain/appLock/lockStatus";
import type { LockController } from "@/services/appLock/lockController";
import { setAppLockEnabled } from "@/services/appLock/setAppLockEnabled";
import type { AuthenticationMethod } from "@/services/interfaces/authenticator";

import { useServices } from "./services";
import { useRequiredContext } from "./useRequiredContext";
import { type ServiceMutation, useServiceMutation } from "./useServiceMutation";

export const LockControllerContext = createContext<LockController | null>(null);

export function useLockController(): LockController {
  return useRequiredContext(LockControllerContext, "LockControllerProvider");
}

export function useLockStatus(): LockStatus {
  const { subscribe, getStatus } = useLockController();
  return useSyncExternalStore(subscribe, getStatus);
}

/** True until the preference is read, and whenever the user has to authenticate. */
export function useIsAppLocked(): boolean {
  const status = useLockStatus();
  return status === "checking" || status === "locked";
}

/** Undefined when it cannot be read: the method only names a control, which has to work without it. */
export function useAuthenticationMethod(): AuthenticationMethod | undefined {
  const { authenticator } = useServices();
  return useQuery({
    queryKey: ["authenticationMethod"],
    queryFn: () => authenticator.getMethod(),
    throwOnError: false,
  }).data;
}

export function useSetAppLockEnabled(): ServiceMutation<boolean> {
  return useServiceMutation(setAppLockEnabled);
}
