import type { ReactElement } from "react";

import { navigateBack } from "@/hooks/navigation";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";

export function NoDraftScreen({ message }: { message: string }): ReactElement {
  return (
    <ScrollScreen
      header={<ScreenHeader hasBackButton />}
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      <EmptyState icon="checkmark" tint="followUp" title="Nothing left to review" message={message} />
    </ScrollScreen>
  );
}
