import type { ReactElement } from "react";

import { usePermissionStep } from "@/hooks/onboarding/usePermissionStep";
import { useAndroidBackHandler } from "@/hooks/useAndroidBackHandler";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { PermissionIllustration } from "./illustrations/PermissionIllustration";
import { OnboardingPanel } from "./OnboardingPanel";
import { PageIndicator } from "./PageIndicator";
import { PERMISSION_STEPS, type PermissionStepContent } from "./permissionSteps";
import { Button } from "../ui/Button";
import { Screen, ScreenFooter } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { Text } from "../ui/Text";

interface PermissionStepProps {
  step: PermissionStepContent;
  downloadLocale: string | null;
  onBack(): void;
  onNext(): void;
}

export function PermissionStep({ step, downloadLocale, onBack, onNext }: PermissionStepProps): ReactElement {
  const { kind, title, message, requestLabel, illustration } = step;
  const { action, statusMessage } = usePermissionStep({ kind, requestLabel, downloadLocale, onNext });

  useAndroidBackHandler(onBack);
  useAnnouncement(title);
  useAnnouncement(statusMessage);

  return (
    <Screen header={<ScreenHeader hasBackButton onBack={onBack} />}>
      <OnboardingPanel
        illustration={<PermissionIllustration {...illustration} />}
        title={title}
        message={message}
      >
        {statusMessage !== undefined && (
          <Text variant="label" align="center">
            {statusMessage}
          </Text>
        )}
      </OnboardingPanel>
      <PageIndicator pageIndex={PERMISSION_STEPS.indexOf(step)} pageCount={PERMISSION_STEPS.length} />
      <ScreenFooter>
        {action ? (
          <>
            <Button {...action} />
            <Button variant="link" label="Not now" onPress={onNext} />
          </>
        ) : (
          <Button label="Continue" onPress={onNext} />
        )}
      </ScreenFooter>
    </Screen>
  );
}
