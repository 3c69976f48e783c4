import type { ReactElement } from "react";

import { reactivateApp, Section, type SectionProps, Select } from "./controls";

const STATUS_LABELS = { requestable: "Not asked yet", granted: "Allowed", blocked: "Denied" };

export function PermissionsSection({ services }: SectionProps): ReactElement {
  const permissions = {
    Microphone: services.recorder.permission,
    "Speech recognition": services.transcriber.permission,
    Notifications: services.scheduler.permission,
    Contacts: services.contactSource.permission,
    Camera: services.photoPicker.cameraPermission,
  };
  return (
    <Section title="Permissions">
      {Object.entries(permissions).map(([name, permission]) => (
        <Select
          key={name}
          label={`${name} permission`}
          value={permission.getCurrentStatus()}
          optionLabels={STATUS_LABELS}
          onChange={(status) => {
            permission.setStatus(status);
            reactivateApp(services);
          }}
        />
      ))}
    </Section>
  );
}
