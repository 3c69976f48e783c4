import { useQuery } from "@tanstack/react-query";

import type { Settings } from "@/domain/settings/settings";
import { completeOnboarding, isOnboardingDone } from "@/services/settings/onboarding";
import { getSettings, updateSettings } from "@/services/settings/settings";

import { useServices } from "./services";
import { type ServiceMutation, useServiceMutation } from "./useServiceMutation";

export function useSettings(): Settings | undefined {
  const services = useServices();
  return useQuery({ queryKey: ["settings"], queryFn: () => getSettings(services) }).data;
}

export function useUpdateSettings(): ServiceMutation<Partial<Settings>> {
  return useServiceMutation(updateSettings);
}

export function useIsOnboardingDone(): boolean | undefined {
  const services = useServices();
  return useQuery({ queryKey: ["onboardingDone"], queryFn: () => isOnboardingDone(services) }).data;
}

export function useCompleteOnboarding(): ServiceMutation {
  return useServiceMutation(completeOnboarding);
}
