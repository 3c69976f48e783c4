import type { ReactElement } from "react";

import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ScrollScreen } from "../ui/ScrollScreen";

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps): ReactElement {
  return (
    <ScrollScreen footer={<Button label="Try again" onPress={onRetry} />}>
      <EmptyState icon="bandage-outline" title={title} message={message} />
    </ScrollScreen>
  );
}
