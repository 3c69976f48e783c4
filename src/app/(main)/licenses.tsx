import { type ReactElement, useState } from "react";

import { LicenseSheet } from "@/components/privacy/LicenseSheet";
import { getSegmentPosition, ListCardSegment } from "@/components/ui/Card";
import { Chevron } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScreenList } from "@/components/ui/ScreenList";
import { PACKAGE_LICENSES, type PackageLicense } from "@/domain/privacy/packageLicenses";

export default function LicensesRoute(): ReactElement {
  const [openLicense, setOpenLicense] = useState<PackageLicense | null>(null);
  return (
    <Screen header={<ScreenHeader hasBackButton overline="Open source" title="Licences" />}>
      <ScreenList
        data={PACKAGE_LICENSES}
        keyExtractor={({ name }) => name}
        renderItem={({ item, index }) => (
          <ListCardSegment {...getSegmentPosition(index, PACKAGE_LICENSES.length)}>
            <ListRow
              title={item.name}
              caption={item.license}
              trailing={<Chevron />}
              onPress={() => setOpenLicense(item)}
            />
          </ListCardSegment>
        )}
      />
      {openLicense && <LicenseSheet {...openLicense} onClose={() => setOpenLicense(null)} />}
    </Screen>
  );
}
