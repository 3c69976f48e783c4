import type { ReactElement } from "react";

import { Sheet, type SheetProps } from "./Sheet";
import { Button } from "../Button";
import { Text } from "../Text";

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <Button variant={isDestructive ? "danger" : "primary"} label={confirmLabel} onPress={handleConfirm} />
      <Button variant="secondary" label={cancelLabel} onPress={onClose} />
    </Sheet>
  );
}
