import { type ReactElement, useState } from "react";

import { GroupSelector } from "../groups/GroupSelector";
import { Button } from "../ui/Button";
import { Sheet, type SheetProps } from "../ui/sheets/Sheet";
import { Text } from "../ui/Text";

export function ContactGroupSheet({
  title,
  onSubmit,
  onClose,
}: SheetProps & { onSubmit(groupNames: string[]): void }): ReactElement {
  const [groupNames, setGroupNames] = useState<string[]>([]);
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">Add them to a group, if you like.</Text>
      <GroupSelector selectedNames={groupNames} onChange={setGroupNames} />
      <Button label="Bring them in" onPress={() => onSubmit(groupNames)} />
    </Sheet>
  );
}
