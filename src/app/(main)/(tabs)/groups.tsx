import type { ReactElement } from "react";

import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";

export default function GroupsRoute(): ReactElement {
  return <ScrollScreen header={<ScreenHeader title="Groups" />} />;
}
