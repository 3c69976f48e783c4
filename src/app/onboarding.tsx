import { type ReactElement, useState } from "react";

import { Introduction } from "@/components/onboarding/Introduction";
import { PermissionStep } from "@/components/onboarding/PermissionStep";
import { PERMISSION_STEPS } from "@/components/onboarding/permissionSteps";
import { useDictationLanguages } from "@/state/dictationLanguages";
import { useCompleteOnboarding } from "@/state/settings";

const INTRODUCTION_INDEX = -1;

export default function OnboardingRoute(): ReactElement {
  const completeOnboarding = useCompleteOnboarding();
  const suggestedDownload = useDictationLanguages().data?.suggestedDownload ?? null;
  const [stepIndex, setStepIndex] = useState(INTRODUCTION_INDEX);
  const step = PERMISSION_STEPS[stepIndex];

  function showNextStep(): void {
    if (stepIndex === PERMISSION_STEPS.length - 1) completeOnboarding.mutate();
    else setStepIndex(stepIndex + 1);
  }

  if (!step) return <Introduction onFinish={showNextStep} />;
  return (
    <PermissionStep
      key={step.kind}
      step={step}
      downloadLocale={step.kind === "speech" ? suggestedDownload : null}
      onBack={() => setStepIndex(stepIndex - 1)}
      onNext={showNextStep}
    />
  );
}
