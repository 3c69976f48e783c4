import { useCallback } from "react";

import type { HapticFeedback } from "@/services/interfaces/system";
import { logFailure } from "@/services/serviceContext";

import { useServices } from "./services";
import { type ServiceMutation, useServiceMutation } from "./useServiceMutation";

export function usePlayHaptic(): (feedback: HapticFeedback) => void {
  const services = useServices();
  return useCallback(
    (feedback) => void logFailure(services, "playHaptic", services.systemUi.playHaptic(feedback)),
    [services],
  );
}

export function useOpenSystemSettings(): ServiceMutation {
  return useServiceMutation(({ systemUi }) => systemUi.openSettings());
}
