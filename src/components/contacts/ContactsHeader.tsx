import type { ReactElement } from "react";

import { ScreenHeader } from "../ui/ScreenHeader";

export function ContactsHeader(): ReactElement {
  return <ScreenHeader hasBackButton overline="Bring in" title="Contacts" />;
}
