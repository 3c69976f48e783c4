import type { ReactElement } from "react";

import type { PackageLicense } from "@/domain/privacy/packageLicenses";

import { Sheet } from "../ui/sheets/Sheet";
import { Text } from "../ui/Text";

export function LicenseSheet({
  name,
  license,
  text,
  onClose,
}: PackageLicense & { onClose(): void }): ReactElement {
  return (
    <Sheet title={name} onClose={onClose}>
      <Text variant="caption" color="textSecondary">
        {text || `Published under the ${license} licence.`}
      </Text>
    </Sheet>
  );
}
