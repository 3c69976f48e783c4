import type { ReactElement } from "react";

import { configureFake, reactivateApp, Section, type SectionProps, Select, Toggle } from "./controls";

const METHOD_LABELS = {
  faceId: "Face ID",
  touchId: "Touch ID",
  biometrics: "Android biometrics",
  passcode: "Passcode only",
  none: "No passcode",
};

export function AuthenticationSection({ services }: SectionProps): ReactElement {
  const { authenticator } = services;
  return (
    <Section title="Authentication">
      <Select
        label="Unlock method"
        value={authenticator.method}
        optionLabels={METHOD_LABELS}
        onChange={(method) => {
          configureFake(authenticator, { method });
          reactivateApp(services);
        }}
      />
      <Toggle
        label="Prompts succeed"
        isOn={authenticator.isAuthenticationSuccessful}
        onChange={(isAuthenticationSuccessful) =>
          configureFake(authenticator, { isAuthenticationSuccessful })
        }
      />
      <p>Last prompt: {authenticator.promptMessages.at(-1) ?? "none"}</p>
    </Section>
  );
}
