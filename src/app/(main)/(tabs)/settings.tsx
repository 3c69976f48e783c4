import type { ReactElement } from "react";

import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";

export default function SettingsRoute(): ReactElement {
  return <ScrollScreen header={<ScreenHeader title="Settings" />} />;
}
