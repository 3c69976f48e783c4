import type { ServiceContext } from "../serviceContext";

const ONBOARDING_DONE_KEY = "onboardingDone";

export async function isOnboardingDone({ flagStore }: ServiceContext): Promise<boolean> {
  return (await flagStore.getItem(ONBOARDING_DONE_KEY)) === "true";
}

export async function completeOnboarding({ flagStore, changes }: ServiceContext): Promise<void> {
  await flagStore.setItem(ONBOARDING_DONE_KEY, "true");
  changes.emit("settings");
}
