import type { ReactElement } from "react";

import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";

export default function RemindersRoute(): ReactElement {
  return <ScrollScreen header={<ScreenHeader title="Reminders" />} />;
}
